import axios, { type AxiosProgressEvent } from 'axios';

import { rejectOnAbort } from '@/lib/abort';
import { LESSON_REQUEST } from '@tests/support/sample-response';

import { createApiClient } from './api-client';

jest.useFakeTimers();
jest.mock('./progress-socket', () => ({ openProgressSocket: async () => ({ close: jest.fn() }) }));

const api = createApiClient({ apiUrl: 'http://127.0.0.1', createUuid: () => 'progress-id' });
const { signal } = new AbortController();
const postRequest = jest
  .spyOn(axios, 'post')
  .mockImplementation((_url, _body, config) =>
    rejectOnAbort(new Promise<never>(() => {}), config?.signal as AbortSignal),
  );

function startLessonRequest() {
  return api.generateLesson(LESSON_REQUEST, signal, { onUploadProgress: jest.fn(), onStep: jest.fn() });
}

function scheduleUploadProgress(seconds: number, progress: number) {
  const event = { progress } as AxiosProgressEvent;
  setTimeout(() => postRequest.mock.lastCall?.[2]?.onUploadProgress?.(event), seconds * 1_000);
}

async function measureFailure(request: Promise<unknown>) {
  const startTime = Date.now();
  const failure = request.catch(({ code }) => ({ code, seconds: (Date.now() - startTime) / 1_000 }));
  await jest.runAllTimersAsync();
  return failure;
}

it('starts the 90 s text timeout when a slow upload ends', async () => {
  for (let step = 1; step <= 20; step += 1) scheduleUploadProgress(step * 25, step / 20);

  expect(await measureFailure(startLessonRequest())).toEqual({ code: 'timeout', seconds: 500 + 90 });
});

it('times out an upload after 30 s without progress', async () => {
  scheduleUploadProgress(10, 0.4);

  expect(await measureFailure(startLessonRequest())).toEqual({ code: 'timeout', seconds: 10 + 30 });
});

it('times out an image after 60 s', async () => {
  const request = api.generateImage({ imagePrompt: 'Ink', caption: 'A leaf' }, signal);

  expect(await measureFailure(request)).toEqual({ code: 'timeout', seconds: 60 });
});
