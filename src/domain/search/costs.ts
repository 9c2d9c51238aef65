/** The one scale of search: a match adds up these costs, and the least wins. */
export const COST = {
  respelled: 2,
  unfinished: 4,
  inflected: 5,
  // Above a village, so only a finished word lets a town pass one as typed.
  slip: 10,
  /** On top of `unfinished`: half a word is little ground for a guess. */
  earlyGuess: 12,

  seat: 0,
  district: 3,
  village: 8,
  foreign: 11,

  /** Another language's or alphabet's name, or one spaced otherwise. */
  otherName: 3,
  wordLeftOut: 1,
  narrowed: 2,
  ignoredAddressWord: 3,
  guessedFiller: 14,
  /** More than all else together, so the match that reads the most words wins. */
  unknownWord: 1000,
};

export const NO_MATCH = Infinity;
