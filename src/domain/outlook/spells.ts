// When something shows in the strip. Every time is a column's own.
import { DAY, HOUR } from '@config/durations';
import { startOfHour } from '@utils/clock';
import type { WeatherPoint } from '../model';
import { stepStart, upcomingSteps, type Step } from '../weather/steps';

const MAX_GAP = 2 * HOUR;

/** The strip's columns, and those of them that begin in the next 24 hours. */
export const stripOf = (points: WeatherPoint[], now: number) => {
  const hour = startOfHour(now);
  const all = upcomingSteps(points, now);
  return { hour, all, day: all.filter((step) => stepStart(step) < hour + DAY) };
};
export type Strip = ReturnType<typeof stripOf>;

/** Columns that show a thing, with gaps of at most two hours. */
export type Spell = [Step, ...Step[]];

const endOf = (spell: Spell) => Math.max(...spell.map(({ time }) => time));

/** Those that begin in the 24 hours, each followed to its end within the strip. */
export const spellsOf = ({ all, day }: Strip, has: (step: Step) => boolean) => {
  const spells: Spell[] = [];
  for (const step of all.filter(has)) {
    const last = spells[spells.length - 1];
    if (last && stepStart(step) - endOf(last) <= MAX_GAP) last.push(step);
    else spells.push([step]);
  }
  return spells.filter(([first]) => day.includes(first));
};

export interface Timing {
  /** `now`: only the first column shows it. `goesOn`: its end is out of sight. */
  phase: 'from' | 'until' | 'now' | 'goesOn';
  time: number;
  /** The next start of something that is under way. */
  again?: number;
}

/** A spell's start, or its end if it has begun. */
export const timingOf = (
  spell: Spell,
  hour: number,
  inSight: Step[],
  next?: Spell
): Timing => {
  if (spell[0].time > hour) return { phase: 'from', time: spell[0].time };
  const time = endOf(spell);
  if (!inSight.some((step) => step.time > time))
    return { phase: 'goesOn', time };
  return { phase: time > hour ? 'until' : 'now', time, again: next?.[0].time };
};

export const firstTiming = (strip: Strip, has: (step: Step) => boolean) => {
  const [first, next] = spellsOf(strip, has);
  return first && timingOf(first, strip.hour, strip.day, next);
};
