import type { ErrorCode } from '@/data/api/generated';

export type AppErrorCode =
  | ErrorCode
  | 'no_connection'
  | 'connection_lost'
  | 'image_refused'
  | 'instruction_refused'
  | 'deck_refused'
  | 'question_refused'
  | 'explanation_refused'
  | 'storage_read_failed'
  | 'storage_write_failed'
  | 'mail_unavailable'
  | 'pdf_failed'
  | 'lesson_missing'
  | 'backup_empty'
  | 'data_corrupt'
  | 'data_newer'
  | 'source_missing'
  | 'speech_failed'
  | 'voice_missing'
  | 'picker_failed'
  | 'unexpected';

export class AppError extends Error {
  readonly code: AppErrorCode;
  readonly retryAfterSeconds: number | undefined;

  constructor(
    code: AppErrorCode,
    message: string,
    options: { cause?: unknown; retryAfterSeconds?: number } = {},
  ) {
    super(message, { cause: options.cause });
    this.name = 'AppError';
    this.code = code;
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}

export function getErrorCode(error: unknown): AppErrorCode {
  return error instanceof AppError ? error.code : 'unexpected';
}

/** Returns a rejection handler that rethrows every error except those with one of `codes`. */
export function ignoreErrorCodes(...codes: AppErrorCode[]): (error: unknown) => undefined {
  return (error) => {
    if (!codes.includes(getErrorCode(error))) throw error;
  };
}
