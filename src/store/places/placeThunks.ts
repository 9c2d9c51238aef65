import { v4 as uuid } from 'uuid';
import { MAX_SAVED_PLACES } from '@config/limits';
import type { Place } from '@domain/model';
import { namesakeHint } from '@domain/places/namesakes';
import { selectResource } from '../resources/resourceApi';
import type { Thunk } from '../state';
import { searched } from './historySlice';
import {
  placeChosen,
  placeRemoved,
  placeSaved,
  removalUndone,
} from './placesSlice';

/** Saves and opens a place picked in Place Search. */
export const pickPlace =
  (picked: Place, query: string): Thunk<'saved' | 'duplicate' | 'full'> =>
  (dispatch, getState) => {
    const { saved } = getState().places;
    const duplicate = saved.some((each) => each.place.code === picked.code);
    if (!duplicate && saved.length >= MAX_SAVED_PLACES) return 'full';

    // It is told from its namesakes now, while the whole list is at hand.
    const namesake = namesakeHint(
      picked,
      selectResource(getState(), 'places', null).value ?? []
    );
    const place = namesake ? { ...picked, namesake } : picked;
    const now = Date.now();
    dispatch(placeSaved({ id: uuid(), place, addedAt: now }));
    dispatch(placeChosen(place.code));
    dispatch(searched({ id: uuid(), query: query.trim(), place, at: now }));
    return duplicate ? 'duplicate' : 'saved';
  };

/** Gives all the places that Undo would now bring back. */
export const removePlace =
  (code: string): Thunk<Place[]> =>
  (dispatch, getState) => {
    const { places } = getState();
    const index = places.saved.findIndex(({ place }) => place.code === code);
    const saved = places.saved[index];
    if (saved)
      dispatch(
        placeRemoved({ saved, index, wasCurrent: places.currentCode === code })
      );
    return getState().removals.map((removal) => removal.saved.place);
  };

/** False where the list has filled up in the meantime. */
export const undoRemovals = (): Thunk<boolean> => (dispatch, getState) =>
  [...getState().removals].reverse().every((removal) => {
    const hasRoom = getState().places.saved.length < MAX_SAVED_PLACES;
    if (hasRoom) dispatch(removalUndone(removal));
    return hasRoom;
  });
