import type { ReactNode } from 'react';
import { ThemeProvider } from 'styled-components/native';
import {
  GROUNDS,
  MAX_SKY_FONT_SCALE,
  scaledAtMost,
  type Theme,
} from '@assets/theme';

const on =
  (ground: keyof typeof GROUNDS, maxScale = Infinity) =>
  (outer?: Theme) => {
    if (!outer) throw new Error('A ground needs the app’s theme around it');
    return {
      ...scaledAtMost(outer, maxScale),
      colours: { ...outer.colours, ...GROUNDS[ground] },
    };
  };

const THEMES = {
  sky: on('sky', MAX_SKY_FONT_SCALE),
  oldSky: on('oldSky'),
  level: on('level', MAX_SKY_FONT_SCALE),
};

interface Props {
  name: keyof typeof THEMES;
  children: ReactNode;
}

/** Gives all that it holds the colours that can be read on this ground. */
export const Ground = ({ name, children }: Props) => (
  <ThemeProvider theme={THEMES[name]}>{children}</ThemeProvider>
);
