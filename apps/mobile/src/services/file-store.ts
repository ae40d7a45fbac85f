export interface StoredFile {
  path: string;
  sizeBytes: number;
}

export interface FileWriter {
  appendBytes(bytes: Uint8Array): Promise<void>;
  closeFile(): Promise<void>;
}

/** Every path is relative to the document directory, whose location changes with iOS updates. */
export interface FileStore {
  /** Returns a URI that an image component can load. It is valid until the app exits. */
  getUri(path: string): string;
  readBytes(path: string): Promise<Uint8Array>;
  readRange(path: string, offset: number, length: number): Promise<Uint8Array>;
  readBase64(path: string): Promise<string>;
  /** Creates missing parent directories. Not atomic: a failure can leave a partial file. */
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Starts a new file that can be larger than memory, and creates missing parent directories. */
  createWriter(path: string): Promise<FileWriter>;
  /** Creates missing parent directories. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Creates missing parent directories. Needs no free space for the file's bytes. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file, or a directory with its contents. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
  /** Lists the files directly inside `directoryPath`; empty if the directory is missing. */
  listFiles(directoryPath: string): Promise<StoredFile[]>;
}
