import { getTheme } from '@/constants/themes';
import { PROGRESS_STEPS } from '@/data/lessons/lesson-schemas';
import { createApiError, deferResponses, failImages, IMAGE_BYTES } from '@tests/support/fake-api-client';
import { createSampleResponse } from '@tests/support/sample-response';
import {
  flushPromises,
  generateLesson,
  getRecord,
  launchApp,
  launchWithInterruptedLesson,
  listRequestedPanelIndexes,
  loadPanel,
  relaunchApp,
} from '@tests/support/test-app';

describe('Generate', () => {
  it('stores a ready lesson that survives a restart', async () => {
    const app = await launchApp();

    const lessonId = await generateLesson(app);

    expect(getRecord(await relaunchApp(app), lessonId)).toMatchObject({
      status: 'ready',
      title: 'The Treasure of Photosynthesis',
      panelCount: 12,
      drawnPanelCount: 12,
    });
  });

  it('sends the prompt, the focus and the theme', async () => {
    const app = await launchApp();
    const { storyVoice, characters } = getTheme('space');

    await generateLesson(app, { prompt: ' Why do stars shine? ', focus: 'Fusion', themeId: 'space' });

    expect(app.api.generateLesson.mock.calls[0]?.[0]).toEqual({
      source: { type: 'prompt', text: 'Why do stars shine?' },
      focus: 'Fusion',
      languageTag: null,
      educationLevel: null,
      themeId: 'space',
      storyVoice,
      characters,
    });
  });

  it('advances the step on a server event', async () => {
    const app = await launchApp();
    deferResponses(app.api.generateLesson);
    const lessonId = await generateLesson(app);

    app.api.generateLesson.mock.calls[0]?.[2].onStep('writing');

    expect(app.data.generator.progress.jobs.getValue(lessonId)?.step).toBe(PROGRESS_STEPS.writing);
  });

  it('makes the content readable before any image arrives', async () => {
    const app = await launchApp();
    deferResponses(app.api.generateImage);

    const lessonId = await generateLesson(app);

    expect((await app.data.lessons.loadContent(lessonId)).summary).toBe(createSampleResponse().summary);
  });

  it('requests at most 3 images at once across two lessons', async () => {
    const app = await launchApp();
    deferResponses(app.api.generateImage);

    await generateLesson(app);
    await generateLesson(app);

    expect(listRequestedPanelIndexes(app)).toEqual([0, 1, 2]);
  });

  it('requests the next panel in reading order when one finishes', async () => {
    const app = await launchApp();
    const images = deferResponses(app.api.generateImage);
    await generateLesson(app);

    images[1]?.resolve(IMAGE_BYTES);
    await flushPromises();

    expect(listRequestedPanelIndexes(app)).toEqual([0, 1, 2, 3]);
  });

  it('draws a panel from a caption that was corrected while it was queued', async () => {
    const app = await launchApp();
    const images = deferResponses(app.api.generateImage);
    const { id, lessonId } = await loadPanel(app, await generateLesson(app), 3);

    await app.data.lessons.editPanel(lessonId, id, { caption: 'Corrected', bubbles: [] });
    images[0]?.resolve(IMAGE_BYTES);
    await flushPromises();

    expect(app.api.generateImage.mock.lastCall?.[0].caption).toBe('Corrected');
  });

  it('completes two lessons that generate at once', async () => {
    const app = await launchApp();
    const lessonResponses = deferResponses(app.api.generateLesson);
    const lessonIds = [await generateLesson(app), await generateLesson(app)];

    for (const response of lessonResponses) response.resolve(createSampleResponse());
    await flushPromises();

    expect(lessonIds.map((lessonId) => getRecord(app, lessonId)?.drawnPanelCount)).toEqual([12, 12]);
  });

  it('starts one job on a double tap', async () => {
    const app = await launchApp();
    app.data.draft.updateDraft({ sourceType: 'prompt', prompt: 'Explain tides' });

    await Promise.all([app.data.draft.submitDraft('space'), app.data.draft.submitDraft('space')]);

    expect(app.data.lessons.lessonIds$.peek()).toHaveLength(1);
  });

  it('keeps a rename made before the content arrives', async () => {
    const app = await launchApp();
    const lessonResponses = deferResponses(app.api.generateLesson);
    const lessonId = await generateLesson(app);

    await app.data.lessons.renameLesson(lessonId, 'Friday quiz');
    lessonResponses[0]?.resolve(createSampleResponse());
    await flushPromises();

    expect(getRecord(await relaunchApp(app), lessonId)).toMatchObject({
      title: 'Friday quiz',
      status: 'ready',
    });
  });

  it('shortens a long prompt to an initial title without splitting a character', async () => {
    const app = await launchApp();
    deferResponses(app.api.generateLesson);

    const lessonId = await generateLesson(app, { prompt: '🌱'.repeat(100) });

    expect(getRecord(app, lessonId)?.title).toBe(`${'🌱'.repeat(79)}…`);
  });

  it('records the error code of a refused content', async () => {
    const app = await launchApp();
    app.api.generateLesson.mockRejectedValue(createApiError('safety'));

    const lessonId = await generateLesson(app);

    expect(getRecord(app, lessonId)).toMatchObject({ status: 'failed', errorCode: 'safety' });
  });

  it('becomes ready when one image fails', async () => {
    const app = await launchApp();
    failImages(app.api, [1]);

    const lessonId = await generateLesson(app);

    expect(getRecord(app, lessonId)).toMatchObject({ status: 'ready', drawnPanelCount: 11 });
    expect((await loadPanel(app, lessonId, 1)).imageStatus).toBe('failed');
  });
});

describe('daily_limit_exceeded while drawing', () => {
  async function exceedDailyLimit() {
    const app = await launchApp();
    const images = deferResponses(app.api.generateImage);
    const lessonId = await generateLesson(app);
    images[2]?.reject(createApiError('daily_limit_exceeded'));
    await flushPromises();
    images[0]?.resolve(IMAGE_BYTES);
    images[1]?.resolve(IMAGE_BYTES);
    await flushPromises();
    return { app, lessonId };
  }

  it('fails the lesson without requesting further images', async () => {
    const { app, lessonId } = await exceedDailyLimit();

    expect(getRecord(app, lessonId)).toMatchObject({ status: 'failed', errorCode: 'daily_limit_exceeded' });
    expect(listRequestedPanelIndexes(app)).toEqual([0, 1, 2]);
  });

  it('saves the running images and leaves the others pending', async () => {
    const { app, lessonId } = await exceedDailyLimit();

    const { panels } = await app.data.lessons.loadContent(lessonId);

    expect(panels.map((panel) => panel.imageStatus)).toEqual(['done', 'done', ...Array(10).fill('pending')]);
  });
});

describe('Resume', () => {
  it('finds a killed job interrupted at launch', async () => {
    const { app, lessonId } = await launchWithInterruptedLesson(4);

    expect(getRecord(app, lessonId)).toMatchObject({ status: 'interrupted', drawnPanelCount: 4 });
  });

  it('requests only the panels that are not done', async () => {
    const { app, lessonId } = await launchWithInterruptedLesson(10);

    await app.data.generator.resumeLesson(lessonId);

    expect(app.api.generateLesson).not.toHaveBeenCalled();
    expect(listRequestedPanelIndexes(app)).toEqual([10, 11]);
  });

  it('also draws the panels that had failed', async () => {
    const killedApp = await launchApp();
    deferResponses(killedApp.api.generateImage);
    killedApp.api.generateImage.mockRejectedValueOnce(createApiError('image_refused'));
    const lessonId = await generateLesson(killedApp);
    const app = await relaunchApp(killedApp);

    await app.data.generator.resumeLesson(lessonId);

    expect(getRecord(app, lessonId)?.drawnPanelCount).toBe(12);
  });

  it('starts one job on a double tap', async () => {
    const app = await launchApp();
    app.api.generateLesson.mockRejectedValueOnce(createApiError('rate_limited'));
    const lessonId = await generateLesson(app);
    app.api.generateLesson.mockClear();

    await Promise.all([app.data.generator.resumeLesson(lessonId), app.data.generator.resumeLesson(lessonId)]);

    expect(app.api.generateLesson).toHaveBeenCalledTimes(1);
  });
});
