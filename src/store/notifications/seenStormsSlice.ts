import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { ToldPlace } from '@domain/warnings/news';

export const SeenStorms = v.object({
  places: v.array(ToldPlace),
  /** Checks that have notified, which keeps notifications' ids apart. */
  sent: v.number(),
});
type SeenStorms = v.InferOutput<typeof SeenStorms>;

const initialState: SeenStorms = { places: [], sent: 0 };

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
