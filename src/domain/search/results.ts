// How ranked places are offered.
import { groupBy } from '@utils/lists';
import { fold } from '@utils/text';
import { isLithuanian, type Place } from '../model';
import { isSeat } from '../places/municipalities';
import { hasAccentsOf } from './query';

const DISTRICTS_AT_FIRST = 3;

export type ResultRow =
  | { place: Place }
  /** Stands for the rest of a city's districts. */
  | { city: string; hidden: number };

const cityOf = (place: Place) =>
  isSeat(place) ? undefined : /^(.+) \(/.exec(place.name)?.[1];

export const resultRows = (results: Place[], unfolded: string[]) => {
  const districts = groupBy(results, cityOf);
  return results.flatMap((place): ResultRow[] => {
    const city = cityOf(place);
    const all = districts.get(city) ?? [];
    const hidden = all.length - DISTRICTS_AT_FIRST;
    // Folding one row away would save nothing.
    const isWhole = !city || hidden <= 1 || unfolded.includes(city);
    const index = isWhole ? 0 : all.findIndex((each) => each === place);
    if (!city || index < DISTRICTS_AT_FIRST) return [{ place }];
    return index === DISTRICTS_AT_FIRST ? [{ city, hidden }] : [];
  });
};

/** What the Search key opens: the first result, unless a namesake is its equal. */
export const clearWinner = ([first, second]: Place[], query = '') => {
  const isTied =
    first &&
    second &&
    !isSeat(first) &&
    hasAccentsOf(query)(first) === hasAccentsOf(query)(second) &&
    isLithuanian(first) === isLithuanian(second) &&
    fold(first.name) === fold(second.name);
  return isTied ? undefined : first;
};
