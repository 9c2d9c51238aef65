import type { Warning } from '@domain/model';
import { SOURCES } from '@store/resources/sources';
import { isOlderThan } from '@utils/clock';
import { useNow, useOnline } from './runtime';
import { useResource } from './useResource';

const NONE: Warning[] = [];

export const useWarnings = () => {
  const report = useResource('warnings', null);
  const now = useNow();
  const online = useOnline();
  const { value, fetchedAt, failure } = report;

  const isFresh =
    fetchedAt !== undefined &&
    !isOlderThan(fetchedAt, SOURCES.warnings.maxAge, now);
  const couldNotCheck =
    (failure !== undefined && failure !== 'offline') ||
    value?.complete === false ||
    (!online && !isFresh);
  return {
    ...report,
    warnings: value?.warnings ?? NONE,
    couldNotCheck,
    /** When the list was known to be whole; only then is silence an all-clear. */
    clearAsOf: couldNotCheck ? undefined : fetchedAt,
  };
};

export type WarningsState = ReturnType<typeof useWarnings>;
