import type { Place } from '@domain/model';
import { resolveFix, type Fix, type MyLocation } from '@domain/places/locate';
import {
  enclose,
  Surroundings,
  surroundingsOf,
} from '@domain/places/surroundings';
import { isOlderThan } from '@utils/clock';
import { loadResource } from '../resources/resourceThunks';
import { SOURCES } from '../resources/sources';
import type { Thunk } from '../state';

const KIND = 'surroundings';
const KEY = `${KIND}:last`;

/** Null without a place list. The whole list is read only once the user has moved. */
export const nameFix =
  (fix: Fix): Thunk<Promise<MyLocation | null>> =>
  async (dispatch, getState, { diskCache }) => {
    const among = (places: Place[]) =>
      resolveFix(fix, places, getState().myLocation.last?.place, Date.now());

    const known = await diskCache.read(KEY, Surroundings);
    if (
      known &&
      !isOlderThan(known.fetchedAt, SOURCES.places.maxAge, Date.now()) &&
      enclose(known.value, fix)
    )
      return among(known.value);

    const places = await dispatch(loadResource('places', null));
    const location = places && among(places);
    if (!location) return null;
    const value = surroundingsOf(location.place, places);
    diskCache.write(KEY, { value, fetchedAt: Date.now() }, KIND, 1);
    return location;
  };
