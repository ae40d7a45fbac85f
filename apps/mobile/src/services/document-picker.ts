export interface PickedDocument {
  name: string;
  sizeBytes: number;
  /** Moves the picker's cached copy to a `FileStore` path, creating missing parent directories. */
  moveToPath(path: string): Promise<void>;
}

export interface DocumentPicker {
  /** Resolves with `null` when the learner dismisses the picker. Rejects while it is already open. */
  pickDocument(): Promise<PickedDocument | null>;
  /** Returns, once, the file that another app last opened with this one; `null` if there is none. */
  takeIncomingDocument(): Promise<PickedDocument | null>;
  /** Deletes every copy that the picker left in the cache directory. */
  clearCache(): Promise<void>;
}
