import { useRoute, type RouteProp } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { styled } from 'styled-components/native';
import { SPACE } from '@assets/theme';
import { CardStatus } from '@components/common/CardStatus';
import { DayStepper } from '@components/common/DayStepper';
import { Guard } from '@components/common/Guard';
import { COLUMN, Column, Fill, Stack } from '@components/common/layout';
import { Screen, ScrollBody } from '@components/common/Screen';
import { Caption } from '@components/common/text';
import { DayChart } from '@components/day/DayChart';
import { DayTotals } from '@components/day/DayTotals';
import { HourTable, HourTableHead } from '@components/day/HourTable';
import { DayWarnings } from '@components/warnings/DayWarnings';
import { ForecastAge } from '@components/weather/ForecastAge';
import { SunAndMoon } from '@components/weather/SunAndMoon';
import { placeName, stationName } from '@domain/wording/places';
import { useFormat } from '@hooks/store';
import { usePlaceWeather } from '@hooks/usePlaceWeather';
import { useSideSwipe } from '@hooks/useSideSwipe';
import { withShownPlace } from './withShownPlace';

const Part = styled(Stack)({ paddingVertical: SPACE.s });
const TABLE_HEAD = [1];

export const DayScreen = withShownPlace(({ userPlace }) => {
  const { place } = userPlace;
  const format = useFormat();
  const { t } = format;
  const { params } = useRoute<RouteProp<Routes['Weather'], 'Day'>>();
  const [date, setDate] = useState(params.date);
  const { days, forecast, current } = usePlaceWeather(place);
  // Past midnight the day that was open is gone, and the first one takes its place.
  const index = Math.max(
    0,
    days.findIndex((day) => day.date === date)
  );
  const day = days[index];
  const stepBy = (by: number) => {
    const other = days[index + by];
    return other && (() => setDate(other.date));
  };
  const swipe = useSideSwipe((by) => stepBy(by)?.());
  const issuedAt = forecast.value?.issuedAt;

  return (
    <Screen title={placeName(place, format)} updatedAt={issuedAt}>
      {day && issuedAt ? (
        <Fill testID="day-detail" {...swipe}>
          <Column>
            <DayStepper
              label={format.longDate(day.date)}
              onPrevious={stepBy(-1)}
              onNext={stepBy(1)}
            />
          </Column>
          <ScrollView
            tabIndex={0}
            contentContainerStyle={COLUMN}
            stickyHeaderIndices={TABLE_HEAD}>
            <Part>
              <DayWarnings at={userPlace} date={day.date} />
              <CardStatus of={forecast} />
              <DayTotals day={day} />
              <Guard>
                <DayChart day={day} />
              </Guard>
            </Part>
            <HourTableHead />
            <HourTable day={day} place={place} />
            <Part>
              <Caption>
                {t('forecast.tableNote')}
                {current &&
                  day.steps.some(({ observed }) => observed) &&
                  ` ${t('forecast.observedNote', { station: stationName(current.temperature.station, format) })}`}
              </Caption>
              <ForecastAge
                testID="forecast-age"
                issuedAt={issuedAt}
                onRefresh={forecast.refresh}
              />
              <SunAndMoon place={place} date={day.date} />
            </Part>
          </ScrollView>
        </Fill>
      ) : (
        <ScrollBody>
          <CardStatus of={forecast} height={400} />
          {forecast.value && <Caption>{t('common.noData')}</Caption>}
        </ScrollBody>
      )}
    </Screen>
  );
});
