import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { SeenStorm } from '@domain/warnings/news';

export const SeenStorms = v.object({ storms: v.array(SeenStorm) });

const initialState: v.InferOutput<typeof SeenStorms> = { storms: [] };

export const seenStormsSlice = createSlice({
  name: 'seenStorms',
  initialState,
  reducers: {
    stormsSeen: (state, { payload }: PayloadAction<SeenStorm[]>) => {
      // Most checks change nothing, and then nothing is written.
      if (JSON.stringify(payload) !== JSON.stringify(state.storms))
        state.storms = payload;
    },
  },
});

export const { stormsSeen } = seenStormsSlice.actions;
