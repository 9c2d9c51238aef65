import * as v from 'valibot';
import { CACHE_PATIENCE } from '@config/limits';
import type { ReportFailure } from '@domain/failure';
import type { KeyValueStorage } from '@platform/types';
import { within } from '@utils/async';
import { parseJson } from '@utils/json';
import { sortBy } from '@utils/lists';

export interface Fetched<T> {
  value: T;
  fetchedAt: number;
  /** A later attempt failed, which a restart must not forget. */
  failedSince?: boolean;
}

const Stamped = v.object({
  fetchedAt: v.number(),
  failedSince: v.optional(v.boolean()),
});

/** One key an entry, so a place is read without reading the other nineteen. */
export const createDiskCache = (
  storage: KeyValueStorage,
  namespace: string,
  report: ReportFailure
) => {
  const prefix = `${namespace}:cache:`;
  const underWay = new Set<Promise<unknown>>();
  /** Keys that were asked for, and whose read has failed or not yet ended. */
  const unread = new Set<string>();
  const track = <T>(task: string, work: Promise<T>) => {
    const tracked: Promise<T | void> = work
      .catch((error: unknown) => report(task, error))
      .finally(() => underWay.delete(tracked));
    underWay.add(tracked);
    return tracked;
  };
  const keysUnder = async (start: string) =>
    (await storage.getAllKeys()).filter((key) => key.startsWith(start));

  const evictOldest = async (kind: string, limit: number) => {
    const keys = await keysUnder(`${prefix}${kind}:`);
    if (keys.length <= limit) return;
    const entries = await storage.getMany(keys);
    const now = Date.now();
    const newestFirst = sortBy(keys, (key) => {
      const entry = parseJson(entries[key] ?? null);
      // After the clock is set back, an entry from the future is old too.
      return v.is(Stamped, entry) ? Math.abs(now - entry.fetchedAt) : Infinity;
    });
    // Going well under the limit keeps this from running at every write.
    await storage.removeMany(newestFirst.slice(Math.ceil(limit * 0.8)));
  };

  return {
    /**
     * Null for an entry that is missing, of another shape or slow. However late
     * it comes, `onRead` gets it: from the first read to end, if there are several.
     */
    read: <T>(
      key: string,
      schema: v.GenericSchema<unknown, T>,
      onRead?: (entry: Fetched<T> | null) => void
    ) => {
      unread.add(key);
      const reading = storage.getItem(prefix + key).then((text) => {
        if (!unread.delete(key)) return null;
        const Entry = v.object({ ...Stamped.entries, value: schema });
        const { success, output } = v.safeParse(Entry, parseJson(text));
        // The store walks all of a value that is not frozen yet.
        const entry = success ? Object.freeze(output) : null;
        onRead?.(entry);
        return entry;
      });
      return within(track('read the cache', reading), CACHE_PATIENCE, null);
    },

    isUnread: (key: string) => unread.has(key),

    /** Nobody waits for it. An unread entry may know more, and is left as it is. */
    write: (
      key: string,
      entry: Fetched<unknown>,
      kind: string,
      limit: number
    ) => {
      if (unread.has(key)) return;
      const save = () => storage.setItem(prefix + key, JSON.stringify(entry));
      const evict = () => evictOldest(kind, limit);
      void track('write the cache', save().catch(save).then(evict));
    },

    settled: async () => {
      // A late read is followed by a write.
      while (underWay.size > 0) await Promise.all(underWay);
    },

    clear: async (spared: string) => {
      const keys = await keysUnder(prefix);
      await storage.removeMany(keys.filter((key) => key !== prefix + spared));
    },
  };
};

export type DiskCache = ReturnType<typeof createDiskCache>;
