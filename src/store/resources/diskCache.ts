import * as v from 'valibot';
import type { ReportFailure } from '@domain/failure';
import type { KeyValueStorage } from '@platform/types';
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
  const writes = new Set<Promise<void>>();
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
    /** Null for an entry that is missing, unreadable or of another shape. */
    read: async <T>(
      key: string,
      schema: v.GenericSchema<unknown, T>
    ): Promise<Fetched<T> | null> => {
      const text = await storage
        .getItem(prefix + key)
        .catch((error: unknown) => {
          report('read the cache', error);
          return null;
        });
      const Entry = v.object({ ...Stamped.entries, value: schema });
      const entry = v.safeParse(Entry, parseJson(text));
      // The store walks all of a value that is not frozen yet.
      return entry.success ? Object.freeze(entry.output) : null;
    },

    /** Nobody waits for it: the value is in memory whatever the disk does. */
    write: (
      key: string,
      entry: Fetched<unknown>,
      kind: string,
      limit: number
    ) => {
      const save = () => storage.setItem(prefix + key, JSON.stringify(entry));
      const writing: Promise<void> = save()
        .catch(save)
        .then(() => evictOldest(kind, limit))
        .catch((error: unknown) => report('write the cache', error))
        .finally(() => writes.delete(writing));
      writes.add(writing);
    },

    written: () => Promise.all(writes),

    clear: async (spared?: string) =>
      storage.removeMany(
        (await keysUnder(prefix)).filter((key) => key !== `${prefix}${spared}`)
      ),
  };
};

export type DiskCache = ReturnType<typeof createDiskCache>;
