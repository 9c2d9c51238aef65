import { weakMapMemoize } from '@reduxjs/toolkit';
import { createInstance, type ParseKeys } from 'i18next';
import en from './en.json';
import lt from './lt.json';
import { PLURAL_FORM } from './pluralForms';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.init({
  resources: { en: { translation: en }, lt: { translation: lt } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // Texts are drawn as text, never as markup.
  interpolation: { escapeValue: false },
});

type Value = string | number | null | undefined;
type Values = Record<string, Value> & { count?: number };

export type Translate = (key: ParseKeys, values?: Values) => string;

/**
 * i18next's look-up and interpolation alone. Its own `t` makes start-up a sixth
 * slower, and needs plural rules that Hermes lacks.
 */
export const translatorFor = (language: 'lt' | 'en'): Translate => {
  const textOf = weakMapMemoize(
    (key: string): string | undefined =>
      i18n.getResource(language, 'translation', key),
    { maxSize: 1000 }
  );
  const translate: Translate = (key, values) => {
    const form =
      values?.count !== undefined && PLURAL_FORM[language](values.count);
    const text = (form && textOf(`${key}_${form}`)) || (textOf(key) ?? key);
    return values
      ? i18n.services.interpolator.interpolate(text, values, language, {})
      : text;
  };
  // Hours and places say the same few phrases over and over.
  const phraseOf = weakMapMemoize(
    (key: ParseKeys, values: string) => translate(key, JSON.parse(values)),
    { maxSize: 1000 }
  );
  return (key, values) =>
    values ? phraseOf(key, JSON.stringify(values)) : translate(key);
};

/** The texts that come as lists, such as the names of months. */
export const LISTS = {
  en: { ...en.dates, credits: en.about.credits },
  lt: { ...lt.dates, credits: lt.about.credits },
};
