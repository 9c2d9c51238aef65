import { View } from 'react-native';
import { Icon } from '../common/Icon';

/** Points the way the wind blows; LHMT gives where it comes from. */
export const WindArrow = ({
  from,
  color,
}: {
  from: number | null;
  color?: string;
}) => {
  return from === null ? null : (
    <View style={{ transform: [{ rotate: `${from + 180}deg` }] }}>
      <Icon name="up" size={15} color={color} />
    </View>
  );
};
