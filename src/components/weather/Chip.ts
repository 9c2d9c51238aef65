import { styled } from 'styled-components/native';
import { RADIUS, SPACE } from '@assets/theme';
import { Footnote } from '../common/text';

/** Marks a danger in the forecast. It is no warning, so it has no level's colour. */
export const Chip = styled(Footnote).attrs({
  $tone: 'onTitle',
  $weight: 'bold',
} as const)(({ theme }) => ({
  overflow: 'hidden',
  paddingHorizontal: SPACE.xs,
  borderRadius: RADIUS.field,
  backgroundColor: theme.colours.title,
}));
