import type { DataContext } from '@/data/context/data-context';
import { getLessonFilePath } from '@/data/lessons/lesson-paths';
import type { LessonRecord } from '@/data/lessons/lesson-schemas';
import type { LessonSnapshot } from '@/data/lessons/lesson-snapshot';
import { summarizeDeck } from '@/data/lessons/lesson-summary';

/** Later lessons count up from an imported number, and must stay safe integers. */
const MAX_SEQUENCE_NUMBER = 1_000_000;

/** Adds a sample, a sent lesson or a lesson of a backup, whole or not at all. It never replaces a lesson. */
export async function importLesson(
  { repository, storage }: DataContext,
  { images, ...values }: LessonSnapshot,
): Promise<void> {
  if (repository.isLessonStored(values.record.id)) return;
  const record: LessonRecord = {
    ...values.record,
    sequenceNumber: Math.min(values.record.sequenceNumber, MAX_SEQUENCE_NUMBER),
    // Neither the job nor the source comes with a lesson. Resume draws the missing images without them.
    status: values.record.status === 'generating' ? 'interrupted' : values.record.status,
    sourceFileNames: [],
    deckSummary: summarizeDeck(values.deck ?? null),
  };
  await repository.addLesson({ ...values, record }, async () => {
    for (const [name, bytes] of images) await storage.writeBytes(getLessonFilePath(record.id, name), bytes);
  });
}
