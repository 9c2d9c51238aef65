import type { Place } from '../model';
import { municipalityOf, wellPlaced } from './municipalities';

/** A place of the user's, with the municipalities whose warnings concern it. */
export interface UserPlace {
  place: Place;
  isMyLocation: boolean;
  /** The user is outside Lithuania, and this is only the nearest place in it. */
  fromAbroad?: boolean;
  municipalities: string[];
}

/** What stands for "My location" among place codes, none of which has a space. */
export const MY_LOCATION_CODE = 'my location';

export const userPlaceCode = ({ place, isMyLocation }: UserPlace) =>
  isMyLocation ? MY_LOCATION_CODE : place.code;

export const userPlaceOf = (place: Place): UserPlace => {
  const municipality = municipalityOf(place);
  return {
    place: wellPlaced(place),
    isMyLocation: false,
    municipalities: municipality ? [municipality.code] : [],
  };
};
