import { v4 as uuid } from 'uuid';
import { MAX_SAVED_PLACES } from '@config/limits';
import type { Place } from '@domain/model';
import type { Thunk } from '../state';
import { searched } from './historySlice';
import {
  placeChosen,
  placeRemoved,
  placeSaved,
  removalUndone,
  type Removal,
} from './placesSlice';

/** Saves and opens a place picked in Place Search. */
export const pickPlace =
  (place: Place, query: string): Thunk<'saved' | 'duplicate' | 'full'> =>
  (dispatch, getState) => {
    const { saved } = getState().places;
    const duplicate = saved.some((each) => each.place.code === place.code);
    if (!duplicate && saved.length >= MAX_SAVED_PLACES) return 'full';

    const now = Date.now();
    dispatch(placeSaved({ id: uuid(), place, addedAt: now }));
    dispatch(placeChosen(place.code));
    dispatch(searched({ id: uuid(), query: query.trim(), place, at: now }));
    return duplicate ? 'duplicate' : 'saved';
  };

/** Gives what `undoRemoval` needs. */
export const removePlace =
  (saved: Removal['saved']): Thunk<Removal> =>
  (dispatch, getState) => {
    const { places } = getState();
    dispatch(placeRemoved(saved.place.code));
    return {
      saved,
      index: places.saved.findIndex(({ id }) => id === saved.id),
      wasCurrent: places.currentCode === saved.place.code,
    };
  };

/** False where the list has filled up in the meantime. */
export const undoRemoval =
  (removal: Removal): Thunk<boolean> =>
  (dispatch, getState) => {
    const hasRoom = getState().places.saved.length < MAX_SAVED_PLACES;
    if (hasRoom) dispatch(removalUndone(removal));
    return hasRoom;
  };
