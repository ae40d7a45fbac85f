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

/** Turns the draft into a lesson, and a lesson back into the draft. */
export function createDraftLessons(
  { repository, storage, createUuid }: DataContext,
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
        courseId: draft.courseId,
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
    const { languageTag, educationLevel, previousOptions } = draft$.peek();
    return {
      ...clearRequest(draft$.peek(), getDraftSourceType(record)),
      ...request,
      replacedLessonId: lessonId,
      previousOptions: previousOptions ?? { languageTag, educationLevel },
    };
  }

  /** Edit request: fills the draft from a lesson, which stays stored until Generate replaces it. */
  function restoreRequest(lessonId: string): Promise<void> {
    return runFileOperation(async () => {
      if (draft$.peek().replacedLessonId === lessonId) return;
      replaceRequest(await createRestoredDraft(lessonId));
    });
  }

  /** Removes the edited request from the draft. Its lesson stays stored. */
  function cancelEditing(): Promise<void> {
    return runFileOperation(() => {
      const record = findReplacedRecord();
      if (!record) return;
      const draft = draft$.peek();
      replaceRequest({ ...clearRequest(draft, getDraftSourceType(record)), ...draft.previousOptions });
    });
  }

  /** Returns `draft` with its own copies of the files of the lesson that it replaces. */
  async function copyLessonFiles(draft: Draft): Promise<Draft> {
    const copyPaths = new Map<string, string>();
    for (const path of listAcceptedPaths(draft).filter((path) => !isDraftFilePath(path))) {
      const copyPath = getDraftFilePath(createUuid());
      await storage.copyFile(path, copyPath);
      copyPaths.set(path, copyPath);
    }
    return mapDraftPaths(draft, (path) => copyPaths.get(path) ?? path);
  }

  /** Cancel: returns the request to the draft. The lesson stays whole until that draft is stored. */
  async function discardLesson(lessonId: string): Promise<void> {
    await generator.stopLesson(lessonId);
    await runFileOperation(async () => {
      const draft = await createRestoredDraft(lessonId);
      try {
        replaceRequest(detachReplacedLesson(await copyLessonFiles(draft)));
        await saveDraft();
      } catch {
        // On a full disk, Cancel becomes an Edit request, which needs no space and keeps the lesson.
        return replaceRequest(draft);
      }
      await repository.deleteLesson(lessonId);
    });
  }

  return { submitDraft, restoreRequest, cancelEditing, discardLesson };
}
