import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTheme } from 'styled-components/native';
import { setStatusBar } from '@store/device/deviceThunks';
import { useAppDispatch } from './store';

/** Keeps the system's clock and icons readable while this screen is on top. */
export const useStatusBar = (onSky = false) => {
  const dispatch = useAppDispatch();
  const light = useTheme().dark || onSky;
  useFocusEffect(
    useCallback(() => dispatch(setStatusBar(light)), [dispatch, light])
  );
};
