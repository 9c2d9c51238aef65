import { Caption, Heading } from '@components/common/AppText';
import { Stack } from '@components/common/layout';
import { FailureNotice, Notice } from '@components/common/Notice';
import { Screen, ScrollBody } from '@components/common/Screen';
import { Skeleton } from '@components/common/Skeleton';
import { EarlierYears } from '@components/history/EarlierYears';
import { longRecordStation } from '@domain/weather/stations';
import { stationLabel } from '@domain/wording/places';
import { useFormat, useNow } from '@hooks/runtime';
import { useResource } from '@hooks/useResource';
import { dateOf } from '@utils/clock';
import { capitalise } from '@utils/text';
import { withShownPlace } from './withShownPlace';

export const OnThisDayScreen = withShownPlace(({ watch }) => {
  const format = useFormat();
  const { t } = format;
  const today = dateOf(useNow());
  const stations = useResource('stations', null);
  const nearby = longRecordStation(watch.place, stations.value ?? []);
  return (
    <Screen title={t('onThisDay.title')}>
      <ScrollBody>
        <Stack $gap={2}>
          <Heading>{capitalise(format.dayMonth(today))}</Heading>
          {nearby && <Caption>{stationLabel(nearby, format)}</Caption>}
        </Stack>
        {nearby && <EarlierYears station={nearby.station.code} today={today} />}
        {stations.value && !nearby && <Notice text={t('common.noData')} />}
        {!stations.value &&
          (stations.failure ? (
            <FailureNotice of={stations} />
          ) : (
            <Skeleton height={300} />
          ))}
      </ScrollBody>
    </Screen>
  );
});
