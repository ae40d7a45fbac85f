import type { DataContext } from '@/data/context/data-context';
import { getLessonDirectory } from '@/data/lessons/lesson-paths';
import { waitForDelay } from '@/lib/abort';

/** A phone lists a directory synchronously, so the JavaScript thread is released between batches. */
export const LESSONS_PER_BATCH = 8;

export interface StorageUsage {
  totalBytes: number;
  /** Largest first. `themeId` is `null` for unreadable lessons. */
  themeUsages: { themeId: string | null; sizeBytes: number }[];
}

/** Adds up the lessons' files. Their text, about 1% of the total, is in the key-value store and is not read. */
export async function measureStorageUsage(
  { repository, storage }: DataContext,
  signal: AbortSignal,
): Promise<StorageUsage> {
  const lessons = [
    ...Object.values(repository.records$.peek()),
    ...repository.unreadableLessons$.peek().map(({ lessonId }) => ({ id: lessonId, themeId: null })),
  ];

  const bytesByThemeId = new Map<string | null, number>();
  for (const [lessonIndex, { id, themeId }] of lessons.entries()) {
    if (lessonIndex % LESSONS_PER_BATCH === 0) await waitForDelay(0, signal);
    for (const { sizeBytes } of await storage.listFiles(getLessonDirectory(id))) {
      bytesByThemeId.set(themeId, (bytesByThemeId.get(themeId) ?? 0) + sizeBytes);
    }
  }

  const themeUsages = Array.from(bytesByThemeId, ([themeId, sizeBytes]) => ({ themeId, sizeBytes }));
  return {
    totalBytes: themeUsages.reduce((total, usage) => total + usage.sizeBytes, 0),
    themeUsages: themeUsages.sort((first, second) => second.sizeBytes - first.sizeBytes),
  };
}
