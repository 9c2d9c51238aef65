import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { MAX_HISTORY_ITEMS } from '@config/limits';
import { Place } from '@domain/model';

const HistoryItem = v.object({
  id: v.string(),
  query: v.string(),
  place: Place,
  at: v.number(),
});
type HistoryItem = v.InferOutput<typeof HistoryItem>;

/** Newest first. */
export const History = v.object({ items: v.array(HistoryItem) });

const initialState: v.InferOutput<typeof History> = { items: [] };

export const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: {
    searched: (state, { payload }: PayloadAction<HistoryItem>) => {
      const others = state.items.filter(
        ({ place }) => place.code !== payload.place.code
      );
      state.items = [payload, ...others].slice(0, MAX_HISTORY_ITEMS);
    },
    historyCleared: () => ({ items: [] }),
  },
});

export const { historyCleared, searched } = historySlice.actions;
