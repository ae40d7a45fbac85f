import type { LessonRequest } from '@/data/api/generated';
import { AppError } from '@/data/errors/app-error';
import { getLessonDirectory, getLessonFilePath, SOURCE_FILE_NAME } from '@/data/lessons/lesson-paths';
import type { LessonRecord } from '@/data/lessons/lesson-schemas';
import type { Storage } from '@/data/storage/storage';
import { getFileExtension } from '@/lib/file-extension';

import { decodeSourceText } from './source-files';

const MIME_TYPES = {
  pdf: 'application/pdf',
  pptx: 'application/vnd.openxmlformats-officedocument.presentationml.presentation',
} as const;

/** Reads the stored source of a lesson, as its request sends it. */
export async function readSource(storage: Storage, record: LessonRecord): Promise<LessonRequest['source']> {
  if (record.sourceName === null) return { type: 'prompt', text: record.prompt ?? '' };

  const path = getLessonFilePath(record.id, SOURCE_FILE_NAME);
  const files = await storage.listFiles(getLessonDirectory(record.id));
  if (!files.some((file) => file.path === path))
    throw new AppError('source_missing', `no file at path=${path}`);

  const extension = getFileExtension(record.sourceName);
  if (extension === 'pdf' || extension === 'pptx') {
    return { type: 'file', mimeType: MIME_TYPES[extension], dataBase64: await storage.readBase64(path) };
  }
  const text = decodeSourceText(await storage.readBytes(path));
  if (text === null) throw new AppError('unreadable_file', `file at path=${path} is not UTF-8 text`);
  return { type: 'text', text };
}
