import type { Place } from '../model';
import {
  areaNameKey,
  COUNTIES,
  MUNICIPALITIES,
  municipalityNamed,
  municipalityOf,
  wellPlaced,
} from '../places/municipalities';
import type { Alert } from './report';

export const SEA = 'LT801';
export const COUNTRY = 'LT';

// Klaipėda city and district, Neringa, Palanga and Šilutė.
const COASTAL = ['LT021', 'LT055', 'LT023', 'LT025', 'LT088'];

const SEA_NAMES = [
  'Pietryčių Baltija, Kuršių marios',
  'South Eastern Baltic, Curonian Lagoon',
  'Pietryčių Baltija',
  'Baltijos jūra',
  'Kuršių marios',
];

const CODE_BY_NAME = new Map(
  [
    ...COUNTIES,
    ...SEA_NAMES.map((name) => ({ name, code: SEA })),
    ...['Lietuva', 'Lithuania'].map((name) => ({ name, code: COUNTRY })),
  ].map(({ code, name }) => [areaNameKey(name), code])
);
const COUNTY_OF = new Map(
  MUNICIPALITIES.map(({ code, county }) => [code, county])
);
const KNOWN_CODES = new Set([...CODE_BY_NAME.values(), ...COUNTY_OF.keys()]);

/** By name first: six municipality codes are disputed between sources. */
export const areaCode = (id: string, name: string) =>
  municipalityNamed(name)?.code ??
  CODE_BY_NAME.get(areaNameKey(name)) ??
  /LT\d{3}$/.exec(id)?.[0] ??
  (id || name);

export const areaName = (code: string) =>
  COUNTIES.find((county) => county.code === code)?.name ??
  MUNICIPALITIES.find((municipality) => municipality.code === code)?.shortName;

type Areas = Pick<Alert, 'areas'>;

/** False where it may be for a place that the app cannot tell. */
export const isPlaced = ({ areas }: Areas) =>
  areas.length > 0 && areas.every(({ code }) => KNOWN_CODES.has(code));

/** A place of the user's, with the municipalities whose warnings concern it. */
export interface Watch {
  place: Place;
  isMyLocation: boolean;
  /** The user is outside Lithuania, and this is only the nearest place in it. */
  fromAbroad?: boolean;
  municipalities: string[];
}

/** What stands for "My location" among place codes, none of which has a space. */
export const MY_LOCATION_CODE = 'my location';

export const watchCode = ({ place, isMyLocation }: Watch) =>
  isMyLocation ? MY_LOCATION_CODE : place.code;

export const watchOf = (place: Place): Watch => {
  const municipality = municipalityOf(place);
  return {
    place: wellPlaced(place),
    isMyLocation: false,
    municipalities: municipality ? [municipality.code] : [],
  };
};

export const covers = ({ areas }: Areas, { municipalities }: Watch) =>
  municipalities.some((own) =>
    areas.some(
      ({ code }) =>
        code === own || code === COUNTY_OF.get(own) || code === COUNTRY
    )
  );

export const isAtSeaBy = ({ areas }: Areas, { municipalities }: Watch) =>
  areas.some(({ code }) => code === SEA) &&
  municipalities.some((code) => COASTAL.includes(code));
