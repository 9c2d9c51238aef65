import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { MyLocation } from '@domain/places/locate';

export const LastLocation = v.object({ last: v.nullable(MyLocation) });

const initialState: v.InferOutput<typeof LastLocation> = { last: null };

export const myLocationSlice = createSlice({
  name: 'myLocation',
  initialState,
  reducers: {
    located: (state, { payload }: PayloadAction<MyLocation>) => {
      // The same place stays the same object, so nothing reloads for it.
      const same = state.last?.place.code === payload.place.code;
      state.last = {
        ...payload,
        place: (same && state.last?.place) || payload.place,
      };
    },
    locationForgotten: (state) => {
      state.last = null;
    },
  },
});

export const { located, locationForgotten } = myLocationSlice.actions;
