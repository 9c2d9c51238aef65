import { HOUR } from '@config/durations';
import { MAX_FORECAST_DAYS } from '@config/limits';
import {
  addDays,
  dateOf,
  endOfDay,
  hourOf,
  startOfDay,
  startOfHour,
} from '@utils/clock';
import { groupBy, isPresent, range, sortBy } from '@utils/lists';
import { highest, lowest, total } from '@utils/numbers';
import type { WeatherPoint } from '../model';
import { conditionOf, DECISIVE, weightOf, type Condition } from './conditions';
import { forecastSteps, observedSteps, type Step } from './steps';

export interface Day {
  date: string;
  steps: Step[];
  min: number | null;
  max: number | null;
  precip: number | null;
  /** One amount for each of the day's 23 to 25 hours; null where unknown. */
  hourlyPrecip: (number | null)[];
  maxWind: number | null;
  condition: Condition | null;
  /** False where the symbol stands for an evening or night alone. */
  daytime: boolean;
  hoursCovered: number;
  coverage: 'whole' | 'partial' | 'restOfToday';
}

const MIN_HOURS_OF_LAST_DAY = 12;
const DAYTIME = { from: 8, to: 19 };
// A station may lag this many hours before today counts as having a hole.
const TOLERATED_GAP_HOURS = 3;

const commonest = (conditions: Condition[]) =>
  sortBy(
    [...groupBy(conditions, (condition) => condition)],
    ([condition, uses]) => -uses.length - weightOf(condition) / 10
  )[0]?.[0] ?? null;

const conditionsOf = (steps: Step[]) =>
  steps.map((step) => conditionOf(step.conditionCode)).filter(isPresent);

const daySymbol = (allSteps: Step[]) => {
  // A station that reports no sky leaves today's symbol to the forecast.
  const steps = allSteps.filter((step) => conditionOf(step.conditionCode));
  const daytimeSteps = steps.filter(({ time }) => {
    const hour = hourOf(time);
    return hour >= DAYTIME.from && hour <= DAYTIME.to;
  });
  const daytime = daytimeSteps.length > 0;
  const [worst] = sortBy(conditionsOf(steps), (each) => -weightOf(each));
  if (worst && weightOf(worst) >= DECISIVE)
    return { condition: worst, daytime };

  const deciding = conditionsOf(daytime ? daytimeSteps : steps);
  const wet = deciding.filter((condition) => weightOf(condition) > 0);
  const isWetDay = wet.length * 3 >= deciding.length;
  return { condition: commonest(isWetDay ? wet : deciding), daytime };
};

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
  amounts: Map<number, number | null>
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
  return {
    date,
    steps,
    min: lowest(temperatures),
    max: highest(temperatures),
    precip: total(hourlyPrecip),
    hourlyPrecip,
    maxWind: highest(steps.map((step) => step.windSpeed)),
    ...daySymbol(steps),
    hoursCovered,
    coverage: hoursCovered + tolerance >= hours.length ? 'whole' : 'partial',
  };
};

/** Every Vilnius day that the steps touch, oldest first. */
export const rollUpDays = (steps: Step[]) => {
  const amounts = precipByHour(steps);
  return [...groupBy(steps, ({ time }) => dateOf(time))].map(([date, own]) =>
    summarise(date, own, amounts)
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
  const observed = observedSteps(readings).filter(
    ({ time, airTemp }) =>
      airTemp !== null && time >= startOfDay(today) && time <= now
  );
  const lastObserved = observed[observed.length - 1]?.time;
  const ahead = forecastSteps(forecast).filter(({ time }) =>
    lastObserved === undefined ? time >= startOfHour(now) : time > lastObserved
  );
  if (ahead.length === 0) return [];

  const days = rollUpDays([...observed, ...ahead])
    .filter(({ date }) => date < addDays(today, MAX_FORECAST_DAYS))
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

export interface DayRow {
  time: number;
  /** Null in the closing row, which only carries the last hours' rain. */
  step: Step | null;
  /** Since the row above; undefined at midnight, where the day has none yet. */
  precip: number | null | undefined;
}

/** A day as table rows whose precipitation adds up to the day's total. */
export const dayRows = (day: Day): DayRow[] => {
  const start = startOfDay(day.date);
  const rows = [
    ...day.steps.map((step) => ({ time: step.time, step })),
    { time: endOfDay(day.date), step: null },
  ];
  return rows
    .map((row, index) => {
      const from = ((rows[index - 1]?.time ?? start) - start) / HOUR;
      const hours = day.hourlyPrecip.slice(from, (row.time - start) / HOUR);
      return { ...row, precip: hours.length > 0 ? total(hours) : undefined };
    })
    .filter(({ step, precip }) => step !== null || isPresent(precip));
};
