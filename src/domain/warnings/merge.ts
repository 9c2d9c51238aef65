import { MINUTE } from '@config/durations';
import { groupBy, sortBy } from '@utils/lists';
import type { Period, Warning } from '../model';

export type Alert = Omit<Warning, 'id'>;

// The feed's parts end at :59 or :59:59 and the next starts on the hour.
const SEAM = MINUTE;

export const gapBetween = (a: Period, b: Period) =>
  Math.max(a.startsAt - b.endsAt, b.startsAt - a.endsAt);

export const touches = (a: Period, b: Period) => gapBetween(a, b) <= SEAM;

export const spanning = (periods: Period[]): Period => ({
  startsAt: Math.min(...periods.map(({ startsAt }) => startsAt)),
  endsAt: Math.max(...periods.map(({ endsAt }) => endsAt)),
});

/** Groups periods into runs in which each touches what came before it. */
export const touchingRuns = <T extends Period>(periods: T[]) => {
  const runs: [T, ...T[]][] = [];
  let runEnd = -Infinity;
  for (const each of sortBy(periods, ({ startsAt }) => startsAt)) {
    const run = runs[runs.length - 1];
    if (run && each.startsAt - runEnd <= SEAM) run.push(each);
    else runs.push([each]);
    runEnd = Math.max(runEnd, each.endsAt);
  }
  return runs;
};

const kindOf = ({ phenomenon, level, areas }: Alert) =>
  [phenomenon, level, ...areas.map(({ code }) => code).sort()].join('|');

const distinctParts = (alerts: Alert[]) => [
  ...new Map(
    alerts
      .flatMap(({ parts }) => parts)
      .map((part) => [JSON.stringify(part), part])
  ).values(),
];

/** Joins the feed's back-to-back parts into whole warnings. */
export const mergeAlerts = (alerts: Alert[]): Warning[] =>
  [...groupBy(alerts, kindOf)].flatMap(([kind, alike]) =>
    touchingRuns(alike).map((run) => ({
      ...run[0],
      ...spanning(run),
      id: `${kind}|${run[0].startsAt}`,
      parts: distinctParts(run),
    }))
  );

/** A reissued warning keeps the id that it was first known by. */
export const keepIds = (warnings: Warning[], known: Warning[]) => {
  const unclaimed = groupBy(known, kindOf);
  const inherited = warnings.map((warning) => {
    const earlier = unclaimed.get(kindOf(warning)) ?? [];
    const index = earlier.findIndex((each) => touches(each, warning));
    return index < 0 ? undefined : earlier.splice(index, 1)[0]?.id;
  });
  const taken = new Set(inherited);
  const unused = (id: string): string =>
    taken.has(id) ? unused(`${id}+`) : id;
  return warnings.map((warning, index) => ({
    ...warning,
    id: inherited[index] ?? unused(warning.id),
  }));
};
