// Two gestures serve the whole list, so that a row costs no more than its text.
import { useEffect, useRef, useState, type RefObject } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  useCompetingGestures,
  usePanGesture,
} from 'react-native-gesture-handler';
import {
  distanceBetween,
  glide,
  makeWay,
  rowAt,
  type RowMotion,
} from './rowMotions';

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
}

export interface Scroller {
  y: number;
  by(dy: number): void;
}

interface Options {
  rows: RowMotion[];
  scroller: RefObject<Scroller>;
  onSwiped(index: number): void;
  onDropped(from: number, to: number): void;
}

export const useRowGestures = (options: Options) => {
  const { rows, scroller, onSwiped, onDropped } = options;
  const { height } = useWindowDimensions();
  const [grip, setGrip] = useState<Grip | null>(null);
  const start = useRef({ y: 0, absoluteY: 0, scrollY: 0 }).current;
  const touch = useRef({ fingerY: 0, from: 0, to: 0, endedAt: 0 }).current;

  const begin = ({ y, absoluteY }: { y: number; absoluteY: number }) => {
    const from = rowAt(rows, y);
    Object.assign(start, { y, absoluteY, scrollY: scroller.current.y });
    Object.assign(touch, { fingerY: absoluteY, from, to: from, endedAt: 0 });
  };
  const dragged = () =>
    touch.fingerY - start.absoluteY + scroller.current.y - start.scrollY;
  const follow = () => {
    rows[touch.from]?.offset.y.setValue(dragged());
    const to = rowAt(rows, start.y + dragged());
    if (to !== touch.to) makeWay(rows, touch.from, to);
    touch.to = to;
  };
  const release = (to: number) => {
    const { from } = touch;
    touch.endedAt = Date.now();
    makeWay(rows, from, to);
    glide(rows[from], distanceBetween(rows, from, to), () => {
      setGrip(null);
      if (to !== from) onDropped(from, to);
    });
  };

  useEffect(() => {
    if (grip?.kind !== 'drag') return;
    const timer = setInterval(() => {
      const direction =
        Number(touch.fingerY > height - EDGE) - Number(touch.fingerY < EDGE);
      if (direction * (touch.fingerY - start.absoluteY) <= SLOP) return;
      scroller.current.by(direction * SCROLL_STEP);
      follow();
    }, FRAME);
    return () => clearInterval(timer);
  });

  const swipe = usePanGesture({
    activeOffsetX: -SLOP,
    failOffsetY: [-SLOP, SLOP],
    onBegin: begin,
    onActivate: () => setGrip({ kind: 'swipe', from: touch.from }),
    onUpdate: ({ translationX }) =>
      rows[touch.from]?.offset.x.setValue(Math.min(0, translationX)),
    onDeactivate: ({ translationX, canceled }) => {
      release(touch.from);
      if (!canceled && -translationX > SWIPE_TO_DELETE) onSwiped(touch.from);
    },
  });
  const drag = usePanGesture({
    activateAfterLongPress: HOLD,
    onBegin: begin,
    onActivate: () => setGrip({ kind: 'drag', from: touch.from }),
    onUpdate: ({ absoluteY }) => {
      touch.fingerY = absoluteY;
      follow();
    },
    onDeactivate: ({ canceled }) => release(canceled ? touch.from : touch.to),
  });

  return { gesture: useCompetingGestures(swipe, drag), grip, touch };
};
