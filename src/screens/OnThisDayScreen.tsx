import { Caption, Heading } from '@components/common/text';
import { Stack } from '@components/common/layout';
import { CardStatus } from '@components/common/CardStatus';
import { Notice } from '@components/common/Notice';
import { Screen, ScrollBody } from '@components/common/Screen';
import { EarlierYears } from '@components/history/EarlierYears';
import { isLithuanian } from '@domain/model';
import { longRecordStation } from '@domain/weather/stations';
import { stationLabel } from '@domain/wording/places';
import { useToday } from '@hooks/clock';
import { useFormat } from '@hooks/store';
import { useResource } from '@hooks/useResource';
import { capitalise } from '@utils/text';
import { withShownPlace } from './withShownPlace';

export const OnThisDayScreen = withShownPlace(({ userPlace }) => {
  const format = useFormat();
  const { t } = format;
  const today = useToday();
  const stations = useResource('stations', null);
  const nearby = longRecordStation(userPlace.place, stations.value ?? []);
  return (
    <Screen title={t('onThisDay.title')}>
      <ScrollBody>
        <Stack $gap="hair">
          <Heading>{capitalise(format.dayMonth(today))}</Heading>
          {nearby && <Caption>{stationLabel(nearby, format)}</Caption>}
        </Stack>
        {nearby && <EarlierYears station={nearby.station.code} today={today} />}
        {stations.value && !nearby && (
          <Notice
            text={t(
              isLithuanian(userPlace.place)
                ? 'common.noData'
                : 'onThisDay.abroad'
            )}
          />
        )}
        {!stations.value && <CardStatus of={stations} height={300} />}
      </ScrollBody>
    </Screen>
  );
});
