import { once } from 'node:events';
import { createServer, type OutgoingHttpHeaders, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { IMAGE_BYTES } from '@tests/support/fake-api-client';
import { LESSON_REQUEST, createSampleResponse, SAMPLE_CARDS } from '@tests/support/sample-response';

import { createApiClient } from './api-client';

const { signal } = new AbortController();
const listeners = { onUploadProgress: jest.fn(), onStep: jest.fn() };
const imageRequest = { imagePrompt: 'Ink', caption: 'A leaf' };
let server: Server;

/** Starts a server without a progress socket that gives every request the same response. */
async function startServer(status: number, body: string | Uint8Array, headers: OutgoingHttpHeaders = {}) {
  server = createServer((_request, response) => response.writeHead(status, headers).end(body));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return createApiClient({ apiUrl: `http://127.0.0.1:${port}/`, createUuid: () => 'progress-id' });
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

it('returns the content although the progress socket fails', async () => {
  const api = await startServer(200, JSON.stringify(createSampleResponse()));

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

it('rejects content whose panel references a missing section', async () => {
  const response = createSampleResponse();
  const api = await startServer(
    200,
    JSON.stringify({ ...response, sections: response.sections.slice(0, 3) }),
  );

  await expect(api.generateLesson(LESSON_REQUEST, signal, listeners)).rejects.toMatchObject({
    code: 'bad_output',
  });
});

it('rejects a card count other than the requested one', async () => {
  const api = await startServer(200, JSON.stringify({ cards: SAMPLE_CARDS.slice(0, 10) }));

  const response = api.generateFlashcards({ ...createSampleResponse(), cardCount: 20 }, signal);

  await expect(response).rejects.toMatchObject({ code: 'bad_output' });
});

it('reports a dropped connection as unavailable', async () => {
  const api = await startServer(200, IMAGE_BYTES);
  server.on('connection', (socket) => socket.destroy());

  await expect(api.generateImage(imageRequest, signal)).rejects.toMatchObject({ code: 'unavailable' });
});
