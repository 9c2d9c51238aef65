import fs from 'node:fs';
import { HOUR } from '@config/durations';
import { fallOf, weightOf } from '@domain/weather/conditions';
import { forecastDays, rollUpDays } from '@domain/weather/days';
import { observedSteps } from '@domain/weather/steps';
import { createFormatter } from '@domain/wording/formatter';
import { mapForecast, mapObservations } from '@network/lhmt/weatherMappers';
import { hourOf, startOfDay } from '@utils/clock';
import { round, total } from '@utils/numbers';
import { describeShared, readShared, sharedPath } from '../support/shared';
import { hourly, point } from './weatherPoints';

const FRIDAY = startOfDay('2027-01-08');
const clearDay = (changes, start = FRIDAY) =>
  hourly(start, 25, (hour) => ({ conditionCode: 'clear', ...changes[hour] }));
const at = (hours, values) =>
  Object.fromEntries(hours.map((hour) => [hour, values]));
const rain = (precip) => ({ conditionCode: 'rain', precip });

test.each([
  [
    'a thunderstorm at night',
    at([3], { conditionCode: 'thunderstorms' }),
    'thunderstorms',
  ],
  [
    'freezing rain',
    at([23], { conditionCode: 'freezing-rain' }),
    'freezing-rain',
  ],
  ['4 mm at night', at([1, 2, 3, 4], rain(1)), 'clear'],
  ['5 mm at night', at([1, 2, 3, 4, 5], rain(1)), 'rain'],
  ['0.9 mm at noon', at([12], rain(0.9)), 'clear'],
  ['1 mm in the hour to 06:00', at([6], rain(1)), 'clear'],
  ['1 mm in the hour to 23:00', at([23], rain(1)), 'light-rain'],
  ['a damp afternoon', at([13, 14, 15, 16], rain(0.1)), 'light-rain'],
  ['16 mm in the evening', at([19, 20, 21, 22], rain(4)), 'heavy-rain'],
  [
    '8 mm of snow',
    at([19, 20], { conditionCode: 'snow', precip: 4 }),
    'heavy-snow',
  ],
  [
    '2 mm with no wet code, in frost',
    at([12], { precip: 2, airTemp: -3 }),
    'light-snow',
  ],
])('a clear day with %s', (_, changes, condition) => {
  expect(forecastDays(clearDay(changes), [], FRIDAY)[0].condition).toBe(
    condition
  );
});

test('unknown codes leave the symbol to the known ones', () => {
  const points = hourly(FRIDAY, 24, (hour) => ({
    conditionCode: hour < 20 ? 'frogs' : 'fog',
  }));
  expect(forecastDays(points, [], FRIDAY)[0].condition).toBe('fog');
});

describe('today', () => {
  const todayWith = (changes) =>
    forecastDays(
      clearDay({}),
      clearDay(changes).slice(0, 15),
      FRIDAY + 14.2 * HOUR
    )[0];
  const shown = (day) =>
    createFormatter('en', 'ms').precip(day.precip, day.precipAtLeast);

  test('has the symbol of the hours to come, and the whole day’s amount', () => {
    const shower = at([2], { conditionCode: 'heavy-rain', precip: 9 });
    expect(todayWith(shower)).toMatchObject({ condition: 'clear', precip: 9 });
  });

  test('counts rain in hours with no temperature', () => {
    expect(shown(todayWith(at([3, 4, 5], { airTemp: null, precip: 3 })))).toBe(
      '9.0 mm'
    );
  });

  test('marks a total that lacks some hours', () => {
    expect(shown(todayWith(at([3, 4], { precip: null })))).toBe('≥0 mm');
  });
});

describeShared('day symbols on real data', () => {
  test('Klaipėda’s wettest day looks the wettest', () => {
    const { points, issuedAt } = mapForecast(
      readShared('lhmt/captures/forecasts/klaipeda-2026-10-24.json'),
      'klaipeda'
    );
    const [, sunday, , tuesday] = forecastDays(points, [], issuedAt);
    expect([sunday.condition, tuesday.condition]).toEqual([
      'rain',
      'light-rain',
    ]);
  });

  test('the outage of 18 May 2024 keeps its 1.3 mm', () => {
    const readings = mapObservations(
      readShared('lhmt/captures/observations/vilniaus-ams-2024-05-18.json')
    );
    const now = startOfDay('2024-05-18') + 23 * HOUR;
    expect(
      round(forecastDays(hourly(now, 30), readings, now)[0].precip, 1)
    ).toBe(1.3);
  });

  test('no wet day of two years looks dry, and no dry one wet', () => {
    const daysIn = (file, columns) => {
      const rows = fs
        .readFileSync(
          sharedPath(`lhmt/captures/observations/${file}.csv`),
          'utf8'
        )
        .trim()
        .split(/\r?\n/)
        .slice(1);
      const points = rows.map((row) => {
        const [time, airTemp, precip, code] = columns.map(
          (index) => row.split(',')[index]
        );
        return point(Date.parse(`${time.slice(0, 19)}Z`), {
          airTemp: airTemp ? Number(airTemp) : null,
          precip: precip ? Number(precip) : null,
          conditionCode: code || null,
        });
      });
      return rollUpDays(observedSteps(points));
    };
    const days = [
      ...daysIn('kauno-ams-hourly-2022', [0, 2, 10, 11]),
      ...daysIn('vilniaus-ams-hourly-2023-12-21_2024-12-20', [0, 1, 9, 10]),
    ];
    const looksWet = ({ condition }) => condition && weightOf(condition) > 0;
    const wet = days.filter(
      ({ steps }) =>
        round(
          total(
            steps
              .filter(({ time }) => hourOf(time) > 6)
              .map(({ precip }) => precip)
          ) ?? 0,
          2
        ) >= 1
    );
    expect(wet.length).toBeGreaterThanOrEqual(161);
    expect(wet.filter((day) => !looksWet(day))).toEqual([]);
    const dry = days.filter(
      ({ precip, steps }) =>
        !precip && !steps.some(({ conditionCode }) => fallOf(conditionCode))
    );
    expect(dry.filter(({ condition }) => fallOf(condition))).toEqual([]);
  });
});
