export interface KeyValueStore {
  listKeys(): Promise<readonly string[]>;
  /** Returns one value per key, in the order of `keys`; `null` for a missing key. */
  readValues(keys: readonly string[]): Promise<(string | null)[]>;
  /** Atomic: the key holds either the previous value or `value`. */
  writeValue(key: string, value: string): Promise<void>;
  /** Not atomic: a failure can leave some of `keys`. */
  deleteKeys(keys: readonly string[]): Promise<void>;
}
