import { observable } from '@legendapp/state';
import { formatISO } from 'date-fns/formatISO';

import type { DataContext } from '@/data/context/data-context';
import { COURSES_FORMAT } from '@/data/courses/course-schemas';
import { AppError, type AppErrorCode, getErrorCode, ignoreErrorCodes } from '@/data/errors/app-error';
import { SETTINGS_FORMAT } from '@/data/settings/settings-store';
import { runWrite } from '@/data/storage/storage';
import type { Services } from '@/services/services';

import { COURSES_ENTRY, SETTINGS_ENTRY } from './archive-format';
import { getTemporaryPath } from './archive-paths';
import { type ArchiveWriter, startArchive } from './archive-writer';
import type { BackupStores } from './backup-restore';
import { createSentLesson } from './sent-lesson';

export type BackupState =
  | { status: 'running'; doneCount: number; lessonCount: number }
  /** `omittedCount` counts the lessons that are unfinished or unreadable. */
  | { status: 'done'; lessonCount: number; omittedCount: number }
  | { status: 'failed'; errorCode: AppErrorCode };

/** Back up and Send lesson. Both end in the share sheet. */
export function createArchiveExporter(
  { repository, storage, createUuid }: DataContext,
  { fileStore, sharing, computeSha256 }: Services,
  { settings, courseRepository }: BackupStores,
) {
  /** `null` before the first backup and after Cancel. */
  const backup$ = observable<BackupState | null>(null);
  const isSending$ = observable(false);
  let backupController: AbortController | undefined;

  async function shareArchive(fileName: string, writeEntries: (writer: ArchiveWriter) => Promise<void>) {
    const path = getTemporaryPath(createUuid());
    try {
      const file = await runWrite(`create path=${path}`, () => fileStore.createWriter(path));
      const appendBytes = (bytes: Uint8Array) =>
        runWrite(`write path=${path}`, () => file.appendBytes(bytes));
      await startArchive(appendBytes, computeSha256).then(writeEntries).finally(file.closeFile);
      await sharing.shareArchive({ fileName, path });
    } finally {
      await storage.deletePath(path);
    }
  }

  async function sendLesson(lessonId: string): Promise<void> {
    isSending$.set(true);
    try {
      const lesson = createSentLesson(await repository.readSnapshot(lessonId));
      await shareArchive(lesson.record.title, async (writer) => {
        await writer.writeLesson(lesson);
        await writer.finishArchive({ kind: 'lesson', createdAt: lesson.record.createdAt });
      });
    } finally {
      isSending$.set(false);
    }
  }

  /** Writes each readable lesson whose content is complete, oldest first, and returns their count. */
  async function writeLessons(writer: ArchiveWriter, signal: AbortSignal): Promise<number> {
    const lessonIds = repository.lessonIds$.peek().filter((id) => repository.getRecord(id).isContentComplete);
    const reportProgress = (doneCount: number) =>
      backup$.set({ status: 'running', doneCount, lessonCount: lessonIds.length });
    let writtenCount = 0;
    for (const [lessonIndex, lessonId] of lessonIds.toReversed().entries()) {
      reportProgress(lessonIndex);
      const lesson = await repository
        .readSnapshot(lessonId)
        .catch(ignoreErrorCodes('data_corrupt', 'data_newer', 'lesson_missing'));
      if (lesson) {
        await writer.writeLesson(lesson);
        writtenCount += 1;
      }
      signal.throwIfAborted();
    }
    if (writtenCount === 0) throw new AppError('storage_read_failed', 'no complete lesson is readable');
    reportProgress(lessonIds.length);
    return writtenCount;
  }

  /** Reports its progress and outcome in `backup$`. */
  async function backUpLibrary(): Promise<void> {
    if (backupController) return;
    backupController = new AbortController();
    const { signal } = backupController;
    const createdAt = new Date().toISOString();
    const fileName = `Panelwise backup ${formatISO(createdAt, { representation: 'date' })}`;
    const storedCount = repository.countStoredLessons();
    let lessonCount = 0;
    try {
      await shareArchive(fileName, async (writer) => {
        lessonCount = await writeLessons(writer, signal);
        await writer.writeValue(SETTINGS_ENTRY, SETTINGS_FORMAT, settings.settings$.peek());
        await writer.writeValue(COURSES_ENTRY, COURSES_FORMAT, await courseRepository.readCourses());
        await writer.finishArchive({ kind: 'backup', createdAt });
        signal.throwIfAborted();
      });
      backup$.set({ status: 'done', lessonCount, omittedCount: storedCount - lessonCount });
      // The file has been shared, so a failure to save its date is not a failed backup.
      await Promise.allSettled([settings.updateSettings({ lastBackupAt: createdAt })]);
    } catch (error) {
      backup$.set(signal.aborted ? null : { status: 'failed', errorCode: getErrorCode(error) });
    } finally {
      backupController = undefined;
    }
  }

  return { backup$, isSending$, backUpLibrary, cancelBackup: () => backupController?.abort(), sendLesson };
}
