// The one place that says what state a card's data is in.
import type { SerializedError } from '@reduxjs/toolkit';
import { QueryStatus } from '@reduxjs/toolkit/query';
import type { Failure } from '@domain/failure';
import type { Fetched } from './diskCache';

export interface RepeatedFailure extends Failure {
  /** Requests that have failed in a row. */
  count: number;
}

export interface CardState {
  /** There is nothing to show yet, and nothing has gone wrong. */
  loading: boolean;
  fetching: boolean;
  /** What the card should tell. Cached data offline is the offline bar's to tell. */
  failure: Failure | undefined;
}

/** `value` is undefined until there is one, and stays through a failed refresh. */
export interface Resource<T> extends CardState, Partial<Fetched<T>> {
  /** Why the last attempt failed, until one succeeds. */
  lastFailure: RepeatedFailure | undefined;
  triedAt: number | undefined;
}

interface QueryResult {
  data?: Fetched<unknown>;
  error?: RepeatedFailure | SerializedError;
  status?: QueryStatus;
  startedTimeStamp?: number;
}

export const toResource = ({
  data,
  error,
  status,
  startedTimeStamp,
}: QueryResult): Resource<unknown> => {
  const isLoading = status === QueryStatus.pending;
  const lastFailure = error && 'kind' in error ? error : undefined;
  // Being offline is over once a request is under way.
  const isExcused = lastFailure?.kind === 'offline' && (data || isLoading);
  const failure = isExcused ? undefined : lastFailure;
  return {
    ...data,
    loading: !data && !failure,
    fetching: isLoading,
    failure,
    lastFailure,
    triedAt: startedTimeStamp,
  };
};

/** Several resources that one card shows. */
export const combinedState = (all: CardState[]): CardState => ({
  loading: all.some(({ loading }) => loading),
  fetching: all.some(({ fetching }) => fetching),
  failure: all.find(({ failure }) => failure)?.failure,
});
