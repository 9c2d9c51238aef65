import fc from 'fast-check';
import { isLithuanian } from '@domain/model';
import { municipalityOf, SEATS } from '@domain/places/municipalities';
import { searchPlaces } from '@domain/search/searchPlaces';
import { createFormatter } from '@domain/wording/formatter';
import { placeDetail } from '@domain/wording/places';
import { describeShared, readShared } from '../support/shared';
import { fakePlaces, realPlaces } from './placesFixtures';

// In the order of SEATS.
const IN_RUSSIAN = `
  Вильнюс Каунас Клайпеда Шяуляй Паневежис Алитус Мариямполе Мажейкяй Йонава
  Утена Кедайняй Таураге Тельшяй Укмерге Висагинас Паланга Плунге Кретинга
  Шилуте Радвилишкис Гаргждай Друскининкай Электренай Рокишкис Биржай Юрбаркас
  Вилкавишкис Расейняй Аникщяй Пренай Йонишкис Варена Кайшядорис Науйойи-Акмяне
  Кельме Шальчининкай Пасвалис Купишкис Зарасай Тракай Ширвинтос Молетай
  Казлу-Руда Шакяй Скуодас Игналина Шилале Пакруойис Швенчёнис Лаздияй Калвария
  Ретавас Бирштонас Пагегяй Нида`
  .trim()
  .split(/\s+/);

// The end of a nominative, and its other cases. The first that fits applies.
const DECLENSIONS = [
  [/(?<=dor|ion)ys$/, 'ių ims is imis yse'],
  [/iai$/, 'ių iams ius iais iuose'],
  [/ai$/, 'ų ams us ais uose'],
  [/us$/, 'aus ui ų umi uje'],
  [/as$/, 'o ui ą u e'],
  [/jis$/, 'jo jui jį ju jyje'],
  [/(?<!as)[iy]s$/, 'io iui į iu yje'],
  [/ės$/, 'ių ėms es ėmis ėse'],
  [/os$/, 'ų oms as omis ose'],
  [/ė$/, 'ės ei ę e ėje ėj'],
  [/a$/, 'os ai ą oje oj on'],
];

const inflections = (name) => {
  const [end, endings] = DECLENSIONS.find(([each]) => each.test(name)) ?? [];
  return (endings?.split(' ') ?? []).map((ending) =>
    name
      .replace(end, `|${ending}`)
      .replace(/t\|(?=i[aouų])/, 'č')
      .replace(/d\|(?=i[aouų])/, 'dž')
      .replace('|', '')
  );
};

const townName = ({ name }) => /\((.+)\)/.exec(name)?.[1] ?? name;
const plain = (text) => text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');

const typos = fc
  .record({
    seat: fc.constantFrom(...SEATS.filter((seat) => townName(seat).length > 5)),
    position: fc.noBias(fc.nat()),
    letter: fc.constantFrom(...'abcdefghijklmnoprstuvyz'),
    edit: fc.nat(3),
  })
  .map(({ seat, position, letter, edit }) => {
    const letters = [...plain(seat.name).toLowerCase()];
    const at = position % letters.length;
    const swapped = letters.slice(at, at + 2).reverse();
    const edits = [[1], [0, letter], [1, letter], [2, ...swapped]];
    letters.splice(at, ...edits[edit]);
    return [letters.join(''), seat];
  });

const holdsFor = (places) => {
  const lithuanian = places.filter(isLithuanian);
  /** The queries that do not have their place among the first `top` results. */
  const missed = (pairs, top) =>
    pairs
      .filter(([query, { code }]) =>
        searchPlaces(places, query)
          .slice(0, top)
          .every((place) => place.code !== code)
      )
      .map(([query]) => query);
  const asked = (list, queriesOf) =>
    list.flatMap((place, index) =>
      [queriesOf(place, index)].flat().map((query) => [query, place])
    );
  const firstLetters = (count) =>
    asked(SEATS, (seat) => plain(townName(seat)).slice(0, count));

  test('each seat is in the top three after 3 letters', () => {
    expect(missed(firstLetters(3), 3)).toEqual([]);
  });

  test.each([4, 5, 6, 20])('each seat is first after %i letters', (count) => {
    expect(missed(firstLetters(count), 1)).toEqual([]);
  });

  test('each seat is first in every grammatical case', () => {
    const pairs = asked(SEATS, (seat) => inflections(townName(seat)));
    expect(pairs.length).toBeGreaterThan(5 * SEATS.length);
    expect(missed(pairs, 1)).toEqual([]);
  });

  test('each seat is first in Russian', () => {
    const pairs = asked(SEATS, (_, index) => IN_RUSSIAN[index]);
    expect(missed(pairs, 1)).toEqual([]);
  });

  test('95% of one-edit typos have the seat in the top three', () => {
    const pairs = fc.sample(typos, { seed: 1, numRuns: 600 });
    expect(missed(pairs, 3).length / pairs.length).toBeLessThanOrEqual(0.05);
  });

  test('every name typed without diacritics lists its place', () => {
    expect(missed(asked(places, ({ name }) => plain(name)))).toEqual([]);
  });

  test('one-word names are listed in every grammatical case', () => {
    const sample = lithuanian.filter(
      ({ name }, index) => index % 12 === 0 && !name.includes(' ')
    );
    expect(missed(asked(sample, ({ name }) => inflections(name)))).toEqual([]);
  });

  test('a name with its municipality finds nothing else first', () => {
    const wrong = lithuanian.filter((place) => {
      const query = `${place.name}, ${municipalityOf(place).shortName}`;
      const [first] = searchPlaces(places, query);
      return (
        plain(first.name) !== plain(place.name) ||
        first.municipality !== place.municipality
      );
    });
    expect(wrong).toEqual([]);
  });

  test.each(['lt', 'en'])('no two result rows read the same in %s', (lang) => {
    const format = createFormatter(lang, 'ms');
    const repeated = lithuanian.flatMap(({ name }) =>
      searchPlaces(places, plain(name))
        .map((row, _, rows) => `${row.name} ${placeDetail(row, rows, format)}`)
        .filter((text, index, texts) => texts.indexOf(text) !== index)
    );
    expect(repeated).toEqual([]);
  });
};

describe('searching the made-up list', () => holdsFor(fakePlaces()));

describeShared("searching LHMT's list", () => {
  const places = realPlaces();
  const { cases, centres } = readShared('cases/search.json');

  holdsFor(places);

  test('the list is whole, and the seats are those of the cases', () => {
    expect(places.filter(isLithuanian)).toHaveLength(2324);
    expect(SEATS.map(({ code }) => code)).toEqual(centres);
  });

  test.each(cases)('$kind: $query', ({ query, first, includes = [], none }) => {
    const codes = searchPlaces(places, query).map(({ code }) => code);
    expect(codes.length === 0).toBe(none === true);
    expect(codes).toEqual(expect.arrayContaining(includes));
    expect(first && codes[0]).toBe(first);
  });
});
