import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { locationWanted } from '../location/locationEvents';
import {
  placeChosen,
  placeRemoved,
  removalUndone,
  type Removal,
} from './placesSlice';

const initialState: Removal[] = [];

/** The deletions that Undo still takes back, oldest first. */
export const removalsSlice = createSlice({
  name: 'removals',
  initialState,
  reducers: { undoExpired: () => initialState },
  extraReducers: (builder) =>
    builder
      .addCase(placeRemoved, (state, { payload }) => [...state, payload])
      .addCase(removalUndone, (state) => state.slice(0, -1))
      // Once the user has chosen what Home shows, Undo leaves that alone.
      .addMatcher(isAnyOf(placeChosen, locationWanted), (state) => {
        for (const removal of state) removal.wasCurrent = false;
      }),
});

export const { undoExpired } = removalsSlice.actions;
