import { Platform, Text, type TextStyle } from 'react-native';
import { GLYPH_FONT } from '@assets/theme';

export interface GlyphProps {
  character: string;
  size: number;
  color: string;
  style?: TextStyle;
  testID?: string;
}

const FONT = { fontFamily: GLYPH_FONT, includeFontPadding: false };

// A browser draws it from CSS, so that it is no part of the page's text.
const content = (glyph: string) =>
  Platform.OS === 'web' ? { dataSet: { glyph } } : { children: glyph };

/** One square picture from the app's own font. Screen readers pass over it. */
export const Glyph = ({
  character,
  size,
  color,
  style,
  testID,
}: GlyphProps) => (
  <Text
    aria-hidden
    accessible={false}
    allowFontScaling={false}
    testID={testID}
    style={[FONT, { fontSize: size, lineHeight: size, color }, style]}
    {...content(character)}
  />
);
