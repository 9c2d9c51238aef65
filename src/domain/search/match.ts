import { COST, NO_MATCH } from './costs';
import type { Entry, Word } from './searchIndex';
import type { Term } from './terms';

// "Pol" is more likely a village's start than Połąga's.
const MIN_LETTERS_OF_OTHER_NAME = 4;
// The "r" of "Kauno r." alone names no place.
const MIN_LETTERS_OF_NAME = 2;
const MAX_VILLAGE_WORD_COST = COST.unfinished + COST.earlyGuess;

const costAs = ({ text, costs }: Term, word: Word) => {
  // Single letters are not in the index.
  if (text.length > 1) return costs.get(word) ?? NO_MATCH;
  if (word.text === text) return 0;
  return word.text.startsWith(text) ? COST.unfinished : NO_MATCH;
};

/** Tries each term as a word of the name, as the region, and as neither. */
const cheapestHit = (entry: Entry, terms: Term[], cyrillic: boolean) => {
  const { words, region, kind, isOther } = entry;
  const needed = isOther ? MIN_LETTERS_OF_OTHER_NAME : MIN_LETTERS_OF_NAME;
  let hit = { entry, cost: NO_MATCH, isGuess: false };

  const finish = (left: Word[], sum: number, worst: number) => {
    // Among so many small places, gibberish would find one at any greater cost.
    if (COST[kind] >= COST.village && worst > MAX_VILLAGE_WORD_COST) return;
    // A name in full and as it is spelled is meant, however small the place.
    const isExact = left.length === 0 && worst === 0;
    // Part of a foreign name yields to the start of any place's own.
    const isPart = left.length > 0 || worst === COST.unfinished;
    const rank = isOther && isPart ? 'foreign' : kind;
    const leftOut = Number(left.length > 0) + Number(left[0] === words[0]);
    const cost =
      sum +
      (isExact ? 0 : COST[rank] + leftOut * COST.wordLeftOut) +
      (isOther || (isExact && cyrillic) ? COST.otherName : 0);
    if (cost < hit.cost) hit = { entry, cost, isGuess: worst > COST.inflected };
  };

  const assign = (at: number, left: Word[], named = 0, sum = 0, worst = 0) => {
    const term = terms[at];
    if (!term) return named < needed ? undefined : finish(left, sum, worst);
    const next = (rest: Word[], letters: number, cost: number, extra = 0) => {
      const total = sum + cost + extra;
      if (total >= hit.cost) return;
      assign(at + 1, rest, named + letters, total, Math.max(worst, cost));
    };
    left.forEach((word, used) => {
      const rest = left.filter((_, other) => other !== used);
      next(rest, term.text.length, costAs(term, word));
    });
    // An unknown word makes a match inexact, but not a guess.
    if (term.costIfIgnored === COST.unknownWord)
      next(left, 0, COST.respelled, COST.unknownWord);
    else next(left, 0, term.costIfIgnored);
    // A leading initial is the name's own: "N. Akmenė".
    if (terms.length === 1 || (at === 0 && term.text.length === 1)) return;
    const asRegion = Math.min(...region.map((word) => costAs(term, word)));
    // A municipality is as a rule shortened, so that is free.
    next(left, 0, Math.max(asRegion - COST.unfinished, 0), COST.narrowed);
  };
  assign(0, words);
  return hit;
};

export type Hit = ReturnType<typeof cheapestHit>;

export const hitsOf = (terms: Term[], cyrillic: boolean) => {
  const entries = new Set<Entry>();
  for (const { costs } of terms)
    costs.forEach((_, word) => word.entries.forEach((one) => entries.add(one)));
  return [...entries]
    .map((entry) => cheapestHit(entry, terms, cyrillic))
    .filter(({ cost }) => cost < NO_MATCH);
};
