import { deleteInstallId } from '@/data/api/install-id';
import type { DataContext } from '@/data/context/data-context';
import type { CourseStore } from '@/data/courses/course-store';
import type { DraftStore } from '@/data/draft/draft-store';
import {
  applyPanelText,
  applySectionText,
  type PanelText,
  type SectionText,
  updatePanel,
} from '@/data/lessons/content-edits';
import { getLessonFilePath } from '@/data/lessons/lesson-paths';
import type { ReminderStore } from '@/data/reminders/reminder-store';
import { runWrite } from '@/data/storage/storage';
import type { Services } from '@/services/services';

import { createProblemReporter } from './problem-report';
import { createReadingProgress } from './reading-progress';
import { measureStorageUsage } from './storage-usage';

/** The stores that a deletion also changes. */
interface DependentStores {
  courses: CourseStore;
  draft: DraftStore;
  reminders: ReminderStore;
}

/** The lesson state and operations that screens use. */
export function createLessonLibrary(
  context: DataContext,
  services: Services,
  { courses, draft, reminders }: DependentStores,
) {
  const { repository } = context;
  const { updateRecord, updateContent } = repository;

  /** The last export and the image cache can hold copies of a deleted lesson. */
  const clearCaches = () =>
    runWrite('clear the caches', () =>
      Promise.all([services.sharing.clearCache(), services.clearImageCache()]),
    );

  async function deleteLesson(lessonId: string): Promise<void> {
    await courses.excludeFromPlan(lessonId);
    await repository.deleteLesson(lessonId);
    await clearCaches();
  }

  async function deleteAllLessons(): Promise<void> {
    await repository.deleteAllLessons();
    await courses.deleteAllCourses();
    await deleteInstallId(context.storage);
    await draft.deleteDraft();
    await clearCaches();
    await reminders.disableReminder();
  }

  return {
    lessonIds$: repository.lessonIds$,
    records$: repository.records$,
    contents$: repository.contents$,
    unreadableLessons$: repository.unreadableLessons$,
    loadStatus$: repository.loadStatus$,
    loadLibrary: repository.loadLibrary,
    loadContent: repository.loadContent,
    deleteLesson,
    deleteAllLessons,
    ...createReadingProgress(repository),
    getImageUri: (lessonId: string, imageName: string) =>
      services.fileStore.getUri(getLessonFilePath(lessonId, imageName)),
    measureStorageUsage: (signal: AbortSignal) => measureStorageUsage(context, signal),
    reportProblem: createProblemReporter(services, repository),

    renameLesson: (lessonId: string, title: string) =>
      updateRecord(lessonId, { title: title.trim(), isRenamed: true }),

    editSummary: (lessonId: string, summary: string) =>
      updateContent(lessonId, (content) => ({ ...content, summary: summary.trim() })),

    editPanel: (lessonId: string, panelId: string, text: PanelText) =>
      updateContent(lessonId, (content) =>
        updatePanel(content, panelId, (panel) => applyPanelText(panel, text)),
      ),

    editSection: (lessonId: string, sectionId: string, text: SectionText) =>
      updateContent(lessonId, (content) => applySectionText(content, sectionId, text)),
  };
}
