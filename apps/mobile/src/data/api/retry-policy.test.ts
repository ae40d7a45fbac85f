import { createSystemState } from '@/data/system/system-state';
import { createApiError, deferResponses } from '@tests/support/fake-api-client';
import { createFakeSystemMonitor } from '@tests/support/fake-system-monitor';

import { sendWithRetries } from './retry-policy';

jest.useFakeTimers();

function createSender(requestType: 'text' | 'image' = 'text') {
  const monitor = createFakeSystemMonitor();
  const controller = new AbortController();
  const options = { requestType, system: createSystemState(monitor), signal: controller.signal };
  const sendRequest = jest.fn<Promise<string>, []>();
  const startRequest = () => sendWithRetries(sendRequest, options).catch((error: unknown) => error);
  return { monitor, controller, sendRequest, startRequest };
}

/** Returns the time of each attempt, in seconds after the first, when all fail with `error`. */
async function measureAttemptSeconds(requestType: 'text' | 'image', error: Error) {
  const { sendRequest, startRequest } = createSender(requestType);
  const startTime = Date.now();
  const attemptSeconds: number[] = [];
  sendRequest.mockImplementation(() => {
    attemptSeconds.push((Date.now() - startTime) / 1_000);
    return Promise.reject(error);
  });
  void startRequest();
  await jest.runAllTimersAsync();
  return attemptSeconds;
}

it.each([
  ['text', 'unavailable', undefined, [0, 2, 8]],
  ['image', 'timeout', undefined, [0, 2, 8]],
  ['text', 'bad_output', undefined, [0, 0]],
  ['text', 'safety', undefined, [0]],
  ['text', 'source_too_large', undefined, [0]],
  ['text', 'rate_limited', 20, [0]],
  ['image', 'rate_limited', 20, [0, 20, 40]],
  ['image', 'rate_limited', 600, [0, 60, 120]],
  ['image', 'daily_limit_exceeded', 20, [0]],
] as const)(
  'sends a %s request that fails with %s (Retry-After %s) at seconds %j',
  async (requestType, code, retryAfterSeconds, expected) => {
    expect(await measureAttemptSeconds(requestType, createApiError(code, retryAfterSeconds))).toEqual(
      expected,
    );
  },
);

it('sends no retry after an abort during the backoff', async () => {
  const { controller, sendRequest, startRequest } = createSender();
  sendRequest.mockRejectedValue(createApiError('unavailable'));
  void startRequest();
  await jest.advanceTimersByTimeAsync(1_000);

  controller.abort();
  await jest.runAllTimersAsync();

  expect(sendRequest).toHaveBeenCalledTimes(1);
});

describe.each(['setOnline', 'setForeground'] as const)('after %s(false)', (setter) => {
  it('sends no request', async () => {
    const { monitor, sendRequest, startRequest } = createSender();
    monitor[setter](false);

    void startRequest();
    await jest.runAllTimersAsync();

    expect(sendRequest).not.toHaveBeenCalled();
  });

  it('does not count failed requests as retries', async () => {
    const { monitor, sendRequest, startRequest } = createSender();
    const responses = deferResponses(sendRequest);
    const result = startRequest();

    for (let index = 0; index < 5; index += 1) {
      await jest.advanceTimersByTimeAsync(0);
      monitor[setter](false);
      responses[index]?.reject(createApiError('unavailable'));
      await jest.advanceTimersByTimeAsync(60_000);
      monitor[setter](true);
    }
    await jest.advanceTimersByTimeAsync(0);
    responses[5]?.resolve('response');

    expect(await result).toBe('response');
  });
});
