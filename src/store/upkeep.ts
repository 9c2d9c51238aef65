// What goes on by itself, whichever screen is open.
import { createListenerMiddleware } from '@reduxjs/toolkit';
import { readDevice } from './device/deviceThunks';
import { reporting } from './failures/failureThunks';
import { relocate } from './location/locationThunks';
import {
  selectShownPlace,
  selectUserPlaces,
  selectWidgetPlace,
} from './places/selectors';
import { syncRecords } from './records/recordThunks';
import { resourceApi } from './resources/resourceApi';
import type { Kind } from './resources/sources';
import type { AppDispatch, RootState, Thunk } from './state';

/** Warnings, their notifications and the widget. It takes no position fix. */
export const keepUp =
  (): Thunk =>
  async (dispatch, getState, { push, updateWidget }) => {
    // Unread places would look like none, and blank the widget.
    const hasPlace = selectShownPlace(getState()) !== null;
    if (!hasPlace && getState().storage.problem) return;
    await Promise.all([
      hasPlace && dispatch(reporting('check warnings', push.poll(), null)),
      dispatch(reporting('update the widget', updateWidget(), null)),
    ]);
  };

export const keepUpInBackground =
  (): Thunk =>
  async (dispatch, _getState, { diskCache }) => {
    await Promise.all([dispatch(readDevice()), dispatch(syncRecords())]);
    await dispatch(keepUp());
    // The system may end the process as soon as this is over.
    await diskCache.written();
    await dispatch(syncRecords());
  };

const isArrivalOf = (action: unknown, ...kinds: Kind[]) =>
  resourceApi.endpoints.resource.matchFulfilled(action) &&
  kinds.includes(action.meta.arg.originalArgs.kind);

const INPUTS = [
  (state: RootState) => state.device,
  (state: RootState) => state.settings,
  selectUserPlaces,
  selectWidgetPlace,
];

export const createUpkeep = () => {
  const { middleware, startListening } = createListenerMiddleware<
    RootState,
    AppDispatch
  >();

  startListening({
    predicate: (action, state, before) =>
      state.device.phase === 'active' &&
      (INPUTS.some((select) => select(state) !== select(before)) ||
        isArrivalOf(action, 'warnings', 'forecast', 'readings') ||
        resourceApi.util.resetApiState.match(action)),
    effect: async (_, { cancelActiveListeners, delay, dispatch }) => {
      // One run for a burst of changes, and after the screen has drawn them.
      cancelActiveListeners();
      await delay(0);
      await dispatch(keepUp());
    },
  });

  startListening({
    predicate: (_, { device, storage }, before) =>
      device.now !== before.device.now && storage.problem !== null,
    effect: (_, { dispatch }) => dispatch(syncRecords()),
  });

  startListening({
    predicate: (action, { locating }) =>
      locating.problem === 'noList' && isArrivalOf(action, 'places'),
    effect: (_, { dispatch }) => dispatch(relocate()),
  });

  return middleware;
};
