// What the home-screen widgets draw. ios/GiedraWidget/Snapshot.swift reads the
// same fields; texts come ready worded, so native code formats nothing.
import * as v from 'valibot';
import { SYMBOL_NAMES } from '@assets/symbols';
import { DAY } from '@config/durations';
import { clockTime, dateOf, endOfDay } from '@utils/clock';
import {
  isLithuanian,
  type Place,
  type StationReadings,
  type WeatherPoint,
} from './model';
import { isDaylight } from './sky';
import { observationOldAt } from './weather/age';
import { conditionOf, symbolOf } from './weather/conditions';
import { currentWeather } from './weather/current';
import { forecastDays } from './weather/days';
import { currentStep } from './weather/steps';
import type { Formatter } from './wording/formatter';
import { placeName } from './wording/places';

export const WidgetSnapshot = v.object({
  version: v.literal(1),
  placeName: v.string(),
  temperature: v.string(),
  conditionCode: v.nullable(v.string()),
  condition: v.nullable(v.string()),
  symbol: v.nullable(v.picklist(SYMBOL_NAMES)),
  /** Today's min and max, to be hidden from `rangeEndsAt` on. */
  range: v.nullable(v.string()),
  rangeEndsAt: v.number(),
  time: v.string(),
  /** Takes the place of `time` from `timeEndsAt` on. */
  datedTime: v.string(),
  timeEndsAt: v.number(),
  oldAt: v.number(),
});
export type WidgetSnapshot = v.InferOutput<typeof WidgetSnapshot>;

const latestPoints = (
  place: Place,
  forecast: WeatherPoint[],
  readings: StationReadings[],
  now: number
) => {
  if (!isLithuanian(place)) {
    const step = currentStep(forecast, now);
    return step && { point: step, sky: step, hours: [] };
  }
  const weather = currentWeather(readings, now);
  return (
    weather && {
      point: weather.temperature.point,
      sky: weather.condition?.point,
      hours: weather.temperature.points,
    }
  );
};

/** Null where there is no temperature to show. */
export const widgetSnapshot = (
  data: { place: Place; forecast: WeatherPoint[]; readings: StationReadings[] },
  format: Formatter,
  now: number
): WidgetSnapshot | null => {
  const { place, forecast, readings } = data;
  const latest = latestPoints(place, forecast, readings, now);
  if (!latest) return null;

  const { point, sky, hours } = latest;
  const soon = forecast.filter(({ time }) => time < now + 2 * DAY);
  const today = forecastDays(soon, hours, now).find(
    ({ date }) => date === dateOf(now)
  );
  const condition = conditionOf(sky?.conditionCode ?? null);
  const label = (time: string) =>
    isLithuanian(place) ? time : format.t('home.forecastFor', { time });
  return {
    version: 1,
    placeName: placeName(place, format),
    temperature: format.temperature(point.airTemp),
    conditionCode: condition,
    condition: condition && format.condition(condition),
    symbol: symbolOf(condition, isDaylight(point.time, place)),
    range: today ? format.range(today) : null,
    rangeEndsAt: endOfDay(dateOf(now)),
    time: label(clockTime(point.time)),
    datedTime: label(format.dated(point.time)),
    timeEndsAt: endOfDay(dateOf(point.time)),
    oldAt: observationOldAt(point.time),
  };
};

/** The parts of a snapshot that depend on when it is drawn. */
export const widgetFace = (snapshot: WidgetSnapshot, now: number) => ({
  old: now > snapshot.oldAt,
  range: now < snapshot.rangeEndsAt ? snapshot.range : null,
  time: now < snapshot.timeEndsAt ? snapshot.time : snapshot.datedTime,
});
