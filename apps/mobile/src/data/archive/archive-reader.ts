import { toBase64 } from '@exodus/bytes/base64.js';

import { AppError, ignoreErrorCodes } from '@/data/errors/app-error';
import { CONTENT_FORMAT, DECK_FORMAT, RECORD_FORMAT } from '@/data/lessons/lesson-formats';
import { type LessonSnapshot, readImages } from '@/data/lessons/lesson-snapshot';
import { parseStoredValue, type StoredFormat } from '@/data/storage/stored-value';
import type { ComputeSha256 } from '@/services/services';

import {
  CONTENT_FILE,
  DECK_FILE,
  getLessonEntryName,
  MANIFEST_ENTRY,
  MANIFEST_FORMAT,
  MAX_VALUE_BYTES,
  RECORD_FILE,
} from './archive-format';
import { validateLesson } from './lesson-validation';
import { type ByteSource, openZipReader, validateLimit } from './zip-file';

/** The cover of a lesson that is not stored yet. */
export interface CoverPreview {
  title: string;
  themeId: string;
  imageUri: string | undefined;
}

/** Reads an untrusted .panelwise file. Unusable data rejects with `data_corrupt` or `data_newer`. */
export async function openArchive(source: ByteSource, computeSha256: ComputeSha256) {
  const zip = await openZipReader(source, computeSha256);
  const manifest = await readValue(MANIFEST_ENTRY, MANIFEST_FORMAT);

  async function readValue<Value>(entryName: string, format: StoredFormat<Value>): Promise<Value> {
    const bytes = await zip.readEntry(entryName);
    validateLimit('valueBytes', bytes.length, MAX_VALUE_BYTES);
    const value = parseStoredValue(entryName, new TextDecoder().decode(bytes), format);
    if (value instanceof AppError) throw value;
    return value;
  }

  async function readLessonValues(lessonIndex: number): Promise<Omit<LessonSnapshot, 'images'>> {
    const getEntryName = (fileName: string) => getLessonEntryName(lessonIndex, fileName);
    const hasDeck = manifest.lessons[lessonIndex]?.hasDeck;
    const values = {
      record: await readValue(getEntryName(RECORD_FILE), RECORD_FORMAT),
      content: await readValue(getEntryName(CONTENT_FILE), CONTENT_FORMAT),
      deck: hasDeck ? await readValue(getEntryName(DECK_FILE), DECK_FORMAT) : undefined,
    };
    validateLesson(values);
    return values;
  }

  function readImage(lessonIndex: number, imageName: string): Promise<Uint8Array> {
    return zip.readEntry(getLessonEntryName(lessonIndex, imageName));
  }

  async function readLesson(lessonIndex: number): Promise<LessonSnapshot> {
    const values = await readLessonValues(lessonIndex);
    const images = await readImages(values.content, (imageName) => readImage(lessonIndex, imageName));
    return { ...values, images };
  }

  async function readCover(lessonIndex: number): Promise<CoverPreview> {
    const { title, themeId, coverImageName } = (await readLessonValues(lessonIndex)).record;
    const bytes = coverImageName
      ? await readImage(lessonIndex, coverImageName).catch(ignoreErrorCodes('data_corrupt'))
      : undefined;
    return { title, themeId, imageUri: bytes && `data:image/webp;base64,${toBase64(bytes)}` };
  }

  return { manifest, sizeBytes: source.sizeBytes, readValue, readLessonValues, readLesson, readCover };
}

export type ArchiveReader = Awaited<ReturnType<typeof openArchive>>;
