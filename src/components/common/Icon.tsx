import { memo } from 'react';
import { useTheme } from 'styled-components/native';
import { ICONS, type IconName } from '@assets/glyphs';
import { ICON_SIZE, type Colour } from '@assets/theme';
import { drawGlyph, type GlyphOptions } from './Glyph';

interface Props extends Pick<GlyphOptions, 'style' | 'testID'> {
  name: IconName;
  size?: number;
  tone?: Colour;
}

/** Decorative: whatever holds it carries the label. It grows with the text. */
export const Icon = memo(
  ({ name, size = ICON_SIZE, tone = 'title', style, testID }: Props) => {
    const { colours, fontScale } = useTheme();
    return drawGlyph({
      character: ICONS[name],
      size: size * Math.min(fontScale, 1.3),
      color: colours[tone],
      style,
      testID,
    });
  }
);
