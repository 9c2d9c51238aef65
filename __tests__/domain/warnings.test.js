import { HOUR } from '@config/durations';
import { isLithuanian } from '@domain/model';
import { COUNTIES, MUNICIPALITIES } from '@domain/places/municipalities';
import { userPlaceOf } from '@domain/places/userPlace';
import * as areaRules from '@domain/warnings/areas';
import { warningSections } from '@domain/warnings/sections';
import { isActive, timelineOf, warningsOn } from '@domain/warnings/timeline';
import { verdictOn } from '@domain/warnings/verdict';
import { areasText } from '@domain/wording/areas';
import { createFormatter } from '@domain/wording/formatter';
import { warningDetails, warningTitle } from '@domain/wording/warnings';
import { mapPlaces } from '@network/lhmt/listMappers';
import { describeShared, readShared } from '../support/shared';

const { areaCode, SEA } = areaRules;
const [en, lt] = ['en', 'lt'].map((language) =>
  createFormatter(language, 'ms')
);
const BLANK = { lt: '', en: '' };

const alert = (from, to, { areas = ['LT002'], text = '', ...rest } = {}) => ({
  phenomenon: 'wind',
  level: 'yellow',
  areas: areas.map((code) => ({ code, name: code })),
  startsAt: from * HOUR,
  endsAt: to * HOUR,
  headline: BLANK,
  description: { lt: text, en: text },
  instruction: BLANK,
  ...rest,
});
const userPlaceIn = (municipality, countryCode = 'LT') =>
  userPlaceOf({ municipality, countryCode });
const covers = (areaName, userPlace) =>
  areaRules.covers({ areas: [{ code: areaCode('', areaName) }] }, userPlace);

const KAUNAS = userPlaceIn('Kauno miesto savivaldybė');

describe('areas', () => {
  test.each([
    ['Kauno m. sav.', true, false],
    ['Kauno r. sav.', false, true],
    ['Kauno rajono savivaldybė', false, true],
    ['Kauno apskritis', true, true],
    ['Kauno apskr.', true, true],
    ['Lietuva', true, true],
    ['Kauno', false, false],
    ['Vilniaus apskritis', false, false],
  ])('%s covers Kaunas city: %s, its district: %s', (name, city, district) => {
    expect(covers(name, KAUNAS)).toBe(city);
    expect(covers(name, userPlaceIn('Kauno rajono savivaldybė'))).toBe(
      district
    );
  });

  test('each of the 60 municipalities is under its own name and county only', () => {
    const names = [
      ...MUNICIPALITIES.map(({ shortName }) => shortName),
      ...COUNTIES.map(({ name }) => name),
    ];
    expect(names).toHaveLength(70);
    for (const { name, shortName, county } of MUNICIPALITIES) {
      expect(names.filter((each) => covers(each, userPlaceIn(name)))).toEqual([
        shortName,
        COUNTIES.find(({ code }) => code === county).name,
      ]);
    }
  });

  test('a place abroad has none', () => {
    const abroad = userPlaceIn('Kauno miesto savivaldybė', 'PL');
    expect(covers('Kauno apskritis', abroad)).toBe(false);
  });

  test('the name decides before the id', () => {
    expect(areaCode('x:LT055', 'Klaipėdos m. sav.')).toBe('LT021');
    expect(areaCode('x:LT002', 'Kaunas County')).toBe('LT002');
    expect(areaCode('', 'Pietryčių Baltija, Kuršių marios')).toBe(SEA);
    expect(areaCode('', 'Baltijos pajūris')).not.toBe(SEA);
  });
});

describeShared('the real place list', () => {
  test('puts every place under its municipality and county', () => {
    const table = readShared('lhmt/captures/reference/warning-areas.json');
    const places = mapPlaces(readShared('lhmt/captures/places.json'));
    const missed = places.filter(isLithuanian).filter((place) => {
      const row = table.find(
        (each) => each.administrativeDivision === place.municipality
      );
      const userPlace = userPlaceOf(place);
      return !(
        userPlace.municipalities[0] === row.municipalityId &&
        covers(row.shortName, userPlace) &&
        covers(row.countyName, userPlace)
      );
    });
    expect(missed).toEqual([]);
  });
});

describe('a place’s timeline', () => {
  test('joins touching parts of any area group, in order and each with its text', () => {
    const [warning, ...others] = timelineOf(
      [
        alert(8, 12, { text: 'c', areas: ['LT002', 'LT001'] }),
        alert(0, 4, { text: 'a' }),
        alert(4, 8, { text: 'b', areas: ['LT019'] }),
        alert(12, 20, { areas: ['LT010'] }),
      ],
      KAUNAS,
      0
    );
    expect(others).toEqual([]);
    expect(warning).toMatchObject({ startsAt: 0, endsAt: 12 * HOUR });
    expect(
      warningDetails(warning, en, 0).parts.map(({ text }) => text)
    ).toEqual(['a', 'b', 'c']);
  });

  test.each([
    ['a gap', alert(5, 8)],
    ['another level', alert(4, 8, { level: 'red' })],
    ['another phenomenon', alert(4, 8, { phenomenon: 'fog' })],
  ])('stops at %s', (_, other) => {
    expect(timelineOf([alert(0, 4), other], KAUNAS, 0)).toHaveLength(2);
  });

  test('turns at the start and at the end', () => {
    expect(
      [HOUR - 1, HOUR, 2 * HOUR - 1, 2 * HOUR].map((now) =>
        timelineOf([alert(1, 2)], KAUNAS, now).map((each) =>
          isActive(each, now)
        )
      )
    ).toEqual([[false], [true], [true], []]);
  });

  test('does not mark the day after a warning that ends at midnight', () => {
    // The epoch is 03:00 in Vilnius.
    const timeline = timelineOf([alert(0, 21)], KAUNAS, 0);
    expect(
      ['1970-01-01', '1970-01-02'].map(
        (date) => warningsOn(timeline, date).length
      )
    ).toEqual([1, 0]);
  });
});

test('the list has unplaced warnings first, and the sea for coastal places only', () => {
  const alerts = [
    alert(0, 5),
    alert(0, 5, { areas: [SEA] }),
    alert(0, 5, { areas: ['Pajūris'] }),
  ];
  const counts = (userPlace) =>
    Object.values(warningSections(alerts, [userPlace], 0)).map(
      ({ length }) => length
    );
  expect(counts(KAUNAS)).toEqual([1, 1, 0, 1]);
  expect(counts(userPlaceIn('Palangos miesto savivaldybė'))).toEqual([
    1, 0, 1, 1,
  ]);
});

test('no all-clear is given to a place of an unknown municipality while any warning is out', () => {
  const stateWith = (alerts) =>
    verdictOn(
      { bulletin: { alerts, doubts: [] } },
      [userPlaceIn('Naujoji savivaldybė')],
      0
    ).state;
  expect([stateWith([]), stateWith([alert(0, 5)])]).toEqual([
    'clear',
    'unchecked',
  ]);
});

describe('wording', () => {
  const counties = COUNTIES.map(({ code }) => code);
  const allBut = (...codes) => counties.filter((code) => !codes.includes(code));

  test.each([
    [counties, 'All of Lithuania', 'Visa Lietuva'],
    [['LT'], 'All of Lithuania', 'Visa Lietuva'],
    [
      MUNICIPALITIES.map(({ code }) => code),
      'All of Lithuania',
      'Visa Lietuva',
    ],
    [
      allBut('LT003'),
      'All but Klaipėda county',
      'Visa Lietuva, išskyrus Klaipėdos apskritį',
    ],
    [
      allBut('LT003', 'LT008'),
      'All but Klaipėda and Telšiai counties',
      'Visa Lietuva, išskyrus Klaipėdos ir Telšių apskritis',
    ],
    [[...counties, SEA], 'All of Lithuania + LT801', 'Visa Lietuva + LT801'],
    [['LT001', 'LT002'], 'LT001, LT002', 'LT001, LT002'],
  ])('areas %#', (areas, ...texts) => {
    expect(
      [en, lt].map((format) => areasText([alert(0, 1, { areas })], format))
    ).toEqual(texts);
  });

  test.each([
    [
      'wind',
      'Smarkus vėjas: Kauno apskritis',
      'Dangerous wind alert for Kaunas county',
      'Smarkus vėjas',
      'Dangerous wind',
    ],
    ['wind', '', '', 'Vėjas', 'Wind'],
    [
      'freezing rain/drizzle',
      'Lijundra: Kauno apskritis',
      '',
      'Lijundra',
      'Lijundra',
    ],
    ['', '', '', 'Pavojingas reiškinys', 'Weather warning'],
  ])(
    'the title of %j with the headline %j',
    (phenomenon, inLt, inEn, ...titles) => {
      const [warning] = timelineOf(
        [alert(0, 1, { phenomenon, headline: { lt: inLt, en: inEn } })],
        KAUNAS,
        0
      );
      expect([lt, en].map((format) => warningTitle(warning, format))).toEqual(
        titles
      );
    }
  );
});
