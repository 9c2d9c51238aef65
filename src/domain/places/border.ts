import outline from '@assets/data/border.json';
import type { Coordinates } from '@utils/geo';

/** A closed ring of [lon, lat] that takes in the lagoon and coastal water. */
const BORDER = outline as [number, number][];
const KM_PER_DEGREE = 111.2;

const EDGES = BORDER.map((from, index) => {
  const to = BORDER[index + 1] ?? from;
  return { x1: from[0], y1: from[1], x2: to[0], y2: to[1] };
});

/** From inside, a line due east crosses the border an odd number of times. */
export const isInLithuania = ({ lat, lon }: Coordinates) => {
  // geolib's own test parses every corner on each call, ten times the work.
  const crossed = EDGES.filter(
    ({ x1, y1, x2, y2 }) =>
      y1 > lat !== y2 > lat && lon < x1 + ((lat - y1) * (x2 - x1)) / (y2 - y1)
  );
  return crossed.length % 2 === 1;
};

/** On a flat projection around the point, which holds near the border. */
export const kmToBorder = ({ lat, lon }: Coordinates) => {
  const squeeze = Math.cos((lat * Math.PI) / 180);
  const degrees = EDGES.reduce((least, { x1, y1, x2, y2 }) => {
    const [x, y] = [(x1 - lon) * squeeze, y1 - lat];
    const [dx, dy] = [(x2 - x1) * squeeze, y2 - y1];
    const along = -(x * dx + y * dy) / (dx * dx + dy * dy) || 0;
    const share = Math.max(0, Math.min(1, along));
    return Math.min(least, Math.hypot(x + share * dx, y + share * dy));
  }, Infinity);
  return degrees * KM_PER_DEGREE;
};
