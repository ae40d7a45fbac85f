import type { DataContext } from '@/data/data-context';
import type { DraftStore } from '@/data/draft/draft-store';
import { measureStorageUsage } from '@/data/settings/storage-usage';
import { runWrite } from '@/data/storage/storage';
import type { Services } from '@/services/services';

import { createLessonEditor } from './lesson-editor';
import { createProblemReporter } from './problem-report';

/** The lesson state and operations that screens use. */
export function createLessonLibrary(context: DataContext, services: Services, draft: DraftStore) {
  const { repository, loader, deleter } = context;

  /** The last export can be a copy of a deleted lesson. */
  const deleteExport = () => runWrite('clear the export cache', () => services.sharing.clearCache());

  async function deleteLesson(lessonId: string): Promise<void> {
    await deleter.deleteLesson(lessonId);
    await deleteExport();
  }

  async function deleteAllLessons(): Promise<void> {
    await deleter.deleteAllLessons();
    await draft.removeFile();
    await deleteExport();
  }

  return {
    ...loader,
    ...createLessonEditor(repository),
    lessonIds$: repository.lessonIds$,
    records$: repository.records$,
    contents$: repository.contents$,
    unreadableLessons$: repository.unreadableLessons$,
    loadContent: repository.loadContent,
    deleteLesson,
    deleteAllLessons,
    reportProblem: createProblemReporter(services, repository),
    getReadingPosition: (lessonId: string) => repository.records$.peek()[lessonId]?.lastPanelIndex ?? 0,
    getImageUri: (imagePath: string) => services.fileStore.getUri(imagePath),
    measureStorageUsage: (signal: AbortSignal) => measureStorageUsage(context, signal),
  };
}
