// The cache in memory. It shares a fetch under way and keeps data on failure.
import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query';
import type { Failure } from '@domain/failure';
import { asError, failureOf, wasAttempted } from '@network/failure';
import { memoizeWeakly } from '@utils/lists';
import { reportFailure } from '../failures/failureThunks';
import type { AppDispatch, RootState, Thunk } from '../state';
import type { Fetched } from './diskCache';
import { toResource, type RepeatedFailure, type Resource } from './resource';
import { keyOf, SOURCES, type ArgOf, type Kind, type ValueOf } from './sources';

interface Request {
  kind: Kind;
  arg: ArgOf<Kind>;
  evenOffline?: boolean;
}

const OFFLINE: Failure = { kind: 'offline', cause: 'No connection' };

type Outcome = { data: Fetched<unknown> } | { error: RepeatedFailure };

export const resourceApi = createApi({
  reducerPath: 'resources',
  baseQuery: fakeBaseQuery<RepeatedFailure>(),
  // Nothing subscribes, and a known warning must not lapse for that.
  keepUnusedDataFor: Infinity,
  endpoints: (build) => ({
    resource: build.query<Fetched<unknown>, Request>({
      serializeQueryArgs: ({ queryArgs: { kind, arg } }) => keyOf(kind, arg),
      queryFn: ({ kind, arg, evenOffline = false }, api): Promise<Outcome> => {
        const dispatch: AppDispatch = api.dispatch;
        return dispatch(fetchResource(kind, arg, evenOffline));
      },
    }),
  }),
});

const NOT_ASKED = {};
const resourceOf = memoizeWeakly(toResource);

/** Its result stays the same object until the resource changes. */
export const resourceSelector = <K extends Kind>(kind: K, arg: ArgOf<K>) => {
  const key = keyOf(kind, arg);
  // One endpoint holds every kind, and the key says which this is.
  return ({ resources }: RootState) =>
    resourceOf(resources.queries[key] ?? NOT_ASKED) as Resource<ValueOf<K>>;
};

export const selectResource = <K extends Kind>(
  state: RootState,
  kind: K,
  arg: ArgOf<K>
) => resourceSelector(kind, arg)(state);

/** Joins a reply to what is known, and saves that. It throws if the reply is refused. */
export const keepReply =
  <K extends Kind>(
    kind: K,
    arg: ArgOf<K>,
    { value, fetchedAt }: Fetched<ValueOf<K>>,
    known: ValueOf<K> | undefined
  ): Thunk<Fetched<unknown>> =>
  (_dispatch, _getState, { diskCache }) => {
    const { merge, limit } = SOURCES[kind];
    const merged = merge && known !== undefined ? merge(value, known) : value;
    const entry = { value: merged, fetchedAt };
    diskCache.write(keyOf(kind, arg), entry, kind, limit);
    return entry;
  };

const stationsIn = (state: RootState) => {
  const { value, lastFailure } = selectResource(state, 'stations', null);
  if (value) return value;
  throw lastFailure ? asError(lastFailure) : new Error('No stations yet');
};

const fetchResource =
  <K extends Kind>(
    kind: K,
    arg: ArgOf<K>,
    evenOffline: boolean
  ): Thunk<Promise<Outcome>> =>
  async (dispatch, getState, { client, summary, diskCache }) => {
    const source = SOURCES[kind];
    // Asked anew each time, since a slow disk may answer during the request.
    const known = () => selectResource(getState(), kind, arg);
    const report = (task: string, error: unknown) =>
      dispatch(reportFailure(task, error));
    try {
      if (!evenOffline && !getState().device.online) throw asError(OFFLINE);
      const value = await source.fetch(arg, {
        client,
        summary,
        report,
        previous: known().value,
        stations: () => stationsIn(getState()),
      });
      const reply = { value, fetchedAt: Date.now() };
      return { data: dispatch(keepReply(kind, arg, reply, known().value)) };
    } catch (error) {
      const failure = getState().device.online ? failureOf(error) : OFFLINE;
      report(kind, asError(failure));
      const { value, fetchedAt, failedSince, lastFailure } = known();
      if (fetchedAt && !failedSince && !lastFailure) {
        const entry = { value, fetchedAt, failedSince: true };
        diskCache.write(keyOf(kind, arg), entry, kind, source.limit);
      }
      const count = (lastFailure?.count ?? 0) + Number(wasAttempted(failure));
      return { error: { ...failure, count } };
    }
  };
