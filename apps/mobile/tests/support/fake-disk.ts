import type { FileStore } from '@/services/file-store';
import type { KeyValueStore } from '@/services/key-value-store';

export interface DiskSnapshot {
  values: Map<string, string>;
  files: Map<string, Uint8Array>;
}

type FaultPredicate = (keyOrPath: string) => boolean;

/** In-memory key-value and file stores that can fail, and that record their state after every write. */
export function createFakeDisk(initialSnapshot?: DiskSnapshot, documentDirectory = 'file:///documents') {
  const values = new Map(initialSnapshot?.values);
  const files = new Map(initialSnapshot?.files);
  const faults: Partial<Record<'read' | 'write' | 'move' | 'delete', FaultPredicate>> = {};
  let recordedSnapshots: DiskSnapshot[] | undefined;

  const takeSnapshot = (): DiskSnapshot => ({ values: new Map(values), files: new Map(files) });

  function throwIfFaulty(operation: keyof typeof faults, keyOrPath: string): void {
    if (faults[operation]?.(keyOrPath)) throw new Error(`injected ${operation} fault for ${keyOrPath}`);
  }

  function applyMutation(
    operation: 'write' | 'move' | 'delete',
    keyOrPath: string,
    mutate: () => void,
  ): void {
    throwIfFaulty(operation, keyOrPath);
    mutate();
    recordedSnapshots?.push(takeSnapshot());
  }

  function readFile(path: string): Uint8Array {
    throwIfFaulty('read', path);
    const bytes = files.get(path);
    if (!bytes) throw new Error(`no file at path=${path}`);
    return bytes;
  }

  /** Not atomic, like a phone's file write: half of `bytes` is stored first. */
  function writeFile(path: string, bytes: Uint8Array): void {
    files.set(path, bytes.slice(0, bytes.length / 2));
    recordedSnapshots?.push(takeSnapshot());
    applyMutation('write', path, () => files.set(path, bytes));
  }

  const keyValueStore: KeyValueStore = {
    listKeys: async () => [...values.keys()],
    readValues: async (keys) =>
      keys.map((key) => {
        throwIfFaulty('read', key);
        return values.get(key) ?? null;
      }),
    writeValue: async (key, value) => applyMutation('write', key, () => values.set(key, value)),
    deleteKeys: async (keys) => {
      for (const key of keys) applyMutation('delete', key, () => values.delete(key));
    },
  };

  const fileStore: FileStore = {
    getUri: (path) => `${documentDirectory}/${path}`,
    readBytes: async (path) => readFile(path),
    readRange: async (path, offset, length) => readFile(path).slice(offset, offset + length),
    readBase64: async (path) => Buffer.from(readFile(path)).toString('base64'),
    writeBytes: async (path, bytes) => writeFile(path, bytes),
    createWriter: async (path) => ({
      appendBytes: async (bytes) =>
        applyMutation('write', path, () =>
          files.set(path, new Uint8Array(Buffer.concat([files.get(path) ?? new Uint8Array(), bytes]))),
        ),
      closeFile: async () => {},
    }),
    copyFile: async (sourcePath, destinationPath) => writeFile(destinationPath, readFile(sourcePath)),
    moveFile: async (sourcePath, destinationPath) =>
      applyMutation('move', destinationPath, () => {
        files.set(destinationPath, readFile(sourcePath));
        files.delete(sourcePath);
      }),
    deletePath: async (path) => {
      const filePaths = [...files.keys()].filter((filePath) => `${filePath}/`.startsWith(`${path}/`));
      for (const filePath of filePaths) applyMutation('delete', filePath, () => files.delete(filePath));
    },
    listFiles: async (directoryPath) =>
      [...files]
        .filter(([path]) => path.slice(0, path.lastIndexOf('/')) === directoryPath)
        .map(([path, bytes]) => ({ path, sizeBytes: bytes.length })),
  };

  /** Returns the state of the disk after each single write of `operation`: every point at which it can be killed. */
  async function recordSnapshots(operation: () => Promise<unknown>): Promise<DiskSnapshot[]> {
    const snapshots: DiskSnapshot[] = [];
    recordedSnapshots = snapshots;
    await operation();
    recordedSnapshots = undefined;
    return snapshots;
  }

  return { keyValueStore, fileStore, values, files, faults, takeSnapshot, recordSnapshots };
}

export type FakeDisk = ReturnType<typeof createFakeDisk>;
