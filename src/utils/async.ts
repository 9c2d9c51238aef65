import { LONGEST_RETRY_PAUSE, RETRY_PAUSE } from '@config/limits';

/** The wait after so many failures in a row. It doubles, up to `limit`. */
export const growingPause = (failures: number, limit: number) =>
  Math.min(RETRY_PAUSE * 2 ** (failures - 1), limit, LONGEST_RETRY_PAUSE);

export const delay = (ms: number) =>
  new Promise<void>((resolve) => setTimeout(resolve, ms));

/** The promise's value, or `fallback` once `ms` have passed. */
export const within = <T>(promise: Promise<T>, ms: number, fallback: T) =>
  new Promise<T>((resolve, reject) => {
    const timer = setTimeout(() => resolve(fallback), ms);
    void promise.then(resolve, reject).then(() => clearTimeout(timer));
  });
