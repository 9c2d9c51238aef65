import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { MAX_LOGGED_FAILURES } from '@config/limits';
import { LoggedFailure } from '@domain/failure';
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

const isRepeat = (a: LoggedFailure, b: LoggedFailure) =>
  a.task === b.task &&
  a.address === b.address &&
  a.status === b.status &&
  a.cause === b.cause;

export const failuresSlice = createSlice({
  name: 'failures',
  initialState,
  reducers: {
    failureLogged: (state, { payload }: PayloadAction<LoggedFailure>) => {
      // One fault that repeats must not push out all the others.
      const others = state.log.filter((each) => !isRepeat(each, payload));
      state.log = [payload, ...others].slice(0, MAX_LOGGED_FAILURES);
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
