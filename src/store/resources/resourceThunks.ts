import {
  addListener,
  createAction,
  removeListener,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { QueryCacheKey } from '@reduxjs/toolkit/query';
import { sortBy } from '@utils/lists';
import { reporting } from '../failures/failureThunks';
import type { RootState, Thunk } from '../state';
import type { Fetched } from './diskCache';
import { isDue } from './freshness';
import { keepReply, resourceApi, selectResource } from './resourceApi';
import {
  keyOf,
  SOURCES,
  WARNINGS_KEY,
  type ArgOf,
  type Kind,
  type ValueOf,
} from './sources';

export const cacheCleared = createAction('resources/cleared');

const { removeQueryResult } = resourceApi.internalActions;

export const forgetResource = (key: string) =>
  removeQueryResult({ queryCacheKey: key as QueryCacheKey });

/** Brings the copy on disk into memory. It makes no request. */
export const restoreResource =
  <K extends Kind>(kind: K, arg: ArgOf<K>): Thunk =>
  async (dispatch, getState, { diskCache }) => {
    const key = keyOf(kind, arg);
    const held = () => selectResource(getState(), kind, arg);
    const { patchQueryData, upsertQueryEntries } = resourceApi.util;
    // An upsert would end a fetch under way, and forget a failure.
    const put = (value: Fetched<unknown>) =>
      held().triedAt
        ? dispatch(
            patchQueryData('resource', { kind, arg }, [
              { op: 'replace', path: [], value },
            ])
          )
        : dispatch(
            upsertQueryEntries([
              { endpointName: 'resource', arg: { kind, arg }, value },
            ])
          );
    const onRead = (stored: Fetched<ValueOf<K>> | null) => {
      const { value, fetchedAt } = held();
      if (value === undefined || !fetchedAt) return stored && put(stored);
      // LHMT answered before the disk did, and its reply may yet be refused.
      if (stored) put({ ...stored, failedSince: true });
      put(dispatch(keepReply(kind, arg, { value, fetchedAt }, stored?.value)));
    };
    const isEmpty = held().value === undefined;
    if (!diskCache.isUnread(key) && (!isEmpty || held().triedAt)) return;
    const reading = diskCache.read(key, SOURCES[kind].schema, onRead);
    if (isEmpty) await reading;
  };

/**
 * Restores a resource, then fetches it if it is due or `force` is set. The
 * system's "offline" may be out of date, so some callers try `evenOffline`.
 */
export const refreshResource =
  <K extends Kind>(
    kind: K,
    arg: ArgOf<K>,
    force = false,
    evenOffline = force
  ): Thunk =>
  async (dispatch, getState) => {
    await dispatch(restoreResource(kind, arg));
    const isWanted = () => {
      const resource = selectResource(getState(), kind, arg);
      return force || isDue(kind, resource, getState().device, evenOffline);
    };
    if (!isWanted()) return;
    if (SOURCES[kind].needsStations?.(arg)) {
      await dispatch(loadResource('stations', null, evenOffline));
      // Meanwhile another caller may have fetched it, or the cache been cleared.
      if (!isWanted() || selectResource(getState(), 'stations', null).loading)
        return;
    }
    await dispatch(
      resourceApi.endpoints.resource.initiate(
        { kind, arg, evenOffline },
        { subscribe: false, forceRefetch: true }
      )
    );
  };

/** A list that something else waits for: an old copy serves while it is renewed. */
export const loadResource =
  <K extends Kind>(
    kind: K,
    arg: ArgOf<K>,
    evenOffline = false
  ): Thunk<Promise<ValueOf<K> | undefined>> =>
  async (dispatch, getState) => {
    await dispatch(restoreResource(kind, arg));
    const missing = selectResource(getState(), kind, arg).value === undefined;
    const refreshed = dispatch(
      refreshResource(kind, arg, missing, evenOffline)
    );
    if (missing) await refreshed;
    return selectResource(getState(), kind, arg).value;
  };

/** Memory holds no more of a kind than the disk does: the latest to be loaded. */
const forgetOldest =
  (kind: Kind): Thunk<void> =>
  (dispatch, getState) => {
    const { queries } = getState().resources;
    const keys = Object.keys(queries).filter((key) =>
      key.startsWith(`${kind}:`)
    );
    sortBy(keys, (key) => -(queries[key]?.startedTimeStamp ?? 0))
      .slice(SOURCES[kind].limit)
      .forEach((key) => dispatch(forgetResource(key)));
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
        state.device !== before.device || removeQueryResult.match(action),
      effect: refreshAll,
    };
    dispatch(addListener.withTypes<RootState>()(listener));
    return () => {
      dispatch(removeListener.withTypes<RootState>()(listener));
      dispatch(forgetOldest(kind));
    };
  };

/** False where the disk refused. Records and known warnings stay. */
export const clearCache =
  (): Thunk<Promise<boolean>> =>
  async (dispatch, getState, { diskCache }) => {
    const clearing = diskCache.clear(WARNINGS_KEY).then(() => true);
    const cleared = await dispatch(
      reporting('clear the cache', clearing, false)
    );
    if (!cleared) return false;
    for (const key of Object.keys(getState().resources.queries))
      if (key !== WARNINGS_KEY) dispatch(forgetResource(key));
    dispatch(cacheCleared());
    return true;
  };
