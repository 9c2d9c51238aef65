import { StyleSheet } from 'react-native';
import { styled } from 'styled-components/native';
import { GUTTER, MAX_CONTENT_WIDTH, type Colour } from '@assets/theme';

export const Row = styled.View<{ $gap?: number; $wrap?: boolean }>(
  ({ $gap = 8, $wrap }) => ({
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: $wrap ? 'wrap' : 'nowrap',
    gap: $gap,
  })
);

export const Stack = styled.View<{ $gap?: number }>(({ $gap = 8 }) => ({
  gap: $gap,
}));

export const Page = styled.View(({ theme }) => ({
  flex: 1,
  backgroundColor: theme.colours.page,
}));

export const Card = styled.View<{ $fill?: Colour }>(
  ({ theme, $fill = 'card' }) => ({
    gap: 8,
    padding: GUTTER,
    borderRadius: 10,
    backgroundColor: theme.colours[$fill],
  })
);

export const Hairline = styled.View(({ theme }) => ({
  height: 1,
  backgroundColor: theme.colours.hairline,
}));

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  centred: { alignItems: 'center', justifyContent: 'center' },
  /** Gutters, and a readable width on a tablet. */
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: GUTTER,
  },
  sections: { gap: GUTTER, paddingVertical: GUTTER },
});
