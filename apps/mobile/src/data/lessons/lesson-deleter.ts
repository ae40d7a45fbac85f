import pLimit from 'p-limit';

import type { Storage } from '@/data/storage/storage';

import { findLessonIds, getLessonDirectory, getLessonKey, LESSONS_DIRECTORY } from './lesson-paths';
import type { LessonRepository } from './lesson-repository';
import type { TaskRegistry } from './task-registry';

const MAX_CONCURRENT_DELETIONS = 16;

export function createLessonDeleter(repository: LessonRepository, storage: Storage, tasks: TaskRegistry) {
  async function deleteLesson(lessonId: string): Promise<void> {
    await tasks.abortTasks(lessonId);
    await repository.runExclusive(lessonId, async () => {
      try {
        await repository.writeMarker(lessonId, 'tombstone');
      } catch {
        // On a full disk, deleting the images is what makes room for the tombstone.
        await storage.deletePath(getLessonDirectory(lessonId));
        repository.contents$[lessonId]?.delete();
        await repository.writeMarker(lessonId, 'tombstone');
      }
      repository.removeFromMemory(lessonId);

      await storage.deletePath(getLessonDirectory(lessonId));
      for (const keyType of ['cards', 'content', 'record', 'dirty', 'tombstone'] as const) {
        await storage.deleteKey(getLessonKey(lessonId, keyType));
      }
    });
  }

  /** Also deletes unreadable lessons, and data whose record is missing. */
  async function deleteAllLessons(): Promise<void> {
    const lessonIds = findLessonIds(await storage.listKeys());
    await Promise.all(lessonIds.map((lessonId) => tasks.abortTasks(lessonId)));
    await pLimit(MAX_CONCURRENT_DELETIONS).map(lessonIds, deleteLesson);
    await storage.deletePath(LESSONS_DIRECTORY);
  }

  return { deleteLesson, deleteAllLessons };
}

export type LessonDeleter = ReturnType<typeof createLessonDeleter>;
