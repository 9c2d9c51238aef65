import fc from 'fast-check';
import foreignNames from '@assets/data/foreignNames.json';
import { isLithuanian } from '@domain/model';
import { municipalityOf, SEATS } from '@domain/places/municipalities';
import { searchPlaces } from '@domain/search/searchPlaces';
import { createFormatter } from '@domain/wording/formatter';
import { placeDetail } from '@domain/wording/places';
import { range } from '@utils/lists';
import { fold } from '@utils/text';
import { describeShared, readShared } from '../support/shared';
import { fakePlaces, LOOKALIKES, realPlaces } from './placesFixtures';

const RESORTS = ['palanga-sventoji', 'neringa-juodkrante'];

// Model-labelled, in the order of SEATS and RESORTS.
const IN_RUSSIAN = `
  Вильнюс Каунас Клайпеда Шяуляй Паневежис Алитус Мариямполе Мажейкяй Йонава
  Утена Кедайняй Таураге Тельшяй Укмерге Висагинас Паланга Плунге Кретинга
  Шилуте Радвилишкис Гаргждай Друскининкай Электренай Рокишкис Биржай Юрбаркас
  Вилкавишкис Расейняй Аникщяй Пренай Йонишкис Варена Кайшядорис Науйойи-Акмяне
  Кельме Шальчининкай Пасвалис Купишкис Зарасай Тракай Ширвинтос Молетай
  Казлу-Руда Шакяй Скуодас Игналина Шилале Пакруойис Швенчёнис Лаздияй Калвария
  Ретавас Бирштонас Пагегяй Нида Швянтойи Юодкранте`
  .trim()
  .split(/\s+/);

const RUSSIAN_DECLENSIONS = [
  [/й$/, 'е я ю ем'],
  [/а$/, 'е ы у ой'],
  [/я$/, 'и ю'],
  [/с$/, 'се са су сом'],
];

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
  [/oji$/, 'osios ajai ąją ojoje ojoj'],
];

const inflections = (name, declensions = DECLENSIONS) => {
  const [end, endings] = declensions.find(([each]) => each.test(name)) ?? [];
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

const LATIN = 'abcdefghijklmnoprstuvyz';
const CYRILLIC = 'абвгдежзиклмнопрстуя';

/** Seeded queries with a letter dropped, doubled, added, wrong or swapped. */
const withSlips = (pairs, alphabet = LATIN) =>
  fc
    .sample(
      fc.noBias(
        fc.tuple(
          fc.constantFrom(...pairs),
          fc.nat(),
          fc.constantFrom(...alphabet),
          fc.nat(4)
        )
      ),
      { seed: 1, numRuns: 600 }
    )
    .map(([[query, place], position, letter, edit]) => {
      const letters = [...query];
      const at = position % letters.length;
      const swapped = letters.slice(at, at + 2).reverse();
      const edits = [
        [1],
        [0, letters[at]],
        [0, letter],
        [1, letter],
        [2, ...swapped],
      ];
      letters.splice(at, ...edits[edit]);
      return [letters.join(''), place];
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
  const towns = [...SEATS.map(({ code }) => code), ...RESORTS].map((code) =>
    places.find((place) => place.code === code)
  );
  const inLithuanian = asked(towns, (town) => plain(townName(town)));
  const declined = asked(towns, (town) => inflections(townName(town)));
  const inRussian = asked(towns, (_, index) => [
    IN_RUSSIAN[index],
    ...inflections(IN_RUSSIAN[index], RUSSIAN_DECLENSIONS),
  ]);
  const firstLetters = (count) =>
    asked(SEATS, (seat) => plain(townName(seat)).slice(0, count));

  test('each seat is in the top three after 3 letters', () => {
    expect(missed(firstLetters(3), 3)).toEqual([]);
  });

  test.each([4, 5, 6, 20])('each seat is first after %i letters', (count) => {
    expect(missed(firstLetters(count), 1)).toEqual([]);
  });

  test('each town is first in every grammatical case', () => {
    expect(declined.length).toBeGreaterThan(5 * towns.length);
    expect(missed(declined, 1)).toEqual([]);
  });

  test('each town is first in Russian, in every case', () => {
    expect(inRussian.length).toBeGreaterThan(4 * towns.length);
    expect(missed(inRussian, 1)).toEqual([]);
  });

  test.each([
    'orai _ rytoj',
    'weather in _',
    'погода в _ на завтра',
    'pogoda w _',
  ])('each town is first in "%s"', (phrase) => {
    const pairs = [...declined, ...inRussian].map(([name, town]) => [
      phrase.replace('_', name),
      town,
    ]);
    expect(missed(pairs, 1)).toEqual([]);
  });

  test.each([
    ['its name', 0.98, withSlips(inLithuanian)],
    ['a declined name', 0.97, withSlips(declined)],
    ['a Russian name', 0.93, withSlips(inRussian, CYRILLIC)],
  ])(
    'a town is first after a slip in %s, at a rate of %d',
    (_, rate, pairs) => {
      const share = 1 - missed(pairs, 1).length / pairs.length;
      expect(share).toBeGreaterThanOrEqual(rate);
    }
  );

  test("the start of a town's name lists at most three unrelated places", () => {
    const starts = inLithuanian.flatMap(([name]) =>
      range(name.length - 1).map((index) => name.slice(0, index + 2))
    );
    const unrelated = (start) =>
      searchPlaces(places, start).filter(
        ({ name }) => !fold(name).includes(fold(start).slice(0, 3))
      );
    expect(starts.filter((start) => unrelated(start).length > 3)).toEqual([]);
  });

  test('gibberish finds nothing', () => {
    const unit = fc.constantFrom(...'bcdfghjklmnpqrstvwxz');
    const words = fc.sample(fc.string({ unit, minLength: 7 }), {
      seed: 1,
      numRuns: 300,
    });
    expect(words.flatMap((word) => searchPlaces(places, word))).toEqual([]);
  });

  test('a full name puts its place or a namesake first', () => {
    const wrong = places.filter(({ name }) =>
      [name, plain(name), `orai ${name}`].some(
        (query) => fold(searchPlaces(places, query)[0].name) !== fold(name)
      )
    );
    expect(wrong).toEqual([]);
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

describe('searching the made-up list', () =>
  holdsFor([...fakePlaces(), ...LOOKALIKES]));

describeShared("searching LHMT's list", () => {
  const places = realPlaces();
  const { cases, centres } = readShared('cases/search.json');

  holdsFor(places);

  test('the list is whole, and the seats are those of the cases', () => {
    expect(places.filter(isLithuanian)).toHaveLength(2324);
    expect(SEATS.map(({ code }) => code)).toEqual(centres);
  });

  test('every seat has a foreign name, and each leads to its place or a namesake', () => {
    const named = Object.values(foreignNames).flatMap(Object.entries);
    expect(named.map(([code]) => code)).toEqual(
      expect.arrayContaining(centres)
    );
    for (const [code, names] of named)
      for (const name of names.split(', '))
        expect([
          name,
          ...searchPlaces(places, name)
            .slice(0, 2)
            .map((place) => place.code),
        ]).toContain(code);
  });

  test.each([
    ['Ejszyszki', 'eisiskes'],
    ['nowa wilejka', 'vilnius-naujoji-vilnia'],
    ['Nowe Święciany', 'svencioneliai'],
    ['Święciany', 'svencionys'],
    ['jaka pogoda w Ejszyszkach', 'eisiskes'],
    ['radz', 'radziunai'],
    ['koks oras kaune', 'kaunas'],
    ['koks oras vilnuje', 'vilnius'],
    ['orai savaitgaliui palangoje', 'palanga'],
    ['vilnius centras', 'vilnius'],
    ['Vilniaus centras', 'vilnius'],
    ['у Вільнюсі', 'vilnius'],
    ['ar lis Gudeliai Jurbarko', 'gudeliai-6'],
    ['Kriūkai', 'kriukai-2'],
    ['Kriukai', 'kriukai'],
    ['KŪLIAI'.normalize('NFD'), 'kuliai-3'],
    ['kada bus lietus', undefined],
    ['what is the weather like', undefined],
  ])('"%s" finds %s first', (query, code) => {
    expect(searchPlaces(places, query)[0]?.code).toBe(code);
  });

  test.each(cases)('$kind: $query', ({ query, first, includes = [], none }) => {
    const codes = searchPlaces(places, query).map(({ code }) => code);
    expect(codes.length === 0).toBe(none === true);
    expect(codes).toEqual(expect.arrayContaining(includes));
    expect(first && codes[0]).toBe(first);
  });
});
