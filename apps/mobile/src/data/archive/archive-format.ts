import { z } from 'zod';

import type { StoredFormat } from '@/data/storage/stored-value';

import type { ByteSource } from './zip-file';

/** The first entry. Its name identifies an archive that was renamed or truncated. */
export const SIGNATURE_ENTRY = 'panelwise.txt';
export const SIGNATURE_TEXT = 'Open the .panelwise file in the Panelwise app, without unzipping it.\n';
export const MANIFEST_ENTRY = 'manifest.json';
export const SETTINGS_ENTRY = 'settings.json';
export const COURSES_ENTRY = 'courses.json';

// The entries of each lesson, beside its images.
export const RECORD_FILE = 'record.json';
export const CONTENT_FILE = 'content.json';
export const DECK_FILE = 'cards.json';

/** Android cannot read back a larger stored value. */
export const MAX_VALUE_BYTES = 2_000_000;
const MAX_LESSON_COUNT = 5_000;
/** The offset of the name in a ZIP's local file header. */
const ENTRY_NAME_OFFSET = 30;

const manifestSchema = z.object({
  /** Only a backup has settings and courses. */
  kind: z.enum(['lesson', 'backup']),
  createdAt: z.iso.datetime(),
  /** Oldest first. */
  lessons: z
    .array(z.object({ hasDeck: z.boolean() }))
    .min(1)
    .max(MAX_LESSON_COUNT),
});

export type Manifest = z.infer<typeof manifestSchema>;

export const MANIFEST_FORMAT: StoredFormat<Manifest> = { schema: manifestSchema, upgrades: [] };

/** Holds a file while it is written or open. Launch deletes what a kill left. */
export const TEMPORARY_DIRECTORY = 'archives';

export function getTemporaryPath(uuid: string): string {
  return `${TEMPORARY_DIRECTORY}/${uuid}`;
}

export function getLessonEntryName(lessonIndex: number, fileName: string): string {
  return `lessons/${lessonIndex}/${fileName}`;
}

export async function hasArchiveSignature(source: ByteSource): Promise<boolean> {
  if (source.sizeBytes < ENTRY_NAME_OFFSET + SIGNATURE_ENTRY.length) return false;
  const nameBytes = await source.readRange(ENTRY_NAME_OFFSET, SIGNATURE_ENTRY.length);
  return new TextDecoder().decode(nameBytes) === SIGNATURE_ENTRY;
}
