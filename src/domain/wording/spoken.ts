// An hour or a day as one sentence, for screen readers.
import { clockTime } from '@utils/clock';
import { isPresent } from '@utils/lists';
import type { WeatherPoint } from '../model';
import { conditionOf } from '../weather/conditions';
import type { Day } from '../weather/days';
import type { Formatter } from './formatter';

export const sentence = (parts: (string | false | null | undefined)[]) =>
  `${parts.filter(Boolean).join(', ')}.`;

export const spokenPrecip = (
  mm: number | null | undefined,
  format: Formatter
) =>
  isPresent(mm) &&
  (mm > 0
    ? format.t('spoken.precip', { amount: format.precip(mm) })
    : format.t('spoken.dry'));

export const spokenWind = (
  point: WeatherPoint | undefined,
  format: Formatter
) => {
  const speed = format.spokenWind(point?.windSpeed);
  return point?.windSpeed && point.windDir !== null
    ? `${speed} ${format.windFrom(point.windDir)}`
    : speed;
};

export const spokenHour = (
  point: WeatherPoint,
  precip: number | null | undefined,
  format: Formatter
) => [
  clockTime(point.time),
  point.conditionCode !== null &&
    format.condition(conditionOf(point.conditionCode)),
  format.spokenTemperature(point.airTemp),
  point.windSpeed !== null &&
    format.t('spoken.wind', { speed: spokenWind(point, format) }),
  point.windGust !== null &&
    format.t('spoken.gusts', { speed: format.spokenWind(point.windGust) }),
  spokenPrecip(precip, format),
];

export const spokenDay = (day: Day, format: Formatter) =>
  sentence([
    format.longDate(day.date),
    day.coverage !== 'whole' && format.t(`forecast.${day.coverage}`),
    day.condition && format.condition(day.condition),
    format.t('spoken.range', {
      min: format.spokenTemperature(day.min),
      max: format.spokenTemperature(day.max),
    }),
    spokenPrecip(day.precip, format),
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
    precip: format.precip(day.precip),
  });
};
