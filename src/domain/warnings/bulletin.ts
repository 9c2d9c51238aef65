// What is known of LHMT's warnings, as rows of its feed.
import * as v from 'valibot';
import { lastPerKey } from '@utils/lists';
import { Bilingual, LEVELS, period } from '../model';
import { contains } from './areas';

const Areas = v.array(v.object({ code: v.string(), name: v.string() }));

/** One row. The feed cuts a storm into many, by hours and by areas. */
export const Alert = v.object({
  phenomenon: v.string(),
  level: v.picklist(LEVELS),
  areas: Areas,
  ...period,
  /** The feed gave none: the time is the app's stand-in, and is never shown. */
  noStart: v.boolean(),
  noEnd: v.boolean(),
  headline: Bilingual,
  description: Bilingual,
  instruction: Bilingual,
  /** It is from an earlier file, and stands because the newest is in doubt. */
  unconfirmed: v.optional(v.boolean()),
});
export type Alert = v.InferOutput<typeof Alert>;

/** Something not understood or not trusted, which may hide a warning. */
const Doubt = v.object({
  cause: v.string(),
  /** How far it reaches; unset where that could not be read. */
  phenomenon: v.optional(v.string()),
  areas: v.optional(Areas),
});
export type Doubt = v.InferOutput<typeof Doubt>;

export const Bulletin = v.object({
  alerts: v.array(Alert),
  /** The stamp of the newest file read; null where the index listed none. */
  file: v.nullable(v.string()),
  doubts: v.array(v.fallback(Doubt, { cause: 'Unknown' })),
});
export type Bulletin = v.InferOutput<typeof Bulletin>;

const restates = (alert: Alert, known: Alert, now: number) =>
  alert.phenomenon === known.phenomenon &&
  alert.level === known.level &&
  alert.startsAt <= Math.max(known.startsAt, now) &&
  alert.endsAt >= known.endsAt &&
  known.areas.every(({ code }) =>
    alert.areas.some((area) => area.code === code)
  );

export const doubtsOf = (phenomenon: string, { doubts }: Bulletin) =>
  doubts.filter((each) => !each.phenomenon || each.phenomenon === phenomenon);

/** The part of a known row that one of the doubts may be hiding. */
const inDoubt = (known: Alert, read: Bulletin): Alert => ({
  ...known,
  unconfirmed: true,
  areas: lastPerKey(
    doubtsOf(known.phenomenon, read).flatMap(({ areas = known.areas }) => [
      ...areas.filter(({ code }) => contains(known, code)),
      ...known.areas.filter(({ code }) => contains({ areas }, code)),
    ]),
    ({ code }) => code
  ),
});

/** A known warning is lifted, lowered or shortened only where no doubt reaches. */
export const updateBulletin = (
  read: Bulletin,
  known: Bulletin,
  now: number
): Bulletin => ({
  alerts: [
    ...read.alerts,
    ...known.alerts
      .filter(({ endsAt }) => endsAt > now)
      .map((each) => inDoubt(each, read))
      .filter(({ areas }) => areas.length > 0)
      .filter((each) => !read.alerts.some((row) => restates(row, each, now))),
  ],
  file: read.file ?? known.file,
  doubts: read.doubts,
});

/** When the first warning of a bulletin runs out, and it is time to look again. */
export const firstEnd = ({ alerts }: Bulletin, readAt: number) =>
  alerts.reduce(
    (first, { endsAt }) => (endsAt > readAt ? Math.min(first, endsAt) : first),
    Infinity
  );
