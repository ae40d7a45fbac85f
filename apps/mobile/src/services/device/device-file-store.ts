import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '../file-store';
import { createParentDirectory, deleteIfExists, moveToDocumentPath } from './file-system';

export const deviceFileStore: FileStore = {
  getUri: (path) => Paths.join(Paths.document, path),

  readBytes: async (path) => new File(Paths.document, path).bytes(),

  readBase64: async (path) => new File(Paths.document, path).base64(),

  async writeBytes(path, bytes) {
    const file = new File(Paths.document, path);
    createParentDirectory(file);
    await file.write(bytes);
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
