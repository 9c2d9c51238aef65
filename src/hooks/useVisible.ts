import { useIsFocused } from '@react-navigation/native';
import { useAppSelector } from './store';

/** True while this screen is on top and the app is in the foreground. */
export const useVisible = () => {
  const active = useAppSelector((state) => state.device.phase === 'active');
  return useIsFocused() && active;
};
