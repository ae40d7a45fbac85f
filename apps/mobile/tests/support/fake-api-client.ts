import type { ApiClient } from '@/data/api/api-client';
import type { ExplanationResponse } from '@/data/api/generated';
import { AppError, type AppErrorCode } from '@/data/errors/app-error';
import { listParts } from '@/data/generation/content-parts';

import { createSampleResponse, SAMPLE_CARDS } from './sample-response';

export const IMAGE_BYTES = Uint8Array.from(Buffer.from('RIFF\x09\0\0\0WEBPimage'));

export const SAMPLE_EXPLANATION: ExplanationResponse = {
  bubbles: ['A leaf keeps red and blue light.', 'The green bounces off.'],
  isBeyondLesson: false,
  figure: null,
  card: {
    question: 'Which color bounces off a leaf?',
    answer: 'Green',
    explanation: 'It is absorbed least.',
    hint: 'Look at one.',
  },
};

export function createApiError(code: AppErrorCode, retryAfterSeconds?: number): AppError {
  return new AppError(code, `injected error with code=${code}`, { retryAfterSeconds });
}

export function createFakeApiClient(): jest.Mocked<ApiClient> {
  return {
    generateLesson: jest.fn(async (request, _signal, _listeners) => createSampleResponse(request.themeId)),
    generateImage: jest.fn(async (_request, _signal) => IMAGE_BYTES),
    generateFlashcards: jest.fn(async (request, _signal) => ({
      cards: SAMPLE_CARDS.slice(0, request.cardCount),
    })),
    findCorrections: jest.fn(async (_request, _signal) => ({ texts: [] })),
    generateExplanation: jest.fn(async (_request, _signal) => SAMPLE_EXPLANATION),
    getPdfOutline: jest.fn(async (_request, _signal) => ({ pageCount: 3, overlayPages: [], bookmarks: [] })),
  };
}

/** The title, then the start, panels and end of each section. */
export const SAMPLE_PARTS = listParts(createSampleResponse());

export function countParts(
  partialLesson?: { sections: { bodyText: string }[]; panels: unknown[] } | null,
): number {
  if (!partialLesson) return 0;
  const { sections, panels } = partialLesson;
  return 1 + sections.length + panels.length + sections.filter((section) => section.bodyText).length;
}

/** Sends the latest lesson request the parts that follow its `partialLesson`, up to `endIndex`. */
export function sendParts(api: jest.Mocked<ApiClient>, endIndex?: number): void {
  const [request, , listeners] = api.generateLesson.mock.lastCall!;
  for (const part of SAMPLE_PARTS.slice(countParts(request.partialLesson), endIndex)) listeners.onPart(part);
}

/** Makes each later call of `method` wait until the test settles its entry in the returned array. */
export function deferResponses<Result, Arguments extends unknown[]>(
  method: jest.MockInstance<Promise<Result>, Arguments>,
): PromiseWithResolvers<Result>[] {
  const responses: PromiseWithResolvers<Result>[] = [];
  method.mockImplementation(() => {
    const response = Promise.withResolvers<Result>();
    responses.push(response);
    return response.promise;
  });
  return responses;
}

/** Fails the image requests of `panelIndexes` with `code`; pass no index to let all succeed again. */
export function failImages(
  api: jest.Mocked<ApiClient>,
  panelIndexes: number[],
  code: AppErrorCode = 'safety',
): void {
  api.generateImage.mockImplementation(async ({ panelIndex }) => {
    if (panelIndexes.some((index) => index === panelIndex)) throw createApiError(code);
    return IMAGE_BYTES;
  });
}
