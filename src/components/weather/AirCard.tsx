import type { Place } from '@domain/model';
import { uvBand } from '@domain/weather/uv';
import { OBSERVATION_OLD_AFTER } from '@config/limits';
import { useFormat, useNow } from '@hooks/runtime';
import { useResource } from '@hooks/useResource';
import { dateOf } from '@utils/clock';
import { Card, Stack } from '../common/layout';
import { ValueRow } from '../common/ListRow';
import { FailureNotice } from '../common/Notice';
import { SectionHead } from '../common/SectionHead';
import { Skeleton } from '../common/Skeleton';

export const AirCard = ({ place }: { place: Place }) => {
  const { t, number } = useFormat();
  const now = useNow();
  const uv = useResource('uv', place.code);
  const air = useResource('airQuality', place.code);

  const noData = t('common.noData');
  const uvText =
    uv.value?.date === dateOf(now) &&
    `${number(uv.value.maxUv)} · ${t(`air.uvBands.${uvBand(uv.value.maxUv)}`)}`;
  const airText =
    air.value &&
    now - air.value.time <= OBSERVATION_OLD_AFTER &&
    `${number(air.value.index)} · ${t(`air.categories.${air.value.category}`)}`;
  const failed = [uv, air].find(
    ({ failure }) => failure && failure !== 'offline'
  );

  if ([uv, air].some(({ value, failure }) => value === undefined && !failure)) {
    return <Skeleton height={54} />;
  }
  if (!uvText && !airText && !failed) {
    return (
      <Card testID="air-card">
        <ValueRow label={t('air.title')} value={noData} />
      </Card>
    );
  }
  return (
    <Stack $gap={12} testID="air-card">
      <SectionHead title={t('air.title')} />
      {failed && <FailureNotice of={failed} />}
      <Card $fill="tinted">
        <ValueRow label={t('air.uv')} value={uvText || noData} />
        <ValueRow label={t('air.quality')} value={airText || noData} />
      </Card>
    </Stack>
  );
};
