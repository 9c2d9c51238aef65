import { useMemo } from 'react';
import type { Place } from '@domain/model';
import { currentWeather } from '@domain/weather/current';
import { forecastDays } from '@domain/weather/days';
import { useHour } from './clock';
import { useResource } from './useResource';

/** One place's observation and days, the same for Home and Day Detail. */
export const usePlaceWeather = (place: Place) => {
  const now = useHour();
  const forecast = useResource('forecast', place.code);
  const readings = useResource('readings', place);

  const current = useMemo(
    () => currentWeather(readings.value ?? [], now),
    [readings.value, now]
  );
  const days = useMemo(
    () =>
      forecastDays(
        forecast.value?.points ?? [],
        current?.temperature.points ?? [],
        now
      ),
    [forecast.value, current, now]
  );
  return useMemo(
    () => ({ forecast, readings, current, days }),
    [forecast, readings, current, days]
  );
};

export type PlaceWeather = ReturnType<typeof usePlaceWeather>;
