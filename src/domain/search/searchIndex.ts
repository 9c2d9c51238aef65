import { groupBy, memoizeWeakly } from '@utils/lists';
import { foldedWords } from '@utils/text';
import { isLithuanian, type Place } from '../model';
import { SEATS, seatOf } from '../places/municipalities';
import { foreignNamesOf } from './foreignNames';
import { endingOf, inflections } from './grammar';
import { slipKeys } from './slips';
import { sound } from './spelling';

/** One of the names that a place goes by. */
export interface Entry {
  place: Place;
  words: Word[];
  /** A foreign name, or the name without its spaces. */
  isOther: boolean;
  /** Words that narrow a search but find nothing alone. */
  region: Word[];
  kind: 'seat' | 'district' | 'village' | 'foreign';
  /** The place's own name, folded and without spaces. */
  joined: string;
  /** Position among equal matches: seats by size, then shorter names. */
  order: number;
}

export interface Word {
  text: string;
  spoken: string;
  endingLength: number;
  entries: Entry[];
}

const COUNTRY_WORDS: Record<string, string> = {
  LT: 'lietuva lithuania litva kaimas',
  LV: 'latvija latvia',
  EE: 'estija estonia eesti',
  PL: 'lenkija poland polska',
};

// In a word this short, a case ending changes the letters that make its keys.
const SHORT_WORD_LENGTH = 4;

const SEAT_ORDER = new Map(SEATS.map(({ code }, index) => [code, index]));

const kindOf = (place: Place): Entry['kind'] => {
  if (!isLithuanian(place)) return 'foreign';
  if (SEAT_ORDER.has(place.code)) return 'seat';
  return place.name.includes('(') ? 'district' : 'village';
};

const regionWords = (place: Place) => {
  const seat = seatOf(place);
  return foldedWords(
    [place.municipality, seat?.name, COUNTRY_WORDS[place.countryCode]].join(' ')
  ).concat(seat ? foreignNamesOf(seat.code).flat() : []);
};

const keysOf = ({ text, spoken }: Word) => {
  const starts = text.length > SHORT_WORD_LENGTH ? [] : inflections(text);
  if (!text.startsWith(spoken.slice(0, 4))) starts.push(spoken);
  return [text.slice(0, 2), spoken.slice(0, 2)].concat(
    slipKeys(text),
    ...starts.map(slipKeys)
  );
};

/** The words of all names and regions, by first two letters and by slip key. */
export const searchIndexOf = memoizeWeakly((places: Place[]) => {
  const vocabulary = new Map<string, Word>();
  const index = new Map<string, Word[]>();
  const add = (text: string) => {
    const known = vocabulary.get(text);
    if (known) return known;
    const endingLength = endingOf(text).length;
    const word: Word = { text, spoken: sound(text), endingLength, entries: [] };
    vocabulary.set(text, word);
    for (const key of keysOf(word)) {
      const bucket = index.get(key);
      if (!bucket) index.set(key, [word]);
      else if (bucket[bucket.length - 1] !== word) bucket.push(word);
    }
    return word;
  };
  const areaOf = (place: Place) => place.countryCode + place.municipality;
  for (const group of groupBy(places, areaOf).values()) {
    const region = group[0] ? regionWords(group[0]).map(add) : [];
    for (const place of group) {
      const name = foldedWords(place.name);
      const [joined, kind] = [name.join(''), kindOf(place)];
      const order = SEAT_ORDER.get(place.code) ?? SEATS.length + joined.length;
      const enter = (words: Word[], isOther: boolean) => {
        const entry = { place, words, isOther, region, kind, joined, order };
        for (const word of words) word.entries.push(entry);
      };
      enter(name.map(add), false);
      if (name.length > 1) enter([add(joined)], true);
      for (const other of foreignNamesOf(place.code))
        enter(other.map(add), true);
    }
  }
  return index;
});

export type SearchIndex = ReturnType<typeof searchIndexOf>;
