import { unique } from '@utils/lists';
import { fold } from '@utils/text';
import type { Place, Warning } from '../model';
import {
  areaNameKey,
  COUNTIES,
  MUNICIPALITIES,
  municipalityNamed,
  municipalityOf,
} from '../places/municipalities';

export const SEA = 'LT801';

// Klaipėda city and district, Neringa, Palanga and Šilutė.
const COASTAL = ['LT021', 'LT055', 'LT023', 'LT025', 'LT088'];

const COUNTY_BY_NAME = new Map(
  COUNTIES.map(({ code, name }) => [areaNameKey(name), code])
);

/** By name first: six municipality codes are disputed between sources. */
export const areaCode = (id: string, name: string) =>
  municipalityNamed(name)?.code ??
  COUNTY_BY_NAME.get(areaNameKey(name)) ??
  (/baltij|kursiu marios/.test(fold(name)) ? SEA : undefined) ??
  /LT\d{3}$/.exec(id)?.[0] ??
  (id || name);

export const areaName = (code: string) =>
  COUNTIES.find((county) => county.code === code)?.name ??
  MUNICIPALITIES.find((municipality) => municipality.code === code)?.shortName;

/** A place of the user's, with the municipalities whose warnings concern it. */
export interface Watch {
  place: Place;
  isMyLocation: boolean;
  municipalities: string[];
}

export const watchOf = (place: Place): Watch => {
  const municipality = municipalityOf(place);
  return {
    place,
    isMyLocation: false,
    municipalities: municipality ? [municipality.code] : [],
  };
};

/** The municipalities under a warning, with its counties spelt out. */
export const municipalitiesUnder = ({ areas }: Pick<Warning, 'areas'>) =>
  unique(
    areas.flatMap((area) =>
      MUNICIPALITIES.filter(
        ({ code, county }) => area.code === code || area.code === county
      ).map(({ code }) => code)
    )
  );

export const watchesIn = (municipalities: string[], watches: Watch[]) =>
  watches.filter((watch) =>
    watch.municipalities.some((code) => municipalities.includes(code))
  );

export const watchesUnder = (warning: Warning, watches: Watch[]) =>
  watchesIn(municipalitiesUnder(warning), watches);

export const isSeaWarningFor = (warning: Warning, watches: Watch[]) =>
  warning.areas.some(({ code }) => code === SEA) &&
  watchesIn(COASTAL, watches).length > 0;
