// All text is one of the theme's variants.
import { styled } from 'styled-components/native';
import { FONTS, TEXT, type Colour } from '@assets/theme';
import { FLEX } from './layout';

export interface TextOptions {
  $tone?: Colour;
  $weight?: keyof typeof FONTS;
  $align?: 'center' | 'right';
  /** In a row: `fill` takes the room that is left, and `shrink` wraps in it. */
  $flex?: 'fill' | 'shrink';
}

const textOf = (variant: keyof typeof TEXT) => {
  const { size, lineHeight, weight, tone } = TEXT[variant];
  return styled.Text.attrs<TextOptions>(({ theme, maxFontSizeMultiplier }) => ({
    maxFontSizeMultiplier: Math.min(
      maxFontSizeMultiplier ?? Infinity,
      theme.maxFontScale
    ),
  }))`
    ${({
      theme,
      $tone = tone,
      $weight = weight,
      $align,
      $flex,
      maxFontSizeMultiplier,
    }) => {
      const scale = Math.min(
        theme.ownFontScale,
        maxFontSizeMultiplier ?? Infinity
      );
      return `
      font-size: ${size * scale}px;
      line-height: ${Math.round(lineHeight * scale)}px;
      font-family: ${FONTS[$weight]};
      color: ${theme.colours[$tone]};
      ${$align ? `text-align: ${$align};` : ''}
      ${$flex ? FLEX[$flex] : ''}`;
    }}
  `;
};

export const Display = textOf('display');
export const Brand = textOf('brand');
export const Figure = textOf('figure');
export const Lead = textOf('heading');
export const Heading = styled(Lead).attrs({ role: 'heading' })``;
export const BodyText = textOf('body');
export const Caption = textOf('caption');
export const Footnote = textOf('footnote');

/** A stretch within a text, in another colour or weight. */
export const Span = styled.Text<Pick<TextOptions, '$tone' | '$weight'>>(
  ({ theme, $tone, $weight }) => ({
    color: $tone && theme.colours[$tone],
    fontFamily: $weight && FONTS[$weight],
  })
);
