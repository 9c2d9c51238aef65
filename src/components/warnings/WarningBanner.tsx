import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { Watch } from '@domain/warnings/areas';
import { bannerWarnings, statusOf } from '@domain/warnings/status';
import { useFormat, useNow } from '@hooks/runtime';
import type { WarningsState } from '@hooks/useWarnings';
import { Caption } from '../common/AppText';
import { Icon } from '../common/Icon';
import { layout, Row } from '../common/layout';
import { Touchable } from '../common/Touchable';
import { LevelBand } from './LevelBand';
import { UncheckedNotice } from './UncheckedNotice';

const MAX_SHOWN = 3;

/** Home's three states: warnings, none as of a time, or could not check. */
export const WarningBanner = ({
  watch,
  report,
}: {
  watch: Watch;
  report: WarningsState;
}) => {
  const { t, moment } = useFormat();
  const now = useNow();
  const navigation = useNavigation();
  const fill = { backgroundColor: useTheme().colours.card };
  const warnings = bannerWarnings(report.warnings, watch, now);
  const { clearAsOf, couldNotCheck } = report;
  return (
    <>
      {warnings.length > 0 && (
        <Touchable
          testID="warning-banner"
          onPress={() => navigation.navigate('Warnings')}
          style={[styles.banner, fill]}>
          {warnings.slice(0, MAX_SHOWN).map((warning) => (
            <LevelBand
              key={warning.id}
              leadsOn
              warning={warning}
              when={
                statusOf(warning, now) === 'active'
                  ? t('warnings.until', { time: moment(warning.endsAt, now) })
                  : t('warnings.from', { time: moment(warning.startsAt, now) })
              }
            />
          ))}
          {warnings.length > MAX_SHOWN && (
            <Caption style={styles.more}>
              {t('warnings.more', { count: warnings.length - MAX_SHOWN })}
            </Caption>
          )}
        </Touchable>
      )}
      <UncheckedNotice testID="warnings-unchecked" report={report} />
      {warnings.length === 0 && !couldNotCheck && (
        <Row testID="warnings-status" style={layout.centred}>
          {clearAsOf !== undefined && (
            <Icon name="clear" size={16} tone="secondary" />
          )}
          <Caption style={layout.shrink}>
            {clearAsOf === undefined
              ? t('warnings.checking')
              : t('warnings.noneSoon', { time: moment(clearAsOf, now) })}
          </Caption>
        </Row>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  banner: { borderRadius: 10, overflow: 'hidden', gap: 1 },
  more: { padding: 12 },
});
