import editDistance from 'damerau-levenshtein';

/** How many letters two words start with alike. */
export const lettersShared = (a: string, b: string) => {
  let count = 0;
  while (count < a.length && a[count] === b[count]) count++;
  return count;
};

// A slip spoils two letters at most, which spares most comparisons.
const SPOILT = 2;

/** At most one letter is added, dropped, wrong, or swapped with the next. */
export const isWithinSlip = (a: string, b: string) => {
  if (Math.abs(a.length - b.length) > 1) return false;
  const same = lettersShared(a, b);
  return (
    b.endsWith(a.slice(same + SPOILT)) &&
    editDistance(a.slice(same), b.slice(same)).steps <= 1
  );
};

export const startsWithinSlip = (word: string, start: string) =>
  word.includes(start.slice(lettersShared(start, word) + SPOILT)) &&
  [0, 1, -1].some((by) =>
    isWithinSlip(start, word.slice(0, start.length + by))
  );

/** The first four letters less one: words a slip apart have a key in common. */
export const slipKeys = (word: string) => [
  word.slice(0, 3),
  word.slice(0, 2) + word.charAt(3),
  word.charAt(0) + word.slice(2, 4),
  word.slice(1, 4),
];
