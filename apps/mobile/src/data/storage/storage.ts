import { z } from 'zod';

import { AppError, type AppErrorCode, ignoreErrorCodes } from '@/data/errors/app-error';
import type { Services } from '@/services/services';

import { parseStoredValue, serializeStoredValue, type StoredFormat } from './stored-value';

function createOperationRunner(code: AppErrorCode) {
  return async <Result>(description: string, operation: () => Promise<Result>): Promise<Result> => {
    try {
      return await operation();
    } catch (cause) {
      throw new AppError(code, `failed to ${description}`, { cause });
    }
  };
}

export const runRead = createOperationRunner('storage_read_failed');
export const runWrite = createOperationRunner('storage_write_failed');

/** Versioned values and files. Every failure is an `AppError`. */
export function createStorage({ keyValueStore, fileStore }: Pick<Services, 'keyValueStore' | 'fileStore'>) {
  /**
   * Returns, per key, the value, `null` if it is missing, or the `AppError` that makes it unreadable.
   * A text in `pendingTexts` takes precedence over the stored text of its key.
   */
  async function readValues<Value>(
    keys: string[],
    format: StoredFormat<Value>,
    pendingTexts?: Record<string, string>,
  ) {
    const texts = await runRead(`read keyCount=${keys.length}`, () => keyValueStore.readValues(keys));
    return keys.map((key, index) => {
      const text = pendingTexts?.[key] ?? texts[index] ?? null;
      return text === null ? null : parseStoredValue(key, text, format);
    });
  }

  async function readValue<Value>(
    key: string,
    format: StoredFormat<Value>,
    pendingTexts?: Record<string, string>,
  ): Promise<Value | null> {
    const [value = null] = await readValues([key], format, pendingTexts);
    if (value instanceof AppError) throw value;
    return value;
  }

  /** Reads an object whose fields are independent. A corrupt field takes its value from `defaults`. */
  async function readFields<Value extends object>(key: string, format: StoredFormat<Value>, defaults: Value) {
    const uncheckedFormat = { ...format, schema: z.record(z.string(), z.unknown()) };
    const fields = await readValue(key, uncheckedFormat).catch(ignoreErrorCodes('data_corrupt'));
    if (fields === null) return { value: defaults, isCorrupt: false };

    const names = Object.keys(defaults);
    const validFields = names
      .map((name) => ({ [name]: fields?.[name] }))
      .filter((field) => format.schema.safeParse({ ...defaults, ...field }).success);
    const value = format.schema.parse(Object.assign({}, defaults, ...validFields));
    return { value, isCorrupt: validFields.length < names.length };
  }

  function writeText(key: string, text: string): Promise<void> {
    return runWrite(`write key=${key}`, () => keyValueStore.writeValue(key, text));
  }

  async function writeValue<Value>(key: string, format: StoredFormat<Value>, value: Value): Promise<void> {
    await writeText(key, serializeStoredValue(format, value));
  }

  return {
    readValues,
    readValue,
    readFields,
    writeText,
    writeValue,
    listKeys: () => runRead('list keys', () => keyValueStore.listKeys()),
    deleteKeys: (keys: string[]) =>
      runWrite(`delete keyCount=${keys.length}`, () => keyValueStore.deleteKeys(keys)),
    listFiles: (path: string) => runRead(`list path=${path}`, () => fileStore.listFiles(path)),
    readBytes: (path: string) => runRead(`read path=${path}`, () => fileStore.readBytes(path)),
    readRange: (path: string, offset: number, length: number) =>
      runRead(`read path=${path}`, () => fileStore.readRange(path, offset, length)),
    readBase64: (path: string) => runRead(`read path=${path}`, () => fileStore.readBase64(path)),
    writeBytes: (path: string, bytes: Uint8Array) =>
      runWrite(`write path=${path}`, () => fileStore.writeBytes(path, bytes)),
    copyFile: (sourcePath: string, destinationPath: string) =>
      runWrite(`copy to path=${destinationPath}`, () => fileStore.copyFile(sourcePath, destinationPath)),
    moveFile: (sourcePath: string, destinationPath: string) =>
      runWrite(`move to path=${destinationPath}`, () => fileStore.moveFile(sourcePath, destinationPath)),
    deletePath: (path: string) => runWrite(`delete path=${path}`, () => fileStore.deletePath(path)),
  };
}

export type Storage = ReturnType<typeof createStorage>;
