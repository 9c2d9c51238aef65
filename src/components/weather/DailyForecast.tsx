import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useFormat } from '@hooks/runtime';
import type { PlaceWeather } from '@hooks/usePlaceWeather';
import { Caption } from '../common/AppText';
import { Stack } from '../common/layout';
import { FailureNotice, Notice } from '../common/Notice';
import { SectionHead } from '../common/SectionHead';
import { Skeleton } from '../common/Skeleton';
import { DayRow } from './DayRow';

interface Props {
  weather: PlaceWeather;
  onRefresh(): void;
}

export const DailyForecast = ({
  weather: { forecast, days },
  onRefresh,
}: Props) => {
  const { t, dayMonth } = useFormat();
  const navigation = useNavigation();
  const { value, fetchedAt, failure } = forecast;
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
        {days.map((day) => (
          <DayRow
            key={day.date}
            day={day}
            onPress={() => navigation.navigate('Day', { date: day.date })}
          />
        ))}
      </View>
      {last && (
        <Caption>{t('forecast.reach', { date: dayMonth(last.date) })}</Caption>
      )}
    </Stack>
  );
};
