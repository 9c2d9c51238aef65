import { wasAttempted } from '@network/failure';
import { growingPause } from '@utils/async';
import { isOlderThan } from '@utils/clock';
import type { RootState } from '../state';
import type { Resource } from './resource';
import { SOURCES, type Kind, type ValueOf } from './sources';

/** Missing, too old, or followed by a failed attempt. */
const isStale = <K extends Kind>(
  kind: K,
  { value, fetchedAt, failedSince }: Resource<ValueOf<K>>,
  now: number
) => {
  if (value === undefined || fetchedAt === undefined || failedSince)
    return true;
  const { maxAge, maxAgeOf } = SOURCES[kind];
  const age = Math.min(maxAge, maxAgeOf?.(value, fetchedAt) ?? maxAge);
  return age < Infinity && isOlderThan(fetchedAt, age, now);
};

export const isDue = <K extends Kind>(
  kind: K,
  resource: Resource<ValueOf<K>>,
  { online, wokeAt }: RootState['device'],
  evenOffline: boolean
) => {
  const { fetching, lastFailure, triedAt = 0 } = resource;
  // Asking again joins the fetch under way.
  if (fetching) return true;
  if (!lastFailure) return isStale(kind, resource, Date.now());
  if (lastFailure.kind === 'offline') return online || evenOffline;
  // Whoever has just come back, or waited out LHMT's pause, is not kept longer.
  const isEager = triedAt < wokeAt || !wasAttempted(lastFailure);
  const pause = growingPause(
    isEager ? 1 : lastFailure.count,
    SOURCES[kind].maxAge
  );
  return isOlderThan(triedAt, pause, Date.now());
};
