// CLDR's rules for the two languages. Hermes has no Intl.PluralRules.
export const PLURAL_FORM = {
  en: (count: number) => (Math.abs(count) === 1 ? 'one' : 'other'),
  lt: (count: number) => {
    if (!Number.isInteger(count)) return 'many';
    const lastTwo = Math.abs(count) % 100;
    if (lastTwo % 10 === 0 || (lastTwo > 10 && lastTwo < 20)) return 'other';
    return lastTwo % 10 === 1 ? 'one' : 'few';
  },
};
