// What is known of LHMT's warnings, as rows of its feed.
import * as v from 'valibot';
import { Bilingual, LEVELS, period } from '../model';

/** One row. The feed cuts a storm into many, by hours and by areas. */
export const Alert = v.object({
  phenomenon: v.string(),
  level: v.picklist(LEVELS),
  areas: v.array(v.object({ code: v.string(), name: v.string() })),
  ...period,
  /** The feed gave none: the time is the app's stand-in, and is never shown. */
  noStart: v.boolean(),
  noEnd: v.boolean(),
  headline: Bilingual,
  description: Bilingual,
  instruction: Bilingual,
});
export type Alert = v.InferOutput<typeof Alert>;

export const Bulletin = v.object({
  alerts: v.array(Alert),
  /** The stamp of the newest file read; null where the index listed none. */
  file: v.nullable(v.string()),
  /** What was not understood or not trusted. With any, silence is no all-clear. */
  doubts: v.array(v.string()),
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

/** A known warning is lifted only by a file that is wholly understood. */
export const updateBulletin = (
  known: Bulletin | undefined,
  read: Bulletin,
  now: number
): Bulletin => {
  const standing = known?.alerts.filter(({ endsAt }) => endsAt > now) ?? [];
  const doubts =
    read.file === null && standing.length > 0
      ? [...read.doubts, 'The index is empty while a warning is in force']
      : read.doubts;
  const unconfirmed = (doubts.length > 0 ? standing : []).filter(
    (each) => !read.alerts.some((alert) => restates(alert, each, now))
  );
  return {
    alerts: [...read.alerts, ...unconfirmed],
    file: read.file ?? known?.file ?? null,
    doubts,
  };
};

/** When the first warning of a bulletin runs out, and it is time to look again. */
export const firstEnd = ({ alerts }: Bulletin, readAt: number) =>
  alerts.reduce(
    (first, { endsAt }) => (endsAt > readAt ? Math.min(first, endsAt) : first),
    Infinity
  );
