import { FIX_TIMEOUT } from '@config/limits';
import { isUsableFix, resolveFix } from '@domain/places/locate';
import { within } from '@utils/async';
import { introduced, locationFollowed } from '../places/placesSlice';
import { loadResource } from '../resources/resourceThunks';
import type { Thunk } from '../state';
import { locatingChanged, type LocationProblem } from './locatingSlice';
import { located, locationForgotten } from './myLocationSlice';

const finish =
  (problem: LocationProblem | null): Thunk<void> =>
  (dispatch) => {
    if (problem === 'denied' || problem === 'blocked') {
      dispatch(locationForgotten());
      dispatch(locationFollowed(false));
    }
    dispatch(locatingChanged({ step: 'idle', problem }));
    dispatch(introduced());
  };

const takeFix =
  (): Thunk =>
  async (dispatch, getState, { platform }) => {
    dispatch(locatingChanged({ step: 'locating' }));
    const attempt = platform.location.fix().catch(() => 'noFix' as const);
    const list = dispatch(loadResource('places', null));
    const fix = await within(attempt, FIX_TIMEOUT, 'noFix');
    if (typeof fix === 'string') return dispatch(finish(fix));
    if (!isUsableFix(fix)) return dispatch(finish('noFix'));

    const places = await list;
    const previous = getState().myLocation.last?.place;
    const mine = places && resolveFix(fix, places, previous, Date.now());
    if (!mine) return dispatch(finish('noList'));

    dispatch(located(mine));
    if (getState().locating.wanted) dispatch(locationFollowed(true));
    dispatch(locatingChanged({ wanted: false }));
    dispatch(finish(null));
  };

/** At start, on resume and on pull. It never prompts. */
export const relocate =
  (): Thunk =>
  async (dispatch, getState, { platform }) => {
    const isBusy = () => getState().locating.step === 'locating';
    if (isBusy() || !getState().places.introduced) return;
    const access = await platform.location.access().catch(() => null);
    if (access === null || isBusy()) return;
    if (access === 'granted') return dispatch(takeFix());

    const { step, problem } = getState().locating;
    // Android reads a blocked permission as merely denied until it is asked for.
    const known =
      access === 'denied' && problem === 'blocked' ? problem : access;
    if (step === 'idle') dispatch(finish(known));
  };

export const openLocationSettings =
  (reason: 'blocked' | 'off'): Thunk =>
  async (_dispatch, _getState, { platform }) => {
    await platform.location.openSettings?.(reason).catch(() => {});
  };

/** The user's tap on "Use my location". */
export const followMyLocation =
  (): Thunk =>
  async (dispatch, getState, { platform }) => {
    dispatch(locatingChanged({ wanted: true }));
    if (getState().myLocation.last) dispatch(locationFollowed(true));
    if (getState().locating.step === 'locating') return;

    dispatch(locatingChanged({ step: 'asking' }));
    const access = await platform.location
      .requestAccess()
      .catch(() => 'denied' as const);
    // Closing the prompt resumes the app, which may have begun to locate already.
    if (getState().locating.step === 'locating') return;
    if (access === 'granted') return dispatch(takeFix());

    // Whoever has only just said no is not sent on to system settings.
    const wasBlocked = getState().locating.problem === 'blocked';
    dispatch(finish(access));
    if (access === 'blocked' && wasBlocked) {
      await dispatch(openLocationSettings('blocked'));
    }
  };
