import { readFileSync } from 'node:fs';
import { HOUR } from '@config/durations';
import { climateDay, earlierDates, recordsOf } from '@domain/weather/climate';
import { startOfDay } from '@utils/clock';
import { groupBy } from '@utils/lists';
import { describeShared, sharedPath } from '../support/shared';
import { hourly, point } from './weatherPoints';

const around = (date, valuesAt) =>
  climateDay(
    date,
    hourly(startOfDay(date) - HOUR, 30, (hour) => valuesAt(hour - 1))
  );

test.each([
  ['2024-01-06', 24],
  ['2024-03-31', 23],
  ['2024-10-27', 25],
])('%s is made of its own %d hours', (date, hours) => {
  expect(around(date, (hour) => ({ airTemp: hour, precip: 1 }))).toEqual({
    date,
    tMin: 0,
    tMax: hours - 1,
    precip: hours,
    windMean: 4,
  });
});

test('the rain reported at midnight fell the day before', () => {
  const rain = (hour) => ({ precip: { 0: 5, 24: 2 }[hour] ?? 0 });
  expect(around('2024-01-06', rain).precip).toBe(2);
});

test.each(['airTemp', 'precip', 'windSpeed'])(
  'a day may lack two hours of %s, but not three',
  (field) => {
    const lacking = (count) =>
      around(
        '2024-01-06',
        (hour) => hour > 5 && hour <= 5 + count && { [field]: null }
      );
    expect(lacking(2)).not.toBeNull();
    expect(lacking(3)).toBeNull();
  }
);

test('earlier years are the last ten, and for 29 February the leap ones', () => {
  const dates = earlierDates('2027-01-06');
  expect([dates.length, dates[0], dates[9]]).toEqual([
    10,
    '2026-01-06',
    '2017-01-06',
  ]);
  expect(earlierDates('2028-02-29')).toEqual(['2024-02-29', '2020-02-29']);
});

test('records are over the days given', () => {
  const days = [
    { tMax: -1, tMin: -20 },
    { tMax: -3, tMin: -4 },
  ];
  expect(recordsOf(days)).toEqual({ highest: -1, lowest: -20 });
  expect(recordsOf([])).toEqual({ highest: null, lowest: null });
});

describeShared('a year of real hours', () => {
  const readHours = (file) => {
    const [head, ...lines] = readFileSync(
      sharedPath(`lhmt/captures/observations/${file}.csv`),
      'utf8'
    )
      .trim()
      .split(/\r?\n/)
      .map((line) => line.split(','));
    const cell = (cells, name) => {
      const text = cells[head.findIndex((each) => name.test(each))];
      return text === '' ? null : Number(text);
    };
    return lines.map((cells) =>
      point(Date.parse(`${cells[0].slice(0, 19)}Z`), {
        airTemp: cell(cells, /^air_?temperature/i),
        windSpeed: cell(cells, /^wind_?speed/i),
        precip: cell(cells, /^precipitation/),
      })
    );
  };
  // Node's own zone data, so that the app's clock is not its own judge.
  const { format: localDate } = new Intl.DateTimeFormat('sv', {
    timeZone: 'Europe/Vilnius',
  });
  const sum = (values) => values.reduce((a, b) => a + b, 0);
  const present = (rows, field) =>
    rows.map((row) => row[field]).filter((value) => value !== null);

  test.each([
    ['kauno-ams-hourly-2022', { '2022-03-27': 23, '2022-10-30': 25 }],
    [
      'vilniaus-ams-hourly-2023-12-21_2024-12-20',
      { '2024-03-31': 23, '2024-10-27': 25 },
    ],
  ])('%s gives each day’s figures', (file, oddLengths) => {
    const hours = readHours(file);
    const rainByDay = groupBy(hours, ({ time }) => localDate(time - HOUR));
    const days = [...groupBy(hours, ({ time }) => localDate(time))].slice(
      1,
      -1
    );
    expect(days.length).toBeGreaterThan(360);

    for (const [date, rows] of days) {
      const air = present(rows, 'airTemp');
      const wind = present(rows, 'windSpeed');
      const rain = present(rainByDay.get(date), 'precip');
      const isWhole = [air, wind, rain].every(
        ({ length }) => length >= 0.9 * (oddLengths[date] ?? 24)
      );
      expect(climateDay(date, hours)).toEqual(
        isWhole
          ? {
              date,
              tMax: Math.max(...air),
              tMin: Math.min(...air),
              precip: expect.closeTo(sum(rain), 6),
              windMean: expect.closeTo(sum(wind) / wind.length, 6),
            }
          : null
      );
    }
  });

  test('has the leap day and clock changes, and not the outage', () => {
    const hours = readHours('vilniaus-ams-hourly-2023-12-21_2024-12-20');
    expect(
      ['2024-02-29', '2024-03-31', '2024-05-18', '2024-10-27'].filter((date) =>
        climateDay(date, hours)
      )
    ).toEqual(['2024-02-29', '2024-03-31', '2024-10-27']);
  });
});
