import { useEffect, useRef } from 'react';
import type { FlatList, ScrollView } from 'react-native';

const START = { x: 0, y: 0, offset: 0, animated: false };

/** A ref for a scroll view or list that goes back to its start for each new `subject`. */
export const useScrollReset = <T extends ScrollView | FlatList = ScrollView>(
  subject: unknown
) => {
  const scroller = useRef<T>(null);
  useEffect(() => {
    // With the frame: in a browser a scroll lays out the whole page.
    const frame = requestAnimationFrame(() => {
      const view: ScrollView | FlatList | null = scroller.current;
      if (view && 'scrollTo' in view) view.scrollTo(START);
      else view?.scrollToOffset(START);
    });
    return () => cancelAnimationFrame(frame);
  }, [subject]);
  return scroller;
};
