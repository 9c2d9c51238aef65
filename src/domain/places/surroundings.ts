// The few places around the last location, which name a fix that has not gone far.
import * as v from 'valibot';
import { distanceKm, type Coordinates } from '@utils/geo';
import { Place } from '../model';
import { nearestPlaces } from './locate';

const COUNT = 40;

/** Nearest first, from the located place itself: they say no more than it does. */
export const Surroundings = v.array(Place);

export const surroundingsOf = (place: Place, places: Place[]) =>
  // A place that stayed may have left the list since.
  nearestPlaces(places, nearestPlaces(places, place)[0] ?? place, COUNT);

/** Whether no place beyond them can be among the fix's nearest. */
export const enclose = (surroundings: Place[], fix: Coordinates) => {
  const [centre, edge] = [surroundings[0], surroundings[COUNT - 1]];
  const farthestUsed = nearestPlaces(surroundings, fix).pop();
  return Boolean(
    centre &&
    edge &&
    farthestUsed &&
    distanceKm(centre, fix) + distanceKm(fix, farthestUsed) <
      distanceKm(centre, edge)
  );
};
