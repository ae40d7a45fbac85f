import type { ApiClient } from '@/data/api/api-client';
import type { LessonRepository } from '@/data/lessons/lesson-repository';
import type { TaskRegistry } from '@/data/lessons/task-registry';
import type { Storage } from '@/data/storage/storage';
import type { SystemState } from '@/data/system/system-state';

/** The dependencies that the data modules share. Screens use `AppData` instead. */
export interface DataContext {
  api: ApiClient;
  repository: LessonRepository;
  storage: Storage;
  system: SystemState;
  tasks: TaskRegistry;
  createUuid: () => string;
}
