import { useEffect, useRef } from 'react';
import type {
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
} from 'react-native';

/** Props for a scroll view that goes back to its start for each new `subject`. */
export const useScrollReset = (
  subject: string,
  onOffset?: (offset: number) => void
) => {
  const ref = useRef<ScrollView>(null);
  const offset = useRef(0);
  useEffect(() => {
    // In a browser even a scroll that goes nowhere lays out the whole page.
    if (offset.current !== 0)
      ref.current?.scrollTo({ x: 0, y: 0, animated: false });
  }, [subject]);
  const onScroll = ({
    nativeEvent: { contentOffset },
  }: NativeSyntheticEvent<NativeScrollEvent>) => {
    offset.current = contentOffset.x || contentOffset.y;
    onOffset?.(offset.current);
  };
  return { ref, onScroll, scrollEventThrottle: 50 };
};
