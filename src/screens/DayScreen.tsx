import { useRoute, type RouteProp } from '@react-navigation/native';
import { useState } from 'react';
import { Caption } from '@components/common/AppText';
import { DayStepper } from '@components/common/DayStepper';
import { Guard } from '@components/common/Guard';
import { Stack } from '@components/common/layout';
import { FailureNotice } from '@components/common/Notice';
import { Screen, ScrollBody } from '@components/common/Screen';
import { SectionHead } from '@components/common/SectionHead';
import { DayChart } from '@components/day/DayChart';
import { DayTotals } from '@components/day/DayTotals';
import { HourTable } from '@components/day/HourTable';
import { SunAndMoon } from '@components/weather/SunAndMoon';
import { useFormat } from '@hooks/runtime';
import { usePlaceWeather } from '@hooks/usePlaceWeather';
import { withShownPlace } from './withShownPlace';

export const DayScreen = withShownPlace(({ watch: { place } }) => {
  const { t, longDate } = useFormat();
  const { params } =
    useRoute<RouteProp<Pick<ReactNavigation.RootParamList, 'Day'>>>();
  const [date, setDate] = useState(params.date);
  const { days, forecast, current } = usePlaceWeather(place);
  // Past midnight the day that was open is gone, and the first one takes its place.
  const index = Math.max(
    0,
    days.findIndex((day) => day.date === date)
  );
  const [previous, day, next] = [days[index - 1], days[index], days[index + 1]];
  return (
    <Screen title={place.name} updatedAt={forecast.fetchedAt}>
      <ScrollBody>
        <FailureNotice of={forecast} />
        {day ? (
          <>
            <DayStepper
              label={longDate(day.date)}
              onPrevious={previous && (() => setDate(previous.date))}
              onNext={next && (() => setDate(next.date))}
            />
            <DayTotals day={day} />
            <Guard>
              <DayChart day={day} />
            </Guard>
            <Stack $gap={4}>
              <SectionHead title={t('forecast.byHour')} />
              <HourTable day={day} place={place} />
              <Caption>
                {t('forecast.tableNote')}
                {current &&
                  day.steps.some(({ observed }) => observed) &&
                  ` ${t('forecast.observedNote', { station: current.temperature.station.name })}`}
              </Caption>
            </Stack>
            <SunAndMoon place={place} date={day.date} />
          </>
        ) : (
          <Caption>{t('common.noData')}</Caption>
        )}
      </ScrollBody>
    </Screen>
  );
});
