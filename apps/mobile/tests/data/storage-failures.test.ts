import { deferResponses, IMAGE_BYTES } from '@tests/support/fake-api-client';
import { createFakeDisk } from '@tests/support/fake-disk';
import {
  getImagePath,
  flushPromises,
  generateLesson,
  getRecord,
  launchApp,
  launchWithInterruptedLesson,
  loadPanel,
  PDF_FILE,
  relaunchApp,
} from '@tests/support/test-app';

async function launchWithLesson() {
  const app = await launchApp();
  return { app, lessonId: await generateLesson(app) };
}

describe('a full disk', () => {
  it('fails the job with storage_write_failed', async () => {
    const { app, lessonId } = await launchWithInterruptedLesson(4);
    app.disk.faults.write = () => true;

    await app.data.generator.resumeLesson(lessonId);

    expect(getRecord(app, lessonId)).toMatchObject({ status: 'failed', errorCode: 'storage_write_failed' });
  });

  it('stops requesting images that cannot be saved', async () => {
    const app = await launchApp();
    const images = deferResponses(app.api.generateImage);
    await generateLesson(app);
    app.disk.faults.write = (path) => path.endsWith('.webp');

    for (const image of images) {
      image.resolve(IMAGE_BYTES);
      await flushPromises();
    }

    // The fourth request starts while the first image is being saved.
    expect(app.api.generateImage).toHaveBeenCalledTimes(4);
  });

  it('keeps the draft when the lesson cannot be stored', async () => {
    const app = await launchApp();
    app.disk.faults.write = () => true;

    await expect(generateLesson(app, { prompt: 'Explain tides' })).rejects.toMatchObject({
      code: 'storage_write_failed',
    });

    expect(app.data.draft.draft$.peek().prompt).toBe('Explain tides');
  });

  it('rejects a rename and keeps the title', async () => {
    const { app, lessonId } = await launchWithLesson();
    app.disk.faults.write = () => true;

    await expect(app.data.lessons.renameLesson(lessonId, 'New')).rejects.toMatchObject({
      code: 'storage_write_failed',
    });

    expect(getRecord(app, lessonId)?.title).toBe('The Treasure of Photosynthesis');
  });

  it('keeps the previous image of a redraw that cannot be saved', async () => {
    const { app, lessonId } = await launchWithLesson();
    const panel = await loadPanel(app, lessonId, 0);
    app.disk.faults.write = (path) => path.endsWith('.webp');

    await expect(app.data.generator.redrawPanel(panel)).rejects.toMatchObject({
      code: 'storage_write_failed',
    });

    expect(await loadPanel(await relaunchApp(app), lessonId, 0)).toEqual(panel);
  });

  it('still deletes a lesson', async () => {
    const { app, lessonId } = await launchWithLesson();
    app.disk.faults.write = () => app.disk.files.size > 0;

    await app.data.lessons.deleteLesson(lessonId);

    expect([...app.disk.values.keys(), ...app.disk.files.keys()]).toEqual([]);
  });

  it('deletes a lesson whose files free no space', async () => {
    const { app, lessonId } = await launchWithInterruptedLesson(0);
    app.disk.faults.write = () => true;

    await app.data.lessons.deleteLesson(lessonId);

    expect([...app.data.lessons.lessonIds$.peek(), ...app.disk.values.keys()]).toEqual([]);
  });

  it.each(['discardLesson', 'restoreRequest'] as const)('lets %s return the file', async (method) => {
    const app = await launchApp();
    deferResponses(app.api.generateLesson);
    const lessonId = await generateLesson(app, { file: PDF_FILE });
    app.disk.faults.write = () => true;

    await app.data.draft[method](lessonId);

    const { path } = app.data.draft.draft$.peek().file!;
    expect(await app.services.fileStore.readBase64(path)).toBe(btoa(PDF_FILE.content));
  });
});

it('completes on Retry whichever single write of the job failed', async () => {
  const FIRST_JOB_WRITE_INDEX = 6;
  const JOB_WRITE_COUNT = 64;
  for (let offset = 0; offset < JOB_WRITE_COUNT; offset += 1) {
    const app = await launchApp();
    let writeIndex = 0;
    app.disk.faults.write = () => writeIndex++ === FIRST_JOB_WRITE_INDEX + offset;
    const lessonId = await generateLesson(app, { file: PDF_FILE });

    await app.data.generator.resumeLesson(lessonId);

    expect(getRecord(app, lessonId)).toMatchObject({ status: 'ready', drawnPanelCount: 12 });
    expect([...app.disk.files.values()]).toEqual(Array(12).fill(IMAGE_BYTES));
  }
});

describe('a failed read at launch', () => {
  async function launchWithReadFault() {
    const { app, lessonId } = await launchWithLesson();
    await app.data.settings.updateSettings({ speechRate: 1.5 });
    const disk = createFakeDisk(app.disk.takeSnapshot());
    disk.faults.read = () => true;
    return { app: await launchApp({ disk }), lessonId };
  }

  it('is not taken for an empty library', async () => {
    const { app } = await launchWithReadFault();

    expect(app.data.lessons.loadStatus$.peek()).toBe('failed');
  });

  it('recovers on the next load', async () => {
    const { app, lessonId } = await launchWithReadFault();
    delete app.disk.faults.read;

    await app.data.lessons.loadLibrary();

    expect(app.data.lessons.lessonIds$.peek()).toEqual([lessonId]);
  });

  it('does not let default settings overwrite the stored ones', async () => {
    const { app } = await launchWithReadFault();
    delete app.disk.faults.read;

    await app.data.settings.updateSettings({ autoplaySeconds: 8 });

    expect(app.data.settings.settings$.peek()).toMatchObject({ speechRate: 1.5, autoplaySeconds: 8 });
  });
});

describe.each([
  { errorCode: 'data_corrupt', storedText: '{"schemaVersion":1,"val' },
  { errorCode: 'data_newer', storedText: '{"schemaVersion":99,"value":{}}' },
])('a record that is $errorCode', ({ errorCode, storedText }) => {
  async function launchWithUnreadableRecord() {
    const { app, lessonId } = await launchWithLesson();
    const unreadableId = await generateLesson(app);
    app.disk.values.set(`lesson:${unreadableId}:record`, storedText);
    return { app: await relaunchApp(app), snapshot: app.disk.takeSnapshot(), lessonId, unreadableId };
  }

  it('is listed apart from the usable lessons', async () => {
    const { app, lessonId, unreadableId } = await launchWithUnreadableRecord();

    expect(app.data.lessons.lessonIds$.peek()).toEqual([lessonId]);
    expect(app.data.lessons.unreadableLessons$.peek()).toEqual([{ lessonId: unreadableId, errorCode }]);
  });

  it('stays on the disk with its images', async () => {
    const { app, snapshot } = await launchWithUnreadableRecord();

    expect(app.disk.takeSnapshot()).toEqual(snapshot);
  });

  it('is removed by Delete all', async () => {
    const { app } = await launchWithUnreadableRecord();

    await app.data.lessons.deleteAllLessons();

    expect([...app.data.lessons.unreadableLessons$.peek(), ...app.disk.values.keys()]).toEqual([]);
  });
});

it('does not overwrite corrupt content on Resume', async () => {
  const { app: previousApp, lessonId } = await launchWithInterruptedLesson(4);
  previousApp.disk.values.set(`lesson:${lessonId}:content`, 'corrupt');
  const app = await relaunchApp(previousApp);

  await app.data.generator.resumeLesson(lessonId);

  expect(getRecord(app, lessonId)?.errorCode).toBe('data_corrupt');
  expect(app.disk.files.size).toBe(4);
});

it('fails with source_missing when the source file is gone', async () => {
  const killedApp = await launchApp();
  deferResponses(killedApp.api.generateLesson);
  const lessonId = await generateLesson(killedApp, { file: PDF_FILE });
  killedApp.disk.files.clear();
  const app = await relaunchApp(killedApp);

  await app.data.generator.resumeLesson(lessonId);

  expect(getRecord(app, lessonId)?.errorCode).toBe('source_missing');
});

it('marks a panel failed when its image file is missing', async () => {
  const { app, lessonId } = await launchWithLesson();

  app.disk.files.delete(getImagePath(await loadPanel(app, lessonId, 2)));

  expect((await loadPanel(await relaunchApp(app), lessonId, 2)).imageStatus).toBe('failed');
});

it('resolves images against a changed document directory', async () => {
  const { app: previousApp, lessonId } = await launchWithLesson();
  const app = await launchApp({ disk: createFakeDisk(previousApp.disk.takeSnapshot(), 'file:///updated') });

  const { imageName } = await loadPanel(app, lessonId, 0);

  expect(app.data.lessons.getImageUri(lessonId, imageName!)).toMatch(`file:///updated/lessons/${lessonId}/`);
});

it('keeps images that were restored without their records', async () => {
  const { app } = await launchWithLesson();

  app.disk.values.clear();

  expect((await relaunchApp(app)).disk.files.size).toBe(12);
});
