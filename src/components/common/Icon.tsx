import { memo } from 'react';
import { useTheme } from 'styled-components/native';
import { ICONS, type IconName } from '@assets/glyphs';
import { ICON_SIZE, type Colour } from '@assets/theme';
import { Glyph, type GlyphProps } from './Glyph';

interface Props extends Pick<GlyphProps, 'style' | 'testID'> {
  name: IconName;
  size?: number;
  tone?: Colour;
}

/** Decorative: whatever holds it carries the label. It grows with the text. */
export const Icon = memo(
  ({ name, size = ICON_SIZE, tone = 'title', ...props }: Props) => {
    const { colours, fontScale } = useTheme();
    return (
      <Glyph
        character={ICONS[name]}
        size={size * Math.min(fontScale, 1.3)}
        color={colours[tone]}
        {...props}
      />
    );
  }
);
