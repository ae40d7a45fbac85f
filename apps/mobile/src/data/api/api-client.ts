import axios, { type AxiosProgressEvent } from 'axios';

import { AppError } from '@/data/errors/app-error';
import type { Services } from '@/services/services';

import type {
  FlashcardsRequest,
  FlashcardsResponse,
  ImageRequest,
  LessonRequest,
  LessonResponse,
  ProgressMessage,
} from './generated';
import { openProgressSocket } from './progress-socket';
import { createRequestDeadline } from './request-deadline';
import {
  parseErrorResponse,
  parseFlashcardsResponse,
  parseImageResponse,
  parseLessonResponse,
} from './response-parsers';

const TEXT_TIMEOUT_MS = 90_000;
const IMAGE_TIMEOUT_MS = 60_000;
const UPLOAD_IDLE_TIMEOUT_MS = 30_000;

export interface LessonListeners {
  onUploadProgress: (uploadFraction: number) => void;
  onStep: (step: ProgressMessage['step']) => void;
}

/** Each method sends one request, and rejects with an `AppError` or with `signal.reason`. */
export interface ApiClient {
  generateLesson(
    request: LessonRequest,
    signal: AbortSignal,
    listeners: LessonListeners,
  ): Promise<LessonResponse>;
  /** Resolves with WebP bytes. */
  generateImage(request: ImageRequest, signal: AbortSignal): Promise<Uint8Array>;
  generateFlashcards(request: FlashcardsRequest, signal: AbortSignal): Promise<FlashcardsResponse>;
}

interface PostOptions {
  signal: AbortSignal;
  timeoutMs: number;
  /** When set, `timeoutMs` starts at the end of the upload. */
  onUploadProgress?: LessonListeners['onUploadProgress'];
}

async function postJson(url: string, body: object, options: PostOptions): Promise<ArrayBuffer> {
  const { timeoutMs, onUploadProgress } = options;
  const deadline = createRequestDeadline();
  const signal = AbortSignal.any([options.signal, deadline.signal]);

  function handleUploadProgress({ progress = 0 }: AxiosProgressEvent): void {
    deadline.restartTimer(progress < 1 ? UPLOAD_IDLE_TIMEOUT_MS : timeoutMs);
    onUploadProgress?.(progress);
  }

  deadline.restartTimer(onUploadProgress ? UPLOAD_IDLE_TIMEOUT_MS : timeoutMs);
  const response = await axios
    .post<ArrayBuffer>(url, body, {
      signal,
      responseType: 'arraybuffer',
      validateStatus: null,
      onUploadProgress: onUploadProgress && handleUploadProgress,
    })
    .catch((cause: unknown) => {
      signal.throwIfAborted();
      throw new AppError('unavailable', `no response from url=${url}`, { cause });
    })
    .finally(deadline.disposeTimer);

  if (response.status !== 200) throw parseErrorResponse(response);
  return response.data;
}

export function createApiClient(services: Pick<Services, 'apiUrl' | 'createUuid'>): ApiClient {
  const apiUrl = services.apiUrl.replace(/\/$/, '');

  return {
    async generateLesson(request, signal, { onUploadProgress, onStep }) {
      const progressId = services.createUuid();
      const socket = await openProgressSocket(apiUrl, progressId, onStep);
      try {
        const options = { signal, timeoutMs: TEXT_TIMEOUT_MS, onUploadProgress };
        return parseLessonResponse(
          await postJson(`${apiUrl}/v1/lesson`, { ...request, progressId }, options),
        );
      } finally {
        socket.onmessage = null;
        socket.close();
      }
    },

    async generateImage(request, signal) {
      const body: ImageRequest = { ...request, imageFormat: 'webp' };
      const options = { signal, timeoutMs: IMAGE_TIMEOUT_MS };
      return parseImageResponse(await postJson(`${apiUrl}/v1/image`, body, options));
    },

    async generateFlashcards(request, signal) {
      const options = { signal, timeoutMs: TEXT_TIMEOUT_MS };
      return parseFlashcardsResponse(await postJson(`${apiUrl}/v1/flashcards`, request, options), request);
    },
  };
}
