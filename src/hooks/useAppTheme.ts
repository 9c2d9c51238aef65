import { useMemo } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE, PALETTES, type Theme } from '@assets/theme';
import { useAppSelector, useBuild } from './store';

export const useAppTheme = (): Theme => {
  const choice = useAppSelector((state) => state.settings.theme);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { fontScale } = useWindowDimensions();
  const { ownFontScale } = useBuild();
  const scheme = choice === 'system' ? system : choice;
  return useMemo(
    () => ({
      ...PALETTES[scheme],
      fontScale: Math.min(fontScale * ownFontScale, MAX_FONT_SCALE),
      ownFontScale,
      maxFontScale: MAX_FONT_SCALE,
    }),
    [scheme, fontScale, ownFontScale]
  );
};
