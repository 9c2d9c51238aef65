import { sortBy } from '@utils/lists';
import { fold } from '@utils/text';
import { lettersShared } from './slips';
import { sound } from './spelling';

// A forgiven word is marked as far as it agrees, if that is this far.
const MIN_AGREEING_LETTERS = 3;
// No case ending adds more, so anything longer is another word.
const MAX_ADDED_LETTERS = 3;

const agreeingLetters = (word: string, typed: string) => {
  if (sound(word) === sound(typed)) return word.length;
  if (typed.length > word.length + MAX_ADDED_LETTERS) return 0;
  const count = lettersShared(typed, word);
  return count === typed.length || count >= MIN_AGREEING_LETTERS ? count : 0;
};

/** Splits texts into the parts that typed words match; each word is used once. */
export const highlight = (texts: string[], words: string[]) => {
  let unused = sortBy(words, (typed) => -typed.length);
  return texts.map((text) => {
    if (unused.length === 0) return [{ text, matched: false }];
    const pieces = text.split(/([\s(),.-]+)/);
    const marked = new Map<number, number>();
    unused = unused.filter((typed) => {
      const counts = pieces.map((piece, index) =>
        marked.has(index) ? 0 : agreeingLetters(fold(piece), typed)
      );
      const best = Math.max(...counts);
      if (best > 0) marked.set(counts.indexOf(best), best);
      return best === 0;
    });
    return pieces
      .flatMap((piece, index) => {
        const count = marked.get(index) ?? 0;
        return [
          { text: piece.slice(0, count), matched: true },
          { text: piece.slice(count), matched: false },
        ];
      })
      .filter((segment) => segment.text !== '');
  });
};
