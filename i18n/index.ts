// Hermes has no Intl.PluralRules, and without it Lithuanian plurals are wrong.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import en from './en.json';
import lt from './lt.json';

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

export const translatorFor = (language: 'lt' | 'en') =>
  i18n.getFixedT(language);

export const DATE_NAMES = { en: en.dates, lt: lt.dates };

export type Translate = ReturnType<typeof translatorFor>;
