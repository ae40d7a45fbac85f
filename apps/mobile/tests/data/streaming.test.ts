import { getTheme } from '@/constants/themes';
import type { AppErrorCode } from '@/data/errors/app-error';
import { PROGRESS_STEPS } from '@/data/lessons/lesson-schemas';
import {
  countParts,
  createApiError,
  deferResponses,
  IMAGE_BYTES,
  SAMPLE_PARTS,
  sendParts,
} from '@tests/support/fake-api-client';
import { createSampleResponse } from '@tests/support/sample-response';
import {
  flushPromises,
  generateLesson,
  getRecord,
  launchApp,
  listRequestedPanelIndexes,
  loadPanel,
  relaunchApp,
} from '@tests/support/test-app';

jest.useFakeTimers();

/** Counts of `SAMPLE_PARTS`. After the fourth panel, the second section is open. */
const FIRST_PANEL_END = 3;
const FOURTH_PANEL_END = 8;

async function startStream() {
  const app = await launchApp();
  const responses = deferResponses(app.api.generateLesson);
  const lessonId = await generateLesson(app);

  async function receiveParts(endIndex: number) {
    sendParts(app.api, endIndex);
    await flushPromises();
  }
  /** Also waits for the automatic retry, if there is one. */
  async function failStream(code: AppErrorCode) {
    responses.at(-1)?.reject(createApiError(code));
    await flushPromises();
    await jest.advanceTimersByTimeAsync(6_000);
  }
  async function completeStream(response = createSampleResponse()) {
    responses.at(-1)?.resolve(response);
    await flushPromises();
  }
  const getJob = () => app.data.generator.progress.jobs.getValue(lessonId);
  return { app, lessonId, receiveParts, failStream, completeStream, getJob };
}

describe('a part', () => {
  it('is saved as it arrives', async () => {
    const { app, lessonId, receiveParts } = await startStream();

    await receiveParts(FIRST_PANEL_END);

    expect(getRecord(await relaunchApp(app), lessonId)).toMatchObject({
      title: 'The Treasure of Photosynthesis',
      panelCount: 1,
      isContentComplete: false,
    });
  });

  it('has its image requested at once, with its shot and speaker', async () => {
    const { app, receiveParts } = await startStream();
    await receiveParts(2);
    const bubbles = [{ speaker: getTheme('pirates').characters[1]!.name, text: 'Green?' }];
    const panel = { ...createSampleResponse().panels[0]!, shot: 'close_up' as const, bubbles };

    app.api.generateLesson.mock.lastCall?.[2].onPart({ type: 'panel', panelIndex: 0, panel });
    await flushPromises();

    expect(app.api.generateImage.mock.lastCall?.[0]).toMatchObject({
      shot: 'close_up',
      speakerRole: 'learner',
    });
  });

  it('has its image requested only once', async () => {
    const { app, receiveParts, completeStream } = await startStream();
    app.api.generateImage.mockRejectedValueOnce(createApiError('image_refused'));

    await receiveParts(FOURTH_PANEL_END);
    await completeStream();

    expect(listRequestedPanelIndexes(app)).toEqual([...Array(12).keys()]);
  });

  it('keeps the learner’s edit when the whole lesson arrives', async () => {
    const { app, lessonId, receiveParts, completeStream } = await startStream();
    await receiveParts(FIRST_PANEL_END);
    const { id } = await loadPanel(app, lessonId, 0);
    await app.data.lessons.editPanel(lessonId, id, { caption: 'Corrected', bubbles: [] });

    await completeStream();

    expect((await loadPanel(app, lessonId, 0)).caption).toBe('Corrected');
  });

  it('is not saved out of order', async () => {
    const { app, lessonId, receiveParts, getJob } = await startStream();
    await receiveParts(FIRST_PANEL_END);

    const panel = createSampleResponse().panels[1]!;
    app.api.generateLesson.mock.lastCall?.[2].onPart({ type: 'panel', panelIndex: 2, panel });
    await flushPromises();

    expect(getRecord(app, lessonId)?.panelCount).toBe(1);
    expect(getJob()?.retryCode).toBe('bad_output');
  });

  it('that cannot be saved stops the request and fails the lesson', async () => {
    const { app, lessonId, receiveParts } = await startStream();
    app.disk.faults.write = () => true;

    await receiveParts(FIRST_PANEL_END);

    expect(app.api.generateLesson.mock.lastCall?.[1].aborted).toBe(true);
    expect(getRecord(app, lessonId)).toMatchObject({ status: 'failed', errorCode: 'storage_write_failed' });
  });
});

describe('a dropped stream', () => {
  it('continues with the saved parts, the open section last', async () => {
    const { app, receiveParts, failStream } = await startStream();
    const { title, languageTag, sections, panels } = createSampleResponse();
    await receiveParts(FOURTH_PANEL_END);

    await failStream('connection_lost');

    expect(app.api.generateLesson.mock.lastCall?.[0].partialLesson).toEqual({
      title,
      languageTag,
      sections: [sections[0], { ...sections[1], bodyText: '', narration: '' }],
      panels: panels.slice(0, 4),
    });
  });

  it('uses no retry while each attempt saves a part', async () => {
    const { app, receiveParts, failStream } = await startStream();

    for (let partCount = 1; partCount <= 5; partCount += 1) {
      await receiveParts(partCount);
      await failStream('connection_lost');
    }

    const partCounts = app.api.generateLesson.mock.calls.map(([request]) =>
      countParts(request.partialLesson),
    );
    expect(partCounts).toEqual([0, 1, 2, 3, 4, 5]);
  });

  it('fails after two retries that save nothing, and keeps its parts', async () => {
    const { app, lessonId, receiveParts, failStream } = await startStream();
    await receiveParts(FOURTH_PANEL_END);

    for (let index = 0; index < 3; index += 1) await failStream('unavailable');

    expect(getRecord(app, lessonId)).toMatchObject({ status: 'failed', panelCount: 4 });
  });

  it('is reported as a retry', async () => {
    const { failStream, getJob } = await startStream();

    await failStream('timeout');

    expect(getJob()?.retryCode).toBe('timeout');
  });

  it('is no longer reported once a new part arrives', async () => {
    const { receiveParts, failStream, getJob } = await startStream();
    await failStream('timeout');

    await receiveParts(1);

    expect(getJob()?.retryCode).toBeNull();
  });

  it('returns to the first step if nothing is saved', async () => {
    const { app, failStream, getJob } = await startStream();
    app.api.generateLesson.mock.lastCall?.[2].onStep('structuring');

    await failStream('timeout');

    expect(getJob()?.step).toBe(PROGRESS_STEPS.reading);
  });

  it('shares the images that are still being drawn with a Retry', async () => {
    const { app, lessonId, receiveParts, failStream, completeStream } = await startStream();
    const image = Promise.withResolvers<Uint8Array>();
    app.api.generateImage.mockReturnValue(image.promise);
    await receiveParts(FOURTH_PANEL_END);
    await failStream('provider_error');
    void app.data.generator.resumeLesson(lessonId);
    await flushPromises();

    image.resolve(IMAGE_BYTES);
    await completeStream();

    expect(listRequestedPanelIndexes(app)).toEqual([...Array(12).keys()]);
    expect(getRecord(app, lessonId)).toMatchObject({ status: 'ready', drawnPanelCount: 12 });
  });
});

describe('a refusal in mid-stream', () => {
  it('discards the parts, images and title of a first request', async () => {
    const { app, lessonId, receiveParts, failStream } = await startStream();
    await receiveParts(FOURTH_PANEL_END);

    await failStream('safety');

    expect(getRecord(app, lessonId)).toMatchObject({
      errorCode: 'safety',
      title: 'Explain photosynthesis',
      panelCount: 0,
    });
    expect(app.disk.files.size).toBe(0);
  });

  it('keeps a name that the learner gave during the request', async () => {
    const { app, lessonId, failStream } = await startStream();
    await app.data.lessons.renameLesson(lessonId, 'Week 3');

    await failStream('learner_at_risk');

    expect(getRecord(app, lessonId)?.title).toBe('Week 3');
  });

  it('aborts the images of the discarded panels', async () => {
    const { app, receiveParts, failStream } = await startStream();
    deferResponses(app.api.generateImage);
    await receiveParts(FOURTH_PANEL_END);

    await failStream('safety');

    expect(app.api.generateImage.mock.calls.map(([, signal]) => signal.aborted)).toEqual([true, true, true]);
  });

  it('keeps the parts of an earlier request', async () => {
    const { app, lessonId, receiveParts, failStream } = await startStream();
    await receiveParts(FOURTH_PANEL_END);
    await failStream('connection_lost');
    const expectedContent = await app.data.lessons.loadContent(lessonId);
    await receiveParts(SAMPLE_PARTS.length);

    await failStream('safety');

    expect(await app.data.lessons.loadContent(lessonId)).toEqual(expectedContent);
  });

  it('moves the reading position back to a panel that remains', async () => {
    const { app, lessonId, receiveParts, failStream } = await startStream();
    await receiveParts(FOURTH_PANEL_END);
    await failStream('connection_lost');
    await receiveParts(SAMPLE_PARTS.length);
    await app.data.lessons.saveReadingPosition(lessonId, 9);

    await failStream('safety');

    expect(getRecord(app, lessonId)?.lastPanelIndex).toBe(3);
  });
});
