import { createStore, get, keys, promisifyRequest, set, setMany } from 'idb-keyval';

import type { FileStore } from '@/services/file-store';

const URL_PREFIX = '/file-store/';

interface FileEntry {
  path: string;
  blob: Blob;
}

export interface BrowserFileStore extends FileStore {
  listAllPaths(): Promise<string[]>;
  /** Stores `bytes` at each of `paths` in one transaction. */
  writeCopies(paths: string[], bytes: Uint8Array): Promise<void>;
}

/** getUri() is synchronous, and a service worker lets it be so without reading every file at launch. */
async function startServiceWorker(): Promise<void> {
  if (!isSecureContext) {
    throw new Error(`origin=${location.origin} cannot run a service worker: open the preview on localhost`);
  }

  const { serviceWorker } = navigator;
  if (serviceWorker.controller) {
    return;
  }

  // After a first visit or a hard reload, the worker controls the page only once it has claimed it.
  const controllerChange = new Promise((resolve) =>
    serviceWorker.addEventListener('controllerchange', resolve),
  );
  await serviceWorker.register('/file-store-worker.js');
  const registration = await serviceWorker.ready;
  registration.active?.postMessage('claim');
  await controllerChange;
}

function getDescendantRange(directoryPath: string): IDBKeyRange {
  return IDBKeyRange.bound(`${directoryPath}/`, `${directoryPath}/\uffff`);
}

export async function createBrowserFileStore(): Promise<BrowserFileStore> {
  await startServiceWorker();
  const withStore = createStore('panelwise-files', 'files');

  async function readBlob(path: string): Promise<Blob> {
    const file = await get<FileEntry>(path, withStore);
    if (!file) {
      throw new Error(`No file exists at path=${path}`);
    }
    return file.blob;
  }

  async function readBytes(path: string): Promise<Uint8Array> {
    return (await readBlob(path)).bytes();
  }

  function writeCopies(paths: string[], bytes: Uint8Array): Promise<void> {
    const blob = new Blob([new Uint8Array(bytes)]);
    return setMany(
      paths.map((path) => [path, { path, blob } satisfies FileEntry]),
      withStore,
    );
  }

  async function copyFile(sourcePath: string, destinationPath: string): Promise<void> {
    await writeCopies([destinationPath], await readBytes(sourcePath));
  }

  function deletePath(path: string): Promise<void> {
    return withStore('readwrite', (store) => {
      store.delete(path);
      store.delete(getDescendantRange(path));
      return promisifyRequest(store.transaction);
    });
  }

  return {
    listAllPaths: () => keys<string>(withStore),
    getUri: (path) => location.origin + URL_PREFIX + encodeURI(path),
    readBytes,
    readRange: async (path, offset, length) => (await readBlob(path)).slice(offset, offset + length).bytes(),
    readBase64: async (path) => (await readBytes(path)).toBase64(),
    writeCopies,
    writeBytes: (path, bytes) => writeCopies([path], bytes),
    copyFile,
    deletePath,

    async createWriter(path) {
      const blobs: Blob[] = [];
      return {
        appendBytes: async (bytes) => void blobs.push(new Blob([new Uint8Array(bytes)])),
        closeFile: () => set(path, { path, blob: new Blob(blobs) } satisfies FileEntry, withStore),
      };
    },

    async moveFile(sourcePath, destinationPath) {
      await copyFile(sourcePath, destinationPath);
      await deletePath(sourcePath);
    },

    async listFiles(directoryPath) {
      const descendants = await withStore('readonly', (store) =>
        promisifyRequest<FileEntry[]>(store.getAll(getDescendantRange(directoryPath))),
      );
      return descendants
        .filter((file) => file.path.lastIndexOf('/') === directoryPath.length)
        .map((file) => ({ path: file.path, sizeBytes: file.blob.size }));
    },
  };
}
