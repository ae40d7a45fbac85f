import { z } from 'zod';

import { AppError } from '@/data/errors/app-error';
import { parseJson } from '@/lib/json';

const SCHEMA_VERSION = 1;

const envelopeSchema = z.object({ schemaVersion: z.int().min(1), value: z.unknown() });

export function serializeStoredValue(value: unknown): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, value });
}

/** Returns an `AppError` instead of throwing it, so that one invalid value does not fail a batch. */
export function parseStoredValue<Value>(
  key: string,
  text: string,
  schema: z.ZodType<Value>,
): Value | AppError {
  const envelope = envelopeSchema.safeParse(parseJson(text)).data;
  if (envelope && envelope.schemaVersion > SCHEMA_VERSION) {
    return new AppError(
      'data_newer',
      `key=${key} has schemaVersion=${envelope.schemaVersion}, above SCHEMA_VERSION=${SCHEMA_VERSION}`,
    );
  }
  const result = schema.safeParse(envelope?.value);
  if (result.success) return result.data;
  return new AppError('data_corrupt', `key=${key} does not match its schema`, { cause: result.error });
}
