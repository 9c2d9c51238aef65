import fc from 'fast-check';
import { HOUR } from '@config/durations';
import { outlookOf } from '@domain/weather/outlook';
import { upcomingSteps } from '@domain/weather/steps';
import { createFormatter } from '@domain/wording/formatter';
import { outlookText } from '@domain/wording/outlook';
import { mapForecast } from '@network/lhmt/weatherMappers';
import { startOfDay } from '@utils/clock';
import { describeShared, readShared } from '../support/shared';
import { hourly, stepped } from './weatherPoints';

const FRIDAY = startOfDay('2027-01-08');
const NOW = FRIDAY + 9.3 * HOUR;
const textOf = (points, now = NOW, language = 'en') =>
  outlookText(outlookOf(points, now), createFormatter(language, 'ms'), now);
/** Each change is [first hour, last hour, values], counted from Friday's midnight. */
const forecast = (...changes) =>
  hourly(FRIDAY, 60, (hour) =>
    Object.assign(
      {},
      ...changes
        .filter(([from, to]) => hour >= from && hour <= to)
        .map(([, , values]) => values)
    )
  );
const RAIN = { conditionCode: 'rain', precip: 1 };
const SNOW = { conditionCode: 'snow', precip: 0.2 };

test.each([
  [[], 'Dry for the next 24 hours', 'Artimiausią parą be kritulių'],
  [
    [[17, 23, RAIN]],
    'Rain from 16:00, about 7 mm',
    'Lietus nuo 16:00, apie 7 mm',
  ],
  [[[28, 28, SNOW]], 'Snow from 03:00 tomorrow', 'Sniegas rytoj nuo 03:00'],
  [[[5, 11, SNOW]], 'Snow until 11:00', 'Sniegas iki 11:00'],
  [
    [
      [5, 11, RAIN],
      [20, 21, RAIN],
    ],
    'Rain until 11:00, and again later',
  ],
  [[[5, 24, RAIN]], 'Rain until 24:00'],
  [[[5, 50, RAIN]], 'Rain continuing, about 24 mm'],
  [[[5, 9, RAIN]], 'Rain ending, then dry'],
  [
    [[29, 29, { airTemp: -4 }]],
    'Down to −4° tonight · Dry for the next 24 hours',
  ],
  [
    [
      [15, 15, { windGust: 18 }],
      [17, 17, RAIN],
      [29, 29, { airTemp: -4 }],
    ],
    'Gusts to 18 m/s this afternoon · Rain from 16:00, about 1 mm',
  ],
  [[[15, 15, { windGust: 14 }]], 'Dry for the next 24 hours'],
  [
    [
      [12, 20, RAIN],
      [19, 19, { conditionCode: 'thunderstorms' }],
    ],
    'Thunder from 18:00, about 1 mm · Rain from 11:00, about 9 mm',
  ],
  [
    [[21, 22, { conditionCode: 'freezing-rain', precip: 0.2 }]],
    'Freezing rain from 20:00',
  ],
  [[[20, 20, { precip: null }]], ''],
])('%j reads "%s"', (changes, ...texts) => {
  const points = forecast(...changes);
  expect(
    texts.map((_, index) => textOf(points, NOW, ['en', 'lt'][index]))
  ).toEqual(texts);
});

test('a longer step is worded no more exactly than it is', () => {
  const wetIn = (...indexes) =>
    stepped(
      FRIDAY + 9 * HOUR,
      [1, 4, 4],
      (_, index) => indexes.includes(index) && RAIN
    );
  expect(textOf(wetIn(3))).toBe('Rain starting 15:00–18:00, about 1 mm');
  expect(textOf(wetIn(1, 2))).toBe('Rain ending 12:00–15:00');
});

test('a forecast that runs out promises no dry day', () => {
  expect(textOf(forecast().slice(0, 25))).toBe('');
});

test('it never contradicts the strip', () => {
  const values = fc.record({
    airTemp: fc.option(fc.integer({ min: -1, max: 30 }), { freq: 30 }),
    windGust: fc.option(fc.integer({ min: 0, max: 15 }), { freq: 30 }),
  });
  const spell = fc.tuple(
    fc.nat(40),
    fc.nat(12),
    fc.constantFrom(
      RAIN,
      SNOW,
      { precip: 0.1 },
      { conditionCode: 'sleet' },
      { conditionCode: 'hail' }
    )
  );
  const isWet = ({ precip, conditionCode }) =>
    precip > 0 || conditionCode !== 'cloudy';
  fc.assert(
    fc.property(
      fc.array(values, { minLength: 50, maxLength: 50 }),
      fc.array(spell, { maxLength: 2 }),
      fc.integer({ min: 1, max: 30 }),
      fc.nat(600),
      (steps, spells, ones, minutes) => {
        const points = stepped(FRIDAY, [ones, 8, 8], (_, index) =>
          Object.assign(
            {},
            steps[index],
            ...spells
              .filter(
                ([from, length]) => index >= from && index <= from + length
              )
              .map(([, , wet]) => wet)
          )
        );
        const now = FRIDAY + minutes * 60_000;
        const strip = upcomingSteps(points, now).filter(
          ({ time, hours }) => time - hours * HOUR <= now + 23 * HOUR
        );
        const ahead = strip.filter(({ time }) => time > now);
        const facts = outlookOf(points, now);
        const holds = ({ type, step, value, kind }) => {
          const has =
            kind === 'hail'
              ? ({ conditionCode }) => conditionCode === 'hail'
              : isWet;
          const index = ahead.findIndex(({ time }) => time === step?.time);
          return {
            dry: () => !strip.some(isWet),
            ending: () => !ahead.some(isWet),
            from: () => ahead.findIndex(has) === index,
            until: () => ahead.findIndex((each) => !has(each)) === index + 1,
            goesOn: () => ahead.every(has),
            frost: () =>
              value <= 0 &&
              value === Math.min(...strip.map(({ airTemp }) => airTemp ?? 99)),
            gusts: () =>
              value >= 15 &&
              value === Math.max(...strip.map(({ windGust }) => windGust)),
          }[type]();
        };
        expect(facts.length).toBeLessThanOrEqual(2);
        expect(facts.filter((fact) => !holds(fact))).toEqual([]);
        if (ahead.some(isWet))
          expect(facts.some(({ kind }) => kind)).toBe(true);
      }
    ),
    { seed: 1, numRuns: 400 }
  );
});

describeShared('the outlook on the real Klaipėda forecast', () => {
  test('tells of Sunday’s gusts and rain', () => {
    const { points } = mapForecast(
      readShared('lhmt/captures/forecasts/klaipeda-2026-10-24.json'),
      'klaipeda'
    );
    expect(textOf(points, Date.parse('2026-10-25T07:00:00Z'))).toBe(
      'Gusts to 18 m/s this afternoon · Rain from 16:00, about 8 mm'
    );
  });
});
