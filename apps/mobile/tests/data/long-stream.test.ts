import axios, { type AxiosProgressEvent } from 'axios';

import { createApiClient } from '@/data/api/api-client';
import { listParts } from '@/data/generation/content-parts';
import { waitForDelay } from '@/lib/abort';
import { createSampleResponse } from '@tests/support/sample-response';
import { generateLesson, getRecord, launchApp } from '@tests/support/test-app';

jest.useFakeTimers();
jest.mock('@/data/api/progress-socket', () => ({ openProgressSocket: async () => ({ close: jest.fn() }) }));

const STREAM_DURATION_MS = 180_000;

/** Each of the sample's 4 sections gets 4 panels. */
function listEvents() {
  const sample = createSampleResponse();
  const panels = Array.from({ length: 16 }, (_panel, panelIndex) => ({
    ...sample.panels[0]!,
    sectionIndex: Math.floor(panelIndex / 4),
  }));
  const lesson = { ...sample, panels };
  return [...listParts(lesson), { type: 'complete', lesson }];
}

function mockSlowStream(events: object[]) {
  return jest.spyOn(axios, 'post').mockImplementation(async (_url, _body, config) => {
    let data = '';
    for (const event of events) {
      await waitForDelay(STREAM_DURATION_MS / events.length, config?.signal as AbortSignal);
      data += `data: ${JSON.stringify(event)}\n\n`;
      const progress = { loaded: data.length, event: { target: { response: data } } };
      config?.onDownloadProgress?.(progress as AxiosProgressEvent);
    }
    return { status: 200, headers: { 'content-type': 'text/event-stream' }, data };
  });
}

it('finishes a 16-panel lesson that takes 3 minutes in one request', async () => {
  const post = mockSlowStream(listEvents());
  const app = await launchApp();
  app.api.generateLesson.mockImplementation(createApiClient(app.services).generateLesson);

  const lessonId = await generateLesson(app);
  await jest.advanceTimersByTimeAsync(STREAM_DURATION_MS);

  expect(getRecord(app, lessonId)).toMatchObject({ status: 'ready', drawnPanelCount: 16 });
  expect(post).toHaveBeenCalledTimes(1);
});
