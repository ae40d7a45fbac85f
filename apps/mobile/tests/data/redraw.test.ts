import { deferResponses, failImages, IMAGE_BYTES } from '@tests/support/fake-api-client';
import {
  getImagePath,
  flushPromises,
  generateLesson,
  getRecord,
  launchApp,
  listRequestedPanelIndexes,
  loadPanel,
  relaunchApp,
} from '@tests/support/test-app';

async function launchWithLesson(failedPanelIndexes: number[] = []) {
  const previousApp = await launchApp();
  failImages(previousApp.api, failedPanelIndexes);
  const lessonId = await generateLesson(previousApp);
  const app = await relaunchApp(previousApp);
  return { app, lessonId, firstPanel: await loadPanel(app, lessonId, 0) };
}

it('fills in a failed panel', async () => {
  const { app, lessonId, firstPanel } = await launchWithLesson([0]);

  await app.data.generator.redrawPanel(firstPanel);

  expect((await loadPanel(app, lessonId, 0)).imageStatus).toBe('done');
});

it('sends the instruction', async () => {
  const { app, firstPanel } = await launchWithLesson();

  await app.data.generator.redrawPanel(firstPanel, ' Show the roots ');

  expect(app.api.generateImage.mock.calls[0]?.[0].redrawInstruction).toBe('Show the roots');
});

it('replaces the cover file with the redrawn first panel', async () => {
  const { app, lessonId, firstPanel } = await launchWithLesson();
  const newBytes = Uint8Array.of(1, 2, 3);
  app.api.generateImage.mockResolvedValue(newBytes);

  await app.data.generator.redrawPanel(firstPanel);

  expect(app.disk.files.get(`lessons/${lessonId}/${getRecord(app, lessonId)?.coverImageName}`)).toEqual(
    newBytes,
  );
  expect(app.disk.files.has(getImagePath(firstPanel))).toBe(false);
});

it('keeps the previous image when the request fails', async () => {
  const { app, lessonId, firstPanel } = await launchWithLesson();
  failImages(app.api, [0]);

  await expect(app.data.generator.redrawPanel(firstPanel)).rejects.toMatchObject({ code: 'safety' });

  expect(await loadPanel(await relaunchApp(app), lessonId, 0)).toEqual(firstPanel);
});

it('keeps a caption that was edited during the request', async () => {
  const { app, lessonId, firstPanel } = await launchWithLesson();
  const images = deferResponses(app.api.generateImage);
  const redraw = app.data.generator.redrawPanel(firstPanel);
  await flushPromises();

  await app.data.lessons.editPanel(lessonId, firstPanel.id, { caption: 'Corrected', bubbles: [] });
  images[0]?.resolve(IMAGE_BYTES);
  await redraw;

  expect((await loadPanel(app, lessonId, 0)).caption).toBe('Corrected');
});

it('keeps the previous image when a hung redraw is cancelled', async () => {
  const { app, lessonId, firstPanel } = await launchWithLesson();
  deferResponses(app.api.generateImage);
  const redraw = app.data.generator.redrawPanel(firstPanel);
  await flushPromises();

  await app.data.generator.cancelRedraw(firstPanel);

  expect(await redraw).toBe(false);
  expect(await loadPanel(app, lessonId, 0)).toEqual(firstPanel);
});

it('sends one request on a double tap', async () => {
  const { app, firstPanel } = await launchWithLesson([0]);

  await Promise.all([app.data.generator.redrawPanel(firstPanel), app.data.generator.redrawPanel(firstPanel)]);

  expect(listRequestedPanelIndexes(app)).toEqual([0]);
});

it('redraws all failed panels in one action', async () => {
  const { app, lessonId } = await launchWithLesson([1, 5, 9]);

  await app.data.generator.redrawFailedPanels(lessonId);

  expect(listRequestedPanelIndexes(app)).toEqual([1, 5, 9]);
  expect(getRecord(app, lessonId)?.drawnPanelCount).toBe(12);
});

it('skips a failed panel that is already being redrawn', async () => {
  const { app, lessonId, firstPanel } = await launchWithLesson([0, 5]);
  deferResponses(app.api.generateImage);

  void app.data.generator.redrawPanel(firstPanel);
  void app.data.generator.redrawFailedPanels(lessonId);
  await flushPromises();

  expect(listRequestedPanelIndexes(app)).toEqual([0, 5]);
});
