import type { Storage } from '@/data/storage/storage';

import { createContentWriter } from './content-writer';
import { createLessonDeleter } from './lesson-deleter';
import { createLessonRepository } from './lesson-repository';
import { createLibraryLoader } from './library-loader';
import { createTaskRegistry } from './task-registry';

/** The parts that share one set of lessons. */
export function createLessonStore(storage: Storage) {
  const repository = createLessonRepository(storage);
  const tasks = createTaskRegistry();
  const contentWriter = createContentWriter(repository, storage);
  const deleter = createLessonDeleter(repository, storage, tasks);
  const loader = createLibraryLoader({ repository, storage, contentWriter, deleter });
  return { repository, tasks, contentWriter, deleter, loader };
}

export type LessonStore = ReturnType<typeof createLessonStore>;
