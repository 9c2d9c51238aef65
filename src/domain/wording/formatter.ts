// Every number that the app shows or speaks is worded here.
import { translatorFor } from '@i18n/index';
import { compassPoint } from '@utils/geo';
import { round } from '@utils/numbers';
import type { Language, WindUnit } from '../model';
import type { Condition } from '../weather/conditions';
import { createDateWording } from './dates';

export const MISSING = '–';
const KMH_PER_MS = 3.6;

type Value = number | null | undefined;

const ifPresent =
  (word: (value: number, digits: number) => string) =>
  (value: Value, digits = 0) =>
    value === null || value === undefined ? MISSING : word(value, digits);

/** What stands between a range's ends: "−6° … +2°" where it crosses zero. */
export const rangeJoint = (min: Value, max: Value) =>
  round(min ?? 0) < 0 && round(max ?? 0) > 0 ? ' … +' : ' … ';

export const createFormatter = (language: Language, windUnit: WindUnit) => {
  const t = translatorFor(language);
  const number = ifPresent((value, digits) =>
    round(value, digits)
      .toFixed(digits)
      .replace('-', '−')
      .replace('.', language === 'lt' ? ',' : '.')
  );
  const inWindUnit = (ms: number) =>
    windUnit === 'kmh' ? ms * KMH_PER_MS : ms;
  const windValue = ifPresent((ms, digits) =>
    number(inWindUnit(ms), windUnit === 'kmh' ? 0 : digits)
  );
  const windUnitLabel = t(`units.${windUnit}`);
  /** `atLeast` where some of the hours that it sums are unknown. */
  const precipValue = (mm: Value, atLeast = false) => {
    if (mm === null || mm === undefined) return MISSING;
    if (mm > 0 && round(mm, 1) === 0 && !atLeast) return `<${number(0.1, 1)}`;
    return `${atLeast ? '≥' : ''}${number(mm, mm > 0 ? 1 : 0)}`;
  };
  const temperature = ifPresent((value, digits) => `${number(value, digits)}°`);

  return {
    ...createDateWording(t, language),
    t,
    language,
    number,
    temperature,
    range: ({ min, max }: { min: Value; max: Value }) =>
      `${temperature(min)}${rangeJoint(min, max)}${temperature(max)}`,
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
      (ms, digits) => `${windValue(ms, digits)} ${windUnitLabel}`
    ),
    /** Lithuanian has another case after "up to". */
    spokenWind: (ms: Value, form: 'Spoken' | 'UpTo' = 'Spoken') =>
      ms === null || ms === undefined
        ? t('common.noData')
        : t(`units.${windUnit}${form}`, { count: round(inWindUnit(ms)) }),
    /** A wind that reads as 0 has no direction. */
    windDirection: (point?: { windSpeed: Value; windDir: number | null }) =>
      round(inWindUnit(point?.windSpeed ?? 0)) > 0
        ? (point?.windDir ?? null)
        : null,
    windFrom: (degrees: number, style: 'from' | 'short' = 'from') =>
      t(`compass.${style}.${compassPoint(degrees)}`),
    precipValue,
    precip: (mm: Value, atLeast = false) =>
      mm === null || mm === undefined
        ? MISSING
        : `${precipValue(mm, atLeast)} mm`,
    percent: ifPresent((value) => t('units.percent', { value: number(value) })),
    pressure: ifPresent((value) => `${number(value)} hPa`),
    distance: (km: number) => `${number(km, km < 0.95 ? 1 : 0)} km`,
    condition: (condition: Condition | null) =>
      t(`conditions.${condition ?? 'unknown'}`),
  };
};

export type Formatter = ReturnType<typeof createFormatter>;
