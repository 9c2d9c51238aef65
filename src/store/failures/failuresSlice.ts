import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { MAX_LOGGED_FAILURES } from '@config/limits';
import { LoggedFailure, withFailure } from '@domain/failure';
import type { Pause } from '@network/requestGate';

export const Failures = v.object({
  /** Newest first. */
  log: v.array(LoggedFailure),
  /** By host. */
  pauses: v.record(
    v.string(),
    v.object({ from: v.number(), until: v.number() })
  ),
});

const initialState: v.InferOutput<typeof Failures> = { log: [], pauses: {} };

export const failuresSlice = createSlice({
  name: 'failures',
  initialState,
  reducers: {
    failureLogged: (state, { payload }: PayloadAction<LoggedFailure>) => {
      state.log = withFailure(state.log, payload).slice(0, MAX_LOGGED_FAILURES);
    },
    hostPaused: (
      state,
      { payload }: PayloadAction<{ host: string; pause: Pause }>
    ) => {
      state.pauses[payload.host] = payload.pause;
    },
  },
});

export const { failureLogged, hostPaused } = failuresSlice.actions;
