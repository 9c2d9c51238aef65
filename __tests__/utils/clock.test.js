import { DAY, HOUR, MINUTE } from '@config/durations';
import {
  addDays,
  clockTime,
  dateOf,
  dateParts,
  endOfDay,
  isOlderThan,
  noonOf,
  parseInstant,
  startOfDay,
} from '@utils/clock';
import { range } from '@utils/lists';

const { format: wallClock } = new Intl.DateTimeFormat('sv', {
  timeZone: 'Europe/Vilnius',
  dateStyle: 'short',
  timeStyle: 'short',
});

test('midnight and noon agree with Node’s zone data from 2016 to 2040', () => {
  const wrong = range(25 * 365)
    .map((day) => addDays('2016-01-01', day))
    .filter(
      (date) =>
        wallClock(startOfDay(date)) !== `${date} 00:00` ||
        wallClock(noonOf(date)) !== `${date} 12:00` ||
        clockTime(noonOf(date)) !== '12:00' ||
        dateOf(startOfDay(date)) !== date ||
        dateOf(endOfDay(date) - 1) !== date
    );
  expect(wrong).toEqual([]);
});

test.each([
  ['2027-03-28', ['02:00', '04:00', '05:00']],
  ['2026-10-25', ['02:00', '03:00', '03:00']],
])('the clock changes on %s', (date, times) => {
  expect([2, 3, 4].map((n) => clockTime(startOfDay(date) + n * HOUR))).toEqual(
    times
  );
});

test('Sunday is the seventh day', () => {
  expect(dateParts('2027-01-10')).toEqual({
    year: 2027,
    month: 1,
    day: 10,
    weekday: 7,
  });
});

test.each([
  '2026-10-24 02:00:00',
  '2026-10-24T02:00:00Z',
  '2026-10-24T02:00:00.000Z',
  '2026-10-24T05:00:00+03:00',
  '2026-10-24T05:00:00+0300',
  '2026-10-24 02:00',
])('%s is read', (text) => {
  expect(parseInstant(text)).toBe(Date.UTC(2026, 9, 24, 2));
});

test.each(['', '2026', '2026-10-24', '2026-02-30 02:00:00', 'soon'])(
  '%j is not a time',
  (text) => {
    expect(parseInstant(text)).toBeNaN();
  }
);

test('a moment is old at its age, and when far in the future', () => {
  expect(
    [HOUR - 1, HOUR, -MINUTE, -DAY].map((now) => isOlderThan(0, HOUR, now))
  ).toEqual([false, true, false, true]);
});
