import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '../key-value-store';

export const deviceKeyValueStore: KeyValueStore = {
  listKeys: () => AsyncStorage.getAllKeys(),

  async readValues(keys) {
    const entries = await AsyncStorage.multiGet(keys);
    return entries.map(([, value]) => value ?? null);
  },

  writeValue: (key, value) => AsyncStorage.setItem(key, value),

  deleteKeys: (keys) => AsyncStorage.multiRemove(keys),
};
