import {
  combineSlices,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { buildSlice } from './device/buildSlice';
import { deviceSlice } from './device/deviceSlice';
import { failuresSlice } from './failures/failuresSlice';
import { historySlice } from './places/historySlice';
import { placesSlice } from './places/placesSlice';
import { removalsSlice } from './places/removalsSlice';
import { locatingSlice } from './location/locatingSlice';
import { myLocationSlice } from './location/myLocationSlice';
import { seenStormsSlice } from './notifications/seenStormsSlice';
import { storageSlice } from './records/storageSlice';
import { resourceApi } from './resources/resourceApi';
import type { Services } from './services';
import { settingsSlice } from './settings/settingsSlice';

export const rootReducer = combineSlices(
  buildSlice,
  deviceSlice,
  failuresSlice,
  historySlice,
  locatingSlice,
  myLocationSlice,
  placesSlice,
  removalsSlice,
  resourceApi,
  seenStormsSlice,
  settingsSlice,
  storageSlice
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type Thunk<T = Promise<void>> = ThunkAction<
  T,
  RootState,
  Services,
  UnknownAction
>;

export interface AppStore {
  dispatch: AppDispatch;
  getState(): RootState;
}
