import { useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';

/** A ref for a scroll view that goes back to its start for each new `subject`. */
export const useScrollReset = (subject: unknown) => {
  const scroller = useRef<ScrollView>(null);
  useEffect(() => {
    // With the frame: in a browser a scroll lays out the whole page.
    const frame = requestAnimationFrame(() =>
      scroller.current?.scrollTo({ x: 0, y: 0, animated: false })
    );
    return () => cancelAnimationFrame(frame);
  }, [subject]);
  return scroller;
};
