import '@tests/support/node-xhr';

import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type OutgoingHttpHeaders, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

import { createAppData } from '@/data/app-data';
import { IMAGE_BYTES } from '@tests/support/fake-api-client';
import { createFakeDisk } from '@tests/support/fake-disk';
import { createFakeServices } from '@tests/support/fake-services';
import { LESSON_REQUEST, createSampleResponse, SAMPLE_CARDS } from '@tests/support/sample-response';

import { createApiClient } from './api-client';

const { signal } = new AbortController();
const listeners = { onUploadProgress: jest.fn(), onStep: jest.fn(), onPart: jest.fn() };
const imageRequest = { imagePrompt: 'Ink', caption: 'A leaf' };
const deckRequest = { ...createSampleResponse(), cardCount: 20 } as const;
const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': 'Content-Type',
  'Access-Control-Expose-Headers': 'Retry-After',
};
const REFUSAL_BODY = JSON.stringify({ code: 'safety', message: 'refused' });
let server: Server;
let disk = createFakeDisk();
let installIds: unknown[] = [];

/** Starts a server without a progress socket that gives every request the same response. */
async function startServer(status: number, body: string | Uint8Array, headers: OutgoingHttpHeaders = {}) {
  server = createServer(async (request, response) => {
    if (request.method === 'POST')
      installIds.push(((await json(request)) as { installId: unknown }).installId);
    response
      .writeHead(request.method === 'OPTIONS' ? 204 : status, { ...CORS_HEADERS, ...headers })
      .end(body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return createApiClient({ ...disk, apiUrl: `http://127.0.0.1:${port}/`, createUuid: randomUUID });
}

afterEach(() => {
  disk = createFakeDisk();
  installIds = [];
  server.closeAllConnections();
  server.close();
});

it('returns the content although the progress socket fails', async () => {
  const event = JSON.stringify({ type: 'complete', lesson: createSampleResponse() });
  const api = await startServer(200, `data: ${event}\n\n`, { 'Content-Type': 'text/event-stream' });

  expect(await api.generateLesson(LESSON_REQUEST, signal, listeners)).toEqual(createSampleResponse());
});

it('returns the bytes of a WebP image', async () => {
  const api = await startServer(200, IMAGE_BYTES);

  expect(await api.generateImage(imageRequest, signal)).toEqual(IMAGE_BYTES);
});

it('requests the route of an apiUrl that ends in a slash', async () => {
  const api = await startServer(200, IMAGE_BYTES);

  const [[request]] = await Promise.all([once(server, 'request'), api.generateImage(imageRequest, signal)]);

  expect(request.url).toBe('/v1/image');
});

it('reads the code and Retry-After of an API error', async () => {
  const body = JSON.stringify({ code: 'daily_limit_exceeded', message: 'limit' });
  const api = await startServer(429, body, { 'Retry-After': '17' });

  await expect(api.generateImage(imageRequest, signal)).rejects.toMatchObject({
    code: 'daily_limit_exceeded',
    retryAfterSeconds: 17,
  });
});

it.each([
  { status: 500, body: 'Internal Server Error', code: 'unavailable' },
  { status: 502, body: '<html>Bad Gateway</html>', code: 'unavailable' },
  { status: 503, body: '', code: 'unavailable' },
  { status: 504, body: '<html>Gateway Timeout</html>', code: 'timeout' },
  { status: 429, body: '<html>Slow down</html>', code: 'rate_limited' },
  { status: 413, body: 'Content Too Large', code: 'source_too_large' },
  { status: 200, body: '<html>Sign in to Wi-Fi</html>', code: 'bad_output' },
])('maps a $status response with body $body to $code', async ({ status, body, code }) => {
  const api = await startServer(status, body);

  await expect(api.generateLesson(LESSON_REQUEST, signal, listeners)).rejects.toMatchObject({ code });
});

it('rejects a 200 response that is not an image', async () => {
  const api = await startServer(200, '<html>Sign in to Wi-Fi</html>', { 'Content-Type': 'image/webp' });

  await expect(api.generateImage(imageRequest, signal)).rejects.toMatchObject({ code: 'bad_output' });
});

it('rejects a truncated WebP image', async () => {
  const api = await startServer(200, IMAGE_BYTES.slice(0, -1));

  await expect(api.generateImage(imageRequest, signal)).rejects.toMatchObject({ code: 'bad_output' });
});

it.each([
  { redrawInstruction: undefined, code: 'image_refused' },
  { redrawInstruction: 'Show the roots', code: 'instruction_refused' },
])('reports a refused image as $code', async ({ redrawInstruction, code }) => {
  const api = await startServer(422, REFUSAL_BODY);

  await expect(api.generateImage({ ...imageRequest, redrawInstruction }, signal)).rejects.toMatchObject({
    code,
  });
});

it('reports a refused deck as deck_refused', async () => {
  const api = await startServer(422, REFUSAL_BODY);

  await expect(api.generateFlashcards(deckRequest, signal)).rejects.toMatchObject({ code: 'deck_refused' });
});

it('rejects a card count other than the requested one', async () => {
  const api = await startServer(200, JSON.stringify({ cards: SAMPLE_CARDS.slice(0, 10) }));

  const response = api.generateFlashcards(deckRequest, signal);

  await expect(response).rejects.toMatchObject({ code: 'bad_output' });
});

it('reports a request without a reply as no_connection', async () => {
  const api = await startServer(200, IMAGE_BYTES);
  server.on('connection', (socket) => socket.destroy());

  await expect(api.generateImage(imageRequest, signal)).rejects.toMatchObject({ code: 'no_connection' });
});

describe('installId', () => {
  it('is the same in every generating request', async () => {
    const api = await startServer(503, '');

    await Promise.allSettled([
      api.generateLesson(LESSON_REQUEST, signal, listeners),
      api.generateImage(imageRequest, signal),
      api.generateFlashcards(deckRequest, signal),
    ]);

    expect(installIds).toEqual([expect.any(String), installIds[0], installIds[0]]);
  });

  it('is renewed by Delete all', async () => {
    const api = await startServer(200, IMAGE_BYTES);
    await api.generateImage(imageRequest, signal);

    await createAppData(createFakeServices(disk, null), api).lessons.deleteAllLessons();
    await api.generateImage(imageRequest, signal);

    expect([...new Set(installIds)]).toEqual([expect.any(String), expect.any(String)]);
  });

  it('is null when it cannot be stored', async () => {
    const api = await startServer(200, IMAGE_BYTES);
    disk.faults.write = () => true;

    await api.generateImage(imageRequest, signal);

    expect(installIds).toEqual([null]);
  });
});
