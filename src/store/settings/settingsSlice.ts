import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

export const Settings = v.object({
  theme: v.picklist(['system', 'light', 'dark']),
  windUnit: v.picklist(['ms', 'kmh']),
  notifyWarnings: v.boolean(),
  /** Home offers notifications until they have been switched or declined. */
  notifyOffered: v.boolean(),
  /** Null follows the place that Home shows. */
  widgetPlaceCode: v.nullable(v.string()),
  pushToken: v.nullable(v.string()),
});
export type Settings = v.InferOutput<typeof Settings>;

const initialState: Settings = {
  theme: 'system',
  windUnit: 'ms',
  notifyWarnings: false,
  notifyOffered: false,
  widgetPlaceCode: null,
  pushToken: null,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (state, { payload }: PayloadAction<Partial<Settings>>) => {
      Object.assign(state, payload);
    },
  },
});

export const { settingsChanged } = settingsSlice.actions;
