import { AppError } from '@/data/errors/app-error';
import type { SystemState } from '@/data/system/system-state';
import { rejectOnAbort, waitForDelay } from '@/lib/abort';

const RETRY_DELAYS_MS = [2_000, 6_000];
const MAX_RETRY_AFTER_MS = 60_000;

interface RetryOptions {
  requestType: 'text' | 'image';
  system: SystemState;
  signal: AbortSignal;
}

/** Calls `sendRequest` until it succeeds or the policy allows no further retry. */
export async function sendWithRetries<Result>(
  sendRequest: () => Promise<Result>,
  { requestType, system, signal }: RetryOptions,
): Promise<Result> {
  const previousErrors: AppError[] = [];
  for (;;) {
    await system.waitWhilePaused(signal);
    const initialPauseCount = system.getPauseCount();
    try {
      return await rejectOnAbort(sendRequest(), signal);
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      const isCausedByPause = () => isConnectionError(error) && system.getPauseCount() > initialPauseCount;
      if (isCausedByPause()) continue;

      const delayMs = getRetryDelayMs(error, previousErrors, requestType);
      if (delayMs === null) throw error;
      await waitForDelay(delayMs, signal);
      // The offline event can arrive after the request that it broke has already failed.
      if (!isCausedByPause()) previousErrors.push(error);
    }
  }
}

function isConnectionError(error: AppError): boolean {
  return error.code === 'unavailable' || error.code === 'timeout';
}

/** Returns `null` when `error` is final. */
function getRetryDelayMs(
  error: AppError,
  previousErrors: AppError[],
  requestType: RetryOptions['requestType'],
): number | null {
  const backoffMs = RETRY_DELAYS_MS[previousErrors.length];
  if (backoffMs === undefined) return null;
  if (isConnectionError(error)) return backoffMs;
  if (error.code === 'bad_output') {
    return previousErrors.some(({ code }) => code === 'bad_output') ? null : 0;
  }
  if (error.code === 'rate_limited' && requestType === 'image') {
    if (error.retryAfterSeconds === undefined) return backoffMs;
    return Math.min(error.retryAfterSeconds * 1_000, MAX_RETRY_AFTER_MS);
  }
  return null;
}
