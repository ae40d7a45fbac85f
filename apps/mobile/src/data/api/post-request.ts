import axios, { type AxiosProgressEvent, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { EventEmitter } from 'eventemitter3';

import { AppError } from '@/data/errors/app-error';

export interface PostOptions extends Pick<AxiosRequestConfig, 'responseType' | 'headers'> {
  signal: AbortSignal;
  /** The longest time without progress in the upload, `serverSteps` or the response. */
  timeoutMs: number;
  /** What the server reports before its response begins, such as while a file waits to be read. */
  serverSteps?: EventEmitter<'step'>;
  /** Android counts uploaded bytes twice and often never reports 1, so no logic may wait for that. */
  onUploadProgress?: (uploadFraction: number) => void;
  /** If it throws, the request is aborted and rejects with that error. */
  onDownloadProgress?: (event: AxiosProgressEvent) => void;
}

/** Resolves with a response of any status. Rejects with an `AppError` or with `signal.reason`. */
export async function postRequest<Data>(
  url: string,
  body: object,
  {
    signal: callerSignal,
    timeoutMs,
    serverSteps,
    onUploadProgress,
    onDownloadProgress,
    ...config
  }: PostOptions,
): Promise<AxiosResponse<Data>> {
  const controller = new AbortController();
  const signal = AbortSignal.any([callerSignal, controller.signal]);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let hasResponseBegun = false;
  // Axios throttles progress events, so one can arrive after the request has settled.
  let isSettled = false;

  // The `timeout` option of axios limits the whole request, and Android reports it as a network error.
  function restartTimer(): void {
    clearTimeout(timer);
    timer = setTimeout(
      () => controller.abort(new AppError('timeout', `no progress for timeoutMs=${timeoutMs}`)),
      timeoutMs,
    );
  }

  function handleUploadProgress({ progress = 0 }: AxiosProgressEvent): void {
    if (isSettled) return;
    restartTimer();
    onUploadProgress?.(progress);
  }

  function handleDownloadProgress(event: AxiosProgressEvent): void {
    if (isSettled || event.loaded === 0) return;
    hasResponseBegun = true;
    restartTimer();
    try {
      onDownloadProgress?.(event);
    } catch (error) {
      controller.abort(error);
    }
  }

  restartTimer();
  serverSteps?.on('step', restartTimer);
  try {
    return await axios.post<Data>(url, body, {
      ...config,
      signal,
      validateStatus: null,
      onUploadProgress: handleUploadProgress,
      onDownloadProgress: handleDownloadProgress,
    });
  } catch (cause) {
    signal.throwIfAborted();
    const code = hasResponseBegun ? 'connection_lost' : 'no_connection';
    throw new AppError(code, `network error for url=${url}`, { cause });
  } finally {
    isSettled = true;
    serverSteps?.off('step', restartTimer);
    clearTimeout(timer);
  }
}
