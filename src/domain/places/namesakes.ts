import { bearing, compassPoint, distanceKm } from '@utils/geo';
import { fold } from '@utils/text';
import type { Place } from '../model';
import { seatOf, wellPlaced } from './municipalities';

const seenFrom = (centre: Place, place: Place) => ({
  seat: centre.name,
  km: distanceKm(centre, place),
  direction: compassPoint(bearing(centre, place)),
});

/** Where a place lies from its seat, if another listed one would read the same. */
export const namesakeHint = (place: Place, listed: Place[]) => {
  if (wellPlaced(place) !== place) return null;
  const twins = listed.filter(
    (other) =>
      other.code !== place.code &&
      other.municipality === place.municipality &&
      fold(other.name) === fold(place.name)
  );
  const seat = twins.length > 0 ? seatOf(place) : undefined;
  if (!seat || seat.code === place.code) return null;

  const hint = seenFrom(seat, place);
  // A village beside the town of its name lies the same way from the seat,
  // so it is placed from that town, which has the plainer code.
  const town = twins.find((twin) => {
    const { km, direction } = seenFrom(seat, twin);
    return (
      twin.code < place.code &&
      direction === hint.direction &&
      Math.round(km) === Math.round(hint.km)
    );
  });
  return town ? seenFrom(town, place) : hint;
};
