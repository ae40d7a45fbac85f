import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import { zTextSource } from '@/data/api/generated/zod.gen';

import type { FileRejection } from './file-rejections';

// Markdown editors embed pasted images like this, and one of them can exceed the text limit.
const DATA_URI_PATTERN = /data:[\w/+.-]+;base64,[\w+/=-]+/g;

export function normalizeSourceText(text: string): string {
  return text.replace(DATA_URI_PATTERN, '[Omitted image]').replace(/\r\n?/g, '\n').normalize().trim();
}

/** Reads UTF-8, or UTF-16 with a byte order mark. An invalid byte becomes U+FFFD. */
export function decodeSourceText(bytes: Uint8Array): string {
  return normalizeSourceText(legacyHookDecode(bytes));
}

export function validateTextLength(text: string): FileRejection | null {
  if (text === '') return 'empty';
  return zTextSource.shape.text.safeParse(text).success ? null : 'source_too_large';
}
