import type { Bilingual, Language } from '../model';

export const languageFor = (deviceTag: string | undefined): Language =>
  /^lt\b/i.test(deviceTag ?? '') ? 'lt' : 'en';

/** The text in the given language, or in the other where that one is empty. */
export const inLanguage = (text: Bilingual, language: Language) =>
  [text[language], text.lt, text.en].find((each) => each.trim() !== '') ?? '';
