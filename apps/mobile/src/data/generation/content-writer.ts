import pLimit from 'p-limit';

import type { LessonRepository } from '@/data/lessons/lesson-repository';
import type { LessonContent } from '@/data/lessons/lesson-schemas';

import { removeNewParts } from './content-parts';

/** Saves the parts of one request in order. `onChange` follows each write that changed the content. */
export async function createContentWriter(
  repository: LessonRepository,
  lessonId: string,
  onChange: (content: LessonContent) => void,
) {
  const initialContent = await repository.loadContent(lessonId);
  const initialRecord = repository.getRecord(lessonId);
  const writeQueue = pLimit(1);
  const controller = new AbortController();
  let hasSavedPart = false;

  async function writeContent(transform: (content: LessonContent) => LessonContent): Promise<void> {
    let changedContent: LessonContent | undefined;
    await repository.updateLesson(lessonId, async () => {
      const savedContent = await repository.loadContent(lessonId);
      const content = transform(savedContent);
      if (content === savedContent) return null;
      changedContent = content;
      return { content };
    });
    if (!changedContent) return;
    hasSavedPart = true;
    onChange(changedContent);
  }

  /** After a failed write, later ones are skipped, so that the saved parts have no gap. */
  function enqueueWrite(transform: (content: LessonContent) => LessonContent): void {
    void writeQueue(async () => {
      if (controller.signal.aborted) return;
      await writeContent(transform).catch((error: unknown) => controller.abort(error));
    });
  }

  /** Rejects if a write failed. */
  function waitForWrites(): Promise<void> {
    return writeQueue(() => controller.signal.throwIfAborted());
  }

  /** Removes every part that this writer saved, with the title and reading position that came from them. */
  async function removeSavedParts(): Promise<void> {
    if (!hasSavedPart) return;
    await repository.updateLesson(lessonId, async ({ isRenamed, title, lastPanelIndex }) => {
      const content = removeNewParts(await repository.loadContent(lessonId), initialContent);
      const isPositionRemoved = lastPanelIndex !== null && lastPanelIndex >= content.panels.length;
      const record = {
        title: isRenamed ? title : initialRecord.title,
        lastPanelIndex: isPositionRemoved ? (content.panels.at(-1)?.order ?? null) : lastPanelIndex,
        ...(content.panels.length === 0 && { lastReadAt: null }),
      };
      return { content, record };
    });
    onChange(await repository.loadContent(lessonId));
  }

  return {
    initialContent,
    /** Aborts with the error of the first write that fails. */
    failureSignal: controller.signal,
    enqueueWrite,
    waitForWrites,
    discardWrites: () => writeQueue(removeSavedParts),
  };
}
