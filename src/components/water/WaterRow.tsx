import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { OBSERVATION_OLD_AFTER } from '@config/limits';
import type { WaterStation } from '@domain/model';
import { MISSING } from '@domain/wording/formatter';
import { useFormat, useNow } from '@hooks/runtime';
import { useResource } from '@hooks/useResource';
import { AppText, Caption } from '../common/AppText';
import { TextButton } from '../common/buttons';
import { Row } from '../common/layout';
import { Skeleton } from '../common/Skeleton';

interface Props {
  station: WaterStation;
  km: number;
  /** Each reading is a request, so only rows in view ask for theirs. */
  inView: boolean;
}

export const WaterRow = memo(({ station, km, inView }: Props) => {
  const { t, temperature, moment, distance } = useFormat();
  const now = useNow();
  const { value, failure, refresh } = useResource(
    'waterReading',
    station.code,
    inView
  );
  return (
    <Row $wrap testID={`water-${station.code}`} style={styles.row}>
      <View accessible style={styles.name}>
        <AppText weight="bold">{station.name}</AppText>
        <Caption>{`${station.waterBody} · ${distance(km)}`}</Caption>
      </View>
      {value && (
        <View accessible>
          <AppText
            size={20}
            weight="medium"
            align="right"
            tone={now - value.time > OBSERVATION_OLD_AFTER ? 'old' : 'title'}>
            {temperature(value.waterTemp, 1)}
          </AppText>
          <Caption align="right">{moment(value.time, now)}</Caption>
        </View>
      )}
      {value === null && <Caption>{t('common.noData')}</Caption>}
      {value === undefined &&
        !failure &&
        (inView ? (
          <Skeleton height={36} width={56} />
        ) : (
          <Caption>{MISSING}</Caption>
        ))}
      {failure && (failure !== 'offline' || value === undefined) && (
        <TextButton label={t('common.retry')} onPress={refresh} />
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: 64, paddingVertical: 8, justifyContent: 'flex-end' },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});
