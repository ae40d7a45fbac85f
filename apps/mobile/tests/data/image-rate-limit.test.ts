import { createApiError, failImages, IMAGE_BYTES } from '@tests/support/fake-api-client';
import { generateLesson, getRecord, launchApp } from '@tests/support/test-app';

jest.useFakeTimers();

async function startRateLimitedLesson() {
  const app = await launchApp();
  app.api.generateImage.mockRejectedValue(createApiError('rate_limited', 20));
  return { app, lessonId: await generateLesson(app) };
}

function advanceMinutes(minutes: number) {
  return jest.advanceTimersByTimeAsync(minutes * 60_000);
}

it('reports why the images wait', async () => {
  const { app, lessonId } = await startRateLimitedLesson();

  expect(app.data.generator.progress.imageRetryCodes.getValue(lessonId)).toBe('rate_limited');
});

it('draws every panel when the limit ends within 10 minutes', async () => {
  const { app, lessonId } = await startRateLimitedLesson();
  await advanceMinutes(9.9);

  failImages(app.api, []);
  await advanceMinutes(1);

  expect(getRecord(app, lessonId)).toMatchObject({ status: 'ready', drawnPanelCount: 12 });
});

it('fails the panels after 10 minutes with no image saved', async () => {
  const { app, lessonId } = await startRateLimitedLesson();

  await advanceMinutes(11);

  expect(getRecord(app, lessonId)).toMatchObject({ status: 'ready', drawnPanelCount: 0 });
});

it('waits another 10 minutes after each saved image', async () => {
  const { app, lessonId } = await startRateLimitedLesson();
  await advanceMinutes(9);

  app.api.generateImage.mockResolvedValueOnce(IMAGE_BYTES);
  await advanceMinutes(9);

  expect(getRecord(app, lessonId)).toMatchObject({ status: 'generating', drawnPanelCount: 1 });
});

it('does not count time in the background', async () => {
  const { app, lessonId } = await startRateLimitedLesson();
  app.services.systemMonitor.setForeground(false);
  await advanceMinutes(30);

  app.services.systemMonitor.setForeground(true);
  await advanceMinutes(1);

  expect(getRecord(app, lessonId)?.status).toBe('generating');
});
