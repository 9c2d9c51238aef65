import fc from 'fast-check';
import { HOUR } from '@config/durations';
import { forecastDays, rollUpDays } from '@domain/weather/days';
import { tableHours } from '@domain/weather/dayTable';
import {
  currentStep,
  forecastSteps,
  upcomingSteps,
} from '@domain/weather/steps';
import { mapForecast } from '@network/lhmt/weatherMappers';
import { clockTime, startOfDay } from '@utils/clock';
import { round, total } from '@utils/numbers';
import { describeShared, readShared } from '../support/shared';
import { hourly, point, stepped } from './weatherPoints';

const FRIDAY = startOfDay('2027-01-08');
const friday = (hour) => FRIDAY + hour * HOUR;
const millimetreAnHour = (hours) => ({ precip: hours });

describeShared('the real Klaipėda forecast', () => {
  const { points, issuedAt } = mapForecast(
    readShared('lhmt/captures/forecasts/klaipeda-2026-10-24.json'),
    'klaipeda'
  );
  const { days } = readShared('cases/days.json');
  const figures = ({ date, hoursCovered, min, max, precip }) => ({
    date,
    hoursCovered,
    min,
    max,
    precipitationMm: round(precip, 2),
  });

  test('gives the known figures', () => {
    expect(rollUpDays(forecastSteps(points)).map(figures)).toEqual(days);
  });

  test('is listed without its last two hours', () => {
    expect(forecastDays(points, [], issuedAt).map(({ date }) => date)).toEqual(
      days.slice(0, -1).map(({ date }) => date)
    );
  });
});

test.each([
  ['2027-03-28', 23],
  ['2027-10-31', 25],
])('%s is listed once and has %d hours', (date, hours) => {
  const start = startOfDay(date) - 5 * HOUR;
  const points = hourly(start, 60, () => ({ precip: 1 }));
  const days = forecastDays(points, [], start).filter((d) => d.date === date);
  expect(days).toMatchObject([
    { hoursCovered: hours, precip: hours, coverage: 'whole' },
  ]);
  expect(days[0].steps).toHaveLength(hours);
});

test('a step’s rain ends at its time, and is shared across midnight', () => {
  const points = [point(friday(20)), point(friday(26), { precip: 6 })];
  expect(rollUpDays(forecastSteps(points)).map((day) => day.precip)).toEqual([
    4, 2,
  ]);
});

test('missing values stay missing', () => {
  const points = hourly(FRIDAY, 24, () => ({
    airTemp: null,
    precip: null,
    windSpeed: null,
    conditionCode: 'frogs',
  }));
  expect(forecastDays(points, [], FRIDAY)).toMatchObject([
    { min: null, max: null, precip: null, maxWind: null, condition: null },
  ]);
});

describe('today', () => {
  const readings = hourly(friday(-3), 25, (hour) => ({
    airTemp: { 0: 30, 18: 24 }[hour] ?? 15,
    precip: 1,
  }));
  const evening = hourly(friday(19), 60, () => ({ airTemp: 12, precip: 1 }));

  test('keeps its afternoon high in the evening, and counts no hour twice', () => {
    expect(forecastDays(evening, readings, friday(21.2))[0]).toMatchObject({
      max: 24,
      min: 12,
      precip: 24,
      coverage: 'whole',
    });
  });

  test('is the rest of today without readings', () => {
    expect(forecastDays(evening, [], friday(21.2))[0]).toMatchObject({
      max: 12,
      coverage: 'restOfToday',
    });
  });

  test('is partial where the station has a long hole', () => {
    const [today] = forecastDays(evening, readings.slice(-4), friday(21.2));
    expect(today.coverage).toBe('partial');
  });

  test('starts at this hour in yesterday’s cache', () => {
    const cached = hourly(friday(-1), 60);
    const now = friday(7.5);
    const [today] = forecastDays(cached, hourly(friday(-24), 24), now);
    expect(today).toMatchObject({
      date: '2027-01-08',
      coverage: 'restOfToday',
    });
    expect(clockTime(today.steps[0].time)).toBe('07:00');
    expect(clockTime(upcomingSteps(cached, now)[0].time)).toBe('07:00');
  });

  test('is not listed from a forecast that has run out', () => {
    expect(forecastDays(hourly(friday(-48), 24), readings, friday(21))).toEqual(
      []
    );
  });
});

test.each([
  [24 + 11, ['restOfToday']],
  [24 + 12, ['restOfToday', 'partial']],
  [24 * 14, ['restOfToday', ...Array(9).fill('whole')]],
])('a forecast for %d hours lists %j', (hours, coverage) => {
  const days = forecastDays(hourly(FRIDAY, hours + 1), [], FRIDAY);
  expect(days.map((day) => day.coverage)).toEqual(coverage);
});

test('a day’s rows add up to its total', () => {
  const upTo = (max) => fc.integer({ min: 1, max });
  fc.assert(
    fc.property(
      fc.constantFrom('2027-01-08', '2027-03-26', '2027-10-29'),
      upTo(24),
      fc.tuple(upTo(50), upTo(26), upTo(6)),
      fc.array(fc.option(upTo(90)), { minLength: 82, maxLength: 82 }),
      (date, hour, counts, tenths) => {
        const now = startOfDay(date) + hour * HOUR;
        const rain = (index) => ({
          precip: tenths[index] && tenths[index] / 10,
        });
        const forecast = stepped(now, counts, (_, index) => rain(index));
        const readings = hourly(now - 24 * HOUR, 24, rain);
        for (const day of forecastDays(forecast, readings, now)) {
          const sum = total(tableHours(day).map((row) => row.precip));
          if (day.precip === null) expect(sum).toBeNull();
          expect(sum ?? 0).toBeCloseTo(day.precip ?? 0, 9);
        }
      }
    ),
    { seed: 1, numRuns: 60 }
  );
});

describe('steps', () => {
  const points = stepped(FRIDAY, [40, 10, 5], millimetreAnHour);

  test('of the strip are the real ones of the next 48 hours', () => {
    const steps = upcomingSteps(points, friday(2.9));
    expect(steps[0].time).toBe(friday(2));
    expect(steps.map(({ hours }) => hours)).toEqual([
      ...Array(38).fill(1),
      3,
      3,
      3,
    ]);
  });

  test.each([
    ['an hourly row', [10]],
    ['two hourly rows', [10, 11]],
    ['the last hourly row', [39]],
    ['a three-hour row', [44]],
    ['a six-hour row', [52]],
  ])('keep their length after the loss of %s', (_, dropped) => {
    const steps = forecastSteps(points.filter((__, i) => !dropped.includes(i)));
    expect(steps.map(({ hours }) => hours)).toEqual(
      steps.map(({ precip }) => precip)
    );
  });

  test('stand for now only when near it', () => {
    expect(currentStep(points, friday(2.9)).time).toBe(friday(2));
    expect(currentStep(points, friday(40.5)).time).toBe(friday(42));
    expect(currentStep(points, friday(-5))).toBeNull();
    expect(currentStep(points, friday(200))).toBeNull();
  });
});
