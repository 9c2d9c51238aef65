import { mapPlaces } from '@network/lhmt/listMappers';
import { createFakeLhmt } from '../support/fakeLhmt';
import { readShared } from '../support/shared';

export const village = (code, name, municipality, lat, lon) => ({
  code,
  name,
  municipality: `${municipality} savivaldybė`,
  countryCode: 'LT',
  lat,
  lon,
});

/** The seats, some foreign towns, a few districts and villages. */
export const fakePlaces = () => mapPlaces(createFakeLhmt().places);

export const realPlaces = () =>
  mapPlaces(readShared('lhmt/captures/places.json'));
