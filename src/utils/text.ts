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

// Letters of one group sort as one, and their own order only breaks ties.
const ALPHABET =
  'aą b c č d eęė f g h iįy j k l m n o p q r s š t uųū v w x z ž'.split(' ');

const sortKey = (text: string) => {
  let [groups, ties] = ['', ''];
  for (const letter of text.toLowerCase()) {
    const group = ALPHABET.findIndex((letters) => letters.includes(letter));
    // Past ASCII, so that spaces, digits and punctuation come before letters.
    groups += group < 0 ? letter : String.fromCharCode(128 + group);
    ties += ALPHABET[group]?.indexOf(letter) ?? 0;
  }
  return `${groups}\0${ties}`;
};

/** Lithuanian alphabetical order; Hermes' `localeCompare` ignores the locale. */
export const compareLithuanian = (first: string, second: string) => {
  const [a, b] = [sortKey(first), sortKey(second)];
  return Number(a > b) - Number(a < b);
};

export const capitalise = (text: string) =>
  text.charAt(0).toUpperCase() + text.slice(1);
