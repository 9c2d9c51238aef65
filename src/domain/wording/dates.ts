// Every date and time that the app shows or speaks is worded here.
import { LISTS, type Translate } from '@i18n/index';
import { DAY, HOUR } from '@config/durations';
import { addDays, clockTime, dateOf, dateParts } from '@utils/clock';
import { capitalise } from '@utils/text';
import type { Language, Period } from '../model';

export const END_OF_DAY = '24:00';
const NEAR_DAYS = 6;

/** `weekdaysOf` is the form after "from" and "until". */
type Weekdays = 'weekdays' | 'weekdaysShort' | 'weekdaysOf';
type Months = 'months' | 'monthsShort';

export const createDateWording = (t: Translate, language: Language) => {
  const nameIn = (list: Weekdays | Months, number: number) =>
    LISTS[language][list][number - 1] ?? '';

  const dayMonth = (date: string, style: Months = 'months') => {
    const { month, day } = dateParts(date);
    return t('dates.dayMonth', { month: nameIn(style, month), day });
  };
  const weekday = (date: string, style: Weekdays = 'weekdays') =>
    nameIn(style, dateParts(date).weekday);

  const relativeDay = (date: string, now: number) => {
    const today = dateOf(now);
    if (date === today) return t('dates.today');
    if (date === addDays(today, 1)) return t('dates.tomorrow');
    return date === addDays(today, -1) ? t('dates.yesterday') : null;
  };
  /** Holds on whichever day it is read. */
  const lastingDay = (date: string, now: number, style?: Weekdays) =>
    date >= dateOf(now) && date <= addDays(dateOf(now), NEAR_DAYS)
      ? weekday(date, style)
      : dayMonth(date, 'monthsShort');
  const nearDay = (date: string, now: number, style?: Weekdays) =>
    relativeDay(date, now) ?? lastingDay(date, now, style);

  const withDay = (
    date: string,
    clock: string,
    now: number,
    style?: Weekdays
  ) => (date === dateOf(now) ? clock : `${nearDay(date, now, style)} ${clock}`);
  // Midnight ends the day before it.
  const endOf = (time: number) =>
    [dateOf(time - 1), clockTime(time).replace('00:00', END_OF_DAY)] as const;

  return {
    dayMonth,
    weekday,
    lastingDay,
    /** "Today", "Tomorrow" or the weekday. */
    dayName: (date: string, now: number, style: Weekdays = 'weekdaysShort') =>
      capitalise(relativeDay(date, now) ?? weekday(date, style)),
    longDate: (date: string) =>
      capitalise(
        t('dates.long', { weekday: weekday(date), date: dayMonth(date) })
      ),
    dated: (time: number) =>
      `${dayMonth(dateOf(time), 'monthsShort')} ${clockTime(time)}`,
    /** The time, with its day unless that is today. */
    moment: (time: number, now: number) =>
      withDay(dateOf(time), clockTime(time), now),
    /** The same, to follow "from" and "until". */
    start: (time: number, now: number) =>
      withDay(dateOf(time), clockTime(time), now, 'weekdaysOf'),
    end: (time: number, now: number) =>
      withDay(...endOf(time), now, 'weekdaysOf'),
    period: ({ startsAt, endsAt }: Period, now: number, day = nearDay) => {
      const first = dateOf(startsAt);
      const [last, clock] = endOf(endsAt);
      const end = first === last ? clock : `${day(last, now)} ${clock}`;
      return `${day(first, now)} ${clockTime(startsAt)} – ${end}`;
    },
    age: (time: number, now: number) =>
      now - time < 2 * DAY
        ? t('dates.hoursAgo', { count: Math.floor((now - time) / HOUR) })
        : t('dates.daysAgo', { count: Math.floor((now - time) / DAY) }),
  };
};
