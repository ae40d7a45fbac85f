import { describeDamage, getPreviewTitle } from '@/components/backup/restore-descriptions';
import { corruptEntry, editJsonEntries } from '@tests/support/archive-bytes';
import {
  createBackupFile,
  getLessonData,
  launchWithLessons,
  openBackup,
  restoreBackup,
} from '@tests/support/archive-files';
import { deferResponses } from '@tests/support/fake-api-client';
import { createFakeDisk } from '@tests/support/fake-disk';
import { COURSE } from '@tests/support/study-lesson';
import { generateLesson, getRecord, launchApp, PDF_FILE } from '@tests/support/test-app';

async function createBackupOfLessons(lessonCount: number) {
  const { app: originalApp, lessonIds } = await launchWithLessons(lessonCount);
  await originalApp.data.settings.updateSettings({ autoplaySeconds: 20 });
  return { originalApp, lessonIds, backup: await createBackupFile(originalApp) };
}

describe('restoreBackup', () => {
  it('previews a backup without storing anything', async () => {
    const { originalApp: app, lessonIds, backup } = await createBackupOfLessons(3);
    await app.data.lessons.deleteLesson(lessonIds[1]!);
    const { values } = app.disk.takeSnapshot();

    const { restore } = await openBackup(app, backup);

    expect(restore.preview).toMatchObject({
      lessonCount: 3,
      storedCount: 2,
      newLessons: [{ lessonIndex: 1 }],
    });
    expect(app.disk.values).toEqual(values);
  });

  it('adds a deleted lesson and keeps a changed one', async () => {
    const { originalApp: app, lessonIds, backup } = await createBackupOfLessons(2);
    await app.data.lessons.renameLesson(lessonIds[0]!, 'Changed');
    await app.data.lessons.deleteLesson(lessonIds[1]!);

    await restoreBackup(app, backup);

    expect(getRecord(app, lessonIds[0]!)?.title).toBe('Changed');
    expect(getRecord(app, lessonIds[1]!)?.status).toBe('ready');
  });

  it('adds a missing course and keeps a changed one', async () => {
    const { app: originalApp } = await launchWithLessons(1);
    await originalApp.data.courses.addCourse(COURSE);
    await originalApp.data.courses.addCourse({ ...COURSE, id: 'course-2', name: 'Missing' });
    const app = await launchApp();
    await app.data.courses.addCourse({ ...COURSE, name: 'Changed' });

    await restoreBackup(app, await createBackupFile(originalApp));

    expect(app.data.courses.getCourses().map(({ name }) => name)).toEqual(['Changed', 'Missing']);
  });

  it('keeps the settings of a Library that is not empty', async () => {
    const { backup } = await createBackupOfLessons(1);
    const { app } = await launchWithLessons(1);

    await restoreBackup(app, backup);

    expect(app.data.settings.settings$.peek().autoplaySeconds).toBe(6);
  });

  it('keeps no content in memory', async () => {
    const { backup } = await createBackupOfLessons(2);
    const app = await launchApp();

    await restoreBackup(app, backup);

    expect(app.data.lessons.contents$.peek()).toEqual({});
  });

  it.each([/1\/record/, /1\/content/, /1\/.*webp/])(
    'skips only the lesson whose %s is damaged',
    async (pattern) => {
      const { lessonIds, backup } = await createBackupOfLessons(3);
      const app = await launchApp();

      await restoreBackup(app, corruptEntry(backup, pattern));

      expect(app.data.lessons.lessonIds$.peek()).toEqual([lessonIds[2], lessonIds[0]]);
    },
  );

  it.each([
    [[/courses/], 'The backup’s courses were damaged'],
    [[/settings/], 'The backup’s settings were damaged'],
    [[/1\/record/], '1 lesson was damaged'],
    [[/1\/record/, /courses/, /settings/], '1 lesson and the backup’s courses and settings were damaged'],
  ])('reports the damaged entries %p as %j', async (patterns, expectedTitle) => {
    const { backup } = await createBackupOfLessons(2);

    const { restore } = await openBackup(await launchApp(), patterns.reduce(corruptEntry, backup));

    expect(describeDamage(restore.preview, restore.preview.damagedCount)).toBe(expectedTitle);
  });

  it('does not say that everything is here if the courses are damaged', async () => {
    const { originalApp, backup } = await createBackupOfLessons(1);

    const { restore } = await openBackup(originalApp, corruptEntry(backup, /courses/));

    expect(getPreviewTitle(restore.preview)).toBe('Nothing to add');
  });

  it('restores a lesson that was numbered after an imported maximum sequenceNumber', async () => {
    const { backup } = await createBackupOfLessons(1);
    const app = await launchApp();
    const setMaxNumber = (text: string) =>
      text.replace('"sequenceNumber":1', `"sequenceNumber":${Number.MAX_SAFE_INTEGER}`);
    await restoreBackup(app, await editJsonEntries(backup, setMaxNumber));
    await generateLesson(app);

    const { addedCount } = await restoreBackup(await launchApp(), await createBackupFile(app));

    expect(addedCount).toBe(2);
  });

  describe('of a lesson that was being drawn', () => {
    async function restoreUnfinishedLesson() {
      const originalApp = await launchApp();
      deferResponses(originalApp.api.generateImage);
      const lessonId = await generateLesson(originalApp, { file: PDF_FILE });
      const app = await launchApp();
      await restoreBackup(app, await createBackupFile(originalApp));
      return { app, lessonId };
    }

    it('stores it as interrupted', async () => {
      const { app, lessonId } = await restoreUnfinishedLesson();

      expect(getRecord(app, lessonId)?.status).toBe('interrupted');
    });

    it('lets it resume without its source', async () => {
      const { app, lessonId } = await restoreUnfinishedLesson();

      await app.data.generator.resumeLesson(lessonId);

      expect(getRecord(app, lessonId)).toMatchObject({ status: 'ready', drawnPanelCount: 12 });
    });
  });

  it('stops after the current lesson on Cancel', async () => {
    const { lessonIds, backup } = await createBackupOfLessons(3);
    const app = await launchApp();
    const { restore } = await openBackup(app, backup);
    app.data.lessons.lessonIds$.onChange(restore.cancelRestore);

    await app.data.importer.restoreBackup(restore);

    expect(restore.getProgress().status).toBe('cancelled');
    expect(app.data.lessons.lessonIds$.peek()).toEqual([lessonIds[0]]);
  });

  describe('when the disk fills at the second lesson', () => {
    async function failRestore() {
      const { lessonIds, backup } = await createBackupOfLessons(3);
      const app = await launchApp();
      const { restore } = await openBackup(app, backup);
      app.disk.faults.write = (key) => key === `lesson:${lessonIds[1]}:content`;
      await app.data.importer.restoreBackup(restore);
      return { app, restore, failedLessonId: lessonIds[1] };
    }

    it('reports the error and the added lessons', async () => {
      const { restore } = await failRestore();

      expect(restore.getProgress()).toMatchObject({ errorCode: 'storage_write_failed', addedCount: 1 });
    });

    it('keeps nothing of that lesson', async () => {
      const { app, failedLessonId } = await failRestore();

      expect(Object.keys(getLessonData(app.disk)).join()).not.toContain(failedLessonId);
    });

    it('continues on Try again', async () => {
      const { app, restore } = await failRestore();
      delete app.disk.faults.write;

      await app.data.importer.restoreBackup(restore);

      expect(restore.getProgress()).toMatchObject({ status: 'done', addedCount: 3 });
    });
  });

  describe('after a kill at any write', () => {
    async function recordKilledRestores() {
      const { originalApp, backup } = await createBackupOfLessons(2);
      const app = await launchApp();
      const snapshots = await app.disk.recordSnapshots(() => restoreBackup(app, backup));
      return { originalData: getLessonData(originalApp.disk), backup, snapshots };
    }

    it('leaves each lesson whole or absent', async () => {
      const { originalData, snapshots } = await recordKilledRestores();

      for (const snapshot of snapshots) {
        const app = await launchApp({ disk: createFakeDisk(snapshot) });
        const lessonIds = app.data.lessons.lessonIds$.peek();
        const expectedEntries = Object.entries(originalData).filter(([key]) =>
          lessonIds.some((id) => key.includes(id)),
        );
        expect(getLessonData(app.disk)).toEqual(Object.fromEntries(expectedEntries));
      }
    });

    it('completes when it is repeated', async () => {
      const { originalData, backup, snapshots } = await recordKilledRestores();

      for (const snapshot of snapshots) {
        const app = await launchApp({ disk: createFakeDisk(snapshot) });
        await restoreBackup(app, backup);
        expect(getLessonData(app.disk)).toEqual(originalData);
        expect(app.data.settings.settings$.peek().autoplaySeconds).toBe(20);
      }
    });
  });
});
