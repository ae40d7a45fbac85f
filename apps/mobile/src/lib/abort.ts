/** Settles like `promise`, but rejects with `signal.reason` as soon as `signal` aborts. */
export function rejectOnAbort<Result>(promise: Promise<Result>, signal: AbortSignal): Promise<Result> {
  return new Promise((resolve, reject) => {
    const handleAbort = () => reject(signal.reason);
    if (signal.aborted) handleAbort();
    signal.addEventListener('abort', handleAbort);
    promise.finally(() => signal.removeEventListener('abort', handleAbort)).then(resolve, reject);
  });
}

/** Settles like `promise`, but rejects if that takes longer than `timeoutMs`. */
export function rejectOnTimeout<Result>(promise: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`promise did not settle within timeoutMs=${timeoutMs}`)),
      timeoutMs,
    );
    promise.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}

export function waitForDelay(delayMs: number, signal?: AbortSignal): Promise<void> {
  const { promise, resolve } = Promise.withResolvers<void>();
  const timer = setTimeout(resolve, delayMs);
  return signal ? rejectOnAbort(promise, signal).finally(() => clearTimeout(timer)) : promise;
}
