import en from '../../i18n/en.json';
import { i18n, translatorFor } from '../../i18n/index';
import lt from '../../i18n/lt.json';

const PLURAL = /_(one|few|many|other)$/;

const flatten = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flatten(value, `${prefix}${key}.`)
  );

/** Each key without its plural form, with the values that its text takes. */
const outline = (texts) =>
  new Set(
    flatten(texts).map(([key, text]) =>
      [key.replace(PLURAL, ''), ...(text.match(/{{\w+}}/g) ?? []).sort()].join()
    )
  );

test('both languages have the same keys and placeholders', () => {
  expect([...outline(lt)].sort()).toEqual([...outline(en)].sort());
});

describe.each([
  ['en', en],
  ['lt', lt],
])('%s', (language, texts) => {
  test('has no empty text', () => {
    expect(flatten(texts).filter(([, text]) => !text.trim())).toEqual([]);
  });

  test('has every plural form', () => {
    const keys = flatten(texts).map(([key]) => key);
    const forms = new Intl.PluralRules(language).resolvedOptions();
    const missing = keys
      .filter((key) => PLURAL.test(key))
      .flatMap((key) =>
        forms.pluralCategories.map((form) => key.replace(PLURAL, `_${form}`))
      )
      .filter((key) => !keys.includes(key));
    expect(missing).toEqual([]);
  });

  test('is worded as by i18next’s own t, with Node’s plural rules', () => {
    const [ours, theirs] = [translatorFor(language), i18n.getFixedT(language)];
    const counts = Array.from({ length: 460 }, (_, index) => index / 2 - 5);
    const differing = flatten(texts).flatMap(([key, text]) =>
      (PLURAL.test(key) ? counts : [3]).flatMap((count) => {
        const names = text.match(/(?<={{)\w+/g) ?? [];
        // A value that looks like a placeholder or a reference stays text.
        const odd = names.map((name) => [name, '{{count}} $t(tabs.home) $&']);
        const args = [
          key.replace(PLURAL, ''),
          { ...Object.fromEntries(odd), count },
        ];
        return ours(...args) === theirs(...args) ? [] : `${key} ${count}`;
      })
    );
    expect(differing).toEqual([]);
  });
});
