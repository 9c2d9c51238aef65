// Lithuanian declension and spelling, on folded words.
import { unique } from '@utils/lists';

const NOMINATIVE =
  /(iai|iei|ieji|oji|asis|ysis|osios|ius|ios|ai|as|is|ys|us|os|es|ia|a|e|i|o|u)$/;

// Genitive, dative, accusative, instrumental, locative and the spoken illative.
const ENDINGS = new Set(
  (
    'a e i o u y ai as ei es ia ie io is iu on os oj ej yj ui uj us ys an in en ion ' +
    'ais ams aus ems ims umi iai ias iui iuj ius ios ioj oje eje yje uje oms ose ese yse omis emis uos ' +
    'iais iams iaus imis iumi iose ioje iuje uose uosna iuos iuose ' +
    'ojo aja aji oji ojoje ojoj osios ajai ajame uju iuju uosiuose iuosiuose osiose'
  ).split(' ')
);
const ENDING_LENGTHS = unique([...ENDINGS].map(({ length }) => length));

const MIN_STEM_LENGTH = 3;

/** "č" and "dž" swap with "t" and "d" as a word declines: Naumiestis, Naumiesčio. */
const harden = (stem: string) => stem.replace(/c$/, 't').replace(/dz$/, 'd');

export const stemOfName = (word: string) => {
  const stem = word.replace(NOMINATIVE, '');
  return harden(stem.length >= MIN_STEM_LENGTH ? stem : word);
};

/** Every stem that a typed word could be an inflection of. */
export const stemsOfTyped = (word: string) =>
  ENDING_LENGTHS.filter(
    (length) =>
      word.length - length >= MIN_STEM_LENGTH &&
      ENDINGS.has(word.slice(-length))
  ).map((length) => harden(word.slice(0, -length)));

/** One spelling for the ways a name's sounds are written in other alphabets. */
export const sound = (word: string) =>
  word
    .replace(/([scz])h|([sc])z/g, '$1$2')
    .replace(/w/g, 'v')
    .replace(/[yj]/g, 'i')
    // Cyrillic writes "e" as "я" and "ie" as "е": Утяна, Пренай.
    .replace(/e/g, 'ia')
    .replace(/(.)\1+/g, '$1');
