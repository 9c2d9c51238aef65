// The one Vilnius clock. Instants are epoch milliseconds and dates are
// "YYYY-MM-DD" in Vilnius, whatever zone the device is in.
import { weakMapMemoize } from '@reduxjs/toolkit';
import moment from 'moment-timezone/moment-timezone';
import vilnius from '@assets/data/vilniusZone.json';
import { DAY, HOUR, MINUTE } from '@config/durations';

const zone = new moment.tz.Zone(vilnius.packed);

/** What a Vilnius clock reads at `time`. Every place asks about the same hours. */
const wallClock = weakMapMemoize(
  (time: number) =>
    new Date(time - zone.utcOffset(time) * MINUTE).toISOString(),
  { maxSize: 1000 }
);

const utcMidnight = (date: string) => Date.parse(`${date}T00:00:00Z`);

export const utcDateOf = (time: number) =>
  new Date(time).toISOString().slice(0, 10);

export const dateOf = (time: number) => wallClock(time).slice(0, 10);

export const clockTime = (time: number) => wallClock(time).slice(11, 16);

/** Which of the two it is, for the hour that the clock change repeats. */
export const repeatedHour = (time: number) => {
  const clock = wallClock(time);
  if (clock === wallClock(time + HOUR)) return 'summer';
  return clock === wallClock(time - HOUR) ? 'winter' : null;
};

export const hourOf = (time: number) => Number(wallClock(time).slice(11, 13));

export const startOfHour = (time: number) => Math.floor(time / HOUR) * HOUR;

export const startOfDay = (date: string) => {
  const midnight = utcMidnight(date);
  return midnight + zone.parse(midnight) * MINUTE;
};

export const addDays = (date: string, days: number) =>
  utcDateOf(utcMidnight(date) + days * DAY);

export const endOfDay = (date: string) => startOfDay(addDays(date, 1));

export const noonOf = (date: string) => endOfDay(date) - 12 * HOUR;

export const dateParts = (date: string) => {
  const parsed = new Date(utcMidnight(date));
  return {
    year: parsed.getUTCFullYear(),
    month: parsed.getUTCMonth() + 1,
    day: parsed.getUTCDate(),
    /** 1 is Monday, 7 is Sunday. */
    weekday: parsed.getUTCDay() || 7,
  };
};

/** A day past the month's end rolls over, as in `Date.UTC`. */
export const makeDate = (year: number, month: number, day: number) =>
  utcDateOf(Date.UTC(year, month - 1, day));

/** Reads an ISO date-time as UTC unless it has an offset. NaN if unreadable. */
export const parseInstant = (text: string) =>
  /^\d{4}-\d\d-\d\d[T ]\d/.test(text)
    ? moment.utc(text, moment.ISO_8601, true).valueOf()
    : NaN;

/** A moment in the future means the clock was set back, so its age is unknown. */
export const isOlderThan = (time: number, age: number, now: number) =>
  now - time >= age || time - now > 2 * MINUTE;
