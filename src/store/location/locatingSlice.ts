import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { placeChosen } from '../places/placesSlice';

export type LocationProblem =
  /** Refused, but the system would ask again. */
  | 'denied'
  /** Refused for good: only system settings can change it. */
  | 'blocked'
  /** Location is switched off on the device. */
  | 'off'
  /** No usable position within the time limit. */
  | 'noFix'
  /** There is a position, but no place list to name it from. */
  | 'noList';

interface LocatingState {
  step: 'idle' | 'asking' | 'locating';
  /** How the last attempt ended; null after a fix. */
  problem: LocationProblem | null;
  /** The user asked for "My location" and has chosen no place since. */
  wanted: boolean;
}

const initialState: LocatingState = {
  step: 'idle',
  problem: null,
  wanted: false,
};

export const locatingSlice = createSlice({
  name: 'locating',
  initialState,
  reducers: {
    locatingChanged: (
      state,
      { payload }: PayloadAction<Partial<LocatingState>>
    ) => {
      Object.assign(state, payload);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(placeChosen, (state) => {
      state.wanted = false;
    });
  },
});

export const { locatingChanged } = locatingSlice.actions;
