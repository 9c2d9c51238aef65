import { isPointInPolygon } from 'geolib';
import outline from '@assets/data/border.json';
import type { Coordinates } from '@utils/geo';

/** A closed ring of [lon, lat] that takes in the lagoon and coastal water. */
const BORDER = outline as [number, number][];
const KM_PER_DEGREE = 111.2;

export const isInLithuania = (point: Coordinates) =>
  isPointInPolygon(point, BORDER);

/** On a flat projection around the point, which holds near the border. */
export const kmToBorder = ({ lat, lon }: Coordinates) => {
  const squeeze = Math.cos((lat * Math.PI) / 180);
  const corners = BORDER.map(([x, y]) => ({
    x: (x - lon) * squeeze,
    y: y - lat,
  }));
  const degrees = corners.reduce((least, from, index) => {
    const to = corners[index + 1] ?? from;
    const [dx, dy] = [to.x - from.x, to.y - from.y];
    const along = -(from.x * dx + from.y * dy) / (dx * dx + dy * dy) || 0;
    const share = Math.max(0, Math.min(1, along));
    return Math.min(
      least,
      Math.hypot(from.x + share * dx, from.y + share * dy)
    );
  }, Infinity);
  return degrees * KM_PER_DEGREE;
};
