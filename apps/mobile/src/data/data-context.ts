import type { ApiClient } from './api/api-client';
import type { LessonStore } from './lessons/lesson-store';
import type { Storage } from './storage/storage';
import type { SystemState } from './system/system-state';

/** The dependencies that the data modules share. Screens use `AppData` instead. */
export interface DataContext extends LessonStore {
  api: ApiClient;
  storage: Storage;
  system: SystemState;
  createUuid: () => string;
}
