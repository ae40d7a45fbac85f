import { redirectSystemPath } from '@/app/+native-intent';
import type { DocumentPicker, PickedDocument } from '@/services/document-picker';
import type { FileStore, StoredFile } from '@/services/file-store';

import { chooseFiles } from './choose-files';

// Like a phone's picker, this one leaves a copy of each picked file until the app clears the cache.
const CACHE_DIRECTORY = 'picker-cache';
const INBOX_DIRECTORY = 'inbox';

export function createBrowserDocumentPicker(fileStore: FileStore): DocumentPicker {
  function createDocument(name: string, { path, sizeBytes }: StoredFile): PickedDocument {
    return { name, sizeBytes, moveToPath: (newPath) => fileStore.moveFile(path, newPath) };
  }

  return {
    async pickDocument() {
      const [file] = await chooseFiles();
      if (!file) {
        return null;
      }

      const path = `${CACHE_DIRECTORY}/${crypto.randomUUID()}`;
      await fileStore.writeBytes(path, await file.bytes());
      return createDocument(file.name, { path, sizeBytes: file.size });
    },

    async takeIncomingDocument() {
      const [file] = await fileStore.listFiles(INBOX_DIRECTORY);
      return file ? createDocument(file.path.slice(INBOX_DIRECTORY.length + 1), file) : null;
    },

    clearCache: () => fileStore.deletePath(CACHE_DIRECTORY),
  };
}

/** A file that is dropped on the preview launches the app, as "Open with Panelwise" does on a phone. */
export function openDroppedFiles(fileStore: FileStore): void {
  document.addEventListener('dragover', (event) => event.preventDefault());
  document.addEventListener('drop', async (event) => {
    const file = event.dataTransfer?.files[0];
    if (!file) return;
    event.preventDefault();
    const path = `${INBOX_DIRECTORY}/${file.name}`;
    await fileStore.writeBytes(path, await file.bytes());
    location.assign(redirectSystemPath({ path: `file:///${path}` }));
  });
}
