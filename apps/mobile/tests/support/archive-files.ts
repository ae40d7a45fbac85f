import { SAMPLES } from '@/constants/samples';

import type { DiskSnapshot } from './fake-disk';
import { generateLesson, launchApp, type TestApp } from './test-app';

export const PHOTOSYNTHESIS_SAMPLE = SAMPLES[1];

export async function launchWithLessons(lessonCount: number) {
  const app = await launchApp();
  const lessonIds: string[] = [];
  while (lessonIds.length < lessonCount) lessonIds.push(await generateLesson(app));
  return { app, lessonIds };
}

/** Returns the file that `exportFile` hands to the share sheet. */
async function captureArchive(app: TestApp, exportFile: () => Promise<unknown>): Promise<Uint8Array> {
  let bytes: Uint8Array | undefined;
  app.services.sharing.shareArchive.mockImplementationOnce(async ({ path }) => {
    bytes = app.disk.files.get(path);
  });
  await exportFile();
  if (!bytes)
    throw new Error(`no file was shared, backup=${JSON.stringify(app.data.exporter.backup$.peek())}`);
  return bytes;
}

export function createBackupFile(app: TestApp): Promise<Uint8Array> {
  return captureArchive(app, app.data.exporter.backUpLibrary);
}

export function createLessonFile(app: TestApp, lessonId: string): Promise<Uint8Array> {
  return captureArchive(app, () => app.data.exporter.sendLesson(lessonId));
}

export function openFile(app: TestApp, bytes: Uint8Array, name = 'File.panelwise') {
  app.services.documentPicker.setNextDocument(name, bytes);
  return app.data.importer.pickArchive();
}

export async function openBackup(app: TestApp, bytes: Uint8Array) {
  const file = await openFile(app, bytes);
  if (file?.type !== 'backup') throw new Error(`expected a backup, but file=${JSON.stringify(file)}`);
  return file;
}

/** Returns the final progress. */
export async function restoreBackup(app: TestApp, bytes: Uint8Array) {
  const file = await openBackup(app, bytes);
  await app.data.importer.restoreBackup(file.restore);
  await app.data.importer.closeFile(file);
  return file.restore.getProgress();
}

export async function addLessonFile(app: TestApp, bytes: Uint8Array): Promise<void> {
  const file = await openFile(app, bytes);
  if (file?.type !== 'lesson') throw new Error(`expected a lesson, but file=${JSON.stringify(file)}`);
  await app.data.importer.addLesson(file.lesson);
  await app.data.importer.closeFile(file);
}

/** The keys and files of the lessons, for comparing two installs. */
export function getLessonData({ values, files }: DiskSnapshot) {
  return Object.fromEntries([
    ...[...values].filter(([key]) => key.startsWith('lesson:')),
    ...[...files].map(([path, bytes]) => [path, Buffer.from(bytes).toString('base64')]),
  ]);
}
