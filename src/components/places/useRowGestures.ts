// Two gestures serve the whole list, so that a row costs no more than its text.
import { useEffect, useRef, useState, type RefObject } from 'react';
import { Animated, useWindowDimensions } from 'react-native';
import {
  useCompetingGestures,
  usePanGesture,
} from 'react-native-gesture-handler';

const SWIPE_TO_DELETE = 84;
const HOLD = 300;
const SLOP = 12;
// A dragged row this near to the window's top or bottom scrolls the list.
const EDGE = 140;
const SCROLL_STEP = 8;
const FRAME = 16;

export interface Grip {
  kind: 'swipe' | 'drag';
  from: number;
  /** Where a dragged row would land. */
  to: number;
}

export interface Scroller {
  y: number;
  by(dy: number): void;
}

interface Options {
  /** The row at a height in the list, or the nearest one. */
  rowAt(y: number): number;
  scroller: RefObject<Scroller>;
  onSwiped(index: number): void;
  onDropped(from: number, to: number): void;
}

export const useRowGestures = ({
  rowAt,
  scroller,
  onSwiped,
  onDropped,
}: Options) => {
  const { height } = useWindowDimensions();
  const [offset] = useState(() => new Animated.Value(0));
  const [grip, setGrip] = useState<Grip | null>(null);
  const touch = useRef({
    y: 0,
    windowY: 0,
    fingerY: 0,
    scrollY: 0,
    endedAt: 0,
  }).current;

  const begin = ({ y, absoluteY }: { y: number; absoluteY: number }) => {
    Object.assign(touch, {
      y,
      windowY: absoluteY,
      fingerY: absoluteY,
      scrollY: scroller.current.y,
      endedAt: 0,
    });
  };
  const take = (kind: Grip['kind']) => () => {
    offset.setValue(0);
    setGrip({ kind, from: rowAt(touch.y), to: rowAt(touch.y) });
  };
  const release = () => {
    touch.endedAt = Date.now();
    setGrip(null);
  };
  const dragged = () =>
    touch.fingerY - touch.windowY + scroller.current.y - touch.scrollY;
  const follow = () => {
    offset.setValue(dragged());
    const to = rowAt(touch.y + dragged());
    setGrip((held) => (held && held.to !== to ? { ...held, to } : held));
  };

  useEffect(() => {
    if (grip?.kind !== 'drag') return;
    const timer = setInterval(() => {
      const direction =
        Number(touch.fingerY > height - EDGE) - Number(touch.fingerY < EDGE);
      if (direction * (touch.fingerY - touch.windowY) <= SLOP) return;
      scroller.current.by(direction * SCROLL_STEP);
      follow();
    }, FRAME);
    return () => clearInterval(timer);
  });

  const swipe = usePanGesture({
    activeOffsetX: -SLOP,
    failOffsetY: [-SLOP, SLOP],
    onBegin: begin,
    onActivate: take('swipe'),
    onUpdate: ({ translationX }) => offset.setValue(Math.min(0, translationX)),
    onDeactivate: ({ translationX, canceled }) => {
      release();
      if (!canceled && -translationX > SWIPE_TO_DELETE)
        onSwiped(rowAt(touch.y));
    },
  });
  const drag = usePanGesture({
    activateAfterLongPress: HOLD,
    onBegin: begin,
    onActivate: take('drag'),
    onUpdate: ({ absoluteY }) => {
      touch.fingerY = absoluteY;
      follow();
    },
    onDeactivate: ({ canceled }) => {
      release();
      if (!canceled) onDropped(rowAt(touch.y), rowAt(touch.y + dragged()));
    },
  });

  return {
    gesture: useCompetingGestures(swipe, drag),
    grip,
    offset,
    touch,
  };
};
