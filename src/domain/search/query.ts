import { MAX_QUERY_LENGTH } from '@config/limits';
import { foldedWords } from '@utils/text';

// Villages are numbered in Roman: "Akmenė III".
const ROMAN = new Map([
  ['1', 'i'],
  ['2', 'ii'],
  ['3', 'iii'],
]);

// Words that people put beside a name, as in an address or a web search.
const QUALIFIERS = new Set(
  (
    'm miestas mieste mstl miestelis miestelyje km sen seniunija seniunijoje ' +
    'r raj rajonas rajono rajone sav savivaldybe apskr apskritis ' +
    'city town district municipality lt litwa litva orai weather'
  ).split(' ')
);

export const queryWords = (query: string) =>
  foldedWords(query.slice(0, MAX_QUERY_LENGTH)).map(
    (word) => ROMAN.get(word) ?? word
  );

export const withoutQualifiers = (words: string[]) => {
  const names = words.filter((word) => !QUALIFIERS.has(word));
  return names.length > 0 ? names : words;
};
