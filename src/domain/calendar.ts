import feastTable from '@assets/data/feasts.json';
import nameDayTable from '@assets/data/nameDays.json';
import { addDays, dateParts, makeDate } from '@utils/clock';
import type { Bilingual } from './model';

type Rule =
  | { type: 'fixed'; month: number; day: number }
  | { type: 'easter'; offsetDays: number }
  /** `nth` -1 is the month's last such weekday. */
  | { type: 'weekday'; month: number; isoWeekday: number; nth: number };

export interface Feast extends Bilingual {
  kind: 'holiday' | 'observance' | 'folk';
  rule: Rule;
  sinceYear?: number;
}

/** Western Easter Sunday, by Gauss's formula in Lichtenberg's form. */
export const easter = (year: number) => {
  const century = Math.floor(year / 100);
  const leapCorrection = Math.floor((3 * century + 3) / 4);
  const lunarShift = 15 + leapCorrection - Math.floor((8 * century + 13) / 25);
  const metonicYear = year % 19;
  const moonSeed = (19 * metonicYear + lunarShift) % 30;
  const correction = Math.floor((moonSeed + Math.floor(metonicYear / 11)) / 29);
  const fullMoon = makeDate(year, 3, 21 + moonSeed - correction);
  return addDays(fullMoon, 7 - (dateParts(fullMoon).weekday % 7));
};

/** The same day of another month, or the last day of a shorter one. */
export const addMonths = (date: string, months: number) => {
  const { year, month, day } = dateParts(date);
  const lastDay = dateParts(makeDate(year, month + months + 1, 0)).day;
  return makeDate(year, month + months, Math.min(day, lastDay));
};

const fallsOn = (rule: Rule, date: string) => {
  const { year, month, day, weekday } = dateParts(date);
  if (rule.type === 'easter') {
    return addDays(easter(year), rule.offsetDays) === date;
  }
  if (rule.month !== month) return false;
  if (rule.type === 'fixed') return rule.day === day;
  const isLast = dateParts(addDays(date, 7)).month !== month;
  return (
    rule.isoWeekday === weekday &&
    (rule.nth === -1 ? isLast : Math.ceil(day / 7) === rule.nth)
  );
};

export const feastsOn = (date: string) =>
  (feastTable as Feast[]).filter(
    ({ rule, sinceYear = 0 }) =>
      dateParts(date).year >= sinceYear && fallsOn(rule, date)
  );

const NAME_DAYS: Record<string, string> = nameDayTable;

export const nameDaysOn = (date: string) => NAME_DAYS[date.slice(5)] ?? '';
