import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type StorageProblem = 'unreadable' | 'newer' | 'unsaved';

export interface StorageState {
  problem: StorageProblem | null;
  /** Records that lost something, until the user has seen that. */
  damagedPlaces: boolean;
  damagedSettings: boolean;
}

const initialState: StorageState = {
  problem: null,
  damagedPlaces: false,
  damagedSettings: false,
};

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    recordsChecked: (state, { payload }: PayloadAction<StorageState>) => {
      Object.assign(state, payload);
    },
  },
});

export const { recordsChecked } = storageSlice.actions;
