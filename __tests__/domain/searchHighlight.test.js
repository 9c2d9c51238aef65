import fc from 'fast-check';
import { highlight } from '@domain/search/highlight';
import { queryWords } from '@domain/search/query';

const drawn = (texts, query) =>
  highlight(texts, queryWords(query))
    .map((segments) =>
      segments.map(({ text, matched }) => (matched ? `[${text}]` : text))
    )
    .map((parts) => parts.join(''))
    .join(' | ');

test.each([
  ['siau', '[Šiau]liai | Šiaulių m. sav.'],
  ['S\u030CIAU', '[Šiau]liai | Šiaulių m. sav.'],
  ['nida', 'Neringa ([Nida]) | Neringos sav.'],
  ['centras kaun', '[Kaun]as ([Centras]) | Kauno m. sav.'],
  ['vilnia', 'Vilnius (Naujoji [Vilnia])'],
  ['n. akmene', '[N]aujoji [Akmenė] | Akmenės r. sav.'],
  ['akmene 3', '[Akmenė] [III]'],
  ['Gudeliai, Jurbarko r.', '[Gudeliai] | [Jurbarko] [r]. sav.'],
  ['Kauno', '[Kaun]as | Kauno m. sav.'],
  ['Вильнюс', '[Vilnius] | Vilniaus m. sav.'],
  ['Memel', 'Klaipėda | Klaipėdos m. sav.'],
  ['savaitgaliui palangoje', '[Palang]a | Palangos m. sav.'],
  ['Trakuose kitą savaitę', '[Trak]ai | Trakų r. sav.'],
  ['', 'Kaunas | Kauno m. sav.'],
])('"%s" marks %s', (query, expected) => {
  const texts = expected.replace(/[[\]]/g, '').split(' | ');
  expect(drawn(texts, query)).toBe(expected);
});

test('the segments always spell the text', () => {
  const text = fc.string({ unit: fc.constantFrom(...'aąšSs (.-я*') });
  fc.assert(
    fc.property(text, text, (name, query) => {
      const [segments] = highlight([name], queryWords(query));
      expect(segments.map((segment) => segment.text).join('')).toBe(name);
    }),
    { seed: 1, numRuns: 300 }
  );
});
