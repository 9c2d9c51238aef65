import { useWindowDimensions } from 'react-native';
import { useTheme } from 'styled-components/native';
import { TABLE_WIDTH } from '../common/Table';

// prettier-ignore
const SHARES = {
  oneLine: { time: 1.2, symbol: 0.8, temperature: 1.7, wind: 1.6, precip: 1.1, closing: 5.3 },
  twoLines: { time: '34%', symbol: '13%', temperature: '52%', wind: '61%', precip: '38%', closing: '61%' },
} as const;

/** The hour table's columns. With large text, wind and precipitation take a second line. */
export const useColumns = () =>
  useWindowDimensions().width / useTheme().fontScale < TABLE_WIDTH
    ? SHARES.twoLines
    : SHARES.oneLine;
