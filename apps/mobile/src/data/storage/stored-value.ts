import { z } from 'zod';

import { AppError } from '@/data/errors/app-error';

/** One kind of stored value. Its version is 1 plus the count of `upgrades`. */
export interface StoredFormat<Value> {
  schema: z.ZodType<Value>;
  /** The first converts version 1 to version 2, and so on. An upgrade throws for an invalid value. */
  upgrades: ((value: unknown) => unknown)[];
}

const envelopeSchema = z.compile(z.object({ schemaVersion: z.int().min(1), value: z.unknown() }));

function getVersion({ upgrades }: StoredFormat<unknown>): number {
  return upgrades.length + 1;
}

/** Validates first: a value that fails its schema could never be read back. */
export function serializeStoredValue<Value>(format: StoredFormat<Value>, value: Value): string {
  return JSON.stringify({ schemaVersion: getVersion(format), value: format.schema.parse(value) });
}

/** Returns an `AppError` instead of throwing it, so that one invalid value does not fail a batch. */
export function parseStoredValue<Value>(
  key: string,
  text: string,
  format: StoredFormat<Value>,
): Value | AppError {
  try {
    const { schemaVersion, value } = envelopeSchema.parse(JSON.parse(text));
    if (schemaVersion > getVersion(format)) {
      return new AppError(
        'data_newer',
        `key=${key} has schemaVersion=${schemaVersion}, above version=${getVersion(format)}`,
      );
    }
    const upgrades = format.upgrades.slice(schemaVersion - 1);
    return format.schema.parse(upgrades.reduce((olderValue, upgrade) => upgrade(olderValue), value));
  } catch (cause) {
    return new AppError('data_corrupt', `key=${key} does not match its schema`, { cause });
  }
}
