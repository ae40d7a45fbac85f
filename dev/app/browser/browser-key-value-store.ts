import { createStore, delMany, getMany, keys, promisifyRequest, set } from 'idb-keyval';

import type { KeyValueStore } from '@/services/key-value-store';

/** A range query is faster than a request per key, but also reads every key between the requested ones. */
const MIN_RANGE_QUERY_KEY_COUNT = 100;

type Entry = [key: string, value: string];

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
      if (requestedKeys.length < MIN_RANGE_QUERY_KEY_COUNT) {
        const entries = await getMany<Entry | undefined>(requestedKeys.map(reverseSegments), withStore);
        return entries.map((entry) => entry?.[1] ?? null);
      }

      const databaseKeys = requestedKeys.map(reverseSegments).sort();
      const range = IDBKeyRange.bound(databaseKeys[0], databaseKeys.at(-1));
      const entries = await withStore('readonly', (store) => promisifyRequest<Entry[]>(store.getAll(range)));
      const valuesByKey = new Map(entries);
      return requestedKeys.map((key) => valuesByKey.get(key) ?? null);
    },

    writeValue: (key, value) => set(reverseSegments(key), [key, value], withStore),

    deleteKeys: (deletedKeys) => delMany(deletedKeys.map(reverseSegments), withStore),
  };
}
