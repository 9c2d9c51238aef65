// Where the rows of a list stand while one of them is dragged.
import { Animated } from 'react-native';
import { total } from '@utils/numbers';

// In JavaScript, so that the rows' return to rest and their new order share a frame.
const GLIDE = { duration: 160, useNativeDriver: false };

export const atRest = () => ({ offset: new Animated.ValueXY(), height: 0 });
export type RowMotion = ReturnType<typeof atRest>;

export const glide = (
  row: RowMotion | undefined,
  y: number,
  onEnd?: () => void
) =>
  row &&
  Animated.timing(row.offset, { ...GLIDE, toValue: { x: 0, y } }).start(onEnd);

const heightOf = (rows: RowMotion[]) =>
  total(rows.map(({ height }) => height)) ?? 0;

/** The row at a height in the list, or the nearest one. */
export const rowAt = (rows: RowMotion[], y: number) =>
  rows.slice(1).filter((_, above) => heightOf(rows.slice(0, above + 1)) <= y)
    .length;

export const makeWay = (rows: RowMotion[], from: number, to: number) =>
  rows.forEach((row, index) => {
    const direction = index < from ? Number(index >= to) : -Number(index <= to);
    if (index !== from) glide(row, direction * (rows[from]?.height ?? 0));
  });

export const distanceBetween = (rows: RowMotion[], from: number, to: number) =>
  heightOf(rows.slice(from + 1, to + 1)) - heightOf(rows.slice(to, from));
