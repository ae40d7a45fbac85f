import { CONTENT_FORMAT, DECK_FORMAT, RECORD_FORMAT } from '@/data/lessons/lesson-formats';
import type { LessonSnapshot } from '@/data/lessons/lesson-snapshot';
import { serializeStoredValue, type StoredFormat } from '@/data/storage/stored-value';
import type { ComputeSha256 } from '@/services/services';

import {
  CONTENT_FILE,
  DECK_FILE,
  getLessonEntryName,
  type Manifest,
  MANIFEST_ENTRY,
  MANIFEST_FORMAT,
  RECORD_FILE,
  SIGNATURE_ENTRY,
  SIGNATURE_TEXT,
} from './archive-format';
import { createZipWriter } from './zip-file';

/** Writes a .panelwise file, and keeps none of its lessons in memory. */
export async function startArchive(
  writeBytes: (bytes: Uint8Array) => Promise<void>,
  computeSha256: ComputeSha256,
) {
  const zip = createZipWriter(writeBytes, computeSha256);
  const lessons: Manifest['lessons'] = [];
  await zip.writeEntry(SIGNATURE_ENTRY, new TextEncoder().encode(SIGNATURE_TEXT));

  function writeValue<Value>(entryName: string, format: StoredFormat<Value>, value: Value): Promise<void> {
    return zip.writeEntry(entryName, new TextEncoder().encode(serializeStoredValue(format, value)));
  }

  async function writeLesson({ record, content, deck, images }: LessonSnapshot): Promise<void> {
    const getEntryName = (fileName: string) => getLessonEntryName(lessons.length, fileName);
    await writeValue(getEntryName(RECORD_FILE), RECORD_FORMAT, record);
    await writeValue(getEntryName(CONTENT_FILE), CONTENT_FORMAT, content);
    if (deck) await writeValue(getEntryName(DECK_FILE), DECK_FORMAT, deck);
    for (const [imageName, bytes] of images) await zip.writeEntry(getEntryName(imageName), bytes);
    lessons.push({ hasDeck: deck !== undefined });
  }

  async function finishArchive(manifest: Omit<Manifest, 'lessons'>): Promise<void> {
    await writeValue(MANIFEST_ENTRY, MANIFEST_FORMAT, { ...manifest, lessons });
    await zip.finishZip();
  }

  return { writeValue, writeLesson, finishArchive };
}

export type ArchiveWriter = Awaited<ReturnType<typeof startArchive>>;
