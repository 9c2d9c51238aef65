import { useDeferredValue } from 'react';

/**
 * How many rows to draw: those in view for the first frame, and all just after.
 * It starts over whenever the rows become another `subject`'s.
 */
export const useInViewFirst = (inView: number, subject = '') =>
  useDeferredValue<string | null>(subject, null) === subject
    ? Infinity
    : inView;
