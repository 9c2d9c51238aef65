// The cache in memory. It shares a fetch under way and keeps data on failure.
import { createSelector } from '@reduxjs/toolkit';
import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query';
import {
  asError,
  failureOf,
  RequestFailure,
  wasAttempted,
} from '@network/failure';
import { reportFailure } from '../failures/failureThunks';
import type { AppDispatch, RootState, Thunk } from '../state';
import type { Fetched } from './diskCache';
import { isStale } from './freshness';
import { toResource, type RepeatedFailure, type Resource } from './resource';
import { keyOf, SOURCES, type ArgOf, type Kind, type ValueOf } from './sources';

interface Request {
  kind: Kind;
  arg: ArgOf<Kind>;
}

type Outcome = { data: Fetched<unknown> } | { error: RepeatedFailure };

export const resourceApi = createApi({
  reducerPath: 'resources',
  baseQuery: fakeBaseQuery<RepeatedFailure>(),
  // Nothing subscribes, and a known warning must not lapse for that.
  keepUnusedDataFor: Infinity,
  endpoints: (build) => ({
    resource: build.query<Fetched<unknown>, Request>({
      serializeQueryArgs: ({ queryArgs: { kind, arg } }) => keyOf(kind, arg),
      queryFn: ({ kind, arg }, api): Promise<Outcome> => {
        const dispatch: AppDispatch = api.dispatch;
        return dispatch(fetchResource(kind, arg));
      },
    }),
  }),
});

/** Its result stays the same object until the resource changes. */
export const resourceSelector = <K extends Kind>(kind: K, arg: ArgOf<K>) =>
  createSelector(
    resourceApi.endpoints.resource.select({ kind, arg }),
    toResource
    // One endpoint holds every kind, and the key says which this is.
  ) as (state: RootState) => Resource<ValueOf<K>>;

export const selectResource = <K extends Kind>(
  state: RootState,
  kind: K,
  arg: ArgOf<K>
) => resourceSelector(kind, arg)(state);

const stationsIn = (state: RootState) => {
  const { value, lastFailure } = selectResource(state, 'stations', null);
  if (value) return value;
  throw lastFailure ? asError(lastFailure) : new Error('No stations yet');
};

const fetchResource =
  <K extends Kind>(kind: K, arg: ArgOf<K>): Thunk<Promise<Outcome>> =>
  async (dispatch, getState, { client, summary, diskCache }) => {
    const source = SOURCES[kind];
    const before = selectResource(getState(), kind, arg);
    const report = (task: string, error: unknown) =>
      dispatch(reportFailure(task, error));
    const save = (entry: Fetched<unknown>) =>
      diskCache.write(keyOf(kind, arg), entry, kind, source.limit);
    try {
      if (!getState().device.online)
        throw new RequestFailure('offline', 'No connection');
      const value = await source.fetch(arg, {
        client,
        summary,
        report,
        previous: before.value,
        stations: () => stationsIn(getState()),
      });
      const data = { value, fetchedAt: Date.now() };
      save(data);
      return { data };
    } catch (error) {
      report(kind, error);
      const failure = failureOf(error);
      const { value, fetchedAt, lastFailure } = before;
      if (fetchedAt && !lastFailure && !isStale(kind, before, Date.now()))
        save({ value, fetchedAt, failedSince: true });
      const count = (lastFailure?.count ?? 0) + Number(wasAttempted(failure));
      return { error: { ...failure, count } };
    }
  };
