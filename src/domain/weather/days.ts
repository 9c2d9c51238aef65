import { HOUR } from '@config/durations';
import { MAX_FORECAST_DAYS } from '@config/limits';
import {
  addDays,
  dateOf,
  endOfDay,
  startOfDay,
  startOfHour,
} from '@utils/clock';
import { groupBy, range } from '@utils/lists';
import { highest, lowest, total } from '@utils/numbers';
import type { WeatherPoint } from '../model';
import type { Condition } from './conditions';
import { daySymbol } from './daySymbol';
import { forecastSteps, observedSteps, type Step } from './steps';

export interface Day {
  date: string;
  steps: Step[];
  min: number | null;
  max: number | null;
  precip: number | null;
  /** Some hours of the part that the day stands for have no amount. */
  precipAtLeast: boolean;
  /** One amount for each of the day's 23 to 25 hours; null where unknown. */
  hourlyPrecip: (number | null)[];
  maxWind: number | null;
  maxGust: number | null;
  /** Freezing rain is still to come. */
  icy: boolean;
  condition: Condition | null;
  /** False where the symbol stands for an evening or night alone. */
  daytime: boolean;
  hoursCovered: number;
  coverage: 'whole' | 'partial' | 'restOfToday';
}

const MIN_HOURS_OF_LAST_DAY = 12;
// A station may lag this many hours before today counts as having a hole.
const TOLERATED_GAP_HOURS = 3;

/** Each covered hour's share of its step's precipitation, by the hour's start. */
const precipByHour = (steps: Step[]) => {
  const amounts = new Map<number, number | null>();
  for (const { time, hours, precip } of steps) {
    for (const back of range(hours)) {
      const hour = startOfHour(time) - (back + 1) * HOUR;
      if (!amounts.has(hour)) {
        amounts.set(hour, precip === null ? null : precip / hours);
      }
    }
  }
  return amounts;
};

const summarise = (
  date: string,
  steps: Step[],
  amounts: Map<number, number | null>,
  symbolFrom: number
): Day => {
  const start = startOfDay(date);
  const hours = range((endOfDay(date) - start) / HOUR).map(
    (hour) => start + hour * HOUR
  );
  const hourlyPrecip = hours.map((hour) => amounts.get(hour) ?? null);
  const hoursCovered = hours.filter((hour) => amounts.has(hour)).length;
  const temperatures = steps.map((step) => step.airTemp);
  const observed = steps.some((step) => step.observed);
  const tolerance = observed ? TOLERATED_GAP_HOURS : 0;
  const isWhole = hoursCovered + tolerance >= hours.length;
  // Today's symbol is for the hours still to come, and so are the winds.
  const toCome = steps.filter(({ time }) => time >= symbolFrom);
  return {
    date,
    steps,
    min: lowest(temperatures),
    max: highest(temperatures),
    precip: total(hourlyPrecip),
    precipAtLeast: hours.some(
      (hour, index) =>
        hourlyPrecip[index] === null && (isWhole || amounts.has(hour))
    ),
    hourlyPrecip,
    maxWind: highest(toCome.map((step) => step.windSpeed)),
    maxGust: highest(toCome.map((step) => step.windGust)),
    icy: toCome.some((step) => step.conditionCode === 'freezing-rain'),
    ...daySymbol(
      toCome,
      hours
        .filter((time) => time >= symbolFrom)
        .map((time) => ({ time, mm: amounts.get(time) ?? null }))
    ),
    hoursCovered,
    coverage: isWhole ? 'whole' : 'partial',
  };
};

/** Every Vilnius day that the steps touch, oldest first. */
export const rollUpDays = (steps: Step[], symbolFrom = -Infinity) => {
  const amounts = precipByHour(steps);
  return [...groupBy(steps, ({ time }) => dateOf(time))].map(([date, own]) =>
    summarise(date, own, amounts, symbolFrom)
  );
};

/**
 * The days to list from today on. Today is the station's readings since
 * midnight and then the forecast; without readings, the hours still to come.
 */
export const forecastDays = (
  forecast: WeatherPoint[],
  readings: WeatherPoint[],
  now: number
): Day[] => {
  const today = dateOf(now);
  const midnight = startOfDay(today);
  const tooFar = addDays(today, MAX_FORECAST_DAYS);
  const observed = observedSteps(readings).filter(
    ({ time, airTemp, precip }) =>
      (airTemp ?? precip) !== null && time >= midnight && time <= now
  );
  const lastObserved = observed[observed.length - 1]?.time;
  const ahead = forecastSteps(forecast).filter(({ time }) =>
    lastObserved === undefined ? time >= startOfHour(now) : time > lastObserved
  );
  if (ahead.length === 0) return [];

  const days = rollUpDays([...observed, ...ahead], startOfHour(now))
    .filter(({ date }) => date < tooFar)
    .map((day): Day =>
      day.date === today && observed.length === 0
        ? { ...day, coverage: 'restOfToday' }
        : day
    );
  return days.filter(
    (day, index) =>
      index < days.length - 1 ||
      day.date === today ||
      day.hoursCovered >= MIN_HOURS_OF_LAST_DAY
  );
};
