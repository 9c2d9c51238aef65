// Puts each name beside its point, wherever it covers no other.
import * as L from 'leaflet';
import type { MapMarker } from '@domain/mapMessages';
import { sortBy } from '@utils/lists';

export interface Drawn {
  marker: MapMarker;
  element: HTMLElement;
  text: HTMLElement;
}

// Right, left, below, above, then the corners.
// prettier-ignore
const SIDES = [
  [1, 0], [-1, 0], [0, 1], [0, -1], [1, 1], [-1, 1], [1, -1], [-1, -1],
] as const;
// For each kind: half its dot, the clear space around its name, and how far
// from the point the name may stand.
const KINDS = {
  here: { radius: 7, margin: 2, gaps: [8] },
  city: { radius: 3, margin: 2, gaps: [4, 10, 16] },
  town: { radius: 3, margin: 12, gaps: [4] },
  weather: { radius: 3, margin: 0, gaps: [4, 10] },
  pin: { radius: 6, margin: 0, gaps: [] },
};
const CHOSEN_RADIUS = 14;

const boxAround = (centre: L.Point, half: L.Point, margin = 0) => {
  const reach = half.add([margin, margin]);
  return L.bounds(centre.subtract(reach), centre.add(reach));
};

const measure = (map: L.Map, drawn: Drawn, chosen?: string) => {
  const { id, kind, lat, lon } = drawn.marker;
  const { offsetWidth, offsetHeight } = drawn.text;
  const point = map.latLngToContainerPoint([lat, lon]);
  const radius = id === chosen ? CHOSEN_RADIUS : KINDS[kind].radius;
  return {
    ...drawn,
    kind,
    point,
    half: L.point(offsetWidth, offsetHeight).divideBy(2),
    dot: boxAround(point, L.point(radius, radius)),
  };
};

const spotsOf = ({ kind, point, half }: ReturnType<typeof measure>) =>
  KINDS[kind].gaps.flatMap((gap) =>
    SIDES.map(([x, y]) => {
      const step = x && y ? gap / 2 : gap;
      const shift = half.add([step, step]).scaleBy(L.point(x, y));
      return {
        corner: shift.subtract(half).round(),
        box: boxAround(point.add(shift), half),
        room: boxAround(point.add(shift), half, KINDS[kind].margin),
      };
    })
  );

export const placeLabels = (map: L.Map, all: Drawn[], chosen?: string) => {
  // Every size is read before any is written, so the page is laid out once.
  const items = all.map((drawn) => measure(map, drawn, chosen));
  const view = L.bounds([0, 0], map.getSize());
  const fixed = items.filter(({ kind }) => kind !== 'town');
  const taken: L.Bounds[] = [];
  const isTaken = (box: L.Bounds) => taken.some((each) => each.overlaps(box));

  for (const item of items.filter(({ kind }) => kind !== 'pin')) {
    const { kind, element, text, dot } = item;
    const dotsUnder = (box: L.Bounds) =>
      fixed.filter((other) => other !== item && other.dot.overlaps(box)).length;
    const faults = ({ box }: { box: L.Bounds }) =>
      dotsUnder(box) + (view.contains(dot) && !view.contains(box) ? 2 : 0);
    const [best] = sortBy(
      spotsOf(item).filter(({ room }) => !isTaken(room)),
      // Among equals, the side that leaves the neighbours most room.
      (spot) => faults(spot) + dotsUnder(spot.box.pad(0.5)) / items.length
    );
    const isCovered = isTaken(dot) || dotsUnder(dot) > 0;
    const isShown =
      best && (kind !== 'town' || (!isCovered && faults(best) === 0));
    element.classList.toggle('crowded', !isShown);
    element.classList.toggle('covered', isCovered);
    if (!isShown) continue;
    text.style.transform = `translate(${best.corner.x}px, ${best.corner.y}px)`;
    taken.push(best.box, dot);
  }
};
