import { styled } from 'styled-components/native';
import { MAX_CONTENT_WIDTH, RADIUS, SPACE, type Colour } from '@assets/theme';

export type Space = keyof typeof SPACE;

interface Spacing {
  $gap?: Space;
  /** In a row: `fill` takes the room that is left, and `shrink` wraps in it. */
  $flex?: 'fill' | 'shrink';
  $centred?: boolean;
}

const FLEX = { fill: 'flex: 1;', shrink: 'flex-shrink: 1;' };
export const CENTRED = {
  alignItems: 'center',
  justifyContent: 'center',
} as const;
export const COVER = {
  position: 'absolute',
  top: 0,
  right: 0,
  bottom: 0,
  left: 0,
} as const;

export const Stack = styled.View<Spacing>`
  ${({ $gap = 's', $flex, $centred }) => `
    gap: ${SPACE[$gap]}px;
    ${$flex ? FLEX[$flex] : ''}
    ${$centred ? 'align-items: center; justify-content: center;' : ''}`}
`;

export const Row = styled(Stack)<{ $wrap?: boolean; $spread?: boolean }>`
  flex-direction: row;
  align-items: center;
  ${({ $wrap }) => $wrap && 'flex-wrap: wrap;'}
  ${({ $spread }) => $spread && 'justify-content: space-between;'}
`;

export const Fill = styled.View({ flex: 1 });

export const Page = styled(Fill)(({ theme }) => ({
  backgroundColor: theme.colours.page,
}));

export const Card = styled.View<{ $fill?: Colour }>(
  ({ theme, $fill = 'card' }) => ({
    gap: SPACE.s,
    padding: SPACE.l,
    borderRadius: RADIUS.card,
    backgroundColor: theme.colours[$fill],
  })
);

export const Disc = styled.View<{ $size: number; $fill: Colour }>(
  ({ theme, $size, $fill }) => ({
    ...CENTRED,
    minWidth: $size,
    minHeight: $size,
    borderRadius: RADIUS.round,
    backgroundColor: theme.colours[$fill],
  })
);

export const Hairline = styled.View(({ theme }) => ({
  height: 1,
  backgroundColor: theme.colours.hairline,
}));

/** Gutters, and a readable width on a tablet. Lists take it for their content. */
export const COLUMN = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: SPACE.l,
} as const;
export const SECTIONS = { ...COLUMN, gap: SPACE.l, paddingVertical: SPACE.l };

export const Column = styled.View(COLUMN);
export const Sections = styled.View(SECTIONS);
