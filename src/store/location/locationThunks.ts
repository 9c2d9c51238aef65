import { FIX_TIMEOUT, PROMPT_PATIENCE } from '@config/limits';
import { isUsableFix } from '@domain/places/locate';
import { within } from '@utils/async';
import { reporting } from '../failures/failureThunks';
import { selectShownPlace } from '../places/selectors';
import { loadResource } from '../resources/resourceThunks';
import type { Thunk } from '../state';
import {
  fixRequested,
  located,
  locatingFailed,
  locationWanted,
  permissionRequested,
  permissionUnanswered,
  type LocationProblem,
} from './locationEvents';
import { nameFix } from './namingThunks';

const fail =
  (problem: LocationProblem): Thunk<void> =>
  (dispatch, getState) => {
    const wasShown = selectShownPlace(getState())?.isMyLocation === true;
    dispatch(locatingFailed({ problem, wasShown }));
  };

const takeFix =
  (): Thunk =>
  async (dispatch, getState, { platform }) => {
    dispatch(fixRequested());
    const attempt = dispatch(
      reporting('locate', platform.location.fix(), 'noFix')
    );
    // A first fix needs the list, which may take as long to come.
    if (!getState().myLocation.last)
      void dispatch(loadResource('places', null));
    const fix = await within(attempt, FIX_TIMEOUT, 'noFix');
    if (typeof fix === 'string') return dispatch(fail(fix));
    if (!isUsableFix(fix)) return dispatch(fail('noFix'));

    const location = await dispatch(nameFix(fix));
    if (!location) return dispatch(fail('noList'));
    dispatch(located({ location, wanted: getState().locating.wanted }));
  };

/** At start, on resume and on pull. It never prompts. */
export const relocate =
  (): Thunk =>
  async (dispatch, getState, { platform }) => {
    const isBusy = () => getState().locating.step === 'locating';
    const { places, locating } = getState();
    if (isBusy() || !(places.introduced || locating.wanted)) return;
    const access = await dispatch(
      reporting('check location', platform.location.access(), null)
    );
    if (access === null || isBusy()) return;
    if (access === 'granted') return dispatch(takeFix());

    const { step, problem } = getState().locating;
    // Android reads a blocked permission as merely denied until it is asked for.
    const known =
      access === 'denied' && problem === 'blocked' ? problem : access;
    if (step === 'idle') dispatch(fail(known));
  };

export const openLocationSettings =
  (reason: 'blocked' | 'off'): Thunk =>
  async (dispatch, _getState, { platform: { location } }) => {
    if (location.openSettings)
      await dispatch(
        reporting('open settings', location.openSettings(reason), null)
      );
  };

/** The user's tap on "Use my location". */
export const followMyLocation =
  (): Thunk =>
  async (dispatch, getState, { platform }) => {
    dispatch(locationWanted({ known: getState().myLocation.last !== null }));
    if (getState().locating.step === 'locating') return;

    dispatch(permissionRequested());
    // A prompt may never answer; if it answers late, that still counts.
    const timer = setTimeout(
      () => dispatch(permissionUnanswered()),
      PROMPT_PATIENCE
    );
    const access = await dispatch(
      reporting('allow location', platform.location.requestAccess(), 'denied')
    );
    clearTimeout(timer);
    // Closing the prompt resumes the app, which may have begun to locate already.
    if (getState().locating.step === 'locating') return;
    if (access === 'granted') return dispatch(takeFix());

    // Whoever has only just said no is not sent on to system settings.
    const wasBlocked = getState().locating.problem === 'blocked';
    dispatch(fail(access));
    if (access === 'blocked' && wasBlocked) {
      await dispatch(openLocationSettings('blocked'));
    }
  };

/** The same from a list. True where "My location" is then what Home shows. */
export const chooseMyLocation =
  (): Thunk<Promise<boolean>> => async (dispatch, getState) => {
    const attempt = dispatch(followMyLocation());
    // A known place opens at once, and is corrected when the fix comes.
    if (!getState().myLocation.last) await attempt;
    return getState().places.followLocation;
  };
