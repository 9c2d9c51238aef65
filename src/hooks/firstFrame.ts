// What is in view is drawn first, and the rest once that is on the screen.
import { startTransition, useEffect, useState } from 'react';

/** False for the first frame, and again for the first one of another `subject`. */
export const useAfterFirstFrame = (subject = '') => {
  const [drawn, setDrawn] = useState<string>();
  useEffect(() => {
    const frame = requestAnimationFrame(() =>
      startTransition(() => setDrawn(subject))
    );
    return () => cancelAnimationFrame(frame);
  }, [subject]);
  return drawn === subject;
};

/** How many rows to draw. */
export const useInViewFirst = (inView: number, subject?: string) =>
  useAfterFirstFrame(subject) ? Infinity : inView;
