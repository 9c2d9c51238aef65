import type { FailureKind } from '@domain/failure';
import type { RootState } from '../state';
import type { Fetched } from './diskCache';
import { keyOf, type ArgOf, type Kind, type ValueOf } from './sources';

export interface Resource<T> {
  /** Undefined until there is one; it stays through a failed refresh. */
  value: T | undefined;
  fetchedAt: number | undefined;
  fetching: boolean;
  /** Why the last attempt failed, until one succeeds. */
  failure: FailureKind | undefined;
}

export const selectEntry = (state: RootState, key: string) =>
  state.resources.queries[key];

export const toResource = <T>(
  entry: ReturnType<typeof selectEntry>
): Resource<T> => {
  const data = entry?.data as Fetched<T> | undefined;
  return {
    value: data?.value,
    fetchedAt: data?.fetchedAt,
    fetching: entry?.status === 'pending',
    failure: entry?.error as FailureKind | undefined,
  };
};

export const selectResource = <K extends Kind>(
  state: RootState,
  kind: K,
  arg: ArgOf<K>
) => toResource<ValueOf<K>>(selectEntry(state, keyOf(kind, arg)));
