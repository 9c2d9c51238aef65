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

const initialState = {
  step: 'idle' as 'idle' | 'asking' | 'locating',
  /** How the last attempt ended; null after a fix. */
  problem: null as LocationProblem | null,
  /** The user asked for "My location" and has turned to nothing else since. */
  wanted: false,
  /** The user is choosing a first place, and a fix must not cut in. */
  choosingFirst: false,
  /** Home showed "My location" until its permission was taken away. */
  revoked: false,
};

/** The user has said what Home is to show: "My location", or another place. */
const decided = (wanted: boolean) => (state: typeof initialState) => {
  Object.assign(state, { wanted, choosingFirst: false, revoked: false });
};

export const locatingSlice = createSlice({
  name: 'locating',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(locationWanted, decided(true))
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
      .addCase(placeChosen, decided(false)),
});
