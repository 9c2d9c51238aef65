import { View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Icon } from '../common/Icon';

/** Points the way the wind blows; LHMT gives where it comes from. */
export const WindArrow = ({
  from,
  color,
}: {
  from: number | null;
  color?: string;
}) => {
  const { colours } = useTheme();
  const ink = color ?? colours.title;
  return from === null ? null : (
    <View style={{ transform: [{ rotate: `${from + 180}deg` }] }}>
      <Icon name="windArrow" size={13} color={ink} fill={ink} />
    </View>
  );
};
