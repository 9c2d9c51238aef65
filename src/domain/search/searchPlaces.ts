import { MAX_SEARCH_RESULTS, MIN_QUERY_LETTERS } from '@config/limits';
import { distanceKm, type Coordinates } from '@utils/geo';
import { unique } from '@utils/lists';
import type { Place } from '../model';
import { wellPlaced } from '../places/municipalities';
import { COST } from './costs';
import { hitsOf, type Hit } from './match';
import { hasAccentsOf, isCyrillic, queryWords, typedWords } from './query';
import { searchIndexOf, type Entry } from './searchIndex';
import { loosened, termsOf } from './terms';

// No address has more words, and each one multiplies the ways to match.
const MAX_WORDS = 8;
const MIN_RECOGNISABLE_LETTERS = 4;

/** A guess is listed if it is near the best match, or as good as a town's slip. */
const plausible = (hits: Hit[]) => {
  const [best] = hits;
  // Room for a village's slip, beside a town's slip or a village's start.
  const margin = best?.isGuess ? COST.village : COST.slip - COST.unfinished;
  const limit = Math.max((best?.cost ?? 0) + margin, COST.slip);
  const mostWordsRead = limit + COST.unknownWord / 2;
  return hits.filter(
    (hit) => hit.cost <= (hit.isGuess ? limit : mostWordsRead)
  );
};

const ordered = (hits: Hit[], query: string, position?: Coordinates) => {
  const isAsTyped = hasAccentsOf(query);
  const byNearness = (a: Entry, b: Entry) =>
    position
      ? distanceKm(position, wellPlaced(a.place)) -
        distanceKm(position, wellPlaced(b.place))
      : 0;
  const codeOrder = (a: Entry, b: Entry) =>
    a.place.code < b.place.code ? -1 : 1;
  return hits.sort(
    ({ entry: a, cost: aCost }, { entry: b, cost: bCost }) =>
      aCost - bCost ||
      Number(isAsTyped(b.place)) - Number(isAsTyped(a.place)) ||
      a.order - b.order ||
      (a.joined === b.joined
        ? byNearness(a, b) || codeOrder(a, b)
        : Number(a.joined > b.joined) - 0.5)
  );
};

export const isSearchable = (query: string) =>
  typedWords(query).join('').length >= MIN_QUERY_LETTERS;

/** Builds the index ahead of the first keystroke. */
export const prepareSearch = (places: Place[]) => {
  searchIndexOf(places);
};

export const searchPlaces = (
  places: Place[],
  query: string,
  position?: Coordinates
): Place[] => {
  if (!isSearchable(query)) return [];
  const [words, cyrillic] = [queryWords(query), isCyrillic(query)];
  const read = (phrase: string[]) =>
    termsOf(searchIndexOf(places), phrase, cyrillic);
  const find = (phrase: string[]) => hitsOf(read(phrase), cyrillic);
  const spaced = words.length <= MAX_WORDS ? find(words) : [];
  // With fillers too, as a stray space may have made one: "V ilnius".
  const phrases = [words, typedWords(query)].filter(({ length }) => length > 1);
  const unspaced = unique(phrases.map((phrase) => phrase.join('')))
    .flatMap((word) => find([word]))
    .map((hit) => ({ ...hit, cost: hit.cost + COST.otherName }));
  const whole = spaced.concat(unspaced);
  const long = words.filter(({ length }) => length >= MIN_RECOGNISABLE_LETTERS);
  const found =
    whole[0] || !words[1]
      ? whole
      : hitsOf(loosened(read(long.slice(-MAX_WORDS))), cyrillic);
  const hits = plausible(ordered(found, query, position));
  return unique(hits.map((hit) => hit.entry.place)).slice(
    0,
    MAX_SEARCH_RESULTS
  );
};
