import type { KeyValueStorage } from '@platform/types';

const isLock = (error: unknown) => /locked|busy/i.test(String(error));

/** Tries a failed write again, and only then takes it for a full disk. */
export const createRecordWriter =
  (storage: KeyValueStorage, freeSpace: () => Promise<void>) =>
  (key: string, text: string) => {
    const save = () => storage.setItem(key, text);
    return save()
      .catch(save)
      .catch(async (error: unknown) => {
        if (!isLock(error)) await freeSpace();
        return save();
      });
  };
