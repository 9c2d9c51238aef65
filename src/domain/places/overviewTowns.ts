import neighbourTowns from '@assets/data/neighbourTowns.json';
import type { Place } from '../model';
import { SEATS } from './municipalities';

const LITHUANIAN = ['vilnius', 'klaipeda', 'panevezys'];

/** Spread over all that LHMT forecasts for: the Baltic states and east Poland. */
export const OVERVIEW_TOWNS: Place[] = [
  ...SEATS.filter(({ code }) => LITHUANIAN.includes(code)),
  ...neighbourTowns,
];
