// What each typed word may stand for, and what it costs to pass it over.
import { COST, NO_MATCH } from './costs';
import { costOfIgnoring } from './query';
import { read } from './readings';
import type { SearchIndex, Word } from './searchIndex';

const MIN_LETTERS_OF_SLIPPED_TOWN = 6;

export const termsOf = (
  index: SearchIndex,
  typed: string[],
  cyrillic: boolean
) =>
  typed.map((text, at) => ({
    text,
    costs: read(index, text, cyrillic),
    costIfIgnored: typed.length > 1 ? costOfIgnoring(text, at) : NO_MATCH,
  }));

export type Term = ReturnType<typeof termsOf>[number];

const isRecognisable = (
  { text, entries }: Word,
  cost: number,
  isLast: boolean
) => {
  if (cost === COST.unfinished) return isLast;
  const isTown = entries.some(({ kind }) => kind === 'seat');
  return isTown && text.length >= MIN_LETTERS_OF_SLIPPED_TOWN
    ? cost <= COST.slip + COST.inflected
    : cost < COST.slip;
};

const placesSpelled = ({ costs }: Term) =>
  [...costs].find(([, cost]) => cost === 0)?.[0].entries;
const narrows = (term: Term) => placesSpelled(term)?.length === 0;
const isWholeName = (term: Term) =>
  placesSpelled(term)?.some(({ words }) => words.length === 1);

/** The same where any word may be unknown, but for a name and its municipality. */
export const loosened = (terms: Term[]) =>
  terms.map((term, at): Term => {
    const isBound = narrows(term) || (isWholeName(term) && terms.some(narrows));
    const readings = [...term.costs].filter(([word, cost]) =>
      isRecognisable(word, cost, at === terms.length - 1)
    );
    return {
      ...term,
      costs: new Map(readings),
      costIfIgnored: isBound ? NO_MATCH : COST.unknownWord,
    };
  });
