// A new screen draws what is in view first, and the rest once that is shown.
import { startTransition, useEffect, useState } from 'react';

/** False for a component's first frame only, so nothing drawn is torn down. */
export const useAfterFirstFrame = () => {
  const [isDrawn, setDrawn] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() =>
      startTransition(() => setDrawn(true))
    );
    return () => cancelAnimationFrame(frame);
  }, []);
  return isDrawn;
};

/** How many rows to draw. */
export const useInViewFirst = (inView: number) =>
  useAfterFirstFrame() ? Infinity : inView;
