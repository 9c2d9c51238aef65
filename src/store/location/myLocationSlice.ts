import { createSlice } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { MyLocation } from '@domain/places/locate';
import { isRefusal, located, locatingFailed } from './locationEvents';

export const LastLocation = v.object({ last: v.nullable(MyLocation) });

const initialState: v.InferOutput<typeof LastLocation> = { last: null };

const unlessSame = <T>(fresh: T, known: T | undefined) =>
  known && JSON.stringify(known) === JSON.stringify(fresh) ? known : fresh;

export const myLocationSlice = createSlice({
  name: 'myLocation',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(located, (state, { payload: { location } }) => {
        // What has not changed stays the same object, so nothing redraws for it.
        state.last = {
          ...location,
          place: unlessSame(location.place, state.last?.place),
          municipalities: unlessSame(
            location.municipalities,
            state.last?.municipalities
          ),
        };
      })
      .addCase(locatingFailed, (state, { payload }) => {
        if (isRefusal(payload.problem)) state.last = null;
      }),
});
