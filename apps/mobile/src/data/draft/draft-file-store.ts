import { AppError, type FileRejection } from '@/data/errors/app-error';
import { getLessonDirectory, getLessonFilePath, SOURCE_FILE_NAME } from '@/data/lessons/lesson-paths';
import type { LessonRecord } from '@/data/lessons/lesson-schemas';
import { isTextFile, validateFileMetadata, validateTextFile } from '@/data/sources/source-files';
import { runWrite, type Storage } from '@/data/storage/storage';
import type { DocumentPicker, PickedDocument } from '@/services/document-picker';

import type { DraftFile } from './draft';

export const DRAFT_FILE_PATH = 'draft/source';

/** The one source file that the draft holds between the picker and Generate. */
export function createDraftFileStore(storage: Storage, picker: DocumentPicker) {
  const deleteFile = () => storage.deletePath(DRAFT_FILE_PATH);
  const clearPickerCache = () => runWrite('clear the picker cache', () => picker.clearCache());

  async function pickDocument(): Promise<PickedDocument | null> {
    try {
      return await picker.pickDocument();
    } catch (cause) {
      // A failed pick can leave a partial copy.
      await clearPickerCache();
      throw new AppError('picker_failed', 'pickDocument failed', { cause });
    }
  }

  async function moveAndValidate(document: PickedDocument): Promise<FileRejection | null> {
    await runWrite(`move to path=${DRAFT_FILE_PATH}`, () => document.moveToPath(DRAFT_FILE_PATH));
    return isTextFile(document.name) ? validateTextFile(await storage.readBytes(DRAFT_FILE_PATH)) : null;
  }

  async function importDocument(document: PickedDocument): Promise<DraftFile> {
    let isAccepted = false;
    try {
      await deleteFile();
      const rejection = validateFileMetadata(document) ?? (await moveAndValidate(document));
      isAccepted = rejection === null;
      const { name, sizeBytes } = document;
      return { name, sizeBytes, path: DRAFT_FILE_PATH, rejection, previousErrorCode: null };
    } finally {
      if (!isAccepted) await deleteFile();
      await clearPickerCache();
    }
  }

  /** Returns `null` for a prompt lesson, and once the source has been deleted. */
  async function findLessonSource({ id, sourceName, errorCode }: LessonRecord): Promise<DraftFile | null> {
    const files = await storage.listFiles(getLessonDirectory(id));
    const source = files.find((file) => file.path === getLessonFilePath(id, SOURCE_FILE_NAME));
    if (!source || sourceName === null) return null;
    return { ...source, name: sourceName, rejection: null, previousErrorCode: errorCode };
  }

  return { pickDocument, importDocument, findLessonSource, deleteFile, clearPickerCache };
}
