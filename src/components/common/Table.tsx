import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { styled } from 'styled-components/native';
import { RADIUS, SPACE, type Colour } from '@assets/theme';
import { Spoken } from './Spoken';
import { WRAPPING_ROW } from './styles';
import { Footnote } from './text';
import { TextUpTo } from './TextUpTo';

// The narrowest window, in units of text size, that five columns fit.
export const TABLE_WIDTH = 320;

/** Its text grows with the user's text size only as far as the columns allow. */
export const Table = ({ children }: { children: ReactNode }) => {
  const fits = Math.max(1, useWindowDimensions().width / TABLE_WIDTH);
  return <TextUpTo scale={fits}>{children}</TextUpTo>;
};

/** Its share of a line: by weight, or in percent for a row that wraps. */
type Share = number | `${number}%`;

export const Cell = styled.View<{ $grow?: Share }>(({ $grow = 1 }) => ({
  ...(typeof $grow === 'number' ? { flex: $grow } : { width: $grow }),
  flexDirection: 'row',
  alignItems: 'center',
  justifyContent: 'center',
  gap: SPACE.hair,
}));

const LINE = { ...WRAPPING_ROW, minHeight: 48 };

export const TableHead = styled.View.attrs({ 'aria-hidden': true })(
  ({ theme }) => ({
    ...LINE,
    backgroundColor: theme.colours.page,
  })
);

export const HeadCell = ({
  grow,
  children,
}: {
  grow?: Share;
  children: string;
}) => (
  <Cell $grow={grow}>
    <Footnote $align="center">{children}</Footnote>
  </Cell>
);

export const TableRow = styled(Spoken)<{
  $striped: boolean;
  $outline?: Colour;
}>(({ theme: { colours }, $striped, $outline }) => ({
  ...LINE,
  borderRadius: RADIUS.field,
  backgroundColor: $striped ? colours.tinted : undefined,
  ...($outline && { borderWidth: 1.5, borderColor: colours[$outline] }),
}));
