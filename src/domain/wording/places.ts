import { isLithuanian, type Place, type Station } from '../model';
import { LITHUANIAN_NAMES } from '../places/lithuanianNames';
import { municipalityOf } from '../places/municipalities';
import { namesakeHint } from '../places/namesakes';
import type { UserPlace } from '../places/userPlace';
import type { NearbyStation } from '../weather/stations';
import type { Formatter } from './formatter';
import { genitiveOf } from './genitive';

const countryName = (code: string, { t }: Formatter) =>
  code === 'LV' || code === 'EE' || code === 'PL'
    ? t(`countries.${code}`)
    : code;

export const placeName = (
  { code, name }: Pick<Place, 'code' | 'name'>,
  { language }: Formatter
) => (language === 'lt' && LITHUANIAN_NAMES.get(code)) || name;

const placeArea = (place: Place, format: Formatter) =>
  isLithuanian(place)
    ? (municipalityOf(place)?.shortName ?? place.municipality)
    : [place.municipality, countryName(place.countryCode, format)]
        .filter((part) => part !== '' && part !== place.name)
        .join(', ');

/** A row's second line, enough to tell the place from the others listed. */
export const placeDetail = (
  place: Place,
  listed: Place[],
  format: Formatter
) => {
  const hint = place.namesake ?? namesakeHint(place, listed);
  const area = placeArea(place, format);
  if (!hint) return area;
  return `${area} · ${format.t('search.fromSeat', {
    distance: format.distance(hint.km),
    direction: format.t(`compass.to.${hint.direction}`),
    seat: format.language === 'lt' ? genitiveOf(hint.seat) : hint.seat,
  })}`;
};

/** LHMT's "AMS" and "VMS" are short for automatic weather and water gauging station. */
export const stationName = (
  { name }: Pick<Station, 'name'>,
  { t }: Formatter
) =>
  name
    .replace(/AMS$/, t('common.weatherStation'))
    .replace(/VMS$/, t('common.waterStation'));

/** Abroad, "My location" is only the nearest place in Lithuania. */
export const myLocationLabel = ({ fromAbroad }: UserPlace, { t }: Formatter) =>
  t(fromAbroad ? 'location.nearest' : 'location.mine');

export const userPlaceName = (userPlace: UserPlace, format: Formatter) =>
  userPlace.isMyLocation
    ? `${myLocationLabel(userPlace, format)} (${userPlace.place.name})`
    : placeName(userPlace.place, format);

export const stationLabel = (
  { station, km }: NearbyStation,
  format: Formatter
) =>
  `${stationName(station, format)}, ${format.distance(km).replace(' ', '\u00a0')}`;
