import { observable } from '@legendapp/state';

import type { DataContext } from '@/data/context/data-context';
import type { CourseRepository } from '@/data/courses/course-repository';
import { type AppErrorCode, getErrorCode, ignoreErrorCodes } from '@/data/errors/app-error';
import type { SettingsStore } from '@/data/settings/settings-store';

import type { ArchiveReader } from './archive-reader';
import { readBackupPreview } from './backup-preview';
import { importLesson } from './lesson-import';

/** The stores that a backup covers, besides the lesson repository. */
export interface BackupStores {
  settings: SettingsStore;
  courseRepository: CourseRepository;
}

export interface RestoreProgress {
  status: 'pending' | 'running' | 'failed' | 'cancelled' | 'done';
  /** The count of `newLessons` that were added or found damaged. */
  doneCount: number;
  addedCount: number;
  cardCount: number;
  errorCode: AppErrorCode | null;
}

/** Previews a backup. Nothing is written until `runRestore`. */
export async function prepareRestore(
  context: DataContext,
  { settings, courseRepository }: BackupStores,
  archive: ArchiveReader,
) {
  const { repository } = context;
  const preview = await readBackupPreview(archive, repository, courseRepository);
  const progress$ = observable<RestoreProgress>({
    status: 'pending',
    doneCount: 0,
    addedCount: 0,
    cardCount: 0,
    errorCode: null,
  });
  let isCancelled = false;

  async function restoreSettings(): Promise<void> {
    if (!preview.settings || repository.countStoredLessons() > 0) return;
    await settings.updateSettings({ ...preview.settings, lastBackupAt: preview.createdAt });
  }

  async function restoreLessons(): Promise<void> {
    for (const { lessonIndex, cardCount } of preview.newLessons.slice(progress$.doneCount.peek())) {
      if (isCancelled) return;
      const lesson = await archive.readLesson(lessonIndex).catch(ignoreErrorCodes('data_corrupt'));
      if (lesson) {
        // Before the first lesson, because the Library is no longer empty when a killed restore is repeated.
        await restoreSettings();
        await importLesson(context, lesson);
        progress$.addedCount.set((count) => count + 1);
        progress$.cardCount.set((count) => count + cardCount);
      }
      progress$.doneCount.set((count) => count + 1);
    }
  }

  /** Reports its outcome in `progress$`. After a failure, the next call continues with the same lesson. */
  async function runRestore(): Promise<void> {
    progress$.assign({ status: 'running', errorCode: null });
    try {
      for (const course of preview.newCourses) await courseRepository.addCourse(course);
      await restoreLessons();
      progress$.status.set(progress$.doneCount.peek() < preview.newLessons.length ? 'cancelled' : 'done');
    } catch (error) {
      progress$.assign({ status: 'failed', errorCode: getErrorCode(error) });
    }
  }

  /** Takes effect after the current lesson. */
  function cancelRestore(): void {
    isCancelled = true;
  }

  /** A selector tracks it. It returns a copy, because Legend State changes the object in place. */
  function getProgress(): RestoreProgress {
    return { ...progress$.get() };
  }

  return { preview, getProgress, runRestore, cancelRestore };
}

export type Restore = Awaited<ReturnType<typeof prepareRestore>>;
