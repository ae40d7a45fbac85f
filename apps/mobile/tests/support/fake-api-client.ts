import type { ApiClient } from '@/data/api/api-client';
import { AppError, type AppErrorCode } from '@/data/errors/app-error';

import { createSampleResponse, SAMPLE_CARDS } from './sample-response';

export const IMAGE_BYTES = Uint8Array.from(Buffer.from('RIFF0000WEBPimage'));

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
  };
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
