import { getDistance, getGreatCircleBearing } from 'geolib';
import { sortBy } from './lists';

export interface Coordinates {
  lat: number;
  lon: number;
}

// geolib measures on the equatorial radius; the mean one is truer this far north.
const KM_PER_GEOLIB_METRE = 6371 / 6378137;

export const distanceKm = (from: Coordinates, to: Coordinates) =>
  getDistance(from, to) * KM_PER_GEOLIB_METRE;

export const bearing = (from: Coordinates, to: Coordinates) =>
  getGreatCircleBearing(from, to);

export const byDistance = <T extends Coordinates>(
  items: readonly T[],
  from: Coordinates
) =>
  sortBy(
    items.map((item) => ({ item, km: distanceKm(from, item) })),
    ({ km }) => km
  );

export const COMPASS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

export const compassPoint = (degrees: number) =>
  COMPASS[Math.round(degrees / 45) % COMPASS.length] ?? 'n';
