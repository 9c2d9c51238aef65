import { useDeferredValue } from 'react';
import { View } from 'react-native';
import { useFormat } from '@hooks/runtime';
import type { PlaceWeather } from '@hooks/usePlaceWeather';
import { Caption } from '../common/AppText';
import { Stack } from '../common/layout';
import { FailureNotice, Notice } from '../common/Notice';
import { SectionHead } from '../common/SectionHead';
import { Skeleton } from '../common/Skeleton';
import { DayRow } from './DayRow';

const FIRST_ROWS = 3;

interface Props {
  weather: PlaceWeather;
  onRefresh(): void;
}

export const DailyForecast = ({
  weather: { forecast, days },
  onRefresh,
}: Props) => {
  const { t, dayMonth } = useFormat();
  const { value, fetchedAt, failure } = forecast;
  // The rows below the fold are drawn just after the first frame.
  const rowCount = useDeferredValue(Infinity, FIRST_ROWS);
  const last = days[days.length - 1];
  return (
    <Stack>
      <SectionHead
        title={t('forecast.title')}
        updated={
          fetchedAt === undefined ? undefined : { at: fetchedAt, onRefresh }
        }
      />
      <FailureNotice testID="forecast-failure" of={forecast} />
      {!value && !failure && <Skeleton height={7 * 72} />}
      {value && !last && <Notice text={t('common.noData')} />}
      <View>
        {days.slice(0, rowCount).map((day) => (
          <DayRow key={day.date} day={day} />
        ))}
      </View>
      {last && (
        <Caption>{t('forecast.reach', { date: dayMonth(last.date) })}</Caption>
      )}
    </Stack>
  );
};
