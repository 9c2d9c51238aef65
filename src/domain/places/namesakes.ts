import { bearing, compassPoint, distanceKm } from '@utils/geo';
import { fold } from '@utils/text';
import type { Place } from '../model';
import { seatOf } from './municipalities';

/** Where a place lies from its seat, if another listed one would read the same. */
export const namesakeHint = (place: Place, listed: Place[]) => {
  const hasTwin = listed.some(
    (other) =>
      other.code !== place.code &&
      other.municipality === place.municipality &&
      fold(other.name) === fold(place.name)
  );
  const seat = hasTwin ? seatOf(place) : undefined;
  return seat && seat.code !== place.code
    ? {
        seat: seat.name,
        km: distanceKm(seat, place),
        direction: compassPoint(bearing(seat, place)),
      }
    : null;
};
