import { isPresent } from './lists';

type Values = readonly (number | null | undefined)[];

/** Missing values are left out; with none present the result is missing too. */
const overPresent =
  (summarise: (values: number[]) => number) => (values: Values) => {
    const present = values.filter(isPresent);
    return present.length > 0 ? summarise(present) : null;
  };

const add = (values: number[]) => values.reduce((a, b) => a + b);

export const lowest = overPresent((values) => Math.min(...values));
export const highest = overPresent((values) => Math.max(...values));
export const total = overPresent(add);
export const mean = overPresent((values) => add(values) / values.length);

/** Halves round away from zero, and the result is never -0. */
export const round = (value: number, digits = 0) => {
  const scale = 10 ** digits;
  const size = Math.round(Math.abs(value) * scale + 1e-9) / scale;
  return value < 0 && size > 0 ? -size : size;
};
