import { useWindowDimensions } from 'react-native';
import { useTheme } from 'styled-components/native';

/** The window's width in units of the user's text size. */
export const useRoomForText = () =>
  useWindowDimensions().width / useTheme().fontScale;
