import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { MINUTE } from '@config/durations';
import type { Language } from '@domain/model';

export type StorageProblem = 'unreadable' | 'newer' | 'unsaved';

export interface DeviceState {
  /** Moves once a minute and on resume. */
  now: number;
  online: boolean;
  /** False while the app is in the background. */
  active: boolean;
  language: Language;
  notificationsBlocked: boolean;
  storageProblem: StorageProblem | null;
}

const initialState: DeviceState = {
  now: 0,
  online: true,
  active: true,
  language: 'en',
  notificationsBlocked: false,
  storageProblem: null,
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    deviceChanged: (
      state,
      { payload }: PayloadAction<Partial<DeviceState>>
    ) => {
      const { now = state.now, ...rest } = payload;
      Object.assign(state, rest);
      // Nothing shown is finer than a minute, and most of the screen depends on it.
      if (Math.floor(now / MINUTE) !== Math.floor(state.now / MINUTE))
        state.now = now;
    },
  },
});

export const { deviceChanged } = deviceSlice.actions;
