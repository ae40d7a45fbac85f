import { z } from 'zod';

import type { Storage } from '@/data/storage/storage';

import {
  findLessonIds,
  getLessonDirectory,
  getLessonKey,
  LESSON_KEY_TYPES,
  LESSONS_DIRECTORY,
} from './lesson-paths';
import type { LessonRepository } from './lesson-repository';
import type { TaskRegistry } from './task-registry';

const TOMBSTONE_KEY_PREFIX = 'tombstone:';

/** The IDs of the lessons in one unfinished deletion. */
const tombstoneSchema = z.array(z.string());

export function createLessonDeleter(repository: LessonRepository, storage: Storage, tasks: TaskRegistry) {
  async function deleteLessons(
    lessonIds: string[],
    directories = lessonIds.map(getLessonDirectory),
  ): Promise<void> {
    const tombstoneKey = `${TOMBSTONE_KEY_PREFIX}${lessonIds[0] ?? ''}`;
    const writeTombstone = () => storage.writeValue(tombstoneKey, tombstoneSchema, lessonIds);
    const deleteDirectories = () => Promise.all(directories.map(storage.deletePath));

    await Promise.all(lessonIds.map((lessonId) => tasks.abortTasks(lessonId)));
    await repository.runExclusiveForAll(lessonIds, async () => {
      try {
        await writeTombstone();
      } catch {
        // On a full disk, deleting the images is what makes room for the tombstone.
        await deleteDirectories();
        for (const lessonId of lessonIds) repository.contents$[lessonId]?.delete();
        await writeTombstone();
      }
      repository.removeFromMemory(lessonIds);

      await deleteDirectories();
      await storage.deleteKeys(
        lessonIds.flatMap((lessonId) => LESSON_KEY_TYPES.map((keyType) => getLessonKey(lessonId, keyType))),
      );
      await storage.deleteKeys([tombstoneKey]);
    });
  }

  /** Also deletes unreadable lessons, and data whose record is missing. */
  async function deleteAllLessons(): Promise<void> {
    await deleteLessons(findLessonIds(await storage.listKeys()), [LESSONS_DIRECTORY]);
  }

  /** Returns the lesson IDs of each unfinished deletion. */
  async function readTombstones(keys: readonly string[]): Promise<string[][]> {
    const tombstoneKeys = keys.filter((key) => key.startsWith(TOMBSTONE_KEY_PREFIX));
    const tombstones = await storage.readValues(tombstoneKeys, tombstoneSchema);
    return tombstones.filter((tombstone) => Array.isArray(tombstone));
  }

  return {
    deleteLesson: (lessonId: string) => deleteLessons([lessonId]),
    deleteLessons,
    deleteAllLessons,
    readTombstones,
  };
}

export type LessonDeleter = ReturnType<typeof createLessonDeleter>;
