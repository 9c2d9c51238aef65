import { getPosition, getTimes } from 'suncalc';
import { DAY } from '@config/durations';
import { noonOf } from '@utils/clock';
import type { Coordinates } from '@utils/geo';

// Sunrise is at -0.833°, and suncalc's altitude has 0.484° of refraction added.
const HORIZON_DEGREES = -0.833 + 0.484;

/** suncalc is given local noon: at midnight it answers for the day before. */
export const sunTimes = (date: string, { lat, lon }: Coordinates) => {
  const { sunrise, sunset } = getTimes(new Date(noonOf(date)), lat, lon);
  return {
    sunrise: sunrise?.getTime() ?? null,
    sunset: sunset?.getTime() ?? null,
  };
};

export const isDaylight = (time: number, { lat, lon }: Coordinates) =>
  getPosition(new Date(time), lat, lon).altitude > HORIZON_DEGREES;

const LUNATION_DAYS = 29.530588;
// The epoch with which the mean lunation strays least from the true phases.
const REFERENCE_NEW_MOON = Date.UTC(2000, 0, 6, 13, 53);
const PHASES = [
  'new',
  'waxingCrescent',
  'firstQuarter',
  'waxingGibbous',
  'full',
  'waningGibbous',
  'lastQuarter',
  'waningCrescent',
] as const;

export const moonAt = (time: number) => {
  const lunations = (time - REFERENCE_NEW_MOON) / DAY / LUNATION_DAYS;
  const cycle = lunations - Math.floor(lunations);
  return {
    /** 0 at new moon, 0.5 at full. */
    cycle,
    phase: PHASES[Math.round(cycle * PHASES.length) % PHASES.length] ?? 'new',
    illumination: Math.round(50 * (1 - Math.cos(2 * Math.PI * cycle))),
  };
};
