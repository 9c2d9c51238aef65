import { useEffect, useEffectEvent, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { refreshResource } from '@store/resources/resourceThunks';
import {
  selectEntry,
  toResource,
  type Resource,
} from '@store/resources/selectors';
import {
  keyOf,
  type ArgOf,
  type Kind,
  type ValueOf,
} from '@store/resources/sources';
import { useAppDispatch, useAppSelector, useNow, useOnline } from './runtime';
import { useVisible } from './useVisible';

/**
 * Resources of one kind, kept within their age while the screen is visible.
 * Values are looked up by key, so one place's never show under another.
 */
export const useResources = <K extends Kind>(
  kind: K,
  args: ArgOf<K>[],
  enabled = true
) => {
  const dispatch = useAppDispatch();
  const keys = args.map((arg) => keyOf(kind, arg));
  const entries = useAppSelector(
    (state) => keys.map((key) => selectEntry(state, key)),
    shallowEqual
  );
  const wanted = useVisible() && enabled;
  const now = useNow();
  const online = useOnline();
  const identity = keys.join();
  const someMissing = entries.includes(undefined);

  const refreshDue = useEffectEvent(() => {
    for (const arg of args) void dispatch(refreshResource(kind, arg));
  });
  useEffect(() => {
    if (wanted) refreshDue();
  }, [wanted, identity, now, online, someMissing]);

  const resources = useMemo(
    () => entries.map(toResource<ValueOf<K>>),
    [entries]
  );
  const refetch = (only: (resource: Resource<ValueOf<K>>) => boolean) =>
    Promise.all(
      args
        .filter((_, index) => only(toResource(entries[index])))
        .map((arg) => dispatch(refreshResource(kind, arg, true)))
    );
  return {
    resources,
    refresh: () => refetch(() => true),
    retryFailed: () => refetch(({ failure }) => failure !== undefined),
  };
};

export interface Refreshable<T> extends Resource<T> {
  refresh(): Promise<unknown>;
}

export const useResource = <K extends Kind>(
  kind: K,
  arg: ArgOf<K>,
  enabled = true
): Refreshable<ValueOf<K>> => {
  const { resources, refresh } = useResources(kind, [arg], enabled);
  return { ...(resources[0] ?? toResource(undefined)), refresh };
};
