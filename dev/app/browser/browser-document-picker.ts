import type { DocumentPicker } from '@/services/document-picker';
import type { FileStore } from '@/services/file-store';

// Like a phone's picker, this one leaves a copy of each picked file until the app clears the cache.
const CACHE_DIRECTORY = 'picker-cache';

function chooseFile(): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = '.pdf,.pptx,.txt,.md';
  input.hidden = true;
  document.body.append(input);

  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(input.files?.[0]);
    };
    input.click();
  });
}

export function createBrowserDocumentPicker(fileStore: FileStore): DocumentPicker {
  return {
    async pickDocument() {
      const file = await chooseFile();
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
