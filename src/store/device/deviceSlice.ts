import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { MINUTE } from '@config/durations';
import type { Language } from '@domain/model';

const initialState = {
  /** Moves once a minute and on resume. */
  now: 0,
  online: true,
  /** `closed`: the process runs for the background task alone. */
  phase: 'closed' as 'closed' | 'background' | 'active',
  /** When the app last came to the front or back online. */
  wokeAt: 0,
  language: 'en' as Language,
  notificationsBlocked: false,
  /** The system does not let the closed app check for warnings. */
  backgroundBlocked: false,
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    clockRead: (state, { payload: now }: PayloadAction<number>) => {
      // Nothing shown is finer than a minute.
      if (Math.floor(now / MINUTE) !== Math.floor(state.now / MINUTE))
        state.now = now;
    },
    languageRead: (state, { payload }: PayloadAction<Language>) => {
      state.language = payload;
    },
    connectivityRead: (state, { payload: online }: PayloadAction<boolean>) => {
      if (online && !state.online) state.wokeAt = state.now;
      state.online = online;
    },
    notificationAccessRead: (
      state,
      { payload }: PayloadAction<'allowed' | 'blocked'>
    ) => {
      state.notificationsBlocked = payload === 'blocked';
    },
    checksScheduled: (state, { payload }: PayloadAction<boolean>) => {
      state.backgroundBlocked = !payload;
    },
    appResumed: (state) => {
      state.phase = 'active';
      state.wokeAt = state.now;
    },
    appSuspended: (state) => {
      state.phase = 'background';
    },
  },
});

export const {
  appResumed,
  appSuspended,
  checksScheduled,
  clockRead,
  connectivityRead,
  languageRead,
  notificationAccessRead,
} = deviceSlice.actions;
