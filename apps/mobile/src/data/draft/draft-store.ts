import { observable } from '@legendapp/state';
import pLimit from 'p-limit';

import type { DataContext } from '@/data/context/data-context';
import type { LessonGenerator } from '@/data/generation/lesson-generator';
import { hasContent } from '@/data/lessons/lesson-schemas';
import { getFileExtension } from '@/lib/file-extension';
import type { DocumentPicker } from '@/services/document-picker';

import { createEmptyDraft, type Draft, isDraftValid } from './draft';
import { createDraftFileStore, DRAFT_FILE_PATH } from './draft-file-store';

function getFormat(fileName: string) {
  const extension = getFileExtension(fileName);
  return extension === 'pdf' || extension === 'pptx' ? extension : 'text';
}

export function createDraftStore(context: DataContext, generator: LessonGenerator, picker: DocumentPicker) {
  const { repository, storage } = context;
  const files = createDraftFileStore(storage, picker);
  const draft$ = observable(createEmptyDraft('file'));
  const isPickingFile$ = observable(false);
  const runExclusive = pLimit(1);

  function updateDraft(changes: Partial<Draft>): void {
    draft$.set({ ...draft$.peek(), ...changes });
  }

  async function pickFile(): Promise<void> {
    // The native picker throws if it is opened twice.
    if (isPickingFile$.peek()) return;
    isPickingFile$.set(true);
    await runExclusive(async () => {
      const document = await files.pickDocument();
      if (!document) return;
      updateDraft({ file: null });
      updateDraft({ file: await files.importDocument(document) });
    }).finally(() => isPickingFile$.set(false));
  }

  function removeFile(): Promise<void> {
    return runExclusive(async () => {
      await files.deleteFile();
      updateDraft({ file: null });
      await files.clearPickerCache();
    });
  }

  /** A lesson that was retried after Edit request, and now has content, is kept. */
  async function deleteReplacedLesson(lessonId: string): Promise<void> {
    const record = repository.records$.peek()[lessonId];
    if (record && record.status !== 'generating' && !hasContent(record))
      await repository.deleteLesson(lessonId);
  }

  /** Starts a lesson and empties the draft. Returns `null` for an invalid draft, as after a double tap. */
  function submitDraft(themeId: string): Promise<string | null> {
    return runExclusive(async () => {
      const draft = draft$.peek();
      if (!isDraftValid(draft)) return null;
      const lessonId = await generator.startLesson({
        source:
          draft.sourceType === 'file' && draft.file
            ? {
                type: 'file',
                name: draft.file.name,
                format: getFormat(draft.file.name),
                paths: [draft.file.path],
                pageRanges: null,
              }
            : { type: 'prompt', text: draft.prompt.trim() },
        themeId,
        focus: draft.focus.trim() || null,
      });
      // The new lesson is running, so a cleanup failure must not be reported as a failed Generate.
      await Promise.allSettled([
        files.deleteFile(),
        draft.replacedLessonId && deleteReplacedLesson(draft.replacedLessonId),
      ]);
      draft$.set(createEmptyDraft(draft.sourceType));
      return lessonId;
    });
  }

  async function fillFromLesson(lessonId: string): Promise<void> {
    const record = repository.getRecord(lessonId);
    const file = await files.findLessonSource(record);
    await files.deleteFile();
    draft$.set({
      sourceType: record.sourceType,
      prompt: record.prompt ?? '',
      file,
      focus: record.focus ?? '',
      themeId: record.themeId,
      replacedLessonId: lessonId,
    });
  }

  /** Edit request: fills the draft from a lesson, which stays stored until Generate replaces it. */
  function restoreRequest(lessonId: string): Promise<void> {
    return runExclusive(fillFromLesson, lessonId);
  }

  async function moveLessonSourceToDraft(): Promise<void> {
    const { file } = draft$.peek();
    if (!file || file.path === DRAFT_FILE_PATH) return;
    await storage.moveFile(file.path, DRAFT_FILE_PATH);
    updateDraft({ file: { ...file, path: DRAFT_FILE_PATH } });
  }

  /** Cancel of a first run: returns the request to the draft and deletes the lesson. */
  async function discardLesson(lessonId: string): Promise<void> {
    await generator.stopLesson(lessonId);
    await runExclusive(async () => {
      await fillFromLesson(lessonId);
      await repository.deleteLesson(lessonId, moveLessonSourceToDraft);
    });
  }

  /** A lesson's source is deleted with the lesson, and when it becomes `ready`. */
  function clearDeletedLessonSource(): void {
    const { file, replacedLessonId } = draft$.peek();
    if (!file || file.path === DRAFT_FILE_PATH || !replacedLessonId) return;
    const record = repository.records$.peek()[replacedLessonId];
    if (!record?.sourceFileNames.length) updateDraft({ file: null });
  }

  repository.records$.onChange(() => void runExclusive(clearDeletedLessonSource));

  return {
    draft$,
    isPickingFile$,
    updateDraft,
    pickFile,
    removeFile,
    submitDraft,
    restoreRequest,
    discardLesson,
  };
}

export type DraftStore = ReturnType<typeof createDraftStore>;
