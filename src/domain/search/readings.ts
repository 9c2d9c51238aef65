import { memoizeWeakly } from '@utils/lists';
import { COST, NO_MATCH } from './costs';
import { inflections } from './grammar';
import type { SearchIndex, Word } from './searchIndex';
import { isWithinSlip, slipKeys, startsWithinSlip } from './slips';
import { respell, sound } from './spelling';

const MIN_LETTERS_FOR_SLIP = 4;
/** For a slip in a word that is also unfinished, inflected or respelled. */
const MIN_LETTERS_TO_COMBINE = 5;

/** The ways to spell what was typed, and what each is compared with. */
const readingsOf = (typed: string, cyrillic: boolean) => {
  // Cyrillic is always respelled, so there it is no guess.
  const costAsStart = cyrillic ? COST.respelled : COST.earlyGuess;
  const asTyped = { letters: typed, bySound: false, cost: 0, costAsStart: 0 };
  const respelled = { ...asTyped, cost: COST.respelled, costAsStart };
  const [letters, spoken] = [respell(typed), sound(typed)];
  const readings = [asTyped];
  if (letters !== typed) readings.push({ ...respelled, letters });
  // "Kia" sounds as "ke", which is too little left to go on.
  if (spoken.length >= Math.min(typed.length, 3)) {
    readings.push({ ...respelled, letters: spoken, bySound: true });
  }
  return readings;
};
type Reading = ReturnType<typeof readingsOf>[number];

const formsOf = memoizeWeakly((word: Word) => inflections(word.text));
const spokenForms = memoizeWeakly((word: Word) => formsOf(word).map(sound));

const costAsForm = (reading: Reading, form: string, maySlip: boolean) => {
  const { letters, cost, costAsStart } = reading;
  if (form === letters) return cost;
  if (form.startsWith(letters)) return costAsStart + COST.unfinished;
  return maySlip && isWithinSlip(letters, form) ? cost + COST.slip : NO_MATCH;
};

const costAsWord = (reading: Reading, word: Word) => {
  const { letters, bySound, cost } = reading;
  const name = bySound ? word.spoken : word.text;
  const combines = letters.length >= MIN_LETTERS_TO_COMBINE;
  const maySlip = cost === 0 && letters.length >= MIN_LETTERS_FOR_SLIP;
  let least = costAsForm(reading, name, maySlip || combines);
  if (name.startsWith(letters)) return least;
  if (least === NO_MATCH && combines && startsWithinSlip(name, letters)) {
    least = cost + COST.unfinished + COST.earlyGuess;
  }
  const inTown = maySlip && word.entries.some(({ kind }) => kind === 'seat');
  const slips = combines || inTown;
  // What every case has in common, which spares declining most words.
  const root = name.slice(0, -word.endingLength - 1);
  if (slips ? startsWithinSlip(letters, root) : letters.startsWith(root)) {
    for (const form of bySound ? spokenForms(word) : formsOf(word)) {
      const asForm = costAsForm(reading, form, slips);
      least = Math.min(least, COST.inflected + asForm);
    }
  }
  return least;
};

/** The words that a typed one may stand for, each at its least cost. */
export const read = (index: SearchIndex, text: string, cyrillic: boolean) => {
  const costs = new Map<Word, number>();
  for (const reading of readingsOf(text, cyrillic)) {
    const { letters } = reading;
    const isShort = letters.length < MIN_LETTERS_FOR_SLIP;
    const seen = new Set<Word>();
    for (const key of isShort ? [letters] : slipKeys(letters)) {
      for (const word of index.get(key) ?? []) {
        const cost = seen.has(word) ? NO_MATCH : costAsWord(reading, word);
        if (cost < (costs.get(word) ?? NO_MATCH)) costs.set(word, cost);
        seen.add(word);
      }
    }
  }
  return costs;
};
