import editDistance from 'damerau-levenshtein';
import { memoizeWeakly } from '@utils/lists';
import { sound, stemOfName, stemsOfTyped } from './grammar';
import { exactTerm, NONE, START, WHOLE, type Fit, type Term } from './match';
import { indexBy, type SearchIndex } from './searchIndex';

const MIN_LETTERS_FOR_TYPO = 4;
const MIN_LETTERS_FOR_UNFINISHED_TYPO = 5;

/** Built on the first query that needs forgiving. */
const vocabularyOf = memoizeWeakly(({ entries }: SearchIndex) => {
  const entriesByWord = indexBy(entries, ({ words, joined }) => [
    ...words,
    joined,
  ]);
  const regionWords = [...new Set(entries.map(({ region }) => region))].flat();
  return {
    entriesByWord,
    words: [...new Set([...entriesByWord.keys(), ...regionWords])].map(
      (text) => ({
        text,
        spoken: sound(text),
        stem: stemOfName(text),
      })
    ),
  };
});

type Word = ReturnType<typeof vocabularyOf>['words'][number];

const oneEditFrom = (typed: string) => {
  // One edit leaves one half or the other intact, which spares most comparisons.
  const middle = Math.floor(typed.length / 2);
  const [head, tail] = [typed.slice(0, middle), typed.slice(middle + 1)];
  return (word: string) =>
    Math.abs(word.length - typed.length) <= 1 &&
    (word.startsWith(head) ||
      word.endsWith(tail) ||
      word.startsWith(typed.slice(0, middle - 1) + typed.charAt(middle))) &&
    editDistance(typed, word).steps <= 1;
};

const respelled = (typed: string) => {
  const spoken = sound(typed);
  const stems = new Set(stemsOfTyped(typed));
  return (word: Word): Fit => {
    if (word.spoken === spoken || stems.has(word.stem)) return WHOLE;
    return word.spoken.startsWith(spoken) && spoken.length > 2 ? START : NONE;
  };
};

const mistyped = (typed: string) => {
  const asRespelled = respelled(typed);
  if (typed.length < MIN_LETTERS_FOR_TYPO) return asRespelled;
  const isNear = oneEditFrom(typed);
  const spoken = sound(typed);
  const soundsNear =
    spoken.length < MIN_LETTERS_FOR_TYPO ? () => false : oneEditFrom(spoken);
  return (word: Word): Fit => {
    if (isNear(word.text) || soundsNear(word.spoken)) return WHOLE;
    const unfinished =
      typed.length >= MIN_LETTERS_FOR_UNFINISHED_TYPO &&
      word.text.length > typed.length + 1 &&
      (isNear(word.text.slice(0, typed.length)) ||
        isNear(word.text.slice(0, typed.length + 1)));
    return asRespelled(word) || (unfinished ? START : NONE);
  };
};

const lenience =
  (judgeFor: (typed: string) => (word: Word) => Fit) =>
  (index: SearchIndex, text: string) => {
    const { words, entriesByWord } = vocabularyOf(index);
    const judge = judgeFor(text);
    const fits = new Map<string, Fit>();
    for (const word of words) {
      const fit = judge(word);
      if (fit !== NONE) fits.set(word.text, fit);
    }
    const exact = exactTerm(text);
    const term: Term = {
      text,
      fit: (word) => fits.get(word) ?? exact.fit(word),
    };
    const entries = [...fits.keys()].flatMap(
      (word) => entriesByWord.get(word) ?? []
    );
    return { term, entries };
  };

/** Forgives a case ending or another alphabet's spelling. */
export const forgiveSpelling = lenience(respelled);

/** Forgives those and one typo. */
export const forgiveTypo = lenience(mistyped);
