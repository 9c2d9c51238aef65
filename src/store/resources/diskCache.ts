import * as v from 'valibot';
import type { KeyValueStorage } from '@platform/types';
import { parseJson } from '@utils/json';
import { sortBy } from '@utils/lists';

export interface Fetched<T> {
  value: T;
  fetchedAt: number;
}

const Stamped = v.object({ fetchedAt: v.number() });

/** One key an entry, so a place is read without reading the other nineteen. */
export const createDiskCache = (
  storage: KeyValueStorage,
  namespace: string
) => {
  const prefix = `${namespace}:cache:`;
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
    read: async <T>(key: string, schema: v.GenericSchema<unknown, T>) => {
      const entry = parseJson(
        await storage.getItem(prefix + key).catch(() => null)
      );
      const Entry = v.object({ ...Stamped.entries, value: schema });
      return v.is(Entry, entry) ? (entry as Fetched<T>) : null;
    },

    write: async (
      key: string,
      entry: Fetched<unknown>,
      kind: string,
      limit: number
    ) => {
      try {
        await storage.setItem(prefix + key, JSON.stringify(entry));
        await evictOldest(kind, limit);
      } catch {
        // The value is still in memory, and is fetched again when next needed.
      }
    },

    clear: async () => storage.removeMany(await keysUnder(prefix)),
  };
};

export type DiskCache = ReturnType<typeof createDiskCache>;
