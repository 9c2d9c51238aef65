// The Warnings tab's list.
import { groupBy } from '@utils/lists';
import type { UserPlace } from '../places/userPlace';
import { covers, isAtSeaBy, isPlaced } from './areas';
import type { Alert } from './bulletin';
import { timelineOf, warningsOf, worstFirst, type Warning } from './timeline';

export interface ListedWarning extends Warning {
  /** The user's places that have it at just these hours. */
  userPlaces: UserPlace[];
}

/** Places whose warnings would read the same share one. */
const sharedByPlaces = (
  each: { warning: Warning; userPlace: UserPlace }[]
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
      userPlaces: alike.map(({ userPlace }) => userPlace),
    }))
  );

export const areasOf = ({ areas }: Alert) =>
  areas
    .map(({ code }) => code)
    .sort()
    .join();

export const warningSections = (
  alerts: Alert[],
  userPlaces: UserPlace[],
  now: number
): Record<'unplaced' | 'mine' | 'sea' | 'elsewhere', ListedWarning[]> => {
  const sections = groupBy(alerts, (alert) => {
    if (userPlaces.some((userPlace) => covers(alert, userPlace))) return 'mine';
    if (!isPlaced(alert)) return 'unplaced';
    const isNear = userPlaces.some((userPlace) => isAtSeaBy(alert, userPlace));
    return isNear ? 'sea' : 'elsewhere';
  });
  const byAreas = (name: 'unplaced' | 'sea' | 'elsewhere') =>
    warningsOf(sections.get(name) ?? [], now, areasOf).map((warning) => ({
      ...warning,
      userPlaces: [],
    }));
  return {
    unplaced: byAreas('unplaced'),
    mine: sharedByPlaces(
      userPlaces.flatMap((userPlace) =>
        timelineOf(alerts, userPlace, now).map((warning) => ({
          warning,
          userPlace,
        }))
      )
    ),
    sea: byAreas('sea'),
    elsewhere: byAreas('elsewhere'),
  };
};
