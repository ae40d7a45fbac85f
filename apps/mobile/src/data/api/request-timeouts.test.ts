import axios, { type AxiosProgressEvent } from 'axios';

import { rejectOnAbort } from '@/lib/abort';
import { createFakeDisk } from '@tests/support/fake-disk';
import { LESSON_REQUEST } from '@tests/support/sample-response';

import { createApiClient } from './api-client';
import { openProgressSocket } from './progress-socket';

jest.useFakeTimers();
jest.mock('./progress-socket', () => ({ openProgressSocket: jest.fn(async () => ({ close: jest.fn() })) }));

const api = createApiClient({
  ...createFakeDisk(),
  apiUrl: 'http://127.0.0.1',
  createUuid: () => 'progress-id',
});
const { signal } = new AbortController();
const postRequest = jest
  .spyOn(axios, 'post')
  .mockImplementation((_url, _body, config) =>
    rejectOnAbort(new Promise<never>(() => {}), config?.signal as AbortSignal),
  );

function startLessonRequest() {
  return api.generateLesson(LESSON_REQUEST, signal, {
    onUploadProgress: jest.fn(),
    onStep: jest.fn(),
    onPart: jest.fn(),
  });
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

it('does not time out a slow upload that progresses', async () => {
  for (let step = 1; step <= 20; step += 1) scheduleUploadProgress(step * 25, step / 20);

  expect(await measureFailure(startLessonRequest())).toEqual({ code: 'timeout', seconds: 500 + 90 });
});

it('waits 90 s although the upload never reports its end', async () => {
  scheduleUploadProgress(10, 0.4);

  expect(await measureFailure(startLessonRequest())).toEqual({ code: 'timeout', seconds: 10 + 90 });
});

it('does not time out while the server reports that the file waits to be read', async () => {
  setTimeout(() => jest.mocked(openProgressSocket).mock.lastCall?.[2]('reading'), 75_000);

  expect(await measureFailure(startLessonRequest())).toEqual({ code: 'timeout', seconds: 75 + 90 });
});

it('times out a 3-minute stream only 90 s after its last bytes', async () => {
  const event = { loaded: 1, event: { target: { response: ': ping\n\n' } } } as AxiosProgressEvent;
  for (let seconds = 15; seconds <= 180; seconds += 15) {
    setTimeout(() => postRequest.mock.lastCall?.[2]?.onDownloadProgress?.(event), seconds * 1_000);
  }

  expect(await measureFailure(startLessonRequest())).toEqual({ code: 'timeout', seconds: 180 + 90 });
});

it('times out an image after 60 s', async () => {
  const request = api.generateImage({ imagePrompt: 'Ink', caption: 'A leaf' }, signal);

  expect(await measureFailure(request)).toEqual({ code: 'timeout', seconds: 60 });
});
