import { EventEmitter } from 'eventemitter3';

import type { AppErrorCode } from '@/data/errors/app-error';
import { createStorage } from '@/data/storage/storage';
import { parseJson } from '@/lib/json';
import type { Services } from '@/services/services';

import type {
  CorrectionsRequest,
  CorrectionsResponse,
  ExplanationRequest,
  ExplanationResponse,
  FlashcardsRequest,
  FlashcardsResponse,
  ImageRequest,
  LessonRequest,
  LessonResponse,
  PdfOutlineRequest,
  PdfOutlineResponse,
  ProgressMessage,
} from './generated';
import { zCorrectionsResponse, zExplanationResponse, zPdfOutlineResponse } from './generated/zod.gen';
import { createInstallIdLoader } from './install-id';
import { type LessonPart, streamLesson } from './lesson-stream';
import { postRequest } from './post-request';
import { openProgressSocket } from './progress-socket';
import {
  parseBody,
  parseErrorResponse,
  parseFlashcardsResponse,
  parseImageResponse,
} from './response-parsers';

const TEXT_TIMEOUT_MS = 90_000;
const IMAGE_TIMEOUT_MS = 60_000;

interface LessonListeners {
  onUploadProgress: (uploadFraction: number) => void;
  onStep: (step: ProgressMessage['step']) => void;
  onPart: (part: LessonPart) => void;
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
  generateExplanation(request: ExplanationRequest, signal: AbortSignal): Promise<ExplanationResponse>;
  findCorrections(request: CorrectionsRequest, signal: AbortSignal): Promise<CorrectionsResponse>;
  getPdfOutline(request: PdfOutlineRequest, signal: AbortSignal): Promise<PdfOutlineResponse>;
}

export function createApiClient(
  services: Pick<Services, 'apiUrl' | 'createUuid' | 'keyValueStore' | 'fileStore'>,
): ApiClient {
  const apiUrl = services.apiUrl.replace(/\/$/, '');
  const loadInstallId = createInstallIdLoader(createStorage(services), services.createUuid);

  async function postJson(
    path: string,
    body: object,
    signal: AbortSignal,
    refusalCode?: AppErrorCode,
  ): Promise<unknown> {
    const response = await postRequest(`${apiUrl}${path}`, body, { signal, timeoutMs: TEXT_TIMEOUT_MS });
    if (response.status !== 200) throw parseErrorResponse(response, response.data, refusalCode);
    return response.data;
  }

  return {
    async generateLesson(request, signal, { onUploadProgress, onStep, onPart }) {
      const progressId = services.createUuid();
      const body = { ...request, progressId, installId: await loadInstallId() };
      const serverSteps = new EventEmitter<'step'>().on('step', onStep);
      const socket = await openProgressSocket(apiUrl, progressId, (step) => serverSteps.emit('step', step));
      try {
        const options = { signal, timeoutMs: TEXT_TIMEOUT_MS, serverSteps, onUploadProgress, onPart };
        return await streamLesson(`${apiUrl}/v1/lesson`, body, options);
      } finally {
        socket.onmessage = null;
        socket.close();
      }
    },

    async generateImage(request, signal) {
      const body: ImageRequest = { ...request, imageFormat: 'webp', installId: await loadInstallId() };
      const options = { signal, timeoutMs: IMAGE_TIMEOUT_MS, responseType: 'arraybuffer' } as const;
      const response = await postRequest<ArrayBuffer>(`${apiUrl}/v1/image`, body, options);
      if (response.status === 200) return parseImageResponse(response.data);

      // `responseType` is set before the status is known, so an error body also arrives as bytes.
      const errorBody = parseJson(new TextDecoder().decode(response.data));
      const refusalCode = request.redrawInstruction ? 'instruction_refused' : 'image_refused';
      throw parseErrorResponse(response, errorBody, refusalCode);
    },

    async generateFlashcards(request, signal) {
      const body: FlashcardsRequest = { ...request, installId: await loadInstallId() };
      return parseFlashcardsResponse(await postJson('/v1/flashcards', body, signal, 'deck_refused'), request);
    },

    async findCorrections(request, signal) {
      const body: CorrectionsRequest = { ...request, installId: await loadInstallId() };
      return parseBody(await postJson('/v1/corrections', body, signal), zCorrectionsResponse);
    },

    async generateExplanation(request, signal) {
      const body: ExplanationRequest = { ...request, installId: await loadInstallId() };
      const refusalCode = request.question ? 'question_refused' : 'explanation_refused';
      return parseBody(await postJson('/v1/explanation', body, signal, refusalCode), zExplanationResponse);
    },

    async getPdfOutline(request, signal) {
      return parseBody(await postJson('/v1/pdf/outline', request, signal), zPdfOutlineResponse);
    },
  };
}
