import { StyleSheet, View } from 'react-native';
import { fixed } from '@assets/theme';
import type { Warning } from '@domain/model';
import { knownPhenomenon, type Phenomenon } from '@domain/warnings/phenomena';
import { Icon } from '../common/Icon';
import type { IconName } from '../common/icons';
import { layout } from '../common/layout';

const ICON_OF: Record<Phenomenon, IconName> = {
  wind: 'wind',
  squall: 'wind',
  thunderstorm: 'thunder',
  rain: 'rain',
  hail: 'hail',
  snow: 'snow',
  snowstorm: 'snow',
  freezingRain: 'snowflake',
  fog: 'fog',
  heat: 'heat',
  cold: 'cold',
  frost: 'snowflake',
  fire: 'fire',
  flood: 'water',
};

export const WarningBadge = ({
  warning: { phenomenon, level },
}: {
  warning: Warning;
}) => {
  const known = knownPhenomenon(phenomenon);
  return (
    <View
      style={[
        styles.badge,
        layout.centred,
        { backgroundColor: fixed.level[level] },
      ]}>
      <Icon
        name={known ? ICON_OF[known] : 'warning'}
        size={20}
        color={fixed.onLevel[level]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    width: 38,
    height: 38,
    borderRadius: 19,
    borderWidth: 1.5,
    borderColor: fixed.onSoftLevel,
  },
});
