import axios, { type AxiosProgressEvent } from 'axios';

import { rejectOnAbort } from '@/lib/abort';
import { SAMPLE_PARTS } from '@tests/support/fake-api-client';
import { createSampleResponse, LESSON_REQUEST } from '@tests/support/sample-response';

import { streamLesson } from './lesson-stream';

const COMPLETE_EVENT = { type: 'complete', lesson: createSampleResponse() };

function formatEvents(events: object[]): string {
  return events.map((event) => `data: ${JSON.stringify(event)}\n\n: ping\n\n`).join('');
}

/** Starts a stream whose XMLHttpRequest the test drives. */
function startStream() {
  const response = Promise.withResolvers<unknown>();
  const post = jest.spyOn(axios, 'post');
  post.mockImplementation((_url, _body, config) =>
    rejectOnAbort(response.promise, config?.signal as AbortSignal),
  );
  const onPart = jest.fn();
  const { signal } = new AbortController();
  const result = streamLesson('http://127.0.0.1/v1/lesson', LESSON_REQUEST, {
    signal,
    timeoutMs: 1_000,
    onPart,
  });

  return {
    result,
    listParts: () => onPart.mock.calls.flat(),
    reportProgress(text: string) {
      const event = { loaded: text.length, event: { target: { response: text } } };
      post.mock.lastCall?.[2]?.onDownloadProgress?.(event as AxiosProgressEvent);
    },
    endResponse: (data: string) =>
      response.resolve({
        status: 200,
        headers: { 'content-type': 'text/event-stream; charset=utf-8' },
        data,
      }),
    failResponse: () => response.reject(new Error('Network Error')),
  };
}

it('reports each complete part before the response ends', async () => {
  const stream = startStream();

  stream.reportProgress(formatEvents(SAMPLE_PARTS.slice(0, 4)).slice(0, -40));

  expect(stream.listParts()).toEqual(SAMPLE_PARTS.slice(0, 3));
  stream.endResponse(formatEvents([...SAMPLE_PARTS, COMPLETE_EVENT]));
  await stream.result;
});

it('reports every part once although the last progress events are dropped', async () => {
  const stream = startStream();
  const text = formatEvents([...SAMPLE_PARTS, COMPLETE_EVENT]);

  for (const length of [10, 500, 500, 2_000]) stream.reportProgress(text.slice(0, length));
  stream.endResponse(text);

  expect(await stream.result).toEqual(COMPLETE_EVENT.lesson);
  expect(stream.listParts()).toEqual(SAMPLE_PARTS);
});

it.each([
  { event: { type: 'error', code: 'safety', message: 'refused', retryAfterSeconds: null }, code: 'safety' },
  { event: { type: 'panel', panelIndex: 0 }, code: 'bad_output' },
])('rejects with $code at an event of type $event.type', async ({ event, code }) => {
  const stream = startStream();

  stream.reportProgress(formatEvents([event]));

  await expect(stream.result).rejects.toMatchObject({ code });
});

it('reports a stream that ends early as connection_lost', async () => {
  const stream = startStream();

  stream.endResponse(formatEvents(SAMPLE_PARTS));

  await expect(stream.result).rejects.toMatchObject({ code: 'connection_lost' });
});

it('reports a network error after the first bytes as connection_lost', async () => {
  const stream = startStream();
  stream.reportProgress(formatEvents(SAMPLE_PARTS.slice(0, 1)));

  stream.failResponse();

  await expect(stream.result).rejects.toMatchObject({ code: 'connection_lost' });
});
