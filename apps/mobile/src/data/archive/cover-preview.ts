import { toBase64 } from '@exodus/bytes/base64.js';

import { ignoreErrorCodes } from '@/data/errors/app-error';

import type { ArchiveReader } from './archive-reader';

/** The cover of a lesson that is not stored yet. */
export interface CoverPreview {
  title: string;
  themeId: string;
  imageUri: string | undefined;
}

export async function readCoverPreview(archive: ArchiveReader, lessonIndex: number): Promise<CoverPreview> {
  const { title, themeId, coverImageName } = (await archive.readLessonValues(lessonIndex)).record;
  const bytes = coverImageName
    ? await archive.readImage(lessonIndex, coverImageName).catch(ignoreErrorCodes('data_corrupt'))
    : undefined;
  return { title, themeId, imageUri: bytes && `data:image/webp;base64,${toBase64(bytes)}` };
}
