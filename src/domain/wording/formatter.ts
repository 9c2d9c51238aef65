// Every number and time that the app shows or speaks is worded here.
import { translatorFor } from '@i18n/index';
import { DAY, HOUR } from '@config/durations';
import { addDays, clockTime, dateOf, dateParts } from '@utils/clock';
import { compassPoint } from '@utils/geo';
import { round } from '@utils/numbers';
import { capitalise } from '@utils/text';
import type { Language, Period, WindUnit } from '../model';
import type { Condition } from '../weather/conditions';

export const MISSING = '–';
const KMH_PER_MS = 3.6;

type Value = number | null | undefined;

const ifPresent =
  (word: (value: number, digits: number) => string) =>
  (value: Value, digits = 0) =>
    value === null || value === undefined ? MISSING : word(value, digits);

export const createFormatter = (language: Language, windUnit: WindUnit) => {
  const t = translatorFor(language);
  // Read once: i18next translates a whole list at each look-up.
  const names = t('dates', { returnObjects: true });
  const nameIn = (
    list: 'weekdays' | 'weekdaysShort' | 'months' | 'monthsShort',
    number: number
  ) => names[list][number - 1] ?? '';

  const number = ifPresent((value, digits) =>
    round(value, digits)
      .toFixed(digits)
      .replace('.', language === 'lt' ? ',' : '.')
  );
  const inWindUnit = (ms: number) =>
    windUnit === 'kmh' ? ms * KMH_PER_MS : ms;
  const windValue = ifPresent((ms) => number(inWindUnit(ms)));
  const windUnitLabel = t(`units.${windUnit}`);
  const precipValue = ifPresent((mm) =>
    mm > 0 && round(mm, 1) === 0
      ? `<${number(0.1, 1)}`
      : number(mm, mm > 0 ? 1 : 0)
  );

  const dayMonth = (
    date: string,
    style: 'months' | 'monthsShort' = 'months'
  ) => {
    const { month, day } = dateParts(date);
    return t('dates.dayMonth', { month: nameIn(style, month), day });
  };
  const weekday = (date: string) => nameIn('weekdays', dateParts(date).weekday);

  const relativeDay = (date: string, now: number) => {
    const today = dateOf(now);
    if (date === today) return t('dates.today');
    if (date === addDays(today, 1)) return t('dates.tomorrow');
    return date === addDays(today, -1) ? t('dates.yesterday') : null;
  };

  /** The day and time; given `now`, a near day is called by name. */
  const dated = (time: number, now?: number) => {
    const date = dateOf(time);
    const day =
      (now && relativeDay(date, now)) || dayMonth(date, 'monthsShort');
    return `${day} ${clockTime(time)}`;
  };
  const temperature = ifPresent((value, digits) => `${number(value, digits)}°`);

  return {
    t,
    language,
    number,
    temperature,
    range: ({ min, max }: { min: Value; max: Value }) =>
      `${temperature(min)} … ${temperature(max)}`,
    spokenTemperature: (value: Value, digits = 0) => {
      if (value === null || value === undefined) return t('common.noData');
      const count = Math.abs(round(value, digits));
      const degrees = t('units.degrees', {
        count,
        value: number(count, Number.isInteger(count) ? 0 : digits),
      });
      return round(value, digits) < 0 ? t('units.minus', { degrees }) : degrees;
    },
    windValue,
    windUnitLabel,
    wind: ifPresent(
      (ms, digits) =>
        `${number(inWindUnit(ms), windUnit === 'kmh' ? 0 : digits)} ${windUnitLabel}`
    ),
    spokenWind: (ms: Value) =>
      ms === null || ms === undefined
        ? t('common.noData')
        : t(`units.${windUnit}Spoken`, { count: round(inWindUnit(ms)) }),
    windFrom: (degrees: number) => t(`compass.from.${compassPoint(degrees)}`),
    precipValue,
    precip: ifPresent((mm) => `${precipValue(mm)} mm`),
    percent: ifPresent((value) => t('units.percent', { value: number(value) })),
    pressure: ifPresent((value) => `${number(value)} hPa`),
    distance: (km: number) => `${number(km, km < 0.95 ? 1 : 0)} km`,
    condition: (condition: Condition | null) =>
      t(`conditions.${condition ?? 'unknown'}`),

    dayMonth,
    weekday,
    weekdayShort: (date: string) =>
      nameIn('weekdaysShort', dateParts(date).weekday),
    /** "Today", "Tomorrow" or the weekday. */
    dayName: (date: string, now: number) =>
      capitalise(relativeDay(date, now) ?? weekday(date)),
    longDate: (date: string) =>
      capitalise(
        t('dates.long', { weekday: weekday(date), date: dayMonth(date) })
      ),
    dated,
    /** The time, with its day unless that is today. */
    moment: (time: number, now: number) =>
      dateOf(time) === dateOf(now) ? clockTime(time) : dated(time, now),
    period: ({ startsAt, endsAt }: Period, now?: number) => {
      const sameDay = dateOf(startsAt) === dateOf(endsAt);
      const end = sameDay ? clockTime(endsAt) : dated(endsAt, now);
      return capitalise(`${dated(startsAt, now)} – ${end}`);
    },
    age: (time: number, now: number) =>
      now - time < 2 * DAY
        ? t('dates.hoursAgo', { count: Math.floor((now - time) / HOUR) })
        : t('dates.daysAgo', { count: Math.floor((now - time) / DAY) }),
  };
};

export type Formatter = ReturnType<typeof createFormatter>;
