import traitTable from '@assets/data/stationTraits.json';
import { STATION_RANGE_KM } from '@config/limits';
import { byDistance } from '@utils/geo';
import { sortBy } from '@utils/lists';
import { isLithuanian, type Place, type Station } from '../model';

/** What only some stations measure; all of them measure temperature. */
export const EXTRAS = ['wind', 'pressure', 'condition'] as const;
export type Extra = (typeof EXTRAS)[number];

export interface NearbyStation {
  station: Station;
  km: number;
}

const TRAITS = new Map(traitTable.map((traits) => [traits.code, traits]));

export const measures = (station: Station, extra: Extra) =>
  TRAITS.get(station.code)?.[extra] ?? false;

const nearestFirst = (place: Place, stations: Station[]): NearbyStation[] =>
  isLithuanian(place)
    ? byDistance(stations, place).map(({ item, km }) => ({ station: item, km }))
    : [];

export const stationsInRange = (place: Place, stations: Station[]) =>
  nearestFirst(place, stations).filter(({ km }) => km <= STATION_RANGE_KM);

/** The nearest of the stations that measure the most of what is missing. */
export const bestSupplier = (candidates: NearbyStation[], missing: Extra[]) => {
  const supplies = ({ station }: NearbyStation) =>
    missing.filter((extra) => measures(station, extra)).length;
  return sortBy(
    candidates.filter((candidate) => supplies(candidate) > 0),
    (candidate) => -supplies(candidate)
  )[0];
};

export const longRecordStation = (place: Place, stations: Station[]) =>
  nearestFirst(place, stations).find(
    ({ station }) =>
      TRAITS.get(station.code)?.tenYears && measures(station, 'wind')
  ) ?? null;
