import countyTable from '@assets/data/counties.json';
import municipalityTable from '@assets/data/municipalities.json';
import seatTable from '@assets/data/seats.json';
import { distanceKm } from '@utils/geo';
import { memoizeWeakly } from '@utils/lists';
import { foldedWords } from '@utils/text';
import { isLithuanian, type Place } from '../model';

export const COUNTIES = countyTable;
export const MUNICIPALITIES = municipalityTable;

/** The 55 seats of the 60 municipalities, roughly largest first. */
export const SEATS: Place[] = seatTable.map((seat) => ({
  ...seat,
  countryCode: 'LT',
}));

const ABBREVIATIONS = new Map([
  ['miesto', 'm'],
  ['rajono', 'r'],
  ['raj', 'r'],
  ['savivaldybe', 'sav'],
  ['apskritis', 'apskr'],
]);

/** The same for "Kauno m. sav." and "Kauno miesto savivaldybė". */
export const areaNameKey = (name: string) =>
  foldedWords(name)
    .map((word) => ABBREVIATIONS.get(word) ?? word)
    .join(' ');

const BY_NAME = new Map(MUNICIPALITIES.map((each) => [each.name, each]));

// Folded only when a name is first met that is not LHMT's usual one.
const byKey = memoizeWeakly(
  (municipalities: typeof MUNICIPALITIES) =>
    new Map(
      municipalities.flatMap((each) =>
        [each.name, each.shortName].map(
          (name) => [areaNameKey(name), each] as const
        )
      )
    )
);

export const municipalityNamed = (name: string) =>
  BY_NAME.get(name) ?? byKey(MUNICIPALITIES).get(areaNameKey(name));

export const municipalityOf = (place: Place) =>
  isLithuanian(place) ? municipalityNamed(place.municipality) : undefined;

const SEAT_BY_CODE = new Map(SEATS.map((seat) => [seat.code, seat]));

export const isSeat = ({ code }: Place) => SEAT_BY_CODE.has(code);

export const seatOf = (place: Place) =>
  SEAT_BY_CODE.get(municipalityOf(place)?.seat ?? '');

// No real place lies more than 47 km from its seat.
const MISPLACED_BEYOND_KM = 70;

/** The place, at its seat's position if its own coordinates cannot be right. */
export const wellPlaced = memoizeWeakly((place: Place): Place => {
  const seat = seatOf(place);
  return seat && distanceKm(seat, place) > MISPLACED_BEYOND_KM
    ? { ...place, lat: seat.lat, lon: seat.lon }
    : place;
});
