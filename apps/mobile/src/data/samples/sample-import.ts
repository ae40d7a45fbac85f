import type { Sample } from '@/constants/samples';
import { openArchive } from '@/data/archive/archive-reader';
import { importLesson } from '@/data/archive/lesson-import';
import { createSentLesson } from '@/data/archive/sent-lesson';
import { createByteSource } from '@/data/archive/zip-file';
import type { DataContext } from '@/data/context/data-context';
import { runRead } from '@/data/storage/storage';
import type { Services } from '@/services/services';

/** A sample is a sent lesson that ships with the app. */
export async function addSample(
  context: DataContext,
  { assetStore, computeSha256 }: Services,
  sample: Sample,
): Promise<void> {
  const bytes = await runRead(`read sample name=${sample.name}`, () => assetStore.readSampleArchive(sample));
  const archive = await openArchive(createByteSource(bytes), computeSha256);
  await importLesson(context, createSentLesson(await archive.readLesson(0)));
}
