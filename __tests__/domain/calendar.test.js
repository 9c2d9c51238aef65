import { addMonths, easter, feastsOn, nameDaysOn } from '@domain/calendar';
import { addDays } from '@utils/clock';
import { range } from '@utils/lists';
import { describeShared, readShared } from '../support/shared';

const LEAP_YEAR = range(366).map((day) => addDays('2028-01-01', day));
const namesOn = (date) => feastsOn(date).map(({ en }) => en);

// With the earliest and latest dates, and both of Gauss's exceptions.
test.each([
  '1954-04-18',
  '1981-04-19',
  '2024-03-31',
  '2025-04-20',
  '2026-04-05',
  '2027-03-28',
  '2038-04-25',
  '2049-04-18',
  '2285-03-22',
])('Easter is on %s', (date) => {
  expect(easter(Number(date.slice(0, 4)))).toBe(date);
});

test.each([
  ['2027-02-16', 'Day of Restoration of the State of Lithuania'],
  ['2027-02-09', 'Shrove Tuesday'],
  ['2027-03-29', 'Easter Monday'],
  ['2027-05-02', "Mother's Day"],
  ['2027-07-25', 'Sea Day'],
  ['2022-07-31', 'Sea Day'],
])('%s is %s, and the weeks around it are not', (date, name) => {
  expect(
    [-7, 0, 7].map((days) => namesOn(addDays(date, days)).includes(name))
  ).toEqual([false, true, false]);
});

test('an observance is not shown before its first year', () => {
  expect(namesOn('2026-04-23')).not.toContain('Basketball Day');
  expect(namesOn('2027-04-23')).toContain('Basketball Day');
});

test('every day has its names', () => {
  expect(LEAP_YEAR.filter((date) => nameDaysOn(date) === '')).toEqual([]);
});

test.each([
  ['2027-01-31', 1, '2027-02-28'],
  ['2028-03-30', -1, '2028-02-29'],
  ['2027-12-24', 1, '2028-01-24'],
  ['2027-01-06', -1, '2026-12-06'],
])('%s and %i months is %s', (date, months, expected) => {
  expect(addMonths(date, months)).toBe(expected);
});

describeShared('the reference calendar', () => {
  test('has the same name days', () => {
    const names = readShared('reference/name-days.json');
    expect(LEAP_YEAR.map(nameDaysOn)).toEqual(
      LEAP_YEAR.map((date) => names[date.slice(5)].join(', '))
    );
  });

  test('has each of its feasts once a year', () => {
    const labels = (feasts) => feasts.map((f) => `${f.kind} ${f.lt}`).sort();
    expect(labels(LEAP_YEAR.flatMap(feastsOn))).toEqual(
      labels(readShared('reference/holidays.json').days)
    );
  });
});
