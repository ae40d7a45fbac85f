import { AppError, type AppErrorCode } from '@/data/errors/app-error';
import type { SystemState } from '@/data/system/system-state';
import { rejectOnAbort, waitForDelay } from '@/lib/abort';

const RETRY_DELAYS_MS = [2_000, 6_000];
const TRANSIENT_ERROR_CODES: AppErrorCode[] = ['no_connection', 'connection_lost', 'unavailable', 'timeout'];

const DEFAULT_RETRY_AFTER_SECONDS = 20;
const MAX_RETRY_AFTER_SECONDS = 60;
/** Spreads the retries of a class that was rate limited at the same moment. */
const MAX_JITTER_SECONDS = 15;

/** `restoreRetries` gives back the retries used on transient errors, once the attempt has saved something. */
export type SendRequest<Result> = (signal: AbortSignal, restoreRetries: () => void) => Promise<Result>;

interface RetryOptions {
  system: SystemState;
  signal: AbortSignal;
  /** Called as soon as an attempt has failed and another will follow. */
  onRetry?: (errorCode: AppErrorCode) => void;
  /** While it returns true, `rate_limited` waits and uses no retry. Otherwise that error is final. */
  canWaitForRateLimit?: () => boolean;
}

/** Calls `sendRequest` until it succeeds or the policy allows no further retry. */
export async function sendWithRetries<Result>(
  sendRequest: SendRequest<Result>,
  { system, signal, onRetry, canWaitForRateLimit }: RetryOptions,
): Promise<Result> {
  let retriedCodes: AppErrorCode[] = [];

  function restoreRetries(): void {
    retriedCodes = retriedCodes.filter((code) => !TRANSIENT_ERROR_CODES.includes(code));
  }

  /** A socket that outlives a network drop stays silent until its timeout, so a reconnection aborts it. */
  async function sendAttempt(): Promise<Result> {
    const controller = new AbortController();
    const attemptSignal = AbortSignal.any([signal, controller.signal]);
    const removeListener = system.isOnline$.onChange(({ value: isOnline }) => {
      if (isOnline) controller.abort(new AppError('connection_lost', 'network dropped during the request'));
    });
    return rejectOnAbort(sendRequest(attemptSignal, restoreRetries), attemptSignal).finally(removeListener);
  }

  /** Throws `error` if it is final. */
  async function waitForRetry(error: AppError, initialPauseCount: number): Promise<void> {
    const { code } = error;
    const isCausedByPause = () =>
      TRANSIENT_ERROR_CODES.includes(code) && system.getPauseCount() > initialPauseCount;

    if (isCausedByPause()) {
      onRetry?.('connection_lost');
    } else if (code === 'rate_limited' && canWaitForRateLimit?.()) {
      onRetry?.(code);
      await waitForDelay(getRateLimitDelayMs(error), signal);
    } else {
      const delayMs = getRetryDelayMs(code, retriedCodes);
      if (delayMs === null) throw error;
      onRetry?.(code);
      await waitForDelay(delayMs, signal);
      // The offline event can arrive after the request that it broke has already failed.
      if (!isCausedByPause()) retriedCodes.push(code);
    }
  }

  for (;;) {
    await system.waitWhilePaused(signal);
    const initialPauseCount = system.getPauseCount();
    try {
      return await sendAttempt();
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      await waitForRetry(error, initialPauseCount);
    }
  }
}

function getRateLimitDelayMs({ retryAfterSeconds = DEFAULT_RETRY_AFTER_SECONDS }: AppError): number {
  return (Math.min(retryAfterSeconds, MAX_RETRY_AFTER_SECONDS) + Math.random() * MAX_JITTER_SECONDS) * 1_000;
}

/** Returns `null` when `code` is final. */
function getRetryDelayMs(code: AppErrorCode, retriedCodes: AppErrorCode[]): number | null {
  const backoffMs = RETRY_DELAYS_MS[retriedCodes.length];
  if (backoffMs === undefined) return null;
  if (TRANSIENT_ERROR_CODES.includes(code)) return backoffMs;
  return code === 'bad_output' && !retriedCodes.includes(code) ? 0 : null;
}
