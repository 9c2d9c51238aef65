import { groupBy, memoizeWeakly, unique } from '@utils/lists';
import { foldedWords } from '@utils/text';
import { isLithuanian, type Place } from '../model';
import { SEATS, seatOf } from '../places/municipalities';
import { stemOfName } from './grammar';

export interface Entry {
  place: Place;
  words: string[];
  /** The name with no spaces, for queries spaced otherwise. */
  joined: string;
  /** Words that narrow a search but find nothing alone. */
  region: string[];
  kind: 'seat' | 'district' | 'village' | 'foreign';
  /** Position among equal matches: seats by size, then shorter names. */
  order: number;
}

const COUNTRY_WORDS: Record<string, string> = {
  LT: 'lietuva lithuania kaimas',
  LV: 'latvija latvia',
  EE: 'estija estonia eesti',
  PL: 'lenkija poland polska',
};

const SEAT_ORDER = new Map(SEATS.map(({ code }, index) => [code, index]));

const kindOf = (place: Place): Entry['kind'] => {
  if (!isLithuanian(place)) return 'foreign';
  if (SEAT_ORDER.has(place.code)) return 'seat';
  return place.name.includes('(') ? 'district' : 'village';
};

const regionWords = (place: Place) =>
  foldedWords(
    [
      place.municipality,
      seatOf(place)?.name,
      COUNTRY_WORDS[place.countryCode],
    ].join(' ')
  );

/** The first two letters of a word choose its bucket. */
export const bucketKey = (word: string) => word.slice(0, 2);

export const indexBy = (
  entries: Entry[],
  keysOf: (entry: Entry) => string[]
) => {
  const index = new Map<string, Entry[]>();
  for (const entry of entries) {
    for (const key of unique(keysOf(entry))) {
      const bucket = index.get(key);
      if (bucket) bucket.push(entry);
      else index.set(key, [entry]);
    }
  }
  return index;
};

export const searchIndexOf = memoizeWeakly((places: Place[]) => {
  const entries = [
    ...groupBy(
      places,
      (place) => place.countryCode + place.municipality
    ).values(),
  ].flatMap((group) => {
    const region = group[0] ? regionWords(group[0]) : [];
    return group.map((place): Entry => {
      const words = foldedWords(place.name);
      const joined = words.join('');
      const order = SEAT_ORDER.get(place.code) ?? SEATS.length + joined.length;
      return { place, words, joined, region, kind: kindOf(place), order };
    });
  });
  return {
    entries,
    buckets: indexBy(entries, ({ words }) => words.map(bucketKey)),
    byStem: indexBy(entries, ({ words }) => words.map(stemOfName)),
  };
});

export type SearchIndex = ReturnType<typeof searchIndexOf>;
