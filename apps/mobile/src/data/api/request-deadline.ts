import { AppError } from '@/data/errors/app-error';

/**
 * A restartable timeout that aborts `signal` with a `timeout` error.
 * The `timeout` option of axios includes the upload, and Android reports it as a network error.
 */
export function createRequestDeadline() {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isDisposed = false;

  function restartTimer(timeoutMs: number): void {
    // Axios throttles progress events, so one can arrive after the response.
    if (isDisposed) return;
    clearTimeout(timer);
    timer = setTimeout(
      () => controller.abort(new AppError('timeout', `request exceeded timeoutMs=${timeoutMs}`)),
      timeoutMs,
    );
  }

  function disposeTimer(): void {
    isDisposed = true;
    clearTimeout(timer);
  }

  return { signal: controller.signal, restartTimer, disposeTimer };
}
