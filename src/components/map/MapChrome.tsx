import { useMemo, type ReactNode } from 'react';
import { ThemeProvider, useTheme } from 'styled-components/native';
import { scaledAtMost } from '@assets/theme';

const MAX_SCALE = 1.3;

/** What stands around a map. The largest text would leave the map no room. */
export const MapChrome = ({ children }: { children: ReactNode }) => {
  const theme = useTheme();
  const capped = useMemo(() => scaledAtMost(theme, MAX_SCALE), [theme]);
  return <ThemeProvider theme={capped}>{children}</ThemeProvider>;
};
