import { createStore, delMany, keys, promisifyRequest, set } from 'idb-keyval';

import type { KeyValueStore } from '@/services/key-value-store';

/** Sorts keys of one kind, such as `lesson:<id>:record`, next to each other in IndexedDB. */
function reverseSegments(key: string): string {
  return key.split(':').reverse().join(':');
}

/** AsyncStorage uses localStorage in a browser, which holds only about 5 MB. */
export function createBrowserKeyValueStore(): KeyValueStore {
  const withStore = createStore('panelwise-values', 'values');

  return {
    listKeys: async () => (await keys<string>(withStore)).map(reverseSegments),

    async readValues(requestedKeys) {
      if (requestedKeys.length === 0) {
        return [];
      }

      // One range query is several times faster than one request per key.
      const databaseKeys = requestedKeys.map(reverseSegments).sort();
      const range = IDBKeyRange.bound(databaseKeys[0], databaseKeys.at(-1));
      const entries = await withStore('readonly', (store) =>
        promisifyRequest<[string, string][]>(store.getAll(range)),
      );
      const valuesByKey = new Map(entries);
      return requestedKeys.map((key) => valuesByKey.get(key) ?? null);
    },

    writeValue: (key, value) => set(reverseSegments(key), [key, value], withStore),

    deleteKeys: (deletedKeys) => delMany(deletedKeys.map(reverseSegments), withStore),
  };
}
