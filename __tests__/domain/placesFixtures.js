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

/** Resorts, and the small places that a town's name is easily taken for. */
export const LOOKALIKES = [
  village(
    'palanga-sventoji',
    'Palanga (Šventoji)',
    'Palangos miesto',
    56,
    21.1
  ),
  village('neringa-juodkrante', 'Neringa (Juodkrantė)', 'Neringos', 55.5, 21.1),
  village('kaunas-sanciai', 'Kaunas (Šančiai)', 'Kauno miesto', 54.87, 23.94),
  village('kaunas-eiguliai', 'Kaunas (Eiguliai)', 'Kauno miesto', 54.9, 23.9),
  village('sauliai', 'Šauliai', 'Zarasų rajono', 55.7, 26),
  village('sventa', 'Šventa', 'Švenčionių rajono', 55.1, 26.1),
  village('kretingsodis', 'Kretingsodis', 'Kretingos rajono', 55.9, 21.2),
  village('senieji-trakai', 'Senieji Trakai', 'Trakų rajono', 54.6, 25),
];

export const realPlaces = () =>
  mapPlaces(readShared('lhmt/captures/places.json'));
