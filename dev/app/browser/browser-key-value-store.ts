import { createStore, del, getMany, keys, set } from 'idb-keyval';

import type { KeyValueStore } from '@/services/key-value-store';

/** AsyncStorage uses localStorage in a browser, which holds only about 5 MB. */
export function createBrowserKeyValueStore(): KeyValueStore {
  const withStore = createStore('panelwise-values', 'values');

  return {
    listKeys: () => keys<string>(withStore),

    async readValues(requestedKeys) {
      const values = await getMany<string | undefined>([...requestedKeys], withStore);
      return values.map((value) => value ?? null);
    },

    writeValue: (key, value) => set(key, value, withStore),

    deleteKey: (key) => del(key, withStore),
  };
}
