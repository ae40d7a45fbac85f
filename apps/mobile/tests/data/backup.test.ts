import { createInstallIdLoader } from '@/data/api/install-id';
import { createStorage } from '@/data/storage/storage';
import { readJsonEntry } from '@tests/support/archive-bytes';
import { createBackupFile, launchWithLessons, openBackup, restoreBackup } from '@tests/support/archive-files';
import { deferResponses } from '@tests/support/fake-api-client';
import { createFakeDisk } from '@tests/support/fake-disk';
import { launchWithChangedLesson, truncateContent } from '@tests/support/stored-lesson';
import {
  generateLesson,
  getRecord,
  launchApp,
  listNonImagePaths,
  PDF_FILE,
  relaunchApp,
  type TestApp,
} from '@tests/support/test-app';

describe('backUpLibrary', () => {
  it('reports each lesson that it has written', async () => {
    const { app } = await launchWithLessons(2);
    const doneCounts: number[] = [];
    app.data.exporter.backup$.onChange(({ value }) => {
      if (value?.status === 'running') doneCounts.push(value.doneCount);
    });

    await app.data.exporter.backUpLibrary();

    expect(doneCounts).toEqual([0, 1, 2]);
  });

  it('remembers when the file was made', async () => {
    const { app } = await launchWithLessons(1);

    const backup = await createBackupFile(app);

    const { lastBackupAt } = (await relaunchApp(app)).data.settings.settings$.peek();
    expect(lastBackupAt).toBe(readJsonEntry(backup, 'manifest.json').value.createdAt);
  });

  it('omits and counts a lesson whose content is unfinished', async () => {
    const { app } = await launchWithChangedLesson(truncateContent, { status: 'interrupted' });
    await generateLesson(app);

    await app.data.exporter.backUpLibrary();

    expect(app.data.exporter.backup$.peek()).toMatchObject({
      status: 'done',
      lessonCount: 1,
      omittedCount: 1,
    });
  });

  it.each([
    { keyType: 'content', expectedCounts: { lessonCount: 1, omittedCount: 1, corruptDeckCount: 0 } },
    { keyType: 'cards', expectedCounts: { lessonCount: 2, omittedCount: 0, corruptDeckCount: 1 } },
  ])('omits and counts a corrupt $keyType value', async ({ keyType, expectedCounts }) => {
    const { app: firstApp, lessonIds } = await launchWithLessons(2);
    firstApp.disk.values.set(`lesson:${lessonIds[0]}:${keyType}`, '{');
    const app = await relaunchApp(firstApp);

    await app.data.exporter.backUpLibrary();

    expect(app.data.exporter.backup$.peek()).toMatchObject({ status: 'done', ...expectedCounts });
  });

  it('omits and counts a lesson whose record is corrupt', async () => {
    const { app: firstApp, lessonIds } = await launchWithLessons(2);
    firstApp.disk.values.set(`lesson:${lessonIds[0]}:record`, '{');
    const app = await relaunchApp(firstApp);

    await app.data.exporter.backUpLibrary();

    expect(app.data.exporter.backup$.peek()).toMatchObject({ lessonCount: 1, omittedCount: 1 });
  });

  it('fails with backup_empty if every lesson is corrupt', async () => {
    const { app, lessonIds } = await launchWithLessons(1);
    app.disk.values.set(`lesson:${lessonIds[0]}:content`, '{');

    await app.data.exporter.backUpLibrary();

    expect(app.data.exporter.backup$.peek()).toEqual({ status: 'failed', errorCode: 'backup_empty' });
  });

  it('reports that corrupt courses are omitted', async () => {
    const { app } = await launchWithLessons(1);
    app.disk.values.set('courses', '{');

    await app.data.exporter.backUpLibrary();

    expect(app.data.exporter.backup$.peek()).toMatchObject({ status: 'done', areCoursesOmitted: true });
  });

  it('lets a restore report that the courses were corrupt', async () => {
    const { app } = await launchWithLessons(1);
    app.disk.values.set('courses', '{');

    const { restore } = await openBackup(await launchApp(), await createBackupFile(app));

    expect(restore.preview.hasDamagedCourses).toBe(true);
  });

  it('fails instead of writing defaults for settings that cannot be read', async () => {
    const disk = createFakeDisk((await launchWithLessons(1)).app.disk.takeSnapshot());
    disk.faults.read = (key) => key === 'settings';
    const app = await launchApp({ disk });

    await app.data.exporter.backUpLibrary();

    expect(app.data.exporter.backup$.peek()).toEqual({ status: 'failed', errorCode: 'storage_read_failed' });
  });

  it('includes a lesson whose image files are missing', async () => {
    const { app: originalApp, lessonIds } = await launchWithLessons(1);
    originalApp.disk.files.clear();
    const app = await launchApp();

    await restoreBackup(app, await createBackupFile(originalApp));

    expect(getRecord(app, lessonIds[0]!)).toMatchObject({ panelCount: 12, drawnPanelCount: 0 });
  });

  it('omits the source of a lesson that is still being drawn', async () => {
    const app = await launchApp();
    deferResponses(app.api.generateImage);
    const lessonId = await generateLesson(app, { file: PDF_FILE });

    const backup = await createBackupFile(app);

    expect(listNonImagePaths(app)).toEqual([`lessons/${lessonId}/source`]);
    expect(Buffer.from(backup).includes(PDF_FILE.content)).toBe(false);
  });

  it('omits the install ID', async () => {
    const { app } = await launchWithLessons(1);
    const installId = await createInstallIdLoader(createStorage(app.services), app.services.createUuid)();

    const backup = await createBackupFile(app);

    expect(Buffer.from(backup).includes(installId!)).toBe(false);
  });

  it('keeps no content in memory', async () => {
    const app = await relaunchApp((await launchWithLessons(2)).app);

    await createBackupFile(app);

    expect(app.data.lessons.contents$.peek()).toEqual({});
  });

  describe('after Cancel', () => {
    let app: TestApp;

    beforeEach(async () => {
      ({ app } = await launchWithLessons(2));
      const backup = app.data.exporter.backUpLibrary();
      app.data.exporter.cancelBackup();
      await backup;
    });

    it('reports no outcome', () => {
      expect(app.data.exporter.backup$.peek()).toBeNull();
    });

    it('shares nothing', () => {
      expect(app.services.sharing.shareArchive).not.toHaveBeenCalled();
    });

    it('keeps no partial file', () => {
      expect(listNonImagePaths(app)).toEqual([]);
    });
  });

  it('deletes the partial file when the disk is full', async () => {
    const { app } = await launchWithLessons(1);
    app.disk.faults.write = (path) => (app.disk.files.get(path)?.length ?? 0) > 1_000;

    await app.data.exporter.backUpLibrary();

    expect(app.data.exporter.backup$.peek()).toEqual({ status: 'failed', errorCode: 'storage_write_failed' });
    expect(listNonImagePaths(app)).toEqual([]);
  });

  it('fails instead of omitting an image that cannot be read', async () => {
    const { app } = await launchWithLessons(1);
    app.disk.faults.read = (path) => path.endsWith('.webp');

    await app.data.exporter.backUpLibrary();

    expect(app.data.exporter.backup$.peek()).toEqual({ status: 'failed', errorCode: 'storage_read_failed' });
    expect(app.data.settings.settings$.peek().lastBackupAt).toBeNull();
  });
});

describe('backUpToDirectory', () => {
  async function launchWithDirectory(saveArchive: jest.Mock | null) {
    const { app } = await launchWithLessons(1);
    app.services.sharing.pickDirectory = async () => saveArchive;
    return app.data.exporter;
  }

  it('saves the file under its date and time', async () => {
    const saveArchive = jest.fn().mockResolvedValue(undefined);
    const exporter = await launchWithDirectory(saveArchive);

    expect(await exporter.backUpToDirectory()).toBe(true);
    expect(saveArchive.mock.lastCall[0].fileName).toMatch(
      /^Panelwise backup \d{4}-\d\d-\d\d \d\d\.\d\d\.\d\d$/,
    );
  });

  it('starts no backup if the picker is cancelled', async () => {
    const exporter = await launchWithDirectory(null);

    expect(await exporter.backUpToDirectory()).toBe(false);
    expect(exporter.backup$.peek()).toBeNull();
  });

  it('fails if the directory is full', async () => {
    const exporter = await launchWithDirectory(jest.fn().mockRejectedValue(new Error('ENOSPC')));

    expect(await exporter.backUpToDirectory()).toBe(false);
    expect(exporter.backup$.peek()).toEqual({ status: 'failed', errorCode: 'storage_write_failed' });
  });
});
