import { batch } from '@legendapp/state';

import type { DataContext } from '@/data/data-context';
import { AppError } from '@/data/errors/app-error';
import { getSourcePath } from '@/data/lessons/lesson-paths';
import { type LessonRecord, MAX_TITLE_LENGTH, PROGRESS_STEPS } from '@/data/lessons/lesson-schemas';
import { truncateText } from '@/lib/text';

export interface NewLesson {
  source: { type: 'prompt'; text: string } | { type: 'file'; name: string; path: string };
  themeId: string;
  focus: string | null;
}

/** The title that is displayed until the content supplies one. */
function getInitialTitle(source: NewLesson['source']): string {
  const text = source.type === 'prompt' ? source.text : source.name.replace(/\.[^.]*$/, '');
  return truncateText(text.replace(/\s+/g, ' ').trim() || 'Untitled lesson', MAX_TITLE_LENGTH);
}

export function createLessonRecord(
  id: string,
  sequenceNumber: number,
  { source, themeId, focus }: NewLesson,
): LessonRecord {
  const now = new Date().toISOString();
  return {
    id,
    sequenceNumber,
    title: getInitialTitle(source),
    isRenamed: false,
    themeId,
    sourceType: source.type,
    sourceName: source.type === 'file' ? source.name : null,
    prompt: source.type === 'prompt' ? source.text : null,
    focus,
    status: 'generating',
    progressStep: PROGRESS_STEPS.reading,
    errorCode: null,
    panelCount: 0,
    drawnPanelCount: 0,
    coverImagePath: null,
    lastPanelIndex: null,
    lastReadAt: null,
    createdAt: now,
    updatedAt: now,
  };
}

/** Stores a lesson with status `generating` and a copy of its source file, and returns its ID. */
export async function storeNewLesson(context: DataContext, newLesson: NewLesson): Promise<string> {
  const { repository, loader, deleter, storage, createUuid } = context;
  await loader.loadLibrary();
  if (loader.loadStatus$.peek() !== 'loaded') {
    throw new AppError('storage_read_failed', 'cannot add a lesson while loadStatus=failed');
  }

  const sequenceNumbers = Object.values(repository.records$.peek()).map((record) => record.sequenceNumber);
  const record = createLessonRecord(createUuid(), Math.max(0, ...sequenceNumbers) + 1, newLesson);
  try {
    if (newLesson.source.type === 'file') {
      // Launch deletes a `draft` lesson, so a kill during the copy leaves no partial source.
      await repository.writeRecord({ ...record, status: 'draft' });
      await storage.copyFile(newLesson.source.path, getSourcePath(record.id));
    }
    await repository.writeRecord(record);
  } catch (error) {
    await deleter.deleteLesson(record.id);
    throw error;
  }

  batch(() => {
    repository.publishRecord(record);
    repository.lessonIds$.set((lessonIds) => [record.id, ...lessonIds]);
  });
  return record.id;
}
