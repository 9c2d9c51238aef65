// What goes on by itself, whichever screen is open.
import { createListenerMiddleware } from '@reduxjs/toolkit';
import { RECORD_PATIENCE } from '@config/limits';
import { within } from '@utils/async';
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
import { cacheCleared } from './resources/resourceThunks';
import type { AppDispatch, RootState, Thunk } from './state';
import { selectWarnings } from './warnings/selectors';
import { selectWidgetWeather } from './widget/widgetUpdater';

/** Warnings, their notifications and the widget. It takes no position fix. */
export const keepUp =
  (inBackground = false): Thunk =>
  async (dispatch, getState, { push, updateWidget }) => {
    // Unread places would look like none, and blank the widget.
    const hasPlace = selectShownPlace(getState()) !== null;
    if (!hasPlace && getState().storage.problem) return;
    await Promise.all([
      hasPlace &&
        dispatch(reporting('check warnings', push.poll(inBackground), null)),
      dispatch(
        reporting('update the widget', updateWidget(inBackground), null)
      ),
    ]);
  };

export const keepUpInBackground =
  (): Thunk =>
  async (dispatch, _getState, { diskCache }) => {
    await Promise.all([dispatch(readDevice()), dispatch(syncRecords())]);
    await dispatch(keepUp(true));
    // The system may end the process as soon as this is over.
    await within(diskCache.settled(), RECORD_PATIENCE, undefined);
    await dispatch(syncRecords());
  };

const INPUTS = [
  (state: RootState) => state.device,
  (state: RootState) => state.settings,
  selectUserPlaces,
  selectWidgetPlace,
  (state: RootState) => selectWarnings(state).fetchedAt,
  (state: RootState) => selectWidgetWeather(state)?.forecast.fetchedAt,
  (state: RootState) => selectWidgetWeather(state)?.readings.fetchedAt,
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
        cacheCleared.match(action)),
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
      locating.problem === 'noList' &&
      resourceApi.endpoints.resource.matchFulfilled(action) &&
      action.meta.arg.originalArgs.kind === 'places',
    effect: (_, { dispatch }) => dispatch(relocate()),
  });

  return middleware;
};
