import type { AxiosResponse } from 'axios';
import type { z } from 'zod';

import { AppError, type AppErrorCode } from '@/data/errors/app-error';

import type { ErrorCode, FlashcardsRequest, FlashcardsResponse } from './generated';
import { zErrorResponse, zFlashcardsResponse } from './generated/zod.gen';

/** For error responses without an API error body, such as those of a proxy. */
const ERROR_CODES_BY_STATUS: Partial<Record<number, ErrorCode>> = {
  408: 'timeout',
  413: 'source_too_large',
  429: 'rate_limited',
  504: 'timeout',
};

const WEBP_HEADER_LENGTH = 12;
const WEBP_HEADER_PATTERN = /^RIFF[\s\S]{4}WEBP$/;
const RIFF_SIZE_OFFSET = 4;
/** The signature and the size field, which the size does not count. */
const RIFF_PREFIX_LENGTH = 8;

export function parseBody<Body>(body: unknown, schema: z.ZodType<Body>): Body {
  const result = schema.safeParse(body);
  if (!result.success) {
    throw new AppError('bad_output', 'response body does not match its schema', { cause: result.error });
  }
  return result.data;
}

/** `refusalCode` replaces `safety`, whose wording is true only of a lesson. */
export function parseErrorResponse(
  { status, headers }: AxiosResponse<unknown>,
  body: unknown,
  refusalCode: AppErrorCode = 'safety',
): AppError {
  const error = zErrorResponse.safeParse(body).data;
  const code = error?.code ?? ERROR_CODES_BY_STATUS[status] ?? 'unavailable';
  const message = error?.message ?? `request failed with status=${status}`;
  const retryAfterSeconds = Number(headers['retry-after']);
  return new AppError(code === 'safety' ? refusalCode : code, message, {
    retryAfterSeconds: retryAfterSeconds >= 0 ? retryAfterSeconds : undefined,
  });
}

export function parseFlashcardsResponse(body: unknown, request: FlashcardsRequest): FlashcardsResponse {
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
  const expectedLength = RIFF_PREFIX_LENGTH + new DataView(bytes.buffer).getUint32(RIFF_SIZE_OFFSET, true);
  if (bytes.byteLength < expectedLength) {
    throw new AppError(
      'bad_output',
      `WebP image is truncated: byteLength=${bytes.byteLength}, expectedLength=${expectedLength}`,
    );
  }
  return bytes;
}
