import { batch, ObservableHint } from '@legendapp/state';

import { AppError } from '@/data/errors/app-error';
import { createLoadTracker } from '@/data/storage/load-tracker';
import type { Storage } from '@/data/storage/storage';

import type { ContentWriter } from './content-writer';
import type { LessonDeleter } from './lesson-deleter';
import { findLessonIds, getLessonKey } from './lesson-paths';
import type { LessonRepository, UnreadableLesson } from './lesson-repository';
import { type LessonRecord, lessonRecordSchema } from './lesson-schemas';

interface Dependencies {
  repository: LessonRepository;
  storage: Storage;
  contentWriter: ContentWriter;
  deleter: LessonDeleter;
}

/** Reads the records at launch, and completes whatever the previous process left unfinished. */
export function createLibraryLoader({ repository, storage, contentWriter, deleter }: Dependencies) {
  async function readLibrary(): Promise<void> {
    const keys = await storage.listKeys();
    const unfinishedDeletions = await deleter.readTombstones(keys);
    const deletedIds = new Set(unfinishedDeletions.flat());
    const lessonIds = findLessonIds(keys, 'record').filter((lessonId) => !deletedIds.has(lessonId));
    const recordKeys = lessonIds.map((lessonId) => getLessonKey(lessonId, 'record'));
    const values = await storage.readValues(recordKeys, lessonRecordSchema);

    const records: LessonRecord[] = [];
    const unreadableLessons: UnreadableLesson[] = [];
    lessonIds.forEach((lessonId, index) => {
      const value =
        values[index] ?? new AppError('data_corrupt', `record of lessonId=${lessonId} is missing`);
      if (value instanceof AppError) unreadableLessons.push({ lessonId, errorCode: value.code });
      else if (value.status === 'draft') unfinishedDeletions.push([lessonId]);
      else records.push(value.status === 'generating' ? { ...value, status: 'interrupted' } : value);
    });
    records.sort((first, second) => second.sequenceNumber - first.sequenceNumber);

    batch(() => {
      repository.records$.set(
        Object.fromEntries(records.map((record) => [record.id, ObservableHint.opaque(record)])),
      );
      repository.lessonIds$.set(records.map((record) => record.id));
      repository.unreadableLessons$.set(unreadableLessons);
    });

    // A failed step keeps its marker for the next launch, and must not block the other lessons.
    await Promise.allSettled([
      ...unfinishedDeletions.map((ids) => deleter.deleteLessons(ids)),
      ...findLessonIds(keys, 'dirty').map(contentWriter.reconcileLesson),
    ]);
  }

  const { loadStatus$, loadData } = createLoadTracker(readLibrary);
  return { loadStatus$, loadLibrary: loadData };
}
