import { observable } from '@legendapp/state';
import { formatISO } from 'date-fns/formatISO';

import type { DataContext } from '@/data/context/data-context';
import { COURSES_FORMAT } from '@/data/courses/course-schemas';
import { AppError, type AppErrorCode, getErrorCode, ignoreErrorCodes } from '@/data/errors/app-error';
import { SETTINGS_FORMAT } from '@/data/settings/settings-store';
import { runWrite } from '@/data/storage/storage';
import type { Services } from '@/services/services';
import type { ExportArchive } from '@/services/sharing';

import { COURSES_ENTRY, getTemporaryPath, SETTINGS_ENTRY } from './archive-format';
import { type ArchiveWriter, startArchive } from './archive-writer';
import type { BackupStores } from './backup-restore';
import { createSentLesson } from './sent-lesson';

interface BackupCounts {
  lessonCount: number;
  /** The lessons that are unfinished or unreadable. */
  omittedCount: number;
  /** The lessons that were written without their deck. */
  corruptDeckCount: number;
}

export type BackupState =
  | { status: 'running'; doneCount: number; lessonCount: number }
  | ({ status: 'done'; areCoursesOmitted: boolean } & BackupCounts)
  | { status: 'failed'; errorCode: AppErrorCode };

/** Returns, for example, "Panelwise backup 2027-04-02 19.05.33". The time keeps it unique in a directory. */
function getBackupFileName(createdAt: string): string {
  return formatISO(createdAt).replace(/^(.+)T(\d+):(\d+):(\d+).*/, 'Panelwise backup $1 $2.$3.$4');
}

/** Back up and Send lesson. */
export function createArchiveExporter(
  { repository, storage, createUuid }: DataContext,
  { fileStore, sharing, computeSha256 }: Services,
  { settings, courseRepository }: BackupStores,
) {
  /** `null` before the first backup and after Cancel. */
  const backup$ = observable<BackupState | null>(null);
  const isSending$ = observable(false);
  let backupController: AbortController | undefined;

  async function writeArchive<Result>(
    fileName: string,
    exportArchive: ExportArchive,
    writeEntries: (writer: ArchiveWriter) => Promise<Result>,
  ): Promise<Result> {
    const path = getTemporaryPath(createUuid());
    try {
      const file = await runWrite(`create path=${path}`, () => fileStore.createWriter(path));
      const appendBytes = (bytes: Uint8Array) =>
        runWrite(`write path=${path}`, () => file.appendBytes(bytes));
      const result = await startArchive(appendBytes, computeSha256)
        .then(writeEntries)
        .finally(file.closeFile);
      await exportArchive({ fileName, path });
      return result;
    } finally {
      await storage.deletePath(path);
    }
  }

  /** A lesson with a corrupt deck is sent without it. */
  async function sendLesson(lessonId: string): Promise<{ isDeckCorrupt: boolean }> {
    isSending$.set(true);
    try {
      const snapshot = await repository.readSnapshot(lessonId);
      const lesson = createSentLesson(snapshot);
      await writeArchive(lesson.record.title, sharing.shareArchive, async (writer) => {
        await writer.writeLesson(lesson);
        await writer.finishArchive({ kind: 'lesson', createdAt: lesson.record.createdAt });
      });
      return { isDeckCorrupt: snapshot.isDeckCorrupt };
    } finally {
      isSending$.set(false);
    }
  }

  /** Writes each readable lesson whose content is complete, oldest first. */
  async function writeLessons(writer: ArchiveWriter, signal: AbortSignal): Promise<BackupCounts> {
    const storedCount = repository.countStoredLessons();
    const lessonIds = repository.lessonIds$.peek().filter((id) => repository.getRecord(id).isContentComplete);
    const reportProgress = (doneCount: number) =>
      backup$.set({ status: 'running', doneCount, lessonCount: lessonIds.length });
    let writtenCount = 0;
    let corruptDeckCount = 0;
    for (const [lessonIndex, lessonId] of lessonIds.toReversed().entries()) {
      reportProgress(lessonIndex);
      const lesson = await repository
        .readSnapshot(lessonId)
        .catch(ignoreErrorCodes('data_corrupt', 'data_newer', 'lesson_missing'));
      if (lesson) {
        await writer.writeLesson(lesson);
        writtenCount += 1;
        if (lesson.isDeckCorrupt) corruptDeckCount += 1;
      }
      signal.throwIfAborted();
    }
    if (writtenCount === 0)
      throw new AppError(
        'backup_empty',
        `none of storedCount=${storedCount} lessons is complete and readable`,
      );
    reportProgress(lessonIds.length);
    return { lessonCount: writtenCount, omittedCount: storedCount - writtenCount, corruptDeckCount };
  }

  /** Corrupt courses get no entry, which a restore reports as damage instead of as no courses. */
  async function writeCourses(writer: ArchiveWriter): Promise<{ areCoursesOmitted: boolean }> {
    const courses = await courseRepository.readCourses();
    const areCoursesOmitted = courseRepository.isCorrupt$.peek();
    if (!areCoursesOmitted) await writer.writeValue(COURSES_ENTRY, COURSES_FORMAT, courses);
    return { areCoursesOmitted };
  }

  /** Reports its progress and outcome in `backup$`. */
  async function runBackup(exportArchive: ExportArchive): Promise<void> {
    if (backupController) return;
    backupController = new AbortController();
    const { signal } = backupController;
    const createdAt = new Date().toISOString();
    try {
      const outcome = await writeArchive(getBackupFileName(createdAt), exportArchive, async (writer) => {
        const lessonCounts = await writeLessons(writer, signal);
        await writer.writeValue(SETTINGS_ENTRY, SETTINGS_FORMAT, await settings.requireSettings());
        const { areCoursesOmitted } = await writeCourses(writer);
        await writer.finishArchive({ kind: 'backup', createdAt });
        signal.throwIfAborted();
        return { ...lessonCounts, areCoursesOmitted };
      });
      backup$.set({ status: 'done', ...outcome });
      // The file has been exported, so a failure to save its date is not a failed backup.
      await Promise.allSettled([settings.updateSettings({ lastBackupAt: createdAt })]);
    } catch (error) {
      backup$.set(signal.aborted ? null : { status: 'failed', errorCode: getErrorCode(error) });
    } finally {
      backupController = undefined;
    }
  }

  /** Resolves with true if the file was saved. Rejects only if the picker fails. */
  async function backUpToDirectory(): Promise<boolean> {
    const saveArchive = await sharing.pickDirectory?.();
    if (!saveArchive) return false;
    await runBackup((archive) => runWrite('copy to the picked directory', () => saveArchive(archive)));
    return backup$.peek()?.status === 'done';
  }

  return {
    backup$,
    isSending$,
    canPickDirectory: sharing.pickDirectory !== undefined,
    backUpLibrary: () => runBackup(sharing.shareArchive),
    backUpToDirectory,
    cancelBackup: () => backupController?.abort(),
    sendLesson,
  };
}
