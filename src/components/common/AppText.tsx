import { Text, type TextProps } from 'react-native';
import { useTheme } from 'styled-components/native';
import { FONTS, MAX_FONT_SCALE, type Colour } from '@assets/theme';

export interface AppTextProps extends TextProps {
  size?: number;
  weight?: keyof typeof FONTS;
  tone?: Colour;
  /** A colour that is the same in both themes, in place of `tone`. */
  color?: string;
  align?: 'center' | 'right';
  maxScale?: number;
}

export const AppText = ({
  size = 16,
  weight = 'regular',
  tone = 'text',
  color,
  align,
  maxScale = MAX_FONT_SCALE,
  style,
  ...props
}: AppTextProps) => {
  const { colours, ownFontScale } = useTheme();
  const fontSize = size * Math.min(ownFontScale, maxScale);
  const font = {
    fontSize,
    lineHeight: Math.round(fontSize * (size > 30 ? 1.15 : 1.32)),
    fontFamily: FONTS[weight],
    color: color ?? colours[tone],
    textAlign: align,
  };
  return (
    <Text maxFontSizeMultiplier={maxScale} style={[font, style]} {...props} />
  );
};

export const Caption = (props: AppTextProps) => (
  <AppText size={14} tone="secondary" {...props} />
);

export const Heading = (props: AppTextProps) => (
  <AppText role="heading" size={18} weight="bold" tone="title" {...props} />
);
