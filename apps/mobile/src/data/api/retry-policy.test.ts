import { createSystemState } from '@/data/system/system-state';
import { createApiError, deferResponses } from '@tests/support/fake-api-client';
import { createFakeSystemMonitor } from '@tests/support/fake-system-monitor';

import { type SendRequest, sendWithRetries } from './retry-policy';

jest.useFakeTimers();

function createSender({ canWaitForRateLimit = false } = {}) {
  const monitor = createFakeSystemMonitor();
  const controller = new AbortController();
  const options = {
    system: createSystemState(monitor),
    signal: controller.signal,
    canWaitForRateLimit: () => canWaitForRateLimit,
  };
  const sendRequest = jest.fn<Promise<string>, Parameters<SendRequest<string>>>();
  const startRequest = () => sendWithRetries(sendRequest, options).catch((error: unknown) => error);
  return { monitor, controller, sendRequest, startRequest };
}

/** Returns the time of each attempt, in seconds after the first, when all fail with `error`. */
async function measureAttemptSeconds(error: Error) {
  const { sendRequest, startRequest } = createSender();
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
  ['no_connection', [0, 2, 8]],
  ['connection_lost', [0, 2, 8]],
  ['unavailable', [0, 2, 8]],
  ['timeout', [0, 2, 8]],
  ['bad_output', [0, 0]],
  ['provider_error', [0]],
  ['safety', [0]],
  ['source_too_large', [0]],
  ['rate_limited', [0]],
  ['daily_limit_exceeded', [0]],
] as const)('sends a request that fails with %s at seconds %j', async (code, expected) => {
  expect(await measureAttemptSeconds(createApiError(code))).toEqual(expected);
});

it.each([
  { retryAfterSeconds: 20, randomValue: 0, expectedSeconds: 20 },
  { retryAfterSeconds: 20, randomValue: 0.8, expectedSeconds: 32 },
  { retryAfterSeconds: 600, randomValue: 0, expectedSeconds: 60 },
])(
  'waits $expectedSeconds s for Retry-After $retryAfterSeconds and random value $randomValue',
  async ({ retryAfterSeconds, randomValue, expectedSeconds }) => {
    const { sendRequest, startRequest } = createSender({ canWaitForRateLimit: true });
    sendRequest.mockRejectedValueOnce(createApiError('rate_limited', retryAfterSeconds));
    sendRequest.mockResolvedValue('response');
    jest.spyOn(Math, 'random').mockReturnValueOnce(randomValue);
    const startTime = Date.now();

    await Promise.all([startRequest(), jest.runAllTimersAsync()]);

    expect(Date.now() - startTime).toBe(expectedSeconds * 1_000);
  },
);

it('restarts a silent request when the connection returns', async () => {
  const { monitor, sendRequest, startRequest } = createSender();
  deferResponses(sendRequest);
  void startRequest();
  await jest.advanceTimersByTimeAsync(0);

  monitor.setOnline(false);
  monitor.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(sendRequest.mock.calls.map(([signal]) => signal.aborted)).toEqual([true, false]);
});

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
