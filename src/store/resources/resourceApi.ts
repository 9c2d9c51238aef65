import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query';
import { HOUR, SECOND } from '@config/durations';
import type { FailureKind } from '@domain/failure';
import { failureKindOf } from '@network/failure';
import type { Fetched } from './diskCache';

export interface Query {
  key: string;
  fetch?: () => Promise<Fetched<unknown>>;
}

/** The cache in memory. It shares a fetch under way and keeps data on failure. */
export const resourceApi = createApi({
  reducerPath: 'resources',
  baseQuery: fakeBaseQuery<FailureKind>(),
  keepUnusedDataFor: (6 * HOUR) / SECOND,
  endpoints: (build) => ({
    resource: build.query<Fetched<unknown>, Query>({
      serializeQueryArgs: ({ queryArgs }) => queryArgs.key,
      queryFn: async ({ fetch }) => {
        try {
          return fetch ? { data: await fetch() } : { error: 'unreadable' };
        } catch (error) {
          return { error: failureKindOf(error) };
        }
      },
    }),
  }),
});
