import { StyleSheet, View } from 'react-native';
import { fixed } from '@assets/theme';
import type { Warning } from '@domain/model';
import { warningTitle } from '@domain/wording/warnings';
import { useFormat } from '@hooks/runtime';
import { AppText } from '../common/AppText';
import { Gradient } from '../common/Gradient';
import { Icon } from '../common/Icon';
import { layout } from '../common/layout';
import { WarningBadge } from './WarningBadge';

interface Props {
  warning: Warning;
  when: string;
  leadsOn?: boolean;
}

/** A warning's name and level, in words and on its colour. */
export const LevelBand = ({ warning, when, leadsOn }: Props) => {
  const format = useFormat();
  const color = fixed.onSoftLevel;
  return (
    <Gradient colors={fixed.softLevel[warning.level]} style={styles.band}>
      <WarningBadge warning={warning} />
      <View style={layout.fill}>
        <AppText weight="bold" color={color}>
          {warningTitle(warning, format)}
        </AppText>
        <AppText size={14} color={color}>
          {`${format.t(`levels.${warning.level}`)} · ${when}`}
        </AppText>
      </View>
      {leadsOn && <Icon name="next" color={color} size={20} />}
    </Gradient>
  );
};

const styles = StyleSheet.create({
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 10,
  },
});
