import { createSelector } from '@reduxjs/toolkit';
import { MY_LOCATION_CODE, watchOf, type Watch } from '@domain/warnings/areas';
import { isPresent, memoizeWeakly } from '@utils/lists';
import type { RootState } from '../state';

export const selectMyLocationWatch = createSelector(
  (state: RootState) => state.myLocation.last?.place,
  (state: RootState) => state.myLocation.last?.municipalities,
  (state: RootState) => isPresent(state.myLocation.last?.abroadKm),
  (place, municipalities = [], fromAbroad): Watch | null =>
    place ? { place, municipalities, fromAbroad, isMyLocation: true } : null
);

const watchOfSaved = memoizeWeakly(watchOf);

export const selectSavedWatches = createSelector(
  (state: RootState) => state.places.saved,
  (saved) => saved.map(({ place }) => watchOfSaved(place))
);

/** "My location" and the saved places. */
export const selectWatches = createSelector(
  selectMyLocationWatch,
  selectSavedWatches,
  (mine, saved) => [mine, ...saved].filter(isPresent)
);

const savedWatch = (state: RootState, code: string | null) =>
  selectSavedWatches(state).find(({ place }) => place.code === code);

/** What Home shows; null leads to Place Search. */
export const selectShownWatch = (state: RootState): Watch | null => {
  const mine = selectMyLocationWatch(state);
  if (mine && state.places.followLocation) return mine;
  return (
    savedWatch(state, state.places.currentCode) ??
    selectSavedWatches(state)[0] ??
    mine
  );
};

/** The place chosen for the widget, if it is still one of the user's. */
export const selectChosenWidgetWatch = (state: RootState) => {
  const code = state.settings.widgetPlaceCode;
  return (
    (code === MY_LOCATION_CODE
      ? selectMyLocationWatch(state)
      : savedWatch(state, code)) ?? null
  );
};

export const selectWidgetPlace = (state: RootState) =>
  (selectChosenWidgetWatch(state) ?? selectShownWatch(state))?.place ?? null;
