import fc from 'fast-check';
import { MAX_QUERY_LENGTH, MAX_SEARCH_RESULTS } from '@config/limits';
import { isSearchable, searchPlaces } from '@domain/search/searchPlaces';
import { range } from '@utils/lists';
import { fakePlaces, LOOKALIKES, village } from './placesFixtures';

const PLACES = [
  village('gudeliai', 'Gudeliai', 'Marijampolės', 54.52, 23.68),
  village('gudeliai-2', 'Gudeliai', 'Jurbarko rajono', 55.2, 22.9),
  village('akmene', 'Akmenė', 'Akmenės rajono', 56.25, 22.75),
  village('akmene-iii', 'Akmenė III', 'Akmenės rajono', 56.25, 22.77),
  village('alytaus-kaimas', 'Alytaus kaimas', 'Alytaus rajono', 54.39, 24.11),
  village('gailiai', 'Gailiai', 'Akmenės rajono', 56.3, 22.6),
  village('gailiunai', 'Gailiūnai', 'Druskininkų', 54.04, 23.94),
  village('naumiestis', 'Naumiestis', 'Šakių rajono', 54.77, 22.86),
  village('pasilaiciai', 'Pašilaičiai', 'Vilniaus rajono', 54.73, 25.2),
  village('vilnius-p', 'Vilnius (Pašilaičiai)', 'Vilniaus miesto', 54.7, 25.2),
  village('saviciunai', 'Savičiūnai', 'Vilniaus rajono', 54.6, 25.5),
  village('tartokas', 'Tartokas', 'Prienų rajono', 54.6, 23.9),
  ...LOOKALIKES,
  ...fakePlaces(),
];

const found = (query, position, places = PLACES) =>
  searchPlaces(places, query, position).map(({ code }) => code);

describe.each(
  Object.entries({
    'case, marks, spaces and punctuation': {
      ŠIAULIAI: 'siauliai',
      'S\u030Ciauliai': 'siauliai',
      '  Kaunas. ': 'kaunas',
      'kaunas 🌧': 'kaunas',
      'kazlu-ruda': 'kazlu-ruda',
      kazluruda: 'kazlu-ruda',
      'k a u n a s': 'kaunas',
      'v ilnius': 'vilnius',
    },
    'any word in any order': {
      nida: 'neringa-nida',
      'dainava kaunas': 'kaunas-dainava',
      'n. akmene': 'naujoji-akmene',
      'Sen. Trakai': 'senieji-trakai',
      'Akmenė 3': 'akmene-iii',
    },
    'a municipality': {
      'gudeliai marij': 'gudeliai',
      'Gudeliai, Jurbarko r.': 'gudeliai-2',
      'Jurbarko raj. Gudeliai': 'gudeliai-2',
      'Gudeliai Jurbarkas': 'gudeliai-2',
      'Gudelių k., Jurbarko r. sav.': 'gudeliai-2',
      'Gudeliuose Jurbarko rajone': 'gudeliai-2',
      'Pašilaičiai, Vilniaus m.': 'vilnius-p',
      'Pašilaičiai, Vilniaus r.': 'pasilaiciai',
    },
    'the words of an address': {
      'Gudelių km.': 'gudeliai',
      'Garliavos m.': 'garliava',
      'Kauno r.': 'kaunas',
      'Vilniaus m. sav.': 'vilnius',
      'Vilnius, Lithuania': 'vilnius',
      'orai Kaune': 'kaunas',
      sav: 'saviciunai',
    },
    'case endings': {
      Alytaus: 'alytus',
      Naumiesčio: 'naumiestis',
      Papiškėse: 'papiskes',
      'Naujojoje Akmenėje': 'naujoji-akmene',
      'Naująją Akmenę': 'naujoji-akmene',
      Sventojoje: 'palanga-sventoji',
      'Kazlų Rūdoje': 'kazlu-ruda',
      Dainavoje: 'kaunas-dainava',
    },
    'one typo': {
      vilnus: 'vilnius',
      klaipdea: 'klaipeda',
      garlliava: 'garliava',
      druskon: 'druskininkai',
      kaunass: 'kaunas',
      kaunasd: 'kaunas',
      kretings: 'kretinga',
      gdueliai: 'gudeliai',
    },
    'other languages': {
      shiauliai: 'siauliai',
      Wilno: 'vilnius',
      'Wilno, Litwa': 'vilnius',
      Memel: 'klaipeda',
      Утяна: 'utena',
      Шауляй: 'siauliai',
      Taline: 'tallinn',
      Шаулай: 'siauliai',
      Shauliai: 'siauliai',
      'Kowno Dainava': 'kaunas-dainava',
    },
    'filler words': {
      'погода Вильнюс': 'vilnius',
      'weather in Riga': 'riga',
      'orai Kaune 10 dienų': 'kaunas',
      'wether Utena': 'utena',
      'Utena wea': 'utena',
    },
    'several of these at once': {
      Каунасе: 'kaunas',
      Паневежисе: 'panevezys',
      'в Шауляе': 'siauliai',
      'в Риге': 'riga',
      Panavezyje: 'panevezys',
      Kauo: 'kaunas',
      Ndioje: 'neringa-nida',
      'orai kazlu rda': 'kazlu-ruda',
      'pogoda w Wilnie': 'vilnius',
      'w Kłajpedzie': 'klaipeda',
      'w Połądze': 'palanga',
    },
    "a village's full name, though a town's is near": {
      Šauliai: 'sauliai',
      sauliai: 'sauliai',
      'погода Šauliai': 'sauliai',
      Šventa: 'sventa',
    },
  })
)('a query with %s', (_, cases) => {
  test.each(Object.entries(cases))('"%s" finds %s first', (query, code) => {
    expect(found(query)[0]).toBe(code);
  });
});

describe('order', () => {
  test('a city, then its districts, then villages', () => {
    expect(found('kaun')).toEqual([
      'kaunas',
      'kaunas-dainava',
      'kaunas-sanciai',
      'kaunas-eiguliai',
      'kaunas-aleksotas',
      'kaunatava',
    ]);
  });

  test('a whole name beats a longer one, even a seat', () => {
    expect(found('akmene')).toEqual(['akmene', 'naujoji-akmene', 'akmene-iii']);
  });

  test('a town one slip away comes before a name that starts so', () => {
    expect(found('kretings')).toEqual(['kretinga', 'kretingsodis']);
    expect(found('kretingso')[0]).toBe('kretingsodis');
  });

  test('foreign towns follow Lithuanian places', () => {
    expect(found('tart')).toEqual(['tartokas', 'tartu']);
  });

  test('an inflected name follows the names that start so', () => {
    expect(found('Gailių')).toEqual(['gailiunai', 'gailiai']);
  });

  test('the nearer namesake comes first', () => {
    const both = ['gudeliai', 'gudeliai-2'];
    expect(found('gudeliai', { lat: 54.5, lon: 23.4 })).toEqual(both);
    expect(found('gudeliai', { lat: 55.1, lon: 22.8 })).toEqual(both.reverse());
  });

  test("the list's own order makes no difference", () => {
    const reversed = [...PLACES].reverse();
    for (const query of ['ka', 'pa', 'gudeliai', 'kaune']) {
      expect(found(query, undefined, reversed)).toEqual(found(query));
    }
  });
});

describe('limits', () => {
  test.each(['', 'k', ' k ', '((', '.*', 'k.'])(
    '"%s" is too short',
    (query) => {
      expect(isSearchable(query)).toBe(false);
      expect(found(query)).toEqual([]);
    }
  );

  test.each([
    'qqqqzzzz',
    'rajonas',
    'погода в',
    'gxdelxai',
    'constructor',
    'Gudeliai, Utenos r.',
    'x'.repeat(80),
    'a '.repeat(40),
  ])('"%s" finds nothing', (query) => {
    expect(isSearchable(query)).toBe(true);
    expect(found(query)).toEqual([]);
  });

  test('a guess is left out beside a much better match', () => {
    expect(found('silut')).toEqual(['silute']);
    expect(found('gailiun')).toEqual(['gailiunai']);
    expect(found('vilka')).toEqual(['vilkaviskis']);
  });

  test("a village's start does not bring a guessed city's districts", () => {
    const vilkija = village('vilkija', 'Vilkija', 'Kauno rajono', 55, 23.6);
    const codes = found('vilki', undefined, [vilkija, ...PLACES]);
    expect(codes).toEqual(['vilkija', 'vilnius', 'vilkaviskis']);
  });

  test('input past the longest query is ignored', () => {
    expect(found(`${'utena'.padEnd(MAX_QUERY_LENGTH)}qqq`)).toEqual(['utena']);
  });

  test('results are capped, and the seat is among them', () => {
    const many = range(100).map((index) =>
      village(`v${index}`, 'Utėnai', 'Utenos rajono', 55.5, 25.6)
    );
    const codes = found('ute', undefined, [...many, ...PLACES]);
    expect(codes).toHaveLength(MAX_SEARCH_RESULTS);
    expect(codes[0]).toBe('utena');
  });

  test('an empty list finds nothing', () => {
    expect(found('Wilno', undefined, [])).toEqual([]);
  });

  test('any text lists a place at most once', () => {
    const word = fc.constantFrom('ka', 'kaunas', 'kauno', 'r.', 'Wilno', 'a');
    const query = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 100 }),
      fc.array(word).map((words) => words.join(' '))
    );
    fc.assert(
      fc.property(query, (text) => {
        const codes = found(text);
        expect(codes).toEqual([...new Set(codes)]);
      }),
      { seed: 1, numRuns: 300 }
    );
  });
});
