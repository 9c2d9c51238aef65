import { MAX_QUERY_LENGTH } from '@config/limits';
import { fold, foldedWords } from '@utils/text';
import { COST, NO_MATCH } from './costs';
import { isWithinSlip } from './slips';

// Villages are numbered in Roman: "Akmenė III".
const ROMAN = new Map([
  ['1', 'i'],
  ['2', 'ii'],
  ['3', 'iii'],
]);

// Words that people put beside a name, and that say nothing of the place.
const FILLERS = foldedWords(`
  orai oras orų prognozė šiandien rytoj rytojui dabar savaitei dienų lt km mstl
  miestelis miestelyje seniūnija seniūnijoje savivaldybė apskr apskritis
  weather forecast in at for of the today tomorrow now city town municipality
  погода погоды прогноз в во на для сегодня завтра сейчас неделю г город городе
  pogody prognoza w we dla dziś dzisiaj jutro teraz`);

// These may tell a city from its district, or be short for a word of the name.
const ADDRESS_WORDS = foldedWords(
  'm miestas mieste r raj rajonas rajono rajone sav sen district район'
);

export const typedWords = (query: string) =>
  foldedWords(query.slice(0, MAX_QUERY_LENGTH));

/** The words that may name a place. A last filler may be a name's start. */
export const queryWords = (query: string) => {
  const words = typedWords(query).map((word) => ROMAN.get(word) ?? word);
  const names = words.filter((word) => !FILLERS.includes(word));
  return names.length > 0 ? names : words.slice(-1);
};

/** What it costs to match a place without this word. */
export const costOfIgnoring = (word: string, position: number) => {
  // A leading "Sen." is Senieji, not seniūnija.
  if (ADDRESS_WORDS.includes(word)) {
    return position > 0 ? COST.ignoredAddressWord : COST.guessedFiller;
  }
  // A leading letter is an initial, or else a preposition: "у Вільнюсі".
  if (position === 0 && /^[a-z]$/.test(word)) return COST.inflected;
  const resembles = (filler: string) =>
    (position > 0 && filler.startsWith(word)) ||
    (filler.length > 3 && isWithinSlip(word, filler));
  const mayBeFiller = /^\d+$/.test(word) || FILLERS.some(resembles);
  return mayBeFiller ? COST.guessedFiller : NO_MATCH;
};

/** A test of whether a name has the very accents that were typed. */
export const hasAccentsOf = (query: string) => {
  const accented = query
    .toLowerCase()
    .normalize()
    .match(/[a-z]*[à-ž][a-zà-ž]*/g);
  return ({ name }: { name: string }) =>
    accented?.some((word) => name.toLowerCase().includes(word)) ?? false;
};

/** Whether the name, rather than only a filler, is in Cyrillic. */
export const isCyrillic = (query: string) =>
  (query.match(/[\u0400-\u04ff]+/g) ?? []).some(
    (word) => !FILLERS.includes(fold(word))
  );
