import type { AxiosResponse } from 'axios';
import type { z } from 'zod';

import { AppError } from '@/data/errors/app-error';
import { parseJson } from '@/lib/json';

import type { ErrorCode, FlashcardsRequest, FlashcardsResponse, LessonResponse } from './generated';
import { zErrorResponse, zFlashcardsResponse, zLessonResponse } from './generated/zod.gen';

/** For error responses without an API error body, such as those of a proxy. */
const ERROR_CODES_BY_STATUS: Partial<Record<number, ErrorCode>> = {
  408: 'timeout',
  413: 'source_too_large',
  429: 'rate_limited',
  504: 'timeout',
};

const WEBP_HEADER_LENGTH = 12;
const WEBP_HEADER_PATTERN = /^RIFF[\s\S]{4}WEBP$/;

function decodeJson(body: ArrayBuffer): unknown {
  return parseJson(new TextDecoder().decode(body));
}

function parseBody<Body>(body: ArrayBuffer, schema: z.ZodType<Body>): Body {
  const result = schema.safeParse(decodeJson(body));
  if (!result.success) {
    throw new AppError('bad_output', 'response body does not match its schema', { cause: result.error });
  }
  return result.data;
}

export function parseErrorResponse({ status, headers, data }: AxiosResponse<ArrayBuffer>): AppError {
  const body = zErrorResponse.safeParse(decodeJson(data)).data;
  const code = body?.code ?? ERROR_CODES_BY_STATUS[status] ?? 'unavailable';
  const retryAfterSeconds = Number(headers['retry-after']);
  return new AppError(code, body?.message ?? `request failed with status=${status}`, {
    retryAfterSeconds: retryAfterSeconds >= 0 ? retryAfterSeconds : undefined,
  });
}

export function parseLessonResponse(body: ArrayBuffer): LessonResponse {
  const schema = zLessonResponse.refine(({ sections, panels }) => {
    const sectionIndexes = new Set(panels.map((panel) => panel.sectionIndex));
    return sectionIndexes.size === sections.length && sections.every((_, index) => sectionIndexes.has(index));
  }, 'panels must reference every sectionIndex and no other');
  return parseBody(body, schema);
}

export function parseFlashcardsResponse(body: ArrayBuffer, request: FlashcardsRequest): FlashcardsResponse {
  const schema = zFlashcardsResponse
    .refine(({ cards }) => cards.length === request.cardCount, `expected cardCount=${request.cardCount}`)
    .refine(
      ({ cards }) => cards.every((card) => card.sectionIndex < request.sections.length),
      `sectionIndex must be less than ${request.sections.length}`,
    );
  return parseBody(body, schema);
}

export function parseImageResponse(body: ArrayBuffer): Uint8Array {
  const bytes = new Uint8Array(body);
  const header = String.fromCharCode(...bytes.subarray(0, WEBP_HEADER_LENGTH));
  if (!WEBP_HEADER_PATTERN.test(header)) {
    throw new AppError('bad_output', `response body of byteLength=${bytes.byteLength} is not a WebP image`);
  }
  return bytes;
}
