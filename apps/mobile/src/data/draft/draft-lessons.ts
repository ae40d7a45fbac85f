import type { DataContext } from '@/data/context/data-context';
import type { LessonGenerator } from '@/data/generation/lesson-generator';
import type { LessonRecord } from '@/data/lessons/lesson-schemas';

import { type Draft, getDraftSourceType, isDraftValid } from './draft';
import {
  clearRequest,
  detachReplacedLesson,
  getDraftFilePath,
  isDraftFilePath,
  listAcceptedPaths,
  mapDraftPaths,
} from './draft-files';
import type { DraftState } from './draft-state';
import { getDraftSource, readLessonRequest } from './lesson-requests';

/** Returns where the draft keeps a lesson's file once that lesson is deleted. */
function getMovedPath(path: string): string {
  return isDraftFilePath(path) ? path : getDraftFilePath(path.replaceAll('/', '-'));
}

/** Turns the draft into a lesson, and a lesson back into the draft. */
export function createDraftLessons(
  { repository, storage }: DataContext,
  { draft$, saveDraft, updateDraft, replaceRequest, runFileOperation }: DraftState,
  generator: LessonGenerator,
) {
  function findReplacedRecord(): LessonRecord | undefined {
    const record = repository.records$.peek()[draft$.peek().replacedLessonId ?? ''];
    return record?.status === 'failed' || record?.status === 'interrupted' ? record : undefined;
  }

  // A lesson that is deleted or retried after Edit request is no longer replaced, and takes its files along.
  repository.records$.onChange(() => {
    if (draft$.peek().replacedLessonId && !findReplacedRecord())
      updateDraft(detachReplacedLesson(draft$.peek()));
  });

  /** Generate. Returns `null` for an invalid draft, as after a double tap. */
  function submitDraft(themeId: string): Promise<string | null> {
    return runFileOperation(async () => {
      const draft = draft$.peek();
      if (!isDraftValid(draft)) return null;
      const replacedRecord = findReplacedRecord();
      const lessonId = await generator.startLesson({
        source: getDraftSource(draft),
        themeId,
        focus: draft.focus.trim() || null,
        languageTag: draft.languageTag,
        educationLevel: draft.educationLevel,
        title: replacedRecord?.isRenamed ? replacedRecord.title : undefined,
      });
      replaceRequest(clearRequest(draft$.peek(), draft.sourceType));
      // The new lesson is running, so a failed deletion must not be reported as a failed Generate.
      if (replacedRecord) await Promise.allSettled([repository.deleteLesson(replacedRecord.id)]);
      return lessonId;
    });
  }

  async function createRestoredDraft(lessonId: string): Promise<Draft> {
    const record = repository.getRecord(lessonId);
    const request = await readLessonRequest(storage, record);
    return { ...clearRequest(draft$.peek(), getDraftSourceType(record)), ...request };
  }

  /** Edit request: fills the draft from a lesson, which stays stored until Generate replaces it. */
  function restoreRequest(lessonId: string): Promise<void> {
    return runFileOperation(async () => {
      if (draft$.peek().replacedLessonId === lessonId) return;
      replaceRequest({ ...(await createRestoredDraft(lessonId)), replacedLessonId: lessonId });
    });
  }

  /** Removes the edited request from the draft. Its lesson stays stored. */
  function cancelEditing(): Promise<void> {
    return runFileOperation(() => {
      const record = findReplacedRecord();
      if (record) replaceRequest(clearRequest(draft$.peek(), getDraftSourceType(record)));
    });
  }

  /** Cancel: returns the request to the draft and deletes the lesson. */
  async function discardLesson(lessonId: string): Promise<void> {
    await generator.stopLesson(lessonId);
    await runFileOperation(async () => {
      const restoredDraft = await createRestoredDraft(lessonId);
      const draft = mapDraftPaths(restoredDraft, getMovedPath);
      // Saved first, so that launch keeps each file that was moved before a kill. A copy needs free space.
      await saveDraft(draft);
      for (const path of listAcceptedPaths(restoredDraft)) {
        if (!isDraftFilePath(path)) await storage.moveFile(path, getMovedPath(path));
      }
      replaceRequest(draft);
      await repository.deleteLesson(lessonId);
    });
  }

  return { submitDraft, restoreRequest, cancelEditing, discardLesson };
}
