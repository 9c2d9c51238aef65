// What the system's tray should hold: one true notification a phenomenon.
import * as v from 'valibot';
import { dateOf } from '@utils/clock';
import type { UserPlace } from './places/userPlace';
import { covers } from './warnings/areas';
import { doubtsOf, type Bulletin } from './warnings/bulletin';
import { timelineOf, worstFirst } from './warnings/timeline';
import type { Formatter } from './wording/formatter';
import { notificationBody } from './wording/notification';
import { warningLabel, warningTitle } from './wording/warnings';

export const Notice = v.object({
  phenomenon: v.string(),
  /** The phenomenon in words, which the feed no longer has once it is lifted. */
  name: v.string(),
  title: v.string(),
  body: v.string(),
  /** By municipality, the end of the hours that it has announced. */
  ends: v.record(v.string(), v.number()),
  expiresAt: v.number(),
});
export type Notice = v.InferOutput<typeof Notice>;

interface Situation {
  bulletin: Bulletin;
  places: UserPlace[];
  format: Formatter;
  now: number;
}

/** Undefined where none of the places has the phenomenon, or was told to expect it. */
export const noticeOf = (
  phenomenon: string,
  shown: Notice | undefined,
  { bulletin, places, format, now }: Situation
): Notice | undefined => {
  const rows = bulletin.alerts.filter((row) => row.phenomenon === phenomenon);
  const ends: Notice['ends'] = {};
  const entries = places.flatMap((place) => {
    const timeline = timelineOf(rows, place, now);
    for (const code of place.municipalities) {
      const own = timelineOf(rows, { ...place, municipalities: [code] }, now);
      const end = timeline[0]
        ? Math.max(...own.map(({ endsAt }) => endsAt))
        : (shown?.ends[code] ?? 0);
      if (end > now) ends[code] = end;
    }
    return place.municipalities.some((code) => ends[code])
      ? { place, timeline }
      : [];
  });
  const [worst] = worstFirst(entries.flatMap(({ timeline }) => timeline));
  // "Lifted" is an all-clear, and is withheld in the same doubts.
  const certain = entries.filter(
    ({ place, timeline }) =>
      timeline.length > 0 ||
      doubtsOf(phenomenon, bulletin).every(
        ({ areas }) => areas && !covers({ areas }, place)
      )
  );
  if (certain.length === 0) return entries.length > 0 ? shown : undefined;

  const name = worst ? warningTitle(worst, format) : (shown?.name ?? '');
  return {
    phenomenon,
    name,
    title: worst
      ? warningLabel(worst, format)
      : format.t('notify.liftedTitle', { name }),
    body: notificationBody(certain, format, now),
    ends,
    expiresAt: Math.max(...Object.values(ends)),
  };
};

/** A warning with no end lasts longer at each check, which is worth one rewrite a day. */
export const saysTheSame = (a: Notice, b: Notice) =>
  a.title === b.title &&
  a.body === b.body &&
  dateOf(a.expiresAt) === dateOf(b.expiresAt);
