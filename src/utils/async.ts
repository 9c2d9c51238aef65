export const delay = (ms: number) =>
  new Promise<void>((resolve) => setTimeout(resolve, ms));

/** The promise's value, or `fallback` once `ms` have passed. */
export const within = <T>(promise: Promise<T>, ms: number, fallback: T) =>
  new Promise<T>((resolve, reject) => {
    const timer = setTimeout(() => resolve(fallback), ms);
    void promise.then(resolve, reject).then(() => clearTimeout(timer));
  });
