// Cyrillic as Lithuanian spells the same sounds, without diacritics.
// prettier-ignore
const LETTERS: Record<string, string> = {
  а: 'a', б: 'b', в: 'v', г: 'g', д: 'd', е: 'e', ж: 'z', з: 'z', и: 'i',
  к: 'k', л: 'l', м: 'm', н: 'n', о: 'o', п: 'p', р: 'r', с: 's', т: 't',
  у: 'u', ф: 'f', х: 'ch', ц: 'c', ч: 'c', ш: 's', щ: 'sc', ы: 'i', э: 'e',
  ю: 'iu', я: 'ia', ь: '', ъ: '', і: 'i', є: 'e', ґ: 'g',
  // The one Latin letter in the place list that has no decomposition.
  ł: 'l',
};

/** Lower case, with no diacritics, in Latin letters. */
export const fold = (text: string) =>
  text
    .toLowerCase()
    .replace(/ё/g, 'io')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\u00ad\u200b-\u200d]/g, '')
    .replace(/[łа-ґ]/g, (letter) => LETTERS[letter] ?? letter);

export const foldedWords = (text: string): string[] =>
  fold(text).match(/[a-z0-9]+/g) ?? [];

const ALPHABET = ' aąbcčdeęėfghiįyjklmnopqrsštuųūvwxzž';

/** Lithuanian alphabetical order; Hermes' `localeCompare` ignores the locale. */
export const compareLithuanian = (first: string, second: string) => {
  const [a, b] = [first.toLowerCase(), second.toLowerCase()];
  for (let i = 0; i < Math.min(a.length, b.length); i++) {
    const order = ALPHABET.indexOf(a.charAt(i)) - ALPHABET.indexOf(b.charAt(i));
    if (order !== 0) return order;
  }
  return a.length - b.length;
};

export const capitalise = (text: string) =>
  text.charAt(0).toUpperCase() + text.slice(1);
