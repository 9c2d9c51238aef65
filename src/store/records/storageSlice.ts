import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type StorageProblem = 'unreadable' | 'newer' | 'unsaved';

const initialState = {
  problem: null as StorageProblem | null,
  /** Records that lost something, until the user has seen that. */
  damagedPlaces: false,
  damagedSettings: false,
};

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    recordsChecked: (
      state,
      { payload }: PayloadAction<typeof initialState>
    ) => {
      Object.assign(state, payload);
    },
  },
});

export const { recordsChecked } = storageSlice.actions;
