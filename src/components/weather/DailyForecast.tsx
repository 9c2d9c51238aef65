import { View } from 'react-native';
import { warningsOn, type Warning } from '@domain/warnings/timeline';
import { useFormat } from '@hooks/store';
import { useInViewFirst } from '@hooks/firstFrame';
import type { PlaceWeather } from '@hooks/usePlaceWeather';
import { CardStatus } from '../common/CardStatus';
import { Stack } from '../common/layout';
import { Notice } from '../common/Notice';
import { SectionHead } from '../common/SectionHead';
import { Caption } from '../common/text';
import { DAY_ROW_HEIGHT, DayRow } from './DayRow';
import { ForecastAge } from './ForecastAge';

const FIRST_ROWS = 3;

interface Props {
  weather: PlaceWeather;
  timeline: Warning[];
  onRefresh(): void;
}

export const DailyForecast = ({
  weather: { forecast, days },
  timeline,
  onRefresh,
}: Props) => {
  const { t, dayMonth } = useFormat();
  const { value } = forecast;
  const rowCount = useInViewFirst(FIRST_ROWS);
  const last = days[days.length - 1];
  return (
    <Stack $gap="xs">
      <SectionHead title={t('forecast.title')}>
        {value && (
          <ForecastAge
            testID="refresh"
            issuedAt={value.issuedAt}
            onRefresh={onRefresh}
          />
        )}
      </SectionHead>
      <CardStatus
        testID="forecast-failure"
        of={forecast}
        height={7 * DAY_ROW_HEIGHT}
      />
      {value && !last && <Notice text={t('common.noData')} />}
      <View>
        {days.slice(0, rowCount).map((day) => (
          <DayRow
            key={day.date}
            day={day}
            warning={warningsOn(timeline, day.date)[0]}
          />
        ))}
      </View>
      {last && (
        <Caption>{t('forecast.reach', { date: dayMonth(last.date) })}</Caption>
      )}
    </Stack>
  );
};
