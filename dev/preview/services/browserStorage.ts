import type { KeyValueStorage } from '@services/AppServices';
import { delMany, getMany, keys, setMany } from 'idb-keyval';

/** IndexedDB, because localStorage has no transactions and holds only about 5 MB. */
export const browserStorage: KeyValueStorage = {
  getAllKeys: () => keys<string>(),
  async getMany(storageKeys) {
    const values = await getMany<string | undefined>(storageKeys);
    return Object.fromEntries(storageKeys.map((key, index) => [key, values[index] ?? null]));
  },
  setMany: (entries) => setMany(Object.entries(entries)),
  removeMany: (storageKeys) => delMany(storageKeys),
};
