import { RETRY_PAUSE } from '@config/limits';
import { RequestFailure } from '@network/failure';
import { isOlderThan } from '@utils/clock';
import type { RootState, Thunk } from '../state';
import { resourceApi } from './resourceApi';
import { selectEntry, selectResource } from './selectors';
import { keyOf, SOURCES, type ArgOf, type Kind, type ValueOf } from './sources';

/** Brings the copy on disk into memory. It makes no request. */
export const restoreResource =
  <K extends Kind>(kind: K, arg: ArgOf<K>): Thunk =>
  async (dispatch, getState, { diskCache }) => {
    const key = keyOf(kind, arg);
    if (selectEntry(getState(), key)) return;
    const stored = await diskCache.read(key, SOURCES[kind].schema);
    if (stored && !selectEntry(getState(), key)) {
      dispatch(
        resourceApi.util.upsertQueryEntries([
          { endpointName: 'resource', arg: { key }, value: stored },
        ])
      );
    }
  };

const isDue = <K extends Kind>(state: RootState, kind: K, arg: ArgOf<K>) => {
  const { value, fetchedAt, failure, fetching } = selectResource(
    state,
    kind,
    arg
  );
  const source = SOURCES[kind];
  const maxAge = (value === null && source.maxAgeOfNull) || source.maxAge;
  if (fetching) return true;
  if (failure === 'offline') return state.device.online;
  if (failure) {
    const triedAt = selectEntry(state, keyOf(kind, arg))?.startedTimeStamp ?? 0;
    return isOlderThan(triedAt, RETRY_PAUSE, Date.now());
  }
  return (
    fetchedAt === undefined ||
    (maxAge < Infinity && isOlderThan(fetchedAt, maxAge, Date.now()))
  );
};

/** Restores a resource, then fetches it if it is due or `force` is set. */
export const refreshResource =
  <K extends Kind>(kind: K, arg: ArgOf<K>, force = false): Thunk =>
  async (dispatch, getState, { client, summary, diskCache }) => {
    await dispatch(restoreResource(kind, arg));
    if (!force && !isDue(getState(), kind, arg)) return;

    const key = keyOf(kind, arg);
    const source = SOURCES[kind];
    const loadStations = async () => {
      const stations = await dispatch(loadResource('stations', null));
      if (stations) return stations;
      throw new RequestFailure(
        selectResource(getState(), 'stations', null).failure ?? 'unavailable'
      );
    };
    const fetch = async () => {
      if (!getState().device.online) throw new RequestFailure('offline');
      const previous = selectResource(getState(), kind, arg).value;
      const value = await source.fetch(arg, {
        client,
        summary,
        previous,
        loadStations,
      });
      const entry = { value, fetchedAt: Date.now() };
      await diskCache.write(key, entry, kind, source.limit);
      return entry;
    };
    await dispatch(
      resourceApi.endpoints.resource.initiate(
        { key, fetch },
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

/** False where the disk refused. Places, settings and seen warnings stay. */
export const clearCache =
  (): Thunk<Promise<boolean>> =>
  async (dispatch, _getState, { diskCache }) => {
    try {
      await diskCache.clear();
    } catch {
      return false;
    }
    dispatch(resourceApi.util.resetApiState());
    return true;
  };
