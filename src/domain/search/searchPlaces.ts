import {
  MAX_QUERY_LENGTH,
  MAX_SEARCH_RESULTS,
  MIN_QUERY_LETTERS,
} from '@config/limits';
import { distanceKm, type Coordinates } from '@utils/geo';
import { sortBy, unique } from '@utils/lists';
import { foldedWords } from '@utils/text';
import type { Place } from '../model';
import { codeOfForeignName } from './foreignNames';
import { forgiveSpelling, forgiveTypo } from './forgiving';
import { stemsOfTyped } from './grammar';
import {
  exactTerm,
  matchJoined,
  matchTerms,
  type Match,
  type Term,
} from './match';
import {
  bucketKey,
  searchIndexOf,
  type Entry,
  type SearchIndex,
} from './searchIndex';

/** Best first. */
const TIERS = [
  'wholeName',
  'wholeNameNarrowed',
  'seatStart',
  'seatWord',
  'seatInflected',
  'foreignWholeName',
  'district',
  'villageStart',
  'villageWord',
  'narrowed',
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
  const hits: Hit[] = [];
  for (const entry of candidates) {
    const spaced = matchTerms(entry, terms);
    const unspaced =
      terms.length > 1 || entry.words.length > 1
        ? matchJoined(entry, joined)
        : null;
    const match = unspaced && (unspaced.whole || !spaced) ? unspaced : spaced;
    if (match) hits.push({ entry, rank: TIERS.indexOf(tierOf(entry, match)) });
  }
  return hits;
};

const asTyped = (index: SearchIndex, words: string[], joined: string) => {
  const candidates = unique([joined, ...words].map(bucketKey)).flatMap(
    (key) => index.buckets.get(key) ?? []
  );
  return findHits(candidates, words.map(exactTerm), exactTerm(joined));
};

/** "Alytaus" means the town, though a village's name starts with it. */
const inflectedSeats = (index: SearchIndex, word: string): Hit[] =>
  stemsOfTyped(word)
    .flatMap((stem) => index.seatsByStem.get(stem) ?? [])
    .map((entry) => ({ entry, rank: TIERS.indexOf('seatInflected') }));

const forgiven = (index: SearchIndex, words: string[], joined: string) =>
  [forgiveSpelling, forgiveTypo].flatMap((forgive, looseness) => {
    const each = words.map((word) => forgive(index, word));
    const whole = (words.length === 1 && each[0]) || forgive(index, joined);
    return findHits(
      unique([whole, ...each].flatMap(({ entries }) => entries)),
      each.map(({ term }) => term),
      whole.term
    ).map(({ entry, rank }) => {
      // A town that is one slip away is likelier than any village.
      const isTown = entry.kind === 'seat' && rank <= TIERS.indexOf('seatWord');
      const isWhole = rank <= TIERS.indexOf('wholeNameNarrowed');
      const group = (isWhole ? 0 : 4) + (isTown ? 0 : 2) + looseness;
      return { entry, rank: group * TIERS.length + rank };
    });
  });

const ordered = (hits: Hit[], position: Coordinates | undefined) => {
  const byNearness = (a: Entry, b: Entry) =>
    position
      ? distanceKm(position, a.place) - distanceKm(position, b.place)
      : 0;
  const byCode = (a: Entry, b: Entry) => (a.place.code < b.place.code ? -1 : 1);
  hits.sort(
    ({ entry: a, rank: aRank }, { entry: b, rank: bRank }) =>
      aRank - bRank ||
      a.order - b.order ||
      (a.joined === b.joined
        ? byNearness(a, b) || byCode(a, b)
        : Number(a.joined > b.joined) - 0.5)
  );
  return unique(hits.map(({ entry }) => entry.place)).slice(
    0,
    MAX_SEARCH_RESULTS
  );
};

const queryWords = (query: string) =>
  foldedWords(query.slice(0, MAX_QUERY_LENGTH));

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
  const typed = queryWords(query);
  const joined = typed.join('');
  if (joined.length < MIN_QUERY_LETTERS) return [];

  const index = searchIndexOf(places);
  const words = sortBy(typed, (word) => -word.length);
  const exact = asTyped(index, words, joined);
  const hits =
    exact.length > 0 || words.length > MAX_FORGIVEN_WORDS
      ? [...exact, ...inflectedSeats(index, joined)]
      : forgiven(index, words, joined);

  const code = codeOfForeignName(joined);
  const entry = code && index.entries.find(({ place }) => place.code === code);
  // Ahead of all but a place that really has this name.
  if (entry) hits.push({ entry, rank: exact.length > 0 ? 0.5 : -1 });
  return ordered(hits, position);
};
