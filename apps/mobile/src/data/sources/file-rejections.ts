import { z } from 'zod';

import { describeErrorCode, type ErrorDescription } from '@/data/errors/error-descriptions';

export const MAX_SOURCE_BYTES = 20 * 1024 * 1024;

/** The API's error codes that the same file would get again. The app detects some of them itself. */
const FILE_ERROR_CODES = [
  'empty_source',
  'legacy_format',
  'password_protected',
  'source_too_large',
  'unreadable_file',
] as const;

export const fileRejectionSchema = z.enum([
  ...FILE_ERROR_CODES,
  'too_large',
  'unsupported_type',
  'empty',
  'not_utf8',
]);

/** The reason that a file cannot be sent. */
export type FileRejection = z.infer<typeof fileRejectionSchema>;

/** Returns `null` unless the file itself caused `errorCode`. */
export function getFileRejection(errorCode: string | null): FileRejection | null {
  return FILE_ERROR_CODES.find((code) => code === errorCode) ?? null;
}

export function describeFileRejection(
  rejection: FileRejection,
): Pick<ErrorDescription, 'message' | 'advice'> {
  switch (rejection) {
    case 'too_large':
      return {
        message: 'This file is over the 20 MB limit',
        advice:
          'Save just the chapter you need: open the file, choose Print, pick its pages and save them as a PDF. Or photograph the pages.',
      };
    case 'unsupported_type':
      return {
        message: 'We can’t read this kind of file',
        advice: 'Save or export it as PDF, DOCX, PPTX, TXT or MD.',
      };
    case 'empty':
      return {
        message: 'This file is empty',
        advice: 'Check that your notes are saved in it, or choose another.',
      };
    case 'not_utf8':
      return {
        message: 'We can’t read the text in this file',
        advice: 'Save the file as UTF-8 (look for Encoding under Save As), or paste its text under Ask.',
      };
    default:
      return describeErrorCode(rejection);
  }
}
