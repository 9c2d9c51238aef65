import { byDistance, type Coordinates } from '@utils/geo';
import { sortBy } from '@utils/lists';
import { compareLithuanian } from '@utils/text';
import type { WaterStation } from './model';

export const WATER_ORDERS = ['byDistance', 'byName'] as const;
export type WaterOrder = (typeof WATER_ORDERS)[number];

export interface WaterEntry {
  station: WaterStation;
  km: number;
  group: 'coast' | 'inland';
}

// LHMT gives no type of water, and "Jūra" alone is a river.
const COAST = ['Baltijos jūra', 'Kuršių marios'];

const byName = ({ station: a }: WaterEntry, { station: b }: WaterEntry) =>
  compareLithuanian(a.waterBody, b.waterBody) ||
  compareLithuanian(a.name, b.name);

/** The sea and lagoon come first in either order, wherever the user is. */
export const waterList = (
  stations: WaterStation[],
  from: Coordinates,
  order: WaterOrder
) => {
  const entries = byDistance(stations, from).map(
    ({ item, km }): WaterEntry => ({
      station: item,
      km,
      group: COAST.includes(item.waterBody) ? 'coast' : 'inland',
    })
  );
  if (order === 'byName') entries.sort(byName);
  return sortBy(entries, ({ group }) => Number(group === 'inland'));
};
