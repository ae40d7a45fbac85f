import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileStore } from '../file-store';
import { createParentDirectory, deleteIfExists, moveToDocumentPath } from './file-system';

export const deviceFileStore: FileStore = {
  getUri: (path) => Paths.join(Paths.document, path),

  readBytes: async (path) => new File(Paths.document, path).bytes(),

  async readRange(path, offset, length) {
    const handle = new File(Paths.document, path).open(FileMode.ReadOnly);
    handle.offset = offset;
    return handle.readBytes(length).finally(() => handle.close());
  },

  readBase64: async (path) => new File(Paths.document, path).base64(),

  async writeBytes(path, bytes) {
    const file = new File(Paths.document, path);
    createParentDirectory(file);
    await file.write(bytes);
  },

  async createWriter(path) {
    const file = new File(Paths.document, path);
    createParentDirectory(file);
    file.create();
    const handle = file.open(FileMode.WriteOnly);
    return { appendBytes: (bytes) => handle.writeBytes(bytes), closeFile: async () => handle.close() };
  },

  async copyFile(sourcePath, destinationPath) {
    const destination = new File(Paths.document, destinationPath);
    createParentDirectory(destination);
    await new File(Paths.document, sourcePath).copy(destination, { overwrite: true });
  },

  moveFile: async (sourcePath, destinationPath) =>
    moveToDocumentPath(new File(Paths.document, sourcePath), destinationPath),

  async deletePath(path) {
    // `exists` is false for an entry of the other kind.
    deleteIfExists(new Directory(Paths.document, path));
    deleteIfExists(new File(Paths.document, path));
  },

  async listFiles(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    if (!directory.exists) {
      return [];
    }
    return directory
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => ({ path: `${directoryPath}/${file.name}`, sizeBytes: file.size }));
  },
};
