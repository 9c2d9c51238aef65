import { RADIUS, SPACE } from '@assets/theme';
import { Footnote, type TextOptions } from '../common/text';

export const CHIP = {
  overflow: 'hidden',
  paddingHorizontal: SPACE.xs,
  borderRadius: RADIUS.field,
} as const;

/** Marks a danger in the forecast. It is no warning, so it has no level's colour. */
export const Chip = (props: TextOptions) => (
  <Footnote
    $tone="onTitle"
    $fill="title"
    $weight="bold"
    style={CHIP}
    {...props}
  />
);
