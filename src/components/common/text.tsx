// All text is one of the theme's variants. Texts are most of any screen, so each
// look is made once, where a styled component would rebuild its CSS at every draw.
import { weakMapMemoize } from '@reduxjs/toolkit';
import { memo } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useTheme, type DefaultTheme } from 'styled-components/native';
import { FONTS, TEXT, type Colour } from '@assets/theme';

type Variant = keyof typeof TEXT;

export interface TextOptions extends TextProps {
  $tone?: Colour;
  $weight?: keyof typeof FONTS;
  $align?: 'center' | 'right';
  /** In a row: `fill` takes the room that is left, and `shrink` wraps in it. */
  $flex?: 'fill' | 'shrink';
  /** The colour behind it. */
  $fill?: Colour;
}

const FLEX = { fill: { flex: 1 }, shrink: { flexShrink: 1 } };

const lookOf = weakMapMemoize(
  (
    { colours }: DefaultTheme,
    { size, lineHeight, ...usual }: (typeof TEXT)[Variant],
    scale: number,
    tone: Colour = usual.tone,
    weight: keyof typeof FONTS = usual.weight
  ) => {
    const styles = StyleSheet.create({
      text: {
        fontSize: size * scale,
        lineHeight: Math.round(lineHeight * scale),
        fontFamily: FONTS[weight],
        color: colours[tone],
      },
    });
    return styles.text;
  }
);

const textOf = (variant: Variant, role?: 'heading') =>
  memo(
    ({
      $tone,
      $weight,
      $align,
      $flex,
      $fill,
      style,
      ...props
    }: TextOptions) => {
      const theme = useTheme();
      const ownLimit = props.maxFontSizeMultiplier ?? Infinity;
      const limit = Math.min(theme.maxFontScale, ownLimit);
      const scale = Math.min(theme.ownFontScale, limit);
      const look = lookOf(theme, TEXT[variant], scale, $tone, $weight);
      const own = ($align ?? $flex ?? $fill ?? style) && [
        $align && { textAlign: $align },
        $flex && FLEX[$flex],
        $fill && { backgroundColor: theme.colours[$fill] },
        style,
      ];
      return (
        <Text
          role={role}
          {...props}
          maxFontSizeMultiplier={limit}
          style={own ? [look, own] : look}
        />
      );
    }
  );

export const Display = textOf('display');
export const Brand = textOf('brand', 'heading');
export const Figure = textOf('figure');
export const Lead = textOf('heading');
export const Heading = textOf('heading', 'heading');
export const BodyText = textOf('body');
export const Caption = textOf('caption');
export const Footnote = textOf('footnote');

/** A stretch within a text, in another colour or weight. */
export const Span = ({ $tone, $weight, testID, children }: TextOptions) => {
  const { colours } = useTheme();
  const style = [
    $tone && { color: colours[$tone] },
    $weight && { fontFamily: FONTS[$weight] },
  ];
  return <Text {...{ testID, style, children }} />;
};
