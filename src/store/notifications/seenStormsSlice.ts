import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { Stretch } from '@domain/warnings/told';

export const SeenStorms = v.object({
  told: v.array(Stretch),
  /** When a notification was last posted or rewritten. */
  postedAt: v.number(),
});
export type SeenStorms = v.InferOutput<typeof SeenStorms>;

const initialState: SeenStorms = { told: [], postedAt: 0 };

export const seenStormsSlice = createSlice({
  name: 'seenStorms',
  initialState,
  reducers: {
    // Most checks change nothing, and then nothing is written.
    stormsSeen: (state, { payload }: PayloadAction<SeenStorms>) =>
      JSON.stringify(payload) === JSON.stringify(state) ? state : payload,
  },
});

export const { stormsSeen } = seenStormsSlice.actions;
