import { View } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { Colour } from '@assets/theme';
import { ICONS, type IconName } from './icons';

interface Props {
  name: IconName;
  size?: number;
  tone?: Colour;
}

/** Decorative: whatever holds it carries the label. It grows with the text. */
export const Icon = ({ name, size = 22, tone = 'title' }: Props) => {
  const { colours, fontScale } = useTheme();
  const Shape = ICONS[name];
  return (
    <View aria-hidden>
      <Shape size={size * Math.min(fontScale, 1.3)} color={colours[tone]} />
    </View>
  );
};
