import * as v from 'valibot';
import { distanceKm, type Coordinates } from '@utils/geo';
import { isPresent, memoizeWeakly, unique } from '@utils/lists';
import { isLithuanian, Place } from '../model';
import { isInLithuania, kmToBorder } from './border';
import { municipalityOf, wellPlaced } from './municipalities';

export interface Fix extends Coordinates {
  /** Radius in metres. */
  accuracy: number;
}

/** All that is kept of a fix. The coordinates themselves are not. */
export const MyLocation = v.object({
  place: Place,
  /** Codes of the municipalities whose warnings it watches. */
  municipalities: v.array(v.string()),
  /** Distance to `place`, where the fix is clearly outside Lithuania. */
  abroadKm: v.nullable(v.number()),
  locatedAt: v.number(),
});
export type MyLocation = v.InferOutput<typeof MyLocation>;

const WATCHED_PLACES = 3;

export const isUsableFix = ({ lat, lon }: Fix) =>
  Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);

const unitVector = ({ lat, lon }: Coordinates) => {
  const [phi, lambda] = [(lat * Math.PI) / 180, (lon * Math.PI) / 180];
  return {
    x: Math.cos(phi) * Math.cos(lambda),
    y: Math.cos(phi) * Math.sin(lambda),
    z: Math.sin(phi),
  };
};

const vectorsOf = memoizeWeakly((places: Place[]) =>
  places.filter(isLithuanian).map((place) => ({ place, ...unitVector(place) }))
);

/** One pass that keeps the best few: a larger dot product is a nearer place. */
export const nearestPlaces = (
  places: Place[],
  from: Coordinates,
  count = WATCHED_PLACES
) => {
  const { x, y, z } = unitVector(from);
  let best: { place: Place; closeness: number }[] = [];
  for (const vector of vectorsOf(places)) {
    const { place } = vector;
    const closeness = vector.x * x + vector.y * y + vector.z * z;
    if (
      closeness > (best[count - 1]?.closeness ?? -Infinity) &&
      wellPlaced(place) === place
    ) {
      best = [...best, { place, closeness }]
        .sort((a, b) => b.closeness - a.closeness)
        .slice(0, count);
    }
  }
  return best.map(({ place }) => place);
};

export const resolveFix = (
  fix: Fix,
  places: Place[],
  previous: Place | undefined,
  now: number
): MyLocation | null => {
  const nearest = nearestPlaces(places, fix);
  const accuracyKm = Number.isFinite(fix.accuracy) ? fix.accuracy / 1000 : 0;
  const stays = previous && distanceKm(fix, previous) <= accuracyKm;
  const place = stays ? previous : nearest[0];
  if (!place) return null;

  const abroad = !isInLithuania(fix) && kmToBorder(fix) > accuracyKm;
  return {
    place,
    municipalities: unique(
      [place, ...nearest].map((each) => municipalityOf(each)?.code)
    ).filter(isPresent),
    abroadKm: abroad ? Math.round(distanceKm(fix, place)) : null,
    locatedAt: now,
  };
};
