import fc from 'fast-check';
import { capitalise, compareLithuanian, fold, foldedWords } from '@utils/text';

test.each([
  ['ĄČĘĖĮŠŲŪŽ', 'aceeisuuz'],
  ['S\u030Ciauliai', 'siauliai'],
  ['Łomża', 'lomza'],
  ['Ķekava Jõhvi', 'kekava johvi'],
  ['Kau\u00adnas\u200b', 'kaunas'],
  ['Вильнюс', 'vilnius'],
  ['ШВЕНЧЁНИС', 'svencionis'],
])('%s folds to %s', (text, folded) => {
  expect(fold(text)).toBe(folded);
});

test('words are split at anything but letters and digits', () => {
  expect(foldedWords(' Neringa (Nida),2-oji')).toEqual([
    'neringa',
    'nida',
    '2',
    'oji',
  ]);
  expect(foldedWords('(.*)')).toEqual([]);
});

describe('Lithuanian alphabetical order', () => {
  test('has Y with I, and Č, Š and Ž after their plain letters', () => {
    const names =
      'Ąžuolai,Cirkliškis,Čekiškė,Ignalina,Ylakiai,Imbarė,Jonava,Seda,Seda II,Sedai,Šakiai,Zarasai,Žagarė';
    const sorted = names.split(',').reverse().sort(compareLithuanian);
    expect(sorted.join()).toBe(names);
  });

  test("agrees with Unicode's collation for Lithuanian", () => {
    const { compare } = new Intl.Collator('lt', { sensitivity: 'accent' });
    const word = fc.string({
      unit: fc.constantFrom(...'aąAcčeęėiįyYjsšuųūzž 1'),
      maxLength: 3,
    });
    fc.assert(
      fc.property(word, word, (a, b) => {
        expect(compareLithuanian(a, b)).toBe(compare(a, b));
      }),
      { seed: 1, numRuns: 3000 }
    );
  });
});

test('capitalise changes the first letter only', () => {
  expect(['šiandien 12 val.', ''].map(capitalise)).toEqual([
    'Šiandien 12 val.',
    '',
  ]);
});
