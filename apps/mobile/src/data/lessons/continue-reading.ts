import type { LessonRecord } from './lesson-schemas';

/** Returns the ID of the most recently read lesson that was left before its end. */
export function findLatestUnfinishedLessonId(records: LessonRecord[]): string | null {
  let latestId: string | null = null;
  let latestReadAt = '';
  for (const { id, lastPanelIndex, lastReadAt } of records) {
    if (lastPanelIndex !== null && lastReadAt !== null && lastReadAt > latestReadAt) {
      latestId = id;
      latestReadAt = lastReadAt;
    }
  }
  return latestId;
}
