// A place's warnings over time. Banner, day marks and notifications all read this.
import { MINUTE } from '@config/durations';
import { BANNER_LOOKAHEAD } from '@config/limits';
import { endOfDay, startOfDay } from '@utils/clock';
import { groupBy, sortBy } from '@utils/lists';
import { LEVELS, type Level, type Period } from '../model';
import type { UserPlace } from '../places/userPlace';
import { covers } from './areas';
import type { Alert } from './bulletin';

/** Rows of one phenomenon and level that touch or overlap. */
export interface Warning
  extends Period, Pick<Alert, 'phenomenon' | 'level' | 'noStart' | 'noEnd'> {
  id: string;
  /** Oldest first. */
  parts: [Alert, ...Alert[]];
}

export const severityOf = (level: Level) => LEVELS.indexOf(level);

export const isActive = ({ startsAt, endsAt }: Period, now: number) =>
  startsAt <= now && now < endsAt;

export const isImminent = ({ startsAt }: Period, now: number) =>
  startsAt - now <= BANNER_LOOKAHEAD;

export const overlap = (a: Period, b: Period) =>
  a.startsAt < b.endsAt && b.startsAt < a.endsAt;

/** Joins periods that lie no more than `seam` apart. */
export const runsOf = <T extends Period>(periods: T[], seam: number) => {
  const runs: (Period & { parts: [T, ...T[]] })[] = [];
  for (const part of sortBy(periods, ({ startsAt }) => startsAt)) {
    const run = runs[runs.length - 1];
    if (run && part.startsAt - run.endsAt <= seam) {
      run.parts.push(part);
      run.endsAt = Math.max(run.endsAt, part.endsAt);
    } else {
      runs.push({
        startsAt: part.startsAt,
        endsAt: part.endsAt,
        parts: [part],
      });
    }
  }
  return runs;
};

/** Worst first, then soonest. */
export const worstFirst = <T extends Period & { level: Level }>(list: T[]) =>
  sortBy(
    sortBy(list, ({ startsAt }) => startsAt),
    ({ level }) => -severityOf(level)
  );

/** The active and upcoming warnings that rows make. `scope` keeps some apart. */
export const warningsOf = (
  alerts: Alert[],
  now: number,
  scope: (alert: Alert) => string = () => ''
) =>
  worstFirst(
    [
      ...groupBy(alerts, (alert) =>
        [alert.phenomenon, alert.level, scope(alert)].join('|')
      ),
    ].flatMap(([kind, alike]) =>
      runsOf(alike, MINUTE)
        .filter(({ endsAt }) => endsAt > now)
        .map((run): Warning => ({
          ...run,
          id: `${kind}|${run.startsAt}|${run.endsAt}`,
          phenomenon: run.parts[0].phenomenon,
          level: run.parts[0].level,
          noStart: run.parts[0].noStart,
          noEnd: run.parts.some(({ noEnd }) => noEnd),
        }))
    )
  );

export const timelineOf = (
  alerts: Alert[],
  userPlace: UserPlace,
  now: number
) =>
  warningsOf(
    alerts.filter((alert) => covers(alert, userPlace)),
    now
  );

export const warningsOn = (timeline: Warning[], date: string) => {
  const day = { startsAt: startOfDay(date), endsAt: endOfDay(date) };
  return timeline.filter((warning) => overlap(warning, day));
};

export const partsAhead = ({ parts }: Warning, now: number) =>
  parts.filter(({ endsAt }) => endsAt > now);
