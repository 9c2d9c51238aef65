import {
  areaNameKey,
  COUNTIES,
  MUNICIPALITIES,
  municipalityNamed,
} from '../places/municipalities';
import type { UserPlace } from '../places/userPlace';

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

interface Areas {
  areas: { code: string }[];
}

/** False where it may be for a place that the app cannot tell. */
export const isPlaced = ({ areas }: Areas) =>
  areas.length > 0 && areas.every(({ code }) => KNOWN_CODES.has(code));

/** Whether an area is one of these, or lies within one. */
export const contains = ({ areas }: Areas, inner: string) =>
  areas.some(
    ({ code }) =>
      code === inner || code === COUNTY_OF.get(inner) || code === COUNTRY
  );

export const covers = (alert: Areas, { municipalities }: UserPlace) =>
  municipalities.some((own) => contains(alert, own));

export const isAtSeaBy = ({ areas }: Areas, { municipalities }: UserPlace) =>
  areas.some(({ code }) => code === SEA) &&
  municipalities.some((code) => COASTAL.includes(code));
