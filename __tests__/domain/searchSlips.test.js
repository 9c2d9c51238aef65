import editDistance from 'damerau-levenshtein';
import fc from 'fast-check';
import { isWithinSlip, slipKeys, startsWithinSlip } from '@domain/search/slips';

// So few letters make most pairs near each other.
const word = fc.string({
  unit: fc.constantFrom(...'abc'),
  minLength: 4,
  maxLength: 6,
});
const holds = (check) =>
  fc.assert(fc.property(word, word, check), { seed: 1, numRuns: 5000 });

test('the shortcut agrees with the whole edit distance', () => {
  holds((a, b) => {
    expect(isWithinSlip(a, b)).toBe(editDistance(a, b).steps <= 1);
  });
});

test('a start is within a slip where it is so of any of the word’s own starts', () => {
  holds((a, b) => {
    const starts = [...a].map((_, last) => a.slice(0, last + 1));
    expect(startsWithinSlip(a, b)).toBe(
      starts.some((start) => editDistance(start, b).steps <= 1)
    );
  });
});

test('words a slip apart have a key in common', () => {
  holds((a, b) => {
    const shareKey = slipKeys(a).some((key) => slipKeys(b).includes(key));
    expect(shareKey || !isWithinSlip(a, b)).toBe(true);
  });
});
