import { StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';
import { SPACE, type Theme } from '@assets/theme';
import { memoizeWeakly } from '@utils/lists';

/**
 * Gives a hook for styles that are made once a theme. It is for what is drawn
 * often, since a styled component rebuilds its CSS at every draw.
 */
export const themedStyles = <Styles extends StyleSheet.NamedStyles<Styles>>(
  make: (theme: Theme) => Styles
) => {
  const stylesOf = memoizeWeakly((theme: Theme) =>
    StyleSheet.create(make(theme))
  );
  return function useStyles() {
    return stylesOf(useTheme());
  };
};

export const WRAPPING_ROW = {
  flexDirection: 'row',
  flexWrap: 'wrap',
  alignItems: 'center',
  alignContent: 'center',
} as const;

/** A list's row, with a hairline under it. */
export const ruledRow = ({ colours }: Theme, minHeight: number) => ({
  ...WRAPPING_ROW,
  minHeight,
  paddingVertical: SPACE.s,
  borderBottomWidth: 1,
  borderBottomColor: colours.hairline,
});
