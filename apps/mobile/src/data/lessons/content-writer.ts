import { z } from 'zod';

import type { Storage } from '@/data/storage/storage';

import { updatePanel } from './content-edits';
import { getLessonDirectory, getLessonKey } from './lesson-paths';
import type { LessonRepository } from './lesson-repository';
import { type LessonContent, PROGRESS_STEPS } from './lesson-schemas';

/**
 * Writes that span files, content and record, in that order. The content write commits the change.
 * A `dirty` marker surrounds the sequence, so that launch can reconcile a lesson that was killed in it.
 */
export function createContentWriter(repository: LessonRepository, storage: Storage) {
  /** Derives the record and the lesson's directory from `content`. Idempotent. */
  async function applyContent(lessonId: string, { generatedTitle, panels }: LessonContent): Promise<void> {
    const record = repository.getRecord(lessonId);
    await repository.updateRecord(lessonId, {
      title: record.isRenamed ? record.title : generatedTitle,
      progressStep: Math.max(record.progressStep, PROGRESS_STEPS.drawing),
      panelCount: panels.length,
      drawnPanelCount: panels.filter((panel) => panel.imageStatus === 'done').length,
      coverImagePath: panels[0]?.imagePath ?? null,
    });

    // Unreferenced files are the source, replaced images and partially written images.
    for (const file of await storage.listFiles(getLessonDirectory(lessonId))) {
      if (!panels.some((panel) => panel.imagePath === file.path)) await storage.deletePath(file.path);
    }
  }

  function runTransaction(lessonId: string, prepareContent: () => Promise<LessonContent>): Promise<void> {
    return repository.runExclusive(lessonId, async () => {
      const { id } = repository.getRecord(lessonId);
      await storage.writeValue(getLessonKey(id, 'dirty'), z.null(), null);
      const content = await prepareContent();
      await repository.writeContent(id, content);
      await applyContent(id, content);
      await storage.deleteKeys([getLessonKey(id, 'dirty')]);
    });
  }

  function saveContent(lessonId: string, content: LessonContent): Promise<void> {
    return runTransaction(lessonId, () => Promise.resolve(content));
  }

  /** `imagePath` must be new, so that the previous image stays valid until the content is written. */
  function saveImage(lessonId: string, panelId: string, imagePath: string, bytes: Uint8Array): Promise<void> {
    return runTransaction(lessonId, async () => {
      const content = await repository.requireContent(lessonId);
      await storage.writeBytes(imagePath, bytes);
      return updatePanel(content, panelId, (panel) => ({ ...panel, imagePath, imageStatus: 'done' }));
    });
  }

  /** Completes an interrupted transaction. Returns `null` if no content is saved. */
  function reconcileLesson(lessonId: string): Promise<LessonContent | null> {
    return repository.runExclusive(lessonId, async () => {
      const content = await repository.readContent(lessonId);
      if (content) await applyContent(lessonId, content);
      await storage.deleteKeys([getLessonKey(lessonId, 'dirty')]);
      return content;
    });
  }

  return { saveContent, saveImage, reconcileLesson };
}

export type ContentWriter = ReturnType<typeof createContentWriter>;
