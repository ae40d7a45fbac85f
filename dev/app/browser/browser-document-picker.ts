import type { DocumentPicker } from '@/services/document-picker';
import type { FileStore } from '@/services/file-store';

import { chooseFiles } from './choose-files';

// Like a phone's picker, this one leaves a copy of each picked file until the app clears the cache.
const CACHE_DIRECTORY = 'picker-cache';

export function createBrowserDocumentPicker(fileStore: FileStore): DocumentPicker {
  return {
    async pickDocument() {
      const [file] = await chooseFiles();
      if (!file) {
        return null;
      }

      const cachePath = `${CACHE_DIRECTORY}/${crypto.randomUUID()}`;
      await fileStore.writeBytes(cachePath, new Uint8Array(await file.arrayBuffer()));
      return {
        name: file.name,
        sizeBytes: file.size,
        moveToPath: (path) => fileStore.moveFile(cachePath, path),
      };
    },

    clearCache: () => fileStore.deletePath(CACHE_DIRECTORY),
  };
}
