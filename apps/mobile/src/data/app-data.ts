import type { Sample } from '@/constants/samples';
import type { Services } from '@/services/services';

import { type ApiClient, createApiClient } from './api/api-client';
import { createArchiveExporter } from './archive/archive-exporter';
import { TEMPORARY_DIRECTORY } from './archive/archive-format';
import { createFileImporter } from './archive/file-importer';
import type { DataContext } from './context/data-context';
import { createCorrectionStore } from './corrections/correction-store';
import { createCourseRepository } from './courses/course-repository';
import { createCourseStore } from './courses/course-store';
import { createDraftStore } from './draft/draft-store';
import { createExplanationStore } from './explanations/explanation-store';
import { createFlashcardStore } from './flashcards/flashcard-store';
import { createLessonGenerator } from './generation/lesson-generator';
import { createLessonRepository } from './lessons/lesson-repository';
import { createTaskRegistry } from './lessons/task-registry';
import { createLessonLibrary } from './library/lesson-library';
import { createPdfExporter } from './pdf/pdf-exporter';
import { createReminderStore } from './reminders/reminder-store';
import { addSample } from './samples/sample-import';
import { createSearchIndex } from './search/search-index';
import { createSettingsStore } from './settings/settings-store';
import { createSpeechController } from './speech/speech-controller';
import { createLoadTracker } from './storage/load-tracker';
import { createStorage } from './storage/storage';
import { createProviderState } from './system/provider-state';
import { createSystemState } from './system/system-state';

/** Builds the one interface through which screens reach data. */
export function createAppData(services: Services, api: ApiClient = createApiClient(services)) {
  const storage = createStorage(services);
  const system = createSystemState(services.systemMonitor);
  const tasks = createTaskRegistry();
  const repository = createLessonRepository(storage, tasks);
  const context: DataContext = { api, repository, storage, system, tasks, createUuid: services.createUuid };

  const courseRepository = createCourseRepository(storage);
  const courses = createCourseStore(context, courseRepository);
  const generator = createLessonGenerator(context);
  const draft = createDraftStore(context, generator, services);
  const flashcards = createFlashcardStore(context, services.sharing);
  const settings = createSettingsStore(storage);
  const reminders = createReminderStore(context, services.notifications, { courses, settings });
  const speech = createSpeechController(context, services.speechEngine, settings.settings$);

  // Every Try again after a failed read loads the library, so the settings and courses are retried with it.
  repository.loadStatus$.onChange(() => {
    void settings.loadSettings();
    void courseRepository.loadCourses();
  });

  /** Launch; a later call waits for the first. The Library reports unreadable storage, so no failure is thrown from here. */
  const { loadData: loadStoredData } = createLoadTracker(async () => {
    await Promise.allSettled([
      repository.loadLibrary(),
      settings.loadSettings(),
      courseRepository.loadCourses(),
      draft.loadDraft(),
      reminders.refreshPermission(),
      services.sharing.clearCache(),
      storage.deletePath(TEMPORARY_DIRECTORY),
    ]);
  });

  return {
    loadStoredData,
    openAppSettings: services.openAppSettings,
    lessons: createLessonLibrary(context, services, { courses, draft, reminders }),
    addSample: (sample: Sample) => addSample(context, services, sample),
    exporter: createArchiveExporter(context, services, { settings, courseRepository }),
    importer: createFileImporter(context, services, { settings, courseRepository, draft }),
    courses,
    reminders,
    corrections: createCorrectionStore(context),
    generator,
    draft,
    flashcards,
    explanations: createExplanationStore(context, flashcards),
    pdf: createPdfExporter(services, repository),
    provider: createProviderState(services),
    search: createSearchIndex(context),
    settings,
    speech,
    system,
  };
}

export type AppData = ReturnType<typeof createAppData>;
