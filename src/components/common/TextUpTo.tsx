import { useMemo, type ReactNode } from 'react';
import { ThemeProvider, useTheme } from 'styled-components/native';
import { scaledAtMost } from '@assets/theme';

interface Props {
  scale: number;
  children: ReactNode;
}

/** All that it holds grows with the user's text size only this far. */
export const TextUpTo = ({ scale, children }: Props) => {
  const theme = useTheme();
  const capped = useMemo(() => scaledAtMost(theme, scale), [theme, scale]);
  return <ThemeProvider theme={capped}>{children}</ThemeProvider>;
};
