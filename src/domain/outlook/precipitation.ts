import { isPresent, sortBy, unique } from '@utils/lists';
import { round, total } from '@utils/numbers';
import {
  conditionOf,
  fallOf,
  hazardOf,
  weightOf,
  type Condition,
  type Fall,
  type Hazard,
} from '../weather/conditions';
import { LIGHT_BELOW_MM, mainFall } from '../weather/daySymbol';
import type { Step } from '../weather/steps';
import {
  firstTiming,
  spellsOf,
  timingOf,
  type Spell,
  type Strip,
  type Timing,
} from './spells';

type Kind = Fall | Hazard | `${'light' | 'heavy'}-${'rain' | 'snow'}`;

export interface WetFact extends Timing {
  kind: Kind;
  /** What else falls, in order. */
  others?: Kind[];
  /** It ends as another kind than it began. */
  turns?: boolean;
  /** It stands for several spells. */
  atTimes?: boolean;
  mm?: number;
}

const HAZARDS = ['ice', 'thunder', 'hail'] as const;

const hazardIn = (step: Step) => hazardOf(conditionOf(step.conditionCode));
const fallIn = (step: Step) => fallOf(conditionOf(step.conditionCode));
const isWet = (step: Step) => Boolean(step.precip || fallIn(step));
const amountOf = (steps: Step[]) =>
  round(total(steps.map(({ precip }) => precip)) ?? 0, 1);

const withStrength = (fall: Fall, steps: Step[]): Kind => {
  if (fall === 'sleet') return fall;
  const own = steps.filter((step) => (fallIn(step) ?? fall) === fall);
  const mm = amountOf(own);
  const heavy = own.filter((step) =>
    /heavy|snowstorm/.test(step.conditionCode ?? '')
  );
  // One heavy hour does not make a long, steady fall heavy.
  if (mm >= LIGHT_BELOW_MM)
    return amountOf(heavy) >= mm / 2 ? `heavy-${fall}` : fall;
  const codes = own.map((step) => conditionOf(step.conditionCode));
  return codes.some((code) => code && weightOf(code) > 1)
    ? fall
    : `light-${fall}`;
};

/** Freezing rain is left to a fact of its own, so nothing is left where it is all that falls. */
const factOf = (spells: Spell[], { hour, all }: Strip): WetFact | null => {
  const [first, ...rest] = spells
    .flat()
    .filter((step) => hazardIn(step) !== 'ice');
  const steps: Spell | undefined = first && [first, ...rest];
  const falls = steps?.map(fallIn).filter(isPresent) ?? [];
  if (!steps || (!falls[0] && steps.length < spells.flat().length)) return null;
  const lead = falls[0] ?? mainFall(steps);
  const last = falls[falls.length - 1] ?? lead;
  const others = unique([...falls.filter((fall) => fall !== last), last]);
  return {
    ...timingOf(steps, hour, all),
    kind: withStrength(lead, steps),
    others: others
      .filter((fall) => fall !== lead)
      .map((fall) => withStrength(fall, steps)),
    turns: last !== lead,
    atTimes: spells.length > 1,
  };
};

/** The largest spell with its amount, the others in brief, and each hazard, as they come. */
export const wetFacts = (
  strip: Strip,
  observed: Condition | null
): WetFact[] => {
  const hazards = HAZARDS.flatMap((kind): WetFact | [] => {
    const timing = firstTiming(strip, (step) => hazardIn(step) === kind);
    return timing ? { ...timing, kind } : [];
  });
  const spells = spellsOf(strip, isWet);
  const [largest] = sortBy(spells, (spell) => -amountOf(spell));
  if (!largest) {
    const kind = hazardOf(observed) === 'ice' ? 'ice' : fallOf(observed);
    return kind
      ? [{ phase: 'now', time: strip.hour, kind }, ...hazards]
      : hazards;
  }
  const index = spells.indexOf(largest);
  const [earlier, main, later] = [
    spells.slice(0, index),
    [largest],
    spells.slice(index + 1),
  ].map((group) => factOf(group, strip));
  const measured = main ?? hazards[0];
  return sortBy(
    [earlier, main, later, ...hazards].filter(isPresent),
    ({ phase, time }) => (phase === 'from' ? time : 0)
  ).map((fact) =>
    fact === measured ? { ...fact, mm: amountOf(largest) } : fact
  );
};

/** A forecast with a hole in it, or one that runs out, promises no dry day. */
export const isWholeDay = ({ day, hour }: Strip) =>
  day.every(({ precip }) => precip !== null) &&
  (total(day.map(({ time, hours }) => (time > hour ? hours : 0))) ?? 0) >= 24;
