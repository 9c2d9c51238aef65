// Every date and time that the app shows or speaks is worded here.
import { LISTS, type Translate } from '@i18n/index';
import { DAY, HOUR } from '@config/durations';
import { addDays, clockTime, dateOf, dateParts } from '@utils/clock';
import { capitalise } from '@utils/text';
import type { Language, Period } from '../model';

const END_OF_DAY = '24:00';
// With yesterday, they make a week in which no weekday comes twice.
const NEAR_DAYS = 5;

/** Lithuanian has one form for "on" a day, and one after "from" and "until". */
type DayForm = 'On' | 'Of';
type Weekdays = `weekdays${'' | 'Short' | DayForm}`;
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

  const relativeDay = (date: string, now: number, form: DayForm = 'On') => {
    const index = [-1, 0, 1].findIndex(
      (by) => date === addDays(dateOf(now), by)
    );
    return LISTS[language][`nearDays${form}`][index];
  };
  const lastingDay = (date: string, now: number, form: DayForm) =>
    date >= addDays(dateOf(now), -1) && date <= addDays(dateOf(now), NEAR_DAYS)
      ? weekday(date, `weekdays${form}`)
      : dayMonth(date, 'monthsShort');
  const nearDay = (date: string, now: number, form: DayForm) =>
    relativeDay(date, now, form) ?? lastingDay(date, now, form);
  // Midnight ends the day before it.
  const endOf = (time: number) =>
    [dateOf(time - 1), clockTime(time).replace('00:00', END_OF_DAY)] as const;

  /** Times with their day, which is left out where it is today unless `lasting`. */
  const times = (lasting: boolean) => {
    const named = (date: string, clock: string, now: number, form: DayForm) =>
      `${(lasting ? lastingDay : nearDay)(date, now, form)} ${clock}`;
    const brief: typeof named = (date, clock, now, form) =>
      !lasting && date === dateOf(now) ? clock : named(date, clock, now, form);
    return {
      moment: (time: number, now: number) =>
        brief(dateOf(time), clockTime(time), now, 'On'),
      /** These two follow "from" and "until". */
      start: (time: number, now: number) =>
        brief(dateOf(time), clockTime(time), now, 'Of'),
      end: (time: number, now: number) => brief(...endOf(time), now, 'Of'),
      period: ({ startsAt, endsAt }: Period, now: number) => {
        const [first, from] = [dateOf(startsAt), clockTime(startsAt)];
        const [last, until] = endOf(endsAt);
        if (first === last) return named(first, `${from}–${until}`, now, 'On');
        return t('dates.fromUntil', {
          from: named(first, from, now, 'Of'),
          until: named(last, until, now, 'Of'),
        });
      },
    };
  };

  return {
    dayMonth,
    weekday,
    nearDay,
    ...times(false),
    /** The same times, worded to hold on whichever day they are read. */
    lasting: times(true),
    /** "Today", "Tomorrow" or the weekday. */
    dayName: (date: string, now: number, style: Weekdays = 'weekdaysShort') =>
      capitalise(relativeDay(date, now) ?? weekday(date, style)),
    longDate: (date: string) =>
      capitalise(
        t('dates.long', { weekday: weekday(date), date: dayMonth(date) })
      ),
    dated: (time: number) =>
      `${dayMonth(dateOf(time), 'monthsShort')} ${clockTime(time)}`,
    age: (time: number, now: number) =>
      now - time < 2 * DAY
        ? t('dates.hoursAgo', { count: Math.floor((now - time) / HOUR) })
        : t('dates.daysAgo', { count: Math.floor((now - time) / DAY) }),
  };
};
