import { createSelector } from '@reduxjs/toolkit';
import {
  MY_LOCATION_CODE,
  userPlaceOf,
  type UserPlace,
} from '@domain/places/userPlace';
import { isPresent, memoizeWeakly } from '@utils/lists';
import type { RootState } from '../state';

export const selectMyLocation = createSelector(
  (state: RootState) => state.myLocation.last?.place,
  (state: RootState) => state.myLocation.last?.municipalities,
  (state: RootState) => isPresent(state.myLocation.last?.abroadKm),
  (place, municipalities = [], fromAbroad): UserPlace | null =>
    place ? { place, municipalities, fromAbroad, isMyLocation: true } : null
);

const userPlaceOfSaved = memoizeWeakly(userPlaceOf);

export const selectSavedPlaces = createSelector(
  (state: RootState) => state.places.saved,
  (saved) => saved.map(({ place }) => userPlaceOfSaved(place))
);

/** "My location" and the saved places. */
export const selectUserPlaces = createSelector(
  selectMyLocation,
  selectSavedPlaces,
  (mine, saved) => [mine, ...saved].filter(isPresent)
);

const savedPlace = (state: RootState, code: string | null) =>
  selectSavedPlaces(state).find(({ place }) => place.code === code);

/** What Home shows; null leads to Place Search. */
export const selectShownPlace = (state: RootState): UserPlace | null => {
  const mine = selectMyLocation(state);
  if (mine && state.places.followLocation) return mine;
  return (
    savedPlace(state, state.places.currentCode) ??
    selectSavedPlaces(state)[0] ??
    mine
  );
};

/** The place chosen for the widget, if it is still one of the user's. */
export const selectChosenWidgetPlace = (state: RootState) => {
  const code = state.settings.widgetPlaceCode;
  return (
    (code === MY_LOCATION_CODE
      ? selectMyLocation(state)
      : savedPlace(state, code)) ?? null
  );
};

export const selectWidgetPlace = (state: RootState) =>
  (selectChosenWidgetPlace(state) ?? selectShownPlace(state))?.place ?? null;
