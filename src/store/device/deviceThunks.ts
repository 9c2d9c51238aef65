import { CLOCK_TICK, DEVICE_PATIENCE } from '@config/limits';
import { languageFor } from '@domain/wording/language';
import { within } from '@utils/async';
import { reporting } from '../failures/failureThunks';
import { relocate } from '../location/locationThunks';
import { syncRecords } from '../records/recordThunks';
import type { Thunk } from '../state';
import {
  appResumed,
  appSuspended,
  checksScheduled,
  clockRead,
  connectivityRead,
  languageRead,
} from './deviceSlice';

const readClockAndLanguage =
  (): Thunk<void> =>
  (dispatch, _getState, { platform }) => {
    dispatch(clockRead(Date.now()));
    dispatch(languageRead(languageFor(platform.languageTag())));
  };

/** Reads again what may have changed while the app was not looking. */
export const readDevice =
  (): Thunk =>
  async (dispatch, _getState, { platform }) => {
    // At once, so that yesterday's all-clear is never drawn as today's.
    dispatch(readClockAndLanguage());
    const online = dispatch(
      reporting('read connectivity', platform.connectivity.isOnline(), true)
    );
    dispatch(connectivityRead(await within(online, DEVICE_PATIENCE, true)));
  };

/** Follows the clock, connectivity and the app's comings and goings, until stopped. */
export const watchDevice =
  (): Thunk<{ setActive(active: boolean): void; stop(): void }> =>
  (dispatch, getState, { platform }) => {
    let isActive = false;
    dispatch(readClockAndLanguage());
    const resume = async () => {
      await dispatch(readDevice());
      if (!isActive) return;
      dispatch(appResumed());
      void platform
        .scheduleChecks()
        .then((on) => dispatch(checksScheduled(on)));
      await dispatch(syncRecords());
      await dispatch(relocate());
    };
    const ticker = setInterval(() => {
      if (getState().device.phase === 'active') dispatch(clockRead(Date.now()));
    }, CLOCK_TICK);
    const stopListening = platform.connectivity.onChange((online) =>
      dispatch(connectivityRead(online))
    );
    return {
      setActive: (active) => {
        isActive = active;
        if (active) void resume();
        else dispatch(appSuspended());
      },
      stop: () => {
        isActive = false;
        clearInterval(ticker);
        stopListening();
        dispatch(appSuspended());
      },
    };
  };

export const appVersion =
  (): Thunk<string> =>
  (_dispatch, _getState, { platform }) =>
    platform.version();

export const setStatusBar =
  (light: boolean): Thunk<void> =>
  (_dispatch, _getState, { platform }) =>
    platform.setStatusBar(light);

export const loadChartEngine =
  (): Thunk =>
  (_dispatch, _getState, { platform }) =>
    platform.loadChartEngine();

export const openPrivacyPolicy =
  (): Thunk =>
  async (dispatch, _getState, { platform }) => {
    const { privacyUrl } = platform.build;
    if (privacyUrl)
      await dispatch(
        reporting('open the policy', platform.openUrl(privacyUrl), undefined)
      );
  };
