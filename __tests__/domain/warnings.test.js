import fc from 'fast-check';
import { HOUR } from '@config/durations';
import { isLithuanian } from '@domain/model';
import { COUNTIES, MUNICIPALITIES } from '@domain/places/municipalities';
import { areaCode, SEA, watchesUnder, watchOf } from '@domain/warnings/areas';
import { keepIds, mergeAlerts } from '@domain/warnings/merge';
import {
  bannerWarnings,
  statusOf,
  warningSections,
} from '@domain/warnings/status';
import { mapPlaces } from '@network/lhmt/listMappers';
import { describeShared, readShared } from '../support/shared';

const alert = (from, to, { areas = ['LT002'], text = '', ...rest } = {}) => {
  const period = { startsAt: from * HOUR, endsAt: to * HOUR };
  return {
    phenomenon: 'wind',
    level: 'yellow',
    areas: areas.map((code) => ({ code, name: code })),
    parts: [{ ...period, description: { lt: text, en: text } }],
    ...period,
    ...rest,
  };
};
const watchIn = (municipality, countryCode = 'LT') =>
  watchOf({ municipality, countryCode });
const covers = (areaName, watch) =>
  watchesUnder({ areas: [{ code: areaCode('', areaName) }] }, [watch]).length >
  0;

const KAUNAS = watchIn('Kauno miesto savivaldybė');

describe('areas', () => {
  test.each([
    ['Kauno m. sav.', true, false],
    ['Kauno r. sav.', false, true],
    ['Kauno rajono savivaldybė', false, true],
    ['Kauno apskritis', true, true],
    ['Kauno apskr.', true, true],
    ['Kauno', false, false],
    ['Vilniaus apskritis', false, false],
  ])('%s covers Kaunas city: %s, its district: %s', (name, city, district) => {
    expect(covers(name, KAUNAS)).toBe(city);
    expect(covers(name, watchIn('Kauno rajono savivaldybė'))).toBe(district);
  });

  test('each of the 60 municipalities is under its own name and county only', () => {
    const names = [
      ...MUNICIPALITIES.map(({ shortName }) => shortName),
      ...COUNTIES.map(({ name }) => name),
    ];
    expect(names).toHaveLength(70);
    for (const { name, shortName, county } of MUNICIPALITIES) {
      expect(names.filter((each) => covers(each, watchIn(name)))).toEqual([
        shortName,
        COUNTIES.find(({ code }) => code === county).name,
      ]);
    }
  });

  test('a place abroad has none', () => {
    const abroad = watchIn('Kauno miesto savivaldybė', 'PL');
    expect(covers('Kauno apskritis', abroad)).toBe(false);
  });

  test('the name decides before the id', () => {
    expect(areaCode('x:LT055', 'Klaipėdos m. sav.')).toBe('LT021');
    expect(areaCode('x:LT002', 'Kaunas County')).toBe('LT002');
    expect(areaCode('', 'Pietryčių Baltija, Kuršių marios')).toBe(SEA);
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
      const watch = watchOf(place);
      return !(
        watch.municipalities[0] === row.municipalityId &&
        covers(row.shortName, watch) &&
        covers(row.countyName, watch)
      );
    });
    expect(missed).toEqual([]);
  });
});

describe('merging', () => {
  test('joins parts that touch, in order and each with its text', () => {
    const secondShort = 1 / 3600;
    const merged = mergeAlerts([
      alert(8, 12, { text: 'c' }),
      alert(0, 4 - secondShort, { text: 'a' }),
      alert(4, 8 - secondShort, { text: 'b' }),
      alert(8, 12, { text: 'c' }),
    ]);
    expect(merged).toMatchObject([{ startsAt: 0, endsAt: 12 * HOUR }]);
    expect(merged[0].parts.map((part) => part.description.en)).toEqual([
      'a',
      'b',
      'c',
    ]);
  });

  test.each([
    ['a gap', alert(5, 8)],
    ['another level', alert(4, 8, { level: 'red' })],
    ['another phenomenon', alert(4, 8, { phenomenon: 'fog' })],
    ['other areas', alert(4, 8, { areas: ['LT002', 'LT001'] })],
  ])('stops at %s', (_, other) => {
    expect(mergeAlerts([alert(0, 4), other])).toHaveLength(2);
  });
});

describe('an id', () => {
  const known = mergeAlerts([alert(2, 8, { areas: ['LT001', 'LT002'] })]);
  const isKept = (from, to, changes) =>
    keepIds(
      mergeAlerts([alert(from, to, { areas: ['LT002', 'LT001'], ...changes })]),
      known
    )[0].id === known[0].id;

  test('outlasts new words and hours, but not a higher level or a new storm', () => {
    expect(isKept(4, 12, { text: 'Stronger.' })).toBe(true);
    expect(isKept(2, 8, { level: 'orange' })).toBe(false);
    expect(isKept(50, 56)).toBe(false);
  });

  test('is never shared, however the issues shift', () => {
    const span = fc.tuple(fc.nat(8), fc.integer({ min: 1, max: 8 }));
    const issues = fc.array(fc.array(span, { maxLength: 4 }), {
      size: 'medium',
      maxLength: 12,
    });
    const expectDistinctIds = (all) => {
      all.reduce((before, spans) => {
        const alerts = spans.map(([from, hours]) => alert(from, from + hours));
        const warnings = keepIds(mergeAlerts(alerts), before);
        expect(new Set(warnings.map(({ id }) => id)).size).toBe(
          warnings.length
        );
        return warnings;
      }, []);
    };
    // Two storms in turn drift away from one start, and a third takes it.
    const drifting = [
      [[0, 9]],
      [[8, 1]],
      [
        [0, 5],
        [8, 1],
      ],
      [
        [4, 1],
        [8, 1],
      ],
      [
        [0, 1],
        [4, 1],
        [8, 1],
      ],
    ];
    fc.assert(fc.property(issues, expectDistinctIds), {
      seed: 1,
      examples: [[drifting]],
    });
  });
});

describe('status', () => {
  test('turns at the start and at the end', () => {
    expect(
      [HOUR - 1, HOUR, 2 * HOUR - 1, 2 * HOUR].map((now) =>
        statusOf(alert(1, 2), now)
      )
    ).toEqual(['upcoming', 'active', 'active', 'expired']);
  });

  const active = alert(-1, 2);
  const soon = alert(24, 30, { level: 'red' });
  const later = alert(25, 30);
  const sea = alert(0, 5, { areas: [SEA] });
  const all = [later, alert(-5, 0), sea, active, soon];
  const palanga = watchIn('Palangos miesto savivaldybė');

  test('the banner has the next 24 hours, worst first, and never the sea', () => {
    expect(bannerWarnings(all, KAUNAS, 0)).toEqual([soon, active]);
    expect(bannerWarnings(all, palanga, 0)).toEqual([]);
  });

  test('the sea has a section for coastal places only', () => {
    const mine = [soon, active, later];
    expect(warningSections(all, [KAUNAS], 0)).toEqual({
      mine,
      sea: [],
      elsewhere: [sea],
    });
    expect(warningSections(all, [palanga], 0)).toEqual({
      mine: [],
      sea: [sea],
      elsewhere: mine,
    });
  });
});
