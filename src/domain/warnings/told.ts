// What each place has been told, and what in its timeline is news beside that.
import * as v from 'valibot';
import { HOUR } from '@config/durations';
import { groupBy, sortBy } from '@utils/lists';
import { LEVELS, period } from '../model';
import { overlap, runsOf, severityOf, type Warning } from './timeline';

/** A stretch of time in which a phenomenon is at `level` or worse. */
export const Spell = v.object({
  phenomenon: v.string(),
  level: v.picklist(LEVELS),
  ...period,
  /** When it ended, or the feed was first seen without it. */
  goneAt: v.optional(v.number()),
});
export type Spell = v.InferOutput<typeof Spell>;

// Gone for less than this, a warning that comes back is the same one.
const MAX_BREAK = 2 * HOUR;
const MAX_ADVANCE = 3 * HOUR;
const MAX_POSTPONEMENT = 12 * HOUR;

/** A red is also a spell of orange and of yellow, so a fall is never news. */
export const spellsOf = (timeline: Warning[]): Spell[] =>
  [...groupBy(timeline, ({ phenomenon }) => phenomenon)].flatMap(
    ([phenomenon, warnings]) =>
      LEVELS.flatMap((level) =>
        runsOf(
          warnings.filter(
            (each) => severityOf(each.level) >= severityOf(level)
          ),
          MAX_BREAK - 1
        ).map(({ startsAt, endsAt }) => ({
          phenomenon,
          level,
          startsAt,
          endsAt,
        }))
      )
  );

const isAlike = (a: Spell, b: Spell) =>
  a.phenomenon === b.phenomenon && a.level === b.level;

const continues = (spell: Spell, told: Spell, now: number) => {
  if (!isAlike(spell, told)) return false;
  const isGone = told.goneAt !== undefined;
  if (told.startsAt <= now) {
    const lastInForce = Math.min(told.endsAt, told.goneAt ?? now);
    return spell.startsAt - lastInForce < MAX_BREAK;
  }
  // After a cancellation, other hours are another storm.
  const delay = spell.startsAt - told.startsAt;
  return (
    delay > -MAX_ADVANCE &&
    (isGone ? delay < MAX_ADVANCE : delay <= MAX_POSTPONEMENT)
  );
};

/** Spells that lie within what was told to another place of the same area. */
export const heardOf = (spells: Spell[], toldNearby: Spell[]) =>
  spells.filter((spell) =>
    toldNearby.some(
      (told) =>
        told.goneAt === undefined &&
        isAlike(spell, told) &&
        overlap(spell, told) &&
        spell.startsAt > told.startsAt - MAX_ADVANCE
    )
  );

/** Each told spell answers for one listed spell at most, nearest pairs first. */
const pairUp = (spells: Spell[], told: Spell[], now: number) => {
  const pairs = told.flatMap((earlier) =>
    spells
      .filter((spell) => continues(spell, earlier, now))
      .map((spell) => ({ spell, earlier }))
  );
  const successors = new Map<Spell, Spell>();
  const news = new Set(spells);
  for (const { spell, earlier } of sortBy(pairs, (pair) =>
    Math.abs(
      Math.max(pair.spell.startsAt, now) - Math.max(pair.earlier.startsAt, now)
    )
  )) {
    if (!successors.has(earlier) && news.delete(spell))
      successors.set(earlier, spell);
  }
  return { successors, news: [...news] };
};

/** `kept` is what the place knows once `told` has shrunk with the feed. */
export const compareSpells = (spells: Spell[], told: Spell[], now: number) => {
  const remembered = told.filter(
    ({ goneAt = now }) => now - goneAt < MAX_BREAK
  );
  const { successors, news } = pairUp(spells, remembered, now);
  const listed = [...successors].map(([earlier, spell]) => ({
    ...spell,
    // Small advances add up, so a start that was told is not brought forward.
    startsAt:
      spell.startsAt > now
        ? Math.max(spell.startsAt, earlier.startsAt)
        : spell.startsAt,
  }));
  const gone = remembered
    .filter(
      (earlier) =>
        (successors.get(earlier)?.startsAt ?? Infinity) >
        Math.max(earlier.startsAt, now)
    )
    .map((earlier) => ({ goneAt: Math.min(now, earlier.endsAt), ...earlier }));
  return { news, kept: [...listed, ...gone] };
};
