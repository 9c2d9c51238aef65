// A value's age is the provider's own: its issue or observation time.
import { HOUR } from '@config/durations';
import { FORECAST_OLD_AFTER, OBSERVATION_OLD_AFTER } from '@config/limits';

// The device's clock may run a little behind the provider's.
const CLOCK_SLACK = HOUR;

export const isAhead = (time: number, now: number) => time >= now + CLOCK_SLACK;

export const observationOldAt = (time: number) => time + OBSERVATION_OLD_AFTER;

export const isOldObservation = (time: number, now: number) =>
  now > observationOldAt(time);

export const isOldForecast = (issuedAt: number, now: number) =>
  now - issuedAt > FORECAST_OLD_AFTER;
