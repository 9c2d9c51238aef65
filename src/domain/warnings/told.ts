// The record of what the user has been told, and how it follows the feed.
import * as v from 'valibot';
import { HOUR } from '@config/durations';
import { groupBy } from '@utils/lists';
import { LEVELS, period } from '../model';
import { contains } from './areas';
import type { Alert } from './bulletin';
import { overlap, runsOf, severityOf } from './timeline';

/** Hours in which a municipality has a phenomenon at `level` or worse. */
export const Stretch = v.object({
  municipality: v.string(),
  phenomenon: v.string(),
  level: v.picklist(LEVELS),
  ...period,
  noStart: v.boolean(),
  /** Its hours then reach only to the last check that listed it. */
  noEnd: v.boolean(),
  /** At the last check that listed it. */
  begun: v.boolean(),
  /** When it ended, or the feed was first seen without it. */
  goneAt: v.optional(v.number()),
  /** A doubt may be all that hides it. */
  unconfirmed: v.optional(v.boolean()),
});
export type Stretch = v.InferOutput<typeof Stretch>;

// Gone for less than this, a warning that comes back is the same one.
const MAX_BREAK = 2 * HOUR;
const MAX_ADVANCE = 3 * HOUR;
const MAX_POSTPONEMENT = 12 * HOUR;

/** A red is also a stretch of orange and of yellow, so a fall is never news. */
export const stretchesIn = (
  municipality: string,
  rows: Alert[],
  now: number
) => {
  const own = rows.filter((row) => contains(row, municipality));
  return [...groupBy(own, (row) => row.phenomenon)].flatMap(
    ([phenomenon, alike]) =>
      LEVELS.flatMap((level, severity) =>
        runsOf(
          alike.filter((row) => severityOf(row.level) >= severity),
          MAX_BREAK - 1
        )
          .filter(({ endsAt }) => endsAt > now)
          .map(({ startsAt, parts }): Stretch => ({
            municipality,
            phenomenon,
            level,
            startsAt,
            endsAt: Math.max(
              now,
              ...parts.map((row) => (row.noEnd ? row.startsAt : row.endsAt))
            ),
            noStart: parts[0].noStart,
            noEnd: parts.some(({ noEnd }) => noEnd),
            begun: startsAt <= now,
          }))
      )
  );
};

/** Whether someone who was told of the one knows of the other. */
export const answersFor = (told: Stretch, listed: Stretch, now: number) => {
  const isLater =
    listed.startsAt - told.endsAt >= MAX_BREAK &&
    !(told.noEnd && listed.noStart);
  const isSooner =
    told.startsAt > now && told.startsAt - listed.startsAt >= MAX_ADVANCE;
  if (isLater || isSooner) return false;
  if (told.goneAt === undefined) return true;
  // After a cancellation, other hours are another storm.
  const shift = Math.max(listed.startsAt, now) - Math.max(told.startsAt, now);
  const sameEnd = told.noEnd ? listed.noEnd : listed.endsAt === told.endsAt;
  const isBack = now - told.goneAt < MAX_BREAK || (told.unconfirmed && sameEnd);
  return Math.abs(shift) < MAX_BREAK && isBack;
};

const successorsOf = (told: Stretch, listed: Stretch[], now: number) => {
  const found = listed.filter((each) => answersFor(told, each, now));
  // Once its told hours are over, nobody is waiting for a storm that was put off.
  const isAwaited =
    !told.begun && !told.goneAt && (told.noEnd || told.endsAt > now);
  const next = listed.find(({ endsAt }) => endsAt > told.startsAt);
  if (found.length > 0 || !isAwaited || !next) return found;
  const delay = next.startsAt - told.startsAt;
  return delay > 0 && delay <= MAX_POSTPONEMENT ? [next] : [];
};

const trackOf = ({ municipality, phenomenon, level }: Stretch) =>
  `${municipality}|${level}|${phenomenon}`;

/** The record once it has followed the feed, and the listed stretches it lacks. */
export const follow = (record: Stretch[], listed: Stretch[], now: number) => {
  const tracks = groupBy(listed, trackOf);
  const toldStarts = new Map<Stretch, number>();
  const remnants = record.flatMap((told) => {
    const track = tracks.get(trackOf(told)) ?? [];
    const successors = successorsOf(told, track, now);
    for (const each of successors) {
      // Small advances add up, so a start that was told is not brought forward.
      const start = Math.max(each.startsAt, each.begun ? 0 : told.startsAt);
      toldStarts.set(each, Math.min(start, toldStarts.get(each) ?? start));
    }
    if (
      successors.some(
        ({ startsAt }) => startsAt <= Math.max(told.startsAt, now)
      )
    )
      return [];
    // Its hours still hold, within a stretch that is news for starting sooner.
    const isSwallowed =
      !successors[0] && track.some((each) => overlap(each, told));
    return isSwallowed ? told : { goneAt: Math.min(now, told.endsAt), ...told };
  });
  const told = [...toldStarts].map(([each, startsAt]) => ({
    ...each,
    startsAt,
  }));
  return {
    told: [...told, ...remnants],
    untold: listed.filter((each) => !toldStarts.has(each)),
  };
};

/** What has gone is remembered for two hours, and while a doubt keeps it on screen. */
export const forgetGone = (told: Stretch[], kept: Alert[], now: number) =>
  told.flatMap((each) => {
    if (each.goneAt === undefined) return each;
    const unconfirmed = stretchesIn(each.municipality, kept, now).some(
      (other) => trackOf(other) === trackOf(each)
    );
    return unconfirmed || now - each.goneAt < MAX_BREAK
      ? { ...each, unconfirmed }
      : [];
  });
