import {
  addListener,
  removeListener,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { CACHE_PATIENCE } from '@config/limits';
import { within } from '@utils/async';
import { reporting } from '../failures/failureThunks';
import type { RootState, Thunk } from '../state';
import { isDue } from './freshness';
import { resourceApi, resourceSelector, selectResource } from './resourceApi';
import { keyOf, SOURCES, type ArgOf, type Kind, type ValueOf } from './sources';

/** Brings the copy on disk into memory. It makes no request. */
export const restoreResource =
  <K extends Kind>(kind: K, arg: ArgOf<K>): Thunk =>
  async (dispatch, getState, { diskCache }) => {
    const select = resourceSelector(kind, arg);
    const isEmpty = () => {
      const { value, fetching } = select(getState());
      return value === undefined && !fetching;
    };
    if (!isEmpty() || select(getState()).lastFailure) return;
    const restore = async () => {
      const value = await diskCache.read(
        keyOf(kind, arg),
        SOURCES[kind].schema
      );
      if (!value || !isEmpty()) return;
      dispatch(
        resourceApi.util.upsertQueryEntries([
          { endpointName: 'resource', arg: { kind, arg }, value },
        ])
      );
    };
    // A read that hangs holds up neither the screen nor the request.
    await within(restore(), CACHE_PATIENCE, undefined);
  };

/** Restores a resource, then fetches it if it is due or `force` is set. */
export const refreshResource =
  <K extends Kind>(kind: K, arg: ArgOf<K>, force = false): Thunk =>
  async (dispatch, getState) => {
    await dispatch(restoreResource(kind, arg));
    const isWanted = () =>
      force ||
      isDue(kind, selectResource(getState(), kind, arg), getState().device);
    if (!isWanted()) return;
    if (SOURCES[kind].needsStations?.(arg)) {
      await dispatch(loadResource('stations', null));
      // Meanwhile another caller may have fetched it, or the cache been cleared.
      if (!isWanted() || selectResource(getState(), 'stations', null).loading)
        return;
    }
    await dispatch(
      resourceApi.endpoints.resource.initiate(
        { kind, arg },
        { subscribe: false, forceRefetch: true }
      )
    );
  };

/** A list that something else waits for: an old copy serves while it is renewed. */
export const loadResource =
  <K extends Kind>(
    kind: K,
    arg: ArgOf<K>
  ): Thunk<Promise<ValueOf<K> | undefined>> =>
  async (dispatch, getState) => {
    await dispatch(restoreResource(kind, arg));
    const missing = selectResource(getState(), kind, arg).value === undefined;
    const refreshed = dispatch(refreshResource(kind, arg, missing));
    if (missing) await refreshed;
    return selectResource(getState(), kind, arg).value;
  };

/** Keeps resources within their age while the app is in front, until stopped. */
export const keepFresh =
  <K extends Kind>(kind: K, args: ArgOf<K>[]): Thunk<() => void> =>
  (dispatch, getState) => {
    const refreshAll = () => {
      const isActive = getState().device.phase === 'active';
      for (const arg of args)
        void dispatch(
          (isActive ? refreshResource : restoreResource)(kind, arg)
        );
    };
    refreshAll();
    const listener = {
      predicate: (action: UnknownAction, state: RootState, before: RootState) =>
        state.device !== before.device ||
        resourceApi.util.resetApiState.match(action),
      effect: refreshAll,
    };
    dispatch(addListener.withTypes<RootState>()(listener));
    return () => dispatch(removeListener.withTypes<RootState>()(listener));
  };

/** False where the disk refused. Places, settings and what was notified stay. */
export const clearCache =
  (): Thunk<Promise<boolean>> =>
  async (dispatch, _getState, { diskCache }) => {
    const clearing = diskCache.clear().then(() => true);
    const cleared = await dispatch(
      reporting('clear the cache', clearing, false)
    );
    if (cleared) dispatch(resourceApi.util.resetApiState());
    return cleared;
  };
