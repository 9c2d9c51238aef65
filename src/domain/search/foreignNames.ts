import names from '@assets/data/foreignNames.json';
import { foldedWords } from '@utils/text';
import { LITHUANIAN_NAMES } from '../places/lithuanianNames';

const TABLES = [
  LITHUANIAN_NAMES,
  ...Object.values(names).map((table) => new Map(Object.entries(table))),
];

/** A place's names in other languages, each as its words. */
export const foreignNamesOf = (code: string) =>
  TABLES.flatMap((table) => table.get(code)?.split(',') ?? []).map(foldedWords);
