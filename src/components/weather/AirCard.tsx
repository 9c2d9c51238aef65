import type { Place } from '@domain/model';
import { isOldObservation } from '@domain/weather/age';
import { uvBand } from '@domain/weather/uv';
import { useHour } from '@hooks/clock';
import { useFormat } from '@hooks/store';
import { useResource } from '@hooks/useResource';
import { dateOf } from '@utils/clock';
import { CardStatus } from '../common/CardStatus';
import { Card, Stack } from '../common/layout';
import { ValueRow } from '../common/ListRow';
import { SectionHead } from '../common/SectionHead';
import { Skeleton } from '../common/Skeleton';

export const AirCard = ({ place }: { place: Place }) => {
  const { t, number } = useFormat();
  const now = useHour();
  const uv = useResource('uv', place.code);
  const air = useResource('airQuality', place.code);

  const noData = t('common.noData');
  const uvText =
    uv.value?.date === dateOf(now) &&
    `${number(uv.value.maxUv)} · ${t(`air.uvBands.${uvBand(uv.value.maxUv)}`)}`;
  const airText =
    air.value &&
    !isOldObservation(air.value.time, now) &&
    `${number(air.value.index)} · ${t(`air.categories.${air.value.category}`)}`;
  const failed = [uv, air].find(({ failure }) => failure);

  if (uv.loading || air.loading) return <Skeleton height={54} />;
  // A live build asks nobody for these, so being offline is not why they lack.
  if (!uvText && !airText && (!failed || failed.failure?.kind === 'offline')) {
    return (
      <Card testID="air-card">
        <ValueRow label={t('air.title')} value={noData} />
      </Card>
    );
  }
  return (
    <Stack $gap="m" testID="air-card">
      <SectionHead title={t('air.title')} />
      {failed && <CardStatus of={failed} />}
      <Card $fill="tinted">
        <ValueRow label={t('air.uv')} value={uvText || noData} />
        <ValueRow label={t('air.quality')} value={airText || noData} />
      </Card>
    </Stack>
  );
};
