import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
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
      Object.assign(state, payload);
    },
  },
});

export const { deviceChanged } = deviceSlice.actions;
