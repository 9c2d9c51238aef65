// The one symbol that stands for a day. It never contradicts the day's amount.
import { hourOf } from '@utils/clock';
import { groupBy, isPresent, sortBy } from '@utils/lists';
import { mean, round, total } from '@utils/numbers';
import {
  conditionOf,
  DECISIVE,
  fallOf,
  weightOf,
  type Condition,
  type Fall,
} from './conditions';
import type { Step } from './steps';

export interface HourAmount {
  /** The hour's start. */
  time: number;
  mm: number | null;
}

const DAYTIME = { from: 8, to: 19 };
const WAKING = { from: 6, to: 23 };
const WET_WAKING_MM = 1;
const WET_DAY_MM = 5;
export const LIGHT_BELOW_MM = 3;

/** The heavy amounts are those from which LHMT calls a fall dangerous. */
const STRENGTHS: Record<
  Fall,
  { light: Condition; heavy: Condition; heavyMm: number }
> = {
  rain: { light: 'light-rain', heavy: 'heavy-rain', heavyMm: 15 },
  sleet: { light: 'light-sleet', heavy: 'sleet', heavyMm: 15 },
  snow: { light: 'light-snow', heavy: 'heavy-snow', heavyMm: 7 },
};

const byAmount = (fall: Fall, mm: number): Condition => {
  const { light, heavy, heavyMm } = STRENGTHS[fall];
  if (mm < LIGHT_BELOW_MM) return light;
  return mm < heavyMm ? fall : heavy;
};

const commonest = (conditions: Condition[]) =>
  sortBy(
    [...groupBy(conditions, (condition) => condition)],
    ([condition, uses]) => -uses.length - weightOf(condition) / 10
  )[0]?.[0] ?? null;

const conditionsOf = (steps: Step[]) =>
  steps.map((step) => conditionOf(step.conditionCode)).filter(isPresent);

/** What falls in these steps: by their codes, or else by how cold they are. */
export const mainFall = (steps: Step[]): Fall => {
  const coded = groupBy(steps, (step) =>
    fallOf(conditionOf(step.conditionCode))
  );
  coded.delete(null);
  const [most] = sortBy(
    [...coded],
    ([, own]) =>
      -own.length / 100 - (total(own.map(({ precip }) => precip)) ?? 0)
  );
  if (most?.[0]) return most[0];
  const wet = steps.filter(({ precip }) => precip);
  const airTemp = mean(
    (wet.length > 0 ? wet : steps).map((step) => step.airTemp)
  );
  return airTemp !== null && airTemp <= 0 ? 'snow' : 'rain';
};

const sumOf = (hours: HourAmount[]) => {
  const mm = total(hours.map((hour) => hour.mm));
  return mm === null ? null : round(mm, 2);
};

/** `daytime` is false where the symbol stands for an evening or night alone. */
export const daySymbol = (steps: Step[], hours: HourAmount[]) => {
  // A station that reports no sky leaves the sky to the forecast.
  const coded = steps.filter((step) => conditionOf(step.conditionCode));
  const byDay = coded.filter(({ time }) => {
    const hour = hourOf(time);
    return hour >= DAYTIME.from && hour <= DAYTIME.to;
  });
  const daytime = byDay.length > 0;
  const [worst] = sortBy(conditionsOf(coded), (each) => -weightOf(each));
  if (worst && weightOf(worst) >= DECISIVE)
    return { condition: worst, daytime };

  const mm = sumOf(hours);
  const waking = hours.filter(({ time, mm: amount }) => {
    const hour = amount ? hourOf(time) : 0;
    return hour >= WAKING.from && hour < WAKING.to;
  });
  if (
    mm !== null &&
    (mm >= WET_DAY_MM || (sumOf(waking) ?? 0) >= WET_WAKING_MM)
  )
    return { condition: byAmount(mainFall(steps), mm), daytime };

  const deciding = conditionsOf(daytime ? byDay : coded);
  const wet = deciding.filter((condition) => weightOf(condition) > 0);
  const condition = commonest(
    wet.length * 3 >= deciding.length ? wet : deciding
  );
  // Steady rain is "light" on a day of little, so that a wetter day never looks drier.
  const fall = fallOf(condition);
  return {
    condition:
      fall && fall === condition && mm !== null
        ? byAmount(fall, mm)
        : condition,
    daytime,
  };
};
