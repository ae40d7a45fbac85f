import type { LessonRepository } from '@/data/lessons/lesson-repository';
import { applyAnswer, clearAnswers } from '@/data/lessons/questions';

/** What the learner has read and answered. */
export function createReadingProgress(repository: LessonRepository) {
  const { updateLesson, updateContent } = repository;

  /** `lastPanelIndex` is `null` when the learner has read to the end. */
  function saveReadingPosition(lessonId: string, lastPanelIndex: number | null): Promise<void> {
    const lastReadAt = new Date().toISOString();
    return updateLesson(lessonId, ({ finishedAt }) => ({
      record: {
        lastPanelIndex,
        lastReadAt,
        finishedAt: finishedAt ?? (lastPanelIndex === null ? lastReadAt : null),
      },
    }));
  }

  /** Keeps the reading position, for a learner who reached the end by a link, the slideshow or audio. */
  function markLessonFinished(lessonId: string): Promise<void> {
    return updateLesson(lessonId, ({ finishedAt }) =>
      finishedAt ? null : { record: { finishedAt: new Date().toISOString() } },
    );
  }

  /** Skips a finished lesson, which a `lastReadAt` after `finishedAt` would return to Continue reading. */
  function markLessonOpened(lessonId: string): Promise<void> {
    return updateLesson(lessonId, ({ finishedAt }) =>
      finishedAt ? null : { record: { lastReadAt: new Date().toISOString() } },
    );
  }

  function restartLesson(lessonId: string): Promise<void> {
    return updateLesson(lessonId, async () => ({
      record: { lastPanelIndex: 0 },
      content: clearAnswers(await repository.loadContent(lessonId)),
    }));
  }

  return {
    saveReadingPosition,
    markLessonFinished,
    restartLesson,
    getReadingPosition: (lessonId: string) => repository.records$.peek()[lessonId]?.lastPanelIndex ?? 0,
    markLessonOpened,
    answerQuestion: (lessonId: string, sectionId: string, choiceIndex: number) =>
      updateContent(lessonId, (content) => applyAnswer(content, sectionId, choiceIndex)),
  };
}
