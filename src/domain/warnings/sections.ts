// The Warnings tab's list.
import { groupBy } from '@utils/lists';
import { covers, isAtSeaBy, isPlaced, type Watch } from './areas';
import type { Alert } from './report';
import { timelineOf, warningsOf, worstFirst, type Warning } from './timeline';

export interface ListedWarning extends Warning {
  /** The user's places that have it at just these hours. */
  watches: Watch[];
}

/** Places whose warnings would read the same share one. */
export const sharedByPlaces = (
  each: { warning: Warning; watch: Watch }[]
): ListedWarning[] =>
  worstFirst(
    [...groupBy(each, ({ warning }) => warning.id).values()].map((alike) => ({
      ...alike[0].warning,
      parts: alike
        .slice(1)
        .reduce(
          (parts, { warning }): Warning['parts'] => [
            ...parts,
            ...warning.parts.filter((part) => !parts.includes(part)),
          ],
          alike[0].warning.parts
        ),
      watches: alike.map(({ watch }) => watch),
    }))
  );

const areasOf = ({ areas }: Alert) =>
  areas
    .map(({ code }) => code)
    .sort()
    .join();

export const SECTIONS = ['unplaced', 'mine', 'sea', 'elsewhere'] as const;

export const warningSections = (
  alerts: Alert[],
  watches: Watch[],
  now: number
): Record<(typeof SECTIONS)[number], ListedWarning[]> => {
  const sections = groupBy(alerts, (alert) => {
    if (watches.some((watch) => covers(alert, watch))) return 'mine';
    if (!isPlaced(alert)) return 'unplaced';
    const isNear = watches.some((watch) => isAtSeaBy(alert, watch));
    return isNear ? 'sea' : 'elsewhere';
  });
  const byAreas = (name: 'unplaced' | 'sea' | 'elsewhere') =>
    warningsOf(sections.get(name) ?? [], now, areasOf).map((warning) => ({
      ...warning,
      watches: [],
    }));
  return {
    unplaced: byAreas('unplaced'),
    mine: sharedByPlaces(
      watches.flatMap((watch) =>
        timelineOf(alerts, watch, now).map((warning) => ({ warning, watch }))
      )
    ),
    sea: byAreas('sea'),
    elsewhere: byAreas('elsewhere'),
  };
};
