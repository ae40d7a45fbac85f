import type { LessonRecord } from './lesson-schemas';

/** Returns the ID of the most recently read lesson that was left before its end, on a first read or a later one. */
export function findLatestUnfinishedLessonId(records: LessonRecord[]): string | null {
  let latestId: string | null = null;
  let latestReadAt = '';
  for (const { id, lastPanelIndex, lastReadAt, finishedAt } of records) {
    if (lastPanelIndex === null || lastReadAt === null) continue;
    // Finishing the slideshow or audio keeps the comic's position.
    if (finishedAt !== null && finishedAt >= lastReadAt) continue;
    if (lastReadAt > latestReadAt) {
      latestId = id;
      latestReadAt = lastReadAt;
    }
  }
  return latestId;
}

/**
 * Returns the lowest panel index that may replace the reading position after a link to `linkedPanelIndex`,
 * or `null` if none may. A link never moves the position back or past unread panels, or reopens a finished lesson.
 */
export function getMinSavedPanelIndex(
  { lastPanelIndex, finishedAt }: Pick<LessonRecord, 'lastPanelIndex' | 'finishedAt'>,
  linkedPanelIndex: number,
): number | null {
  if (lastPanelIndex === null) return finishedAt === null ? 0 : null;
  return linkedPanelIndex <= lastPanelIndex + 1 ? lastPanelIndex : null;
}
