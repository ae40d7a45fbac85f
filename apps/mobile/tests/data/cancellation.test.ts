import { deferResponses, IMAGE_BYTES } from '@tests/support/fake-api-client';
import { createSampleResponse } from '@tests/support/sample-response';
import {
  flushPromises,
  generateLesson,
  getRecord,
  launchApp,
  launchWithInterruptedLesson,
  listRequestedPanelIndexes,
  loadPanel,
  PDF_FILE,
  type TestApp,
} from '@tests/support/test-app';

/** Cancel stores the request as the draft. */
function listLessonData(app: TestApp) {
  return [...app.disk.values.keys(), ...app.disk.files.keys()].filter((key) => key !== 'draft');
}

describe.each([
  ['Cancel', (app: TestApp, lessonId: string) => app.data.draft.discardLesson(lessonId)],
  ['Delete', (app: TestApp, lessonId: string) => app.data.lessons.deleteLesson(lessonId)],
  ['Delete all', (app: TestApp, _lessonId: string) => app.data.lessons.deleteAllLessons()],
])('%s during generation', (_name, removeLesson) => {
  it('aborts the running requests', async () => {
    const app = await launchApp();
    deferResponses(app.api.generateImage);
    const lessonId = await generateLesson(app);

    await removeLesson(app, lessonId);

    expect(app.api.generateImage.mock.calls.map(([, signal]) => signal.aborted)).toEqual([true, true, true]);
  });

  it('stores nothing from a late content', async () => {
    const app = await launchApp();
    const responses = deferResponses(app.api.generateLesson);
    await removeLesson(app, await generateLesson(app));

    responses[0]?.resolve(createSampleResponse());
    await flushPromises();

    expect(listLessonData(app)).toEqual([]);
  });

  it('stores nothing from a late image', async () => {
    const app = await launchApp();
    const images = deferResponses(app.api.generateImage);
    await removeLesson(app, await generateLesson(app));

    images[0]?.resolve(IMAGE_BYTES);
    await flushPromises();

    expect(listLessonData(app)).toEqual([]);
  });
});

describe('Cancel', () => {
  it('returns the prompt, focus and theme to the draft', async () => {
    const app = await launchApp();
    deferResponses(app.api.generateLesson);
    const request = { prompt: 'Explain tides', focus: 'The Moon', themeId: 'space' };

    await app.data.draft.discardLesson(await generateLesson(app, request));

    expect(app.data.draft.draft$.peek()).toMatchObject({ sourceType: 'prompt', ...request });
  });

  it('returns a file that can be submitted again, after drawing has started', async () => {
    const app = await launchApp();
    deferResponses(app.api.generateImage);
    await app.data.draft.discardLesson(await generateLesson(app, { file: PDF_FILE }));

    await app.data.draft.submitDraft('pirates');
    await flushPromises();

    expect(app.api.generateLesson.mock.calls[1]?.[0].source).toMatchObject({
      dataBase64: btoa(PDF_FILE.content),
    });
  });

  it('frees the image queue for another lesson', async () => {
    const app = await launchApp();
    deferResponses(app.api.generateImage);
    const firstLessonId = await generateLesson(app);
    await generateLesson(app);
    app.api.generateImage.mockClear();

    await app.data.draft.discardLesson(firstLessonId);
    await flushPromises();

    expect(listRequestedPanelIndexes(app)).toEqual([0, 1, 2]);
  });

  it('does not wait for the images of another lesson', async () => {
    const app = await launchApp();
    deferResponses(app.api.generateImage);
    const firstLessonId = await generateLesson(app);

    await app.data.draft.discardLesson(await generateLesson(app));

    expect(app.data.lessons.lessonIds$.peek()).toEqual([firstLessonId]);
  });

  it('of a Resume does not abort the learner’s redraw of a panel that it drew', async () => {
    const { app, lessonId } = await launchWithInterruptedLesson(4);
    deferResponses(app.api.generateImage);
    app.api.generateImage.mockResolvedValueOnce(IMAGE_BYTES);
    void app.data.generator.resumeLesson(lessonId);
    await flushPromises();
    const isRedrawn = app.data.generator.redrawPanel(await loadPanel(app, lessonId, 4), 'Brighter');
    app.api.generateImage.mockResolvedValue(IMAGE_BYTES);

    await app.data.generator.stopLesson(lessonId);

    expect(await isRedrawn).toBe(true);
  });

  it('keeps the saved lesson of a stopped Resume', async () => {
    const { app, lessonId } = await launchWithInterruptedLesson(4);
    deferResponses(app.api.generateImage);
    void app.data.generator.resumeLesson(lessonId);
    await flushPromises();

    await app.data.generator.stopLesson(lessonId);

    expect(getRecord(app, lessonId)).toMatchObject({ status: 'interrupted', drawnPanelCount: 4 });
  });
});
