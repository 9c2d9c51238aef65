// An hour or a day as one sentence, for screen readers.
import { clockTime, repeatedHour } from '@utils/clock';
import { isPresent } from '@utils/lists';
import type { WeatherPoint } from '../model';
import { conditionOf } from '../weather/conditions';
import type { Day } from '../weather/days';
import type { Formatter } from './formatter';

export const sentence = (parts: (string | false | null | undefined)[]) =>
  `${parts.filter(Boolean).join(', ')}.`;

export const spokenPrecip = (
  mm: number | null | undefined,
  { t, precip }: Formatter,
  atLeast = false
) => {
  if (!isPresent(mm)) return null;
  if (mm === 0) return t(atLeast ? 'spoken.precipUnknown' : 'spoken.dry');
  return t(atLeast ? 'spoken.precipAtLeast' : 'spoken.precip', {
    amount: precip(mm),
  });
};

export const spokenWind = (
  point: WeatherPoint | undefined,
  format: Formatter
) => {
  const speed = format.spokenWind(point?.windSpeed);
  const direction = format.windDirection(point);
  return direction === null ? speed : `${speed} ${format.windFrom(direction)}`;
};

const spokenClock = (time: number, { t }: Formatter) => {
  const season = repeatedHour(time);
  return season
    ? `${clockTime(time)} ${t(`dates.${season}`)}`
    : clockTime(time);
};

const spokenGusts = (ms: number | null, format: Formatter) =>
  ms !== null && format.t('spoken.gusts', { speed: format.spokenWind(ms) });

export const spokenFeelsLike = (
  value: number | null | undefined,
  format: Formatter
) =>
  isPresent(value) &&
  format.t('spoken.feelsLike', { value: format.spokenTemperature(value) });

export const spokenHour = (point: WeatherPoint, format: Formatter) => [
  spokenClock(point.time, format),
  point.conditionCode !== null &&
    format.condition(conditionOf(point.conditionCode)),
  format.spokenTemperature(point.airTemp),
  spokenFeelsLike(point.feelsLike, format),
  point.windSpeed !== null &&
    format.t('spoken.wind', { speed: spokenWind(point, format) }),
  spokenGusts(point.windGust, format),
];

export const spokenDay = (day: Day, format: Formatter, warning?: string) =>
  sentence([
    format.longDate(day.date),
    warning,
    day.coverage !== 'whole' && format.t(`forecast.${day.coverage}`),
    day.condition && format.condition(day.condition),
    day.icy &&
      day.condition !== 'freezing-rain' &&
      format.condition('freezing-rain'),
    format.t('spoken.range', {
      min: format.spokenTemperature(day.min),
      max: format.spokenTemperature(day.max),
    }),
    spokenPrecip(day.precip, format, day.precipAtLeast),
    day.maxWind !== null &&
      format.t('spoken.windUpTo', {
        speed: format.spokenWind(day.maxWind, 'UpTo'),
      }),
    spokenGusts(day.maxGust, format),
  ]);

export const spokenChart = (day: Day, format: Formatter) => {
  const timeOf = (temperature: number | null) => {
    const step = day.steps.find(({ airTemp }) => airTemp === temperature);
    return step ? clockTime(step.time) : '';
  };
  return format.t('forecast.chart', {
    max: format.spokenTemperature(day.max),
    maxTime: timeOf(day.max),
    min: format.spokenTemperature(day.min),
    minTime: timeOf(day.min),
    precip: format.precip(day.precip, day.precipAtLeast),
  });
};
