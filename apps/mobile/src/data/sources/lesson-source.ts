import type { LessonRequest } from '@/data/api/generated';
import { AppError } from '@/data/errors/app-error';
import { getLessonDirectory, getLessonFilePath } from '@/data/lessons/lesson-paths';
import type { LessonRecord } from '@/data/lessons/lesson-schemas';
import type { Storage } from '@/data/storage/storage';
import type { StoredFile } from '@/services/file-store';

import { decodeSourceText } from './source-text';

const MIME_TYPES = {
  pdf: 'application/pdf',
  pptx: 'application/vnd.openxmlformats-officedocument.presentationml.presentation',
  docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
} as const;

/** Returns those of the lesson's source files that exist, in reading order. */
export async function listSourceFiles(storage: Storage, record: LessonRecord): Promise<StoredFile[]> {
  const files = await storage.listFiles(getLessonDirectory(record.id));
  return record.sourceFileNames.flatMap((fileName) =>
    files.filter((file) => file.path === getLessonFilePath(record.id, fileName)),
  );
}

/** Reads the stored source of a lesson, as its request sends it. */
export async function readSource(storage: Storage, record: LessonRecord): Promise<LessonRequest['source']> {
  const { sourceFormat, sourceFileNames, pageRanges } = record;
  if (sourceFormat === null) return { type: 'prompt', text: record.prompt ?? '' };

  const files = await listSourceFiles(storage, record);
  if (!files[0] || files.length < sourceFileNames.length) {
    throw new AppError(
      'source_missing',
      `lessonId=${record.id} lacks some of sourceFileNames=${sourceFileNames.join()}`,
    );
  }

  switch (sourceFormat) {
    case 'photos': {
      const images = files.map(async ({ path }) => ({ dataBase64: await storage.readBase64(path) }));
      return { type: 'images', images: await Promise.all(images) };
    }
    case 'text':
    case 'pasted_text':
      return { type: 'text', text: decodeSourceText(await storage.readBytes(files[0].path)) };
    default: {
      const dataBase64 = await storage.readBase64(files[0].path);
      return {
        type: 'file',
        mimeType: MIME_TYPES[sourceFormat],
        dataBase64,
        ...(pageRanges && { pageRanges }),
      };
    }
  }
}
