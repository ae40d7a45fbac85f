import { getLessonDirectory, getSourcePath } from '@/data/lessons/lesson-paths';
import type { LessonRecord } from '@/data/lessons/lesson-schemas';
import { runWrite, type Storage } from '@/data/storage/storage';
import type { DocumentPicker, PickedDocument } from '@/services/document-picker';

import type { DraftFile } from './draft';
import { type FileRejection, isTextFile, validateFileMetadata, validateTextFile } from './source-files';

export const DRAFT_FILE_PATH = 'draft/source';

/** The one source file that the draft holds between the picker and Generate. */
export function createDraftFileStore(storage: Storage, picker: DocumentPicker) {
  const deleteFile = () => storage.deletePath(DRAFT_FILE_PATH);
  const clearPickerCache = () => runWrite('clear the picker cache', () => picker.clearCache());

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
      return { name: document.name, sizeBytes: document.sizeBytes, rejection, previousErrorCode: null };
    } finally {
      if (!isAccepted) await deleteFile();
      await clearPickerCache();
    }
  }

  /** Returns `null` for a prompt lesson, and once the source has been deleted. */
  async function importLessonSource({ id, sourceName, errorCode }: LessonRecord): Promise<DraftFile | null> {
    await deleteFile();
    const files = await storage.listFiles(getLessonDirectory(id));
    const source = files.find((file) => file.path === getSourcePath(id));
    if (!source || sourceName === null) return null;
    await storage.copyFile(source.path, DRAFT_FILE_PATH);
    return { name: sourceName, sizeBytes: source.sizeBytes, rejection: null, previousErrorCode: errorCode };
  }

  return { importDocument, importLessonSource, deleteFile, clearPickerCache };
}
