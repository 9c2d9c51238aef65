// What matters most in the next 24 hours, read off the forecast's own steps.
import { DAY, HOUR } from '@config/durations';
import { startOfHour } from '@utils/clock';
import { isPresent, sortBy, unique } from '@utils/lists';
import { round, total } from '@utils/numbers';
import type { WeatherPoint } from '../model';
import {
  conditionOf,
  fallOf,
  hazardOf,
  isStrongGust,
  type Fall,
  type Hazard,
} from './conditions';
import { mainFall } from './daySymbol';
import { forecastSteps, stepStart, type Step } from './steps';

export type WetKind = Fall | Hazard | 'mixed';

export type OutlookFact =
  /** It begins in `step`. `mm` is all that falls from then on. */
  | { type: 'from'; kind: WetKind; step: Step; mm: number }
  /** It is falling, and ends in `step`. */
  | { type: 'until'; kind: WetKind; step: Step; again: boolean }
  | { type: 'goesOn' | 'ending'; kind: WetKind; mm: number }
  | { type: 'frost' | 'gusts'; step: Step; value: number }
  | { type: 'dry' };

const DANGER = {
  dry: 0,
  rain: 1,
  frost: 2,
  sleet: 3,
  mixed: 3,
  snow: 3,
  gusts: 4,
  hail: 5,
  thunder: 5,
  ice: 6,
};
const dangerOf = (fact: OutlookFact) =>
  DANGER['kind' in fact ? fact.kind : fact.type];

const hazardIn = (step: Step) => hazardOf(conditionOf(step.conditionCode));
const isWet = (step: Step) =>
  Boolean(step.precip || fallOf(conditionOf(step.conditionCode)));

const kindOf = (wet: Step[]): WetKind => {
  const falls = unique(
    wet.map((step) => fallOf(conditionOf(step.conditionCode)))
  );
  return falls.includes('snow') && falls.includes('rain')
    ? 'mixed'
    : mainFall(wet);
};

/** How the steps that `has` picks begin or end. */
const spellOf = (
  steps: Step[],
  has: (step: Step) => boolean,
  nameOf: (own: Step[]) => WetKind,
  now: number
): OutlookFact | null => {
  const own = steps.filter(has);
  const [step] = own;
  if (!step) return null;
  const mm = total(own.map(({ precip }) => precip)) ?? 0;
  if (stepStart(step) > now)
    return { type: 'from', kind: nameOf(own), step, mm };

  const count = steps.findIndex((each) => !has(each));
  const last = steps[count - 1];
  return last
    ? {
        type: 'until',
        kind: nameOf(steps.slice(0, count)),
        step: last,
        again: own.length > count,
      }
    : { type: 'goesOn', kind: nameOf(own), mm };
};

const dryFact = (
  listed: Step[],
  ahead: Step[],
  now: number
): OutlookFact | null => {
  const hoursKnown =
    total(ahead.map((step) => (step.precip === null ? 0 : step.hours))) ?? 0;
  const last = ahead[ahead.length - 1];
  if (
    !last ||
    last.time - startOfHour(now) > hoursKnown * HOUR ||
    hoursKnown < 24
  )
    return null;
  // The strip's first column is the hour just gone.
  const wet = listed.filter(isWet);
  return wet.length > 0
    ? { type: 'ending', kind: kindOf(wet), mm: 0 }
    : { type: 'dry' };
};

const peak = (steps: Step[], size: (step: Step) => number | null) =>
  sortBy(
    steps.filter((step) => size(step) !== null),
    (step) => -(size(step) ?? 0)
  )[0];

/** At most two facts, the more dangerous first. Rain to come is always one. */
export const outlookOf = (
  points: WeatherPoint[],
  now: number
): OutlookFact[] => {
  const hour = startOfHour(now);
  const listed = forecastSteps(points).filter(
    (step) => step.time >= hour && stepStart(step) < hour + DAY
  );
  const ahead = listed.filter(({ time }) => time > hour);

  const [hazard] = sortBy(
    ahead.map(hazardIn).filter(isPresent),
    (each) => -DANGER[each]
  );
  const danger =
    hazard &&
    spellOf(
      ahead,
      (step) => hazardIn(step) === hazard,
      () => hazard,
      now
    );
  const firstWet = ahead.find(isWet);
  // Where it begins with thunder or ice, that one fact tells of both.
  const wet =
    hazard && firstWet && hazardIn(firstWet) === hazard
      ? null
      : spellOf(ahead, isWet, kindOf, now);

  const coldest = peak(listed, ({ airTemp }) =>
    airTemp === null ? null : -airTemp
  );
  const gustiest = peak(listed, ({ windGust }) => windGust);
  const facts: (OutlookFact | null | undefined | false)[] = [
    wet,
    danger,
    gustiest &&
      isStrongGust(gustiest.windGust) && {
        type: 'gusts',
        step: gustiest,
        value: gustiest.windGust ?? 0,
      },
    coldest &&
      round(coldest.airTemp ?? 1) <= 0 && {
        type: 'frost',
        step: coldest,
        value: coldest.airTemp ?? 0,
      },
    !firstWet && !hazard && dryFact(listed, ahead, now),
  ];
  const chosen = facts.filter((fact) => !!fact).slice(0, 2);
  return sortBy(chosen, (fact) => -dangerOf(fact));
};
