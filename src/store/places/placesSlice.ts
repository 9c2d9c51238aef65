import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { MAX_SAVED_PLACES } from '@config/limits';
import { Place } from '@domain/model';
import {
  choosingBegan,
  isRefusal,
  located,
  locatingFailed,
  locationWanted,
} from '../location/locationEvents';

/** Holds its own copy of the place, so it outlives the provider's list. */
export const SavedPlace = v.object({
  id: v.string(),
  place: Place,
  addedAt: v.number(),
});
export type SavedPlace = v.InferOutput<typeof SavedPlace>;

export const Places = v.object({
  /** In the user's order. */
  saved: v.array(SavedPlace),
  currentCode: v.nullable(v.string()),
  /** Home shows "My location" in place of the current saved place. */
  followLocation: v.boolean(),
  /** The first-run card has been answered. */
  introduced: v.boolean(),
});
type Places = v.InferOutput<typeof Places>;

export interface Removal {
  saved: SavedPlace;
  index: number;
  wasCurrent: boolean;
}

const initialState: Places = {
  saved: [],
  currentCode: null,
  followLocation: false,
  introduced: false,
};

const indexOf = (state: Places, code: string) =>
  state.saved.findIndex(({ place }) => place.code === code);

const insert = (state: Places, saved: SavedPlace, index: number) => {
  if (
    indexOf(state, saved.place.code) < 0 &&
    state.saved.length < MAX_SAVED_PLACES
  ) {
    state.saved.splice(index, 0, saved);
  }
};

export const placesSlice = createSlice({
  name: 'places',
  initialState,
  reducers: {
    placeSaved: (state, { payload }: PayloadAction<SavedPlace>) => {
      const known = state.saved[indexOf(state, payload.place.code)];
      if (!known) insert(state, payload, state.saved.length);
      else if (payload.place.namesake) known.place = payload.place;
    },
    placeChosen: (state, { payload: code }: PayloadAction<string>) => {
      state.currentCode = code;
      state.followLocation = false;
      state.introduced = true;
    },
    placeRemoved: (state, { payload }: PayloadAction<Removal>) => {
      const { code } = payload.saved.place;
      const index = indexOf(state, code);
      state.saved = state.saved.filter(({ place }) => place.code !== code);
      if (state.currentCode === code) {
        const next = state.saved[index] ?? state.saved[index - 1];
        state.currentCode = next?.place.code ?? null;
      }
    },
    removalUndone: (state, { payload }: PayloadAction<Removal>) => {
      insert(state, payload.saved, payload.index);
      if (payload.wasCurrent) state.currentCode = payload.saved.place.code;
    },
    placeMoved: (
      state,
      { payload }: PayloadAction<{ code: string; to: number }>
    ) => {
      const from = indexOf(state, payload.code);
      const moved = from < 0 ? [] : state.saved.splice(from, 1);
      state.saved.splice(Math.max(0, payload.to), 0, ...moved);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(locationWanted, (state, { payload }) => {
        state.followLocation ||= payload.known;
      })
      .addCase(located, (state, { payload }) => {
        state.followLocation ||= payload.wanted;
        state.introduced = true;
      })
      .addCase(locatingFailed, (state, { payload }) => {
        state.followLocation &&= !isRefusal(payload.problem);
        state.introduced = true;
      })
      .addCase(choosingBegan, (state) => {
        state.introduced = true;
      }),
});

export const {
  placeChosen,
  placeMoved,
  placeRemoved,
  placeSaved,
  removalUndone,
} = placesSlice.actions;
