import type { NewLesson } from '@/data/generation/lesson-creation';
import type { LessonRecord } from '@/data/lessons/lesson-schemas';
import { getFileRejection } from '@/data/sources/file-rejections';
import { listSourceFiles } from '@/data/sources/lesson-source';
import { decodeSourceText } from '@/data/sources/source-text';
import type { Storage } from '@/data/storage/storage';
import type { StoredFile } from '@/services/file-store';

import { createDraftFile, type Draft, type DraftFile, getDraftSourceType, PASTED_NOTES_NAME } from './draft';
import { clearRequest, isDraftFilePath, listAcceptedPaths } from './draft-files';
import { describePastedNotes } from './pasted-notes';

const PHOTOS_NAME = 'Photographed notes';

/** Returns the source of the visible segment. */
export function getDraftSource({
  sourceType,
  file,
  photos,
  prompt,
  pastedNotes,
}: Draft): NewLesson['source'] {
  if (sourceType === 'prompt') {
    if (!pastedNotes) return { type: 'prompt', text: prompt.trim() };
    const paths = [pastedNotes.path];
    return { type: 'file', name: PASTED_NOTES_NAME, format: 'pasted_text', paths, pageRanges: null };
  }
  if (file?.format) {
    const { name, format, path, pageRanges } = file;
    return { type: 'file', name, format, paths: [path], pageRanges };
  }
  const paths = photos.map(({ path }) => path);
  return { type: 'file', name: PHOTOS_NAME, format: 'photos', paths, pageRanges: null };
}

/** True if the server refused the PDF's pages, and could accept others. */
export function hasRefusedPages({ sourceFormat, errorCode, pageRanges }: LessonRecord): boolean {
  if (sourceFormat !== 'pdf') return false;
  if (errorCode === 'empty_source') return pageRanges !== null;
  return errorCode === 'too_many_pages' || errorCode === 'source_too_large';
}

function restoreFile(record: LessonRecord, storedFile: StoredFile): DraftFile {
  const { sourceName, sourceFormat: format, errorCode, pageRanges } = record;
  const file = createDraftFile({ ...storedFile, name: sourceName ?? '', format, rejection: null });
  return hasRefusedPages(record)
    ? { ...file, isTooLong: errorCode !== 'empty_source' }
    : { ...file, pageRanges, rejection: getFileRejection(errorCode) };
}

async function restoreSource(storage: Storage, record: LessonRecord): Promise<Partial<Draft>> {
  if (record.prompt !== null) return { prompt: record.prompt };
  const files = await listSourceFiles(storage, record);
  const [file] = files;
  if (!file) return {};
  if (record.sourceFormat === 'photos') {
    return { photos: files.map((photo) => ({ ...photo, isBlank: record.errorCode === 'empty_source' })) };
  }
  if (record.sourceFormat !== 'pasted_text') return { file: restoreFile(record, file) };
  const pastedNotes = describePastedNotes(file, decodeSourceText(await storage.readBytes(file.path)));
  return { pastedNotes: { ...pastedNotes, rejection: getFileRejection(record.errorCode) } };
}

/** Returns the fields of the draft that requested `record`. Its files stay in the lesson's directory. */
export async function readLessonRequest(storage: Storage, record: LessonRecord): Promise<Partial<Draft>> {
  return {
    ...(await restoreSource(storage, record)),
    focus: record.focus ?? '',
    themeId: record.themeId,
    courseId: record.courseId,
    languageTag: record.requestedLanguageTag,
    educationLevel: record.educationLevel,
  };
}

/** True if cancelling the Edit request of `record` would lose text or files that the learner added since. */
export function wouldLoseEdits(draft: Draft, record: LessonRecord): boolean {
  const sourceType = getDraftSourceType(record);
  const keptPaths = listAcceptedPaths(clearRequest(draft, sourceType));
  const hasNewFile = listAcceptedPaths(draft).some(
    (path) => isDraftFilePath(path) && !keptPaths.includes(path),
  );
  const hasNewPrompt = sourceType === 'prompt' && draft.prompt !== (record.prompt ?? '');
  return hasNewFile || hasNewPrompt || draft.focus !== (record.focus ?? '');
}
