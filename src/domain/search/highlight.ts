import { fold, foldedWords } from '@utils/text';
import { sound } from './grammar';

export interface Segment {
  text: string;
  matched: boolean;
}

// A forgiven word is marked as far as it agrees, if that is this far.
const MIN_AGREEING_LETTERS = 3;

const agreeingLetters = (word: string, typed: string) => {
  if (sound(word) === sound(typed)) return word.length;
  let count = 0;
  while (count < typed.length && word[count] === typed[count]) count++;
  return count === typed.length || count >= MIN_AGREEING_LETTERS ? count : 0;
};

/** Splits texts into the parts that the query matched; each word is used once. */
export const highlight = (texts: string[], query: string): Segment[][] => {
  const unused = foldedWords(query);
  return texts.map((text) =>
    text.split(/([\s(),.-]+)/).flatMap((piece) => {
      const counts = unused.map((typed) => agreeingLetters(fold(piece), typed));
      const count = Math.max(0, ...counts);
      if (count > 0) unused.splice(counts.indexOf(count), 1);
      return [
        { text: piece.slice(0, count), matched: true },
        { text: piece.slice(count), matched: false },
      ].filter((segment) => segment.text !== '');
    })
  );
};
