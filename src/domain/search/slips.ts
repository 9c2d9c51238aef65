import editDistance from 'damerau-levenshtein';

/** At most one letter is added, dropped, wrong, or swapped with the next. */
export const isWithinSlip = (a: string, b: string) => {
  if (Math.abs(a.length - b.length) > 1) return false;
  let same = 0;
  while (same < a.length && a[same] === b[same]) same++;
  // A slip spoils two letters at most, which spares most comparisons.
  return (
    b.endsWith(a.slice(same + 2)) &&
    editDistance(a.slice(same), b.slice(same)).steps <= 1
  );
};

export const startsWithinSlip = (word: string, start: string) =>
  isWithinSlip(start, word.slice(0, start.length)) ||
  isWithinSlip(start, word.slice(0, start.length + 1)) ||
  isWithinSlip(start, word.slice(0, start.length - 1));

/** The first four letters less one: words a slip apart have a key in common. */
export const slipKeys = (word: string) => [
  word.slice(0, 3),
  word.slice(0, 2) + word.charAt(3),
  word.charAt(0) + word.slice(2, 4),
  word.slice(1, 4),
];
