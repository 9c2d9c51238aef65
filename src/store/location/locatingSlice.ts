// Every state that locating can be in, and the events that move it.
import { createSlice } from '@reduxjs/toolkit';
import { placeChosen } from '../places/placesSlice';
import {
  choosingBegan,
  fixRequested,
  isRefusal,
  located,
  locatingFailed,
  locationWanted,
  permissionRequested,
  permissionUnanswered,
  revocationSeen,
  type LocationProblem,
} from './locationEvents';

interface LocatingState {
  step: 'idle' | 'asking' | 'locating';
  /** How the last attempt ended; null after a fix. */
  problem: LocationProblem | null;
  /** The user asked for "My location" and has turned to nothing else since. */
  wanted: boolean;
  /** The user is choosing a first place, and a fix must not cut in. */
  choosingFirst: boolean;
  /** Home showed "My location" until its permission was taken away. */
  revoked: boolean;
}

const initialState: LocatingState = {
  step: 'idle',
  problem: null,
  wanted: false,
  choosingFirst: false,
  revoked: false,
};

export const locatingSlice = createSlice({
  name: 'locating',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(locationWanted, (state) => {
        Object.assign(state, {
          wanted: true,
          choosingFirst: false,
          revoked: false,
        });
      })
      .addCase(permissionRequested, (state) => {
        state.step = 'asking';
      })
      .addCase(permissionUnanswered, (state) => {
        if (state.step === 'asking') state.step = 'idle';
      })
      .addCase(fixRequested, (state) => {
        state.step = 'locating';
      })
      .addCase(located, (state) => ({
        ...initialState,
        choosingFirst: state.choosingFirst,
      }))
      .addCase(locatingFailed, (state, { payload: { problem, wasShown } }) => {
        Object.assign(state, { step: 'idle', problem });
        state.revoked ||= wasShown && isRefusal(problem);
      })
      .addCase(revocationSeen, (state) => {
        state.revoked = false;
      })
      .addCase(choosingBegan, (state, { payload }) => {
        Object.assign(state, { wanted: false, choosingFirst: payload.first });
      })
      .addCase(placeChosen, (state) => {
        Object.assign(state, {
          wanted: false,
          choosingFirst: false,
          revoked: false,
        });
      }),
});
