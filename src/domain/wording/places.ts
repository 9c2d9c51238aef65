import { isLithuanian, type Place } from '../model';
import { municipalityOf } from '../places/municipalities';
import { namesakeHint } from '../places/namesakes';
import type { NearbyStation } from '../weather/stations';
import type { Formatter } from './formatter';

const countryName = (code: string, { t }: Formatter) =>
  code === 'LV' || code === 'EE' || code === 'PL'
    ? t(`countries.${code}`)
    : code;

export const placeArea = (place: Place, format: Formatter) =>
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
  const hint = namesakeHint(place, listed);
  const area = placeArea(place, format);
  if (!hint) return area;
  return `${area} · ${format.t('search.fromSeat', {
    distance: format.distance(hint.km),
    direction: format.t(`compass.to.${hint.direction}`),
    seat: hint.seat,
  })}`;
};

export const stationLabel = (
  { station, km }: NearbyStation,
  format: Formatter
) => `${station.name}, ${format.distance(km)}`;
