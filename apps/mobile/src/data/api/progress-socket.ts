import { parseJson } from '@/lib/json';

import type { ProgressMessage } from './generated';
import { zProgressMessage } from './generated/zod.gen';

const CONNECT_TIMEOUT_MS = 1_000;

/**
 * Resolves when the socket opens, fails or exceeds `CONNECT_TIMEOUT_MS`: the server replays no step,
 * so the socket opens before the request, but the request never depends on it.
 */
export async function openProgressSocket(
  apiUrl: string,
  progressId: string,
  onStep: (step: ProgressMessage['step']) => void,
): Promise<WebSocket> {
  const socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/v1/progress/${progressId}`);
  socket.onmessage = (event) => {
    const message = zProgressMessage.safeParse(parseJson(String(event.data)));
    if (message.success) onStep(message.data.step);
  };

  const { promise, resolve } = Promise.withResolvers<unknown>();
  const timer = setTimeout(resolve, CONNECT_TIMEOUT_MS);
  socket.onopen = resolve;
  socket.onerror = resolve;
  await promise;
  clearTimeout(timer);
  return socket;
}
