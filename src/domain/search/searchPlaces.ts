import { MAX_SEARCH_RESULTS, MIN_QUERY_LETTERS } from '@config/limits';
import { distanceKm, type Coordinates } from '@utils/geo';
import { sortBy, unique } from '@utils/lists';
import type { Place } from '../model';
import { codeOfForeignName, codeOfInflectedForeignName } from './foreignNames';
import { forgiveSpelling, forgiveTypo } from './forgiving';
import { stemsOfTyped } from './grammar';
import {
  exactTerm,
  matchJoined,
  matchTerms,
  type Match,
  type Term,
} from './match';
import { queryWords, withoutQualifiers } from './query';
import {
  bucketKey,
  searchIndexOf,
  type Entry,
  type SearchIndex,
} from './searchIndex';

/** Best first. */
const TIERS = [
  'wholeName',
  'seatStart',
  'seatWord',
  'wholeNameNarrowed',
  'seatInflected',
  'foreignWholeName',
  'district',
  'villageStart',
  'villageWord',
  'narrowed',
  'inflected',
  'foreign',
] as const;
type Tier = (typeof TIERS)[number];

interface Hit {
  entry: Entry;
  rank: number;
}

// Nobody needs forgiving in more words than a name and a municipality have.
const MAX_FORGIVEN_WORDS = 6;

const tierOf = ({ kind }: Entry, { whole, leading, narrowed }: Match): Tier => {
  if (kind === 'foreign') return whole ? 'foreignWholeName' : 'foreign';
  if (whole) return narrowed ? 'wholeNameNarrowed' : 'wholeName';
  if (narrowed) return 'narrowed';
  if (kind === 'seat') return leading ? 'seatStart' : 'seatWord';
  if (kind === 'district') return 'district';
  return leading ? 'villageStart' : 'villageWord';
};

const findHits = (candidates: Entry[], terms: Term[], joined: Term) => {
  const hits: (Hit & { whole: boolean })[] = [];
  for (const entry of candidates) {
    const spaced = matchTerms(entry, terms);
    const unspaced =
      terms.length > 1 || entry.words.length > 1
        ? matchJoined(entry, joined)
        : null;
    const match = unspaced && (unspaced.whole || !spaced) ? unspaced : spaced;
    if (!match) continue;
    const rank = TIERS.indexOf(tierOf(entry, match));
    hits.push({ entry, rank, whole: match.whole });
  }
  return hits;
};

const longestFirst = (words: string[]) => sortBy(words, (word) => -word.length);

const asTyped = (index: SearchIndex, words: string[]) => {
  const joined = words.join('');
  const candidates = unique([joined, ...words].map(bucketKey)).flatMap(
    (key) => index.buckets.get(key) ?? []
  );
  const terms = longestFirst(words).map(exactTerm);
  return findHits(candidates, terms, exactTerm(joined));
};

/** "Alytaus" also means Alytus, though another place's name starts with it. */
const inflected = (index: SearchIndex, word: string): Hit[] =>
  stemsOfTyped(word)
    .flatMap((stem) => index.byStem.get(stem) ?? [])
    .map((entry) => ({
      entry,
      rank: TIERS.indexOf(
        entry.kind === 'seat' ? 'seatInflected' : 'inflected'
      ),
    }));

const forgiven = (index: SearchIndex, words: string[]): Hit[] => {
  if (words.length > MAX_FORGIVEN_WORDS) return [];
  return [forgiveSpelling, forgiveTypo].flatMap((forgive, looseness) => {
    const each = longestFirst(words).map((word) => forgive(index, word));
    const joined =
      (words.length === 1 && each[0]) || forgive(index, words.join(''));
    return findHits(
      unique([joined, ...each].flatMap(({ entries }) => entries)),
      each.map(({ term }) => term),
      joined.term
    ).map(({ entry, rank, whole }) => {
      // A town that is one slip away is likelier than any village.
      const isTown = entry.kind === 'seat' && rank < TIERS.indexOf('narrowed');
      const group = (whole ? 0 : 4) + (isTown ? 0 : 2) + looseness;
      return { entry, rank: group * TIERS.length + rank };
    });
  });
};

const byCode = (index: SearchIndex, code: string | undefined, rank: number) => {
  const entry = code && index.entries.find(({ place }) => place.code === code);
  return entry ? [{ entry, rank }] : [];
};

const ordered = (hits: Hit[], position: Coordinates | undefined) => {
  const byNearness = (a: Entry, b: Entry) =>
    position
      ? distanceKm(position, a.place) - distanceKm(position, b.place)
      : 0;
  const codeOrder = (a: Entry, b: Entry) =>
    a.place.code < b.place.code ? -1 : 1;
  hits.sort(
    ({ entry: a, rank: aRank }, { entry: b, rank: bRank }) =>
      aRank - bRank ||
      a.order - b.order ||
      (a.joined === b.joined
        ? byNearness(a, b) || codeOrder(a, b)
        : Number(a.joined > b.joined) - 0.5)
  );
  return unique(hits.map(({ entry }) => entry.place)).slice(
    0,
    MAX_SEARCH_RESULTS
  );
};

export const isSearchable = (query: string) =>
  queryWords(query).join('').length >= MIN_QUERY_LETTERS;

/** Builds the index ahead of the first keystroke. */
export const prepareSearch = (places: Place[]) => {
  searchIndexOf(places);
};

export const searchPlaces = (
  places: Place[],
  query: string,
  position?: Coordinates
): Place[] => {
  const words = queryWords(query);
  if (words.join('').length < MIN_QUERY_LETTERS) return [];

  const index = searchIndexOf(places);
  const names = withoutQualifiers(words);
  const name = names.join('');
  const exact = asTyped(index, words);
  const foreignName = codeOfForeignName(name);
  // A foreign name comes ahead of all but a place that really has this name.
  const hits =
    exact.length > 0
      ? inflected(index, name).concat(exact, byCode(index, foreignName, 0.5))
      : forgiven(index, names).concat(
          byCode(index, foreignName ?? codeOfInflectedForeignName(name), -1)
        );
  return ordered(hits, position);
};
