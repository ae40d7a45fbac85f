import { z } from 'zod';

import type { Storage } from '@/data/storage/storage';

import { findLessonIds, getLessonDirectory, LESSONS_DIRECTORY, listLessonKeys } from './lesson-paths';
import type { LessonRepository } from './lesson-repository';
import type { TaskRegistry } from './task-registry';

const TOMBSTONE_KEY_PREFIX = 'tombstone:';

/** The IDs of the lessons in one unfinished deletion. */
const tombstoneSchema = z.array(z.string());

export function createLessonDeleter(repository: LessonRepository, storage: Storage, tasks: TaskRegistry) {
  /** `deleteFiles` must be idempotent. */
  async function runDeletion(lessonIds: string[], deleteFiles: () => Promise<unknown>): Promise<void> {
    const tombstoneKey = `${TOMBSTONE_KEY_PREFIX}${lessonIds[0] ?? ''}`;
    const writeTombstone = () => storage.writeValue(tombstoneKey, tombstoneSchema, lessonIds);
    const deleteKeys = () => storage.deleteKeys(lessonIds.flatMap(listLessonKeys));

    await Promise.all(lessonIds.map((lessonId) => tasks.abortTasks(lessonId)));
    await repository.runExclusiveForAll(lessonIds, async () => {
      try {
        await writeTombstone();
      } catch {
        // On a full disk, deleting the files can make room for the tombstone. If not, it is omitted.
        await deleteFiles();
        for (const lessonId of lessonIds) repository.contents$[lessonId]?.delete();
        await writeTombstone().catch(deleteKeys);
      }
      repository.removeFromMemory(lessonIds);

      await deleteFiles();
      await deleteKeys();
      await storage.deleteKeys([tombstoneKey]);
    });
  }

  /** `moveFiles` can move files out of the lesson's directory just before it is deleted. It must be idempotent. */
  function deleteLesson(lessonId: string, moveFiles?: () => Promise<void>): Promise<void> {
    return runDeletion([lessonId], async () => {
      await moveFiles?.();
      await storage.deletePath(getLessonDirectory(lessonId));
    });
  }

  function deleteLessons(lessonIds: string[]): Promise<void> {
    return runDeletion(lessonIds, () =>
      Promise.all(lessonIds.map(getLessonDirectory).map(storage.deletePath)),
    );
  }

  /** Also deletes unreadable lessons, and data whose record is missing. */
  async function deleteAllLessons(): Promise<void> {
    await runDeletion(findLessonIds(await storage.listKeys()), () => storage.deletePath(LESSONS_DIRECTORY));
  }

  /** Returns the lesson IDs of each unfinished deletion. */
  async function readTombstones(keys: readonly string[]): Promise<string[][]> {
    const tombstoneKeys = keys.filter((key) => key.startsWith(TOMBSTONE_KEY_PREFIX));
    const tombstones = await storage.readValues(tombstoneKeys, tombstoneSchema);
    return tombstones.filter((tombstone) => Array.isArray(tombstone));
  }

  return { deleteLesson, deleteLessons, deleteAllLessons, readTombstones };
}

export type LessonDeleter = ReturnType<typeof createLessonDeleter>;
