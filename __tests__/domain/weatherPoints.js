// Builders for the weather rules' tests.
import { HOUR } from '@config/durations';
import { range } from '@utils/lists';

export const point = (time, values) => ({
  time,
  airTemp: 5,
  feelsLike: 2,
  windSpeed: 4,
  windGust: 8,
  windDir: 240,
  cloudCover: 100,
  pressure: 1012,
  humidity: 80,
  precip: 0,
  conditionCode: 'cloudy',
  ...values,
});

/** `valuesAt` is given the hours since `start`. */
export const hourly = (start, count, valuesAt = () => ({})) =>
  range(count).map((hour) => point(start + hour * HOUR, valuesAt(hour)));

/** Steps of 1, 3 and then 6 hours, as the provider issues them. */
export const stepped = (
  start,
  [ones, threes, sixes],
  valuesOf = () => ({})
) => {
  let time = start - HOUR;
  return [
    ...Array(ones).fill(1),
    ...Array(threes).fill(3),
    ...Array(sixes).fill(6),
  ].map((hours, index) =>
    point((time += hours * HOUR), valuesOf(hours, index))
  );
};

export const readingsAt = (code, km, points) => ({
  station: { code, name: code, lat: 55, lon: 24, type: 'meteo' },
  km,
  points,
});
