import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import {
  combinedState,
  type CardState,
  type Resource,
} from '@store/resources/resource';
import { resourceSelector } from '@store/resources/resourceApi';
import { keepFresh, refreshResource } from '@store/resources/resourceThunks';
import type { ArgOf, Kind, ValueOf } from '@store/resources/sources';
import { useAppDispatch, useAppSelector } from './store';

export interface RetryableCard extends CardState {
  refresh(): Promise<unknown>;
}

export type Refreshable<T> = Resource<T> & RetryableCard;

/** Keeps resources within their age while this screen is on top. */
export const useFresh = <K extends Kind>(
  kind: K,
  args: ArgOf<K>[],
  enabled = true
) => {
  const dispatch = useAppDispatch();
  useFocusEffect(
    useCallback(
      () => (enabled ? dispatch(keepFresh(kind, args)) : undefined),
      [dispatch, kind, args, enabled]
    )
  );
};

/**
 * Values are looked up by key, so one place's never show under another.
 * An `arg` that is an object must stay the same one between renders.
 */
export const useResource = <K extends Kind>(
  kind: K,
  arg: ArgOf<K>,
  enabled = true
): Refreshable<ValueOf<K>> => {
  const dispatch = useAppDispatch();
  const { args, select } = useMemo(
    () => ({ args: [arg], select: resourceSelector(kind, arg) }),
    [kind, arg]
  );
  useFresh(kind, args, enabled);
  const resource = useAppSelector(select);
  return useMemo(
    () => ({
      ...resource,
      refresh: () => dispatch(refreshResource(kind, arg, true)),
    }),
    [dispatch, resource, kind, arg]
  );
};

/** Many of one kind on one card. If some have failed, it refreshes only those. */
export const useResources = <K extends Kind>(kind: K, args: ArgOf<K>[]) => {
  const dispatch = useAppDispatch();
  const selectors = useMemo(
    () => args.map((arg) => resourceSelector(kind, arg)),
    [kind, args]
  );
  useFresh(kind, args);
  const resources = useAppSelector(
    (root) => selectors.map((select) => select(root)),
    shallowEqual
  );
  const state = combinedState(resources);
  const refresh = () =>
    Promise.all(
      args
        .filter((_, index) => !state.failure || resources[index]?.failure)
        .map((arg) => dispatch(refreshResource(kind, arg, true)))
    );
  return { resources, ...state, refresh };
};
