import { zTextSource } from '@/data/api/generated/zod.gen';
import type { FileRejection } from '@/data/errors/app-error';
import { getFileExtension } from '@/lib/file-extension';

const MAX_FILE_BYTES = 20 * 1024 * 1024;
const TEXT_EXTENSIONS = ['txt', 'md', 'markdown'];
const SUPPORTED_EXTENSIONS = ['pdf', 'pptx', ...TEXT_EXTENSIONS];

export function isTextFile(fileName: string): boolean {
  return TEXT_EXTENSIONS.includes(getFileExtension(fileName));
}

/** Returns `null` unless `bytes` is UTF-8 text. */
export function decodeSourceText(bytes: Uint8Array): string | null {
  try {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    // NUL is valid UTF-8, but occurs only in binary data and UTF-16.
    return text.includes('\0') ? null : text.replace(/\r\n?/g, '\n').normalize().trim();
  } catch {
    return null;
  }
}

export function validateFileMetadata(file: { name: string; sizeBytes: number }): FileRejection | null {
  if (!SUPPORTED_EXTENSIONS.includes(getFileExtension(file.name))) return 'unsupported_type';
  if (file.sizeBytes > MAX_FILE_BYTES) return 'too_large';
  return file.sizeBytes === 0 ? 'empty' : null;
}

export function validateTextFile(bytes: Uint8Array): FileRejection | null {
  const text = decodeSourceText(bytes);
  if (text === null) return 'not_utf8';
  if (text === '') return 'empty';
  return zTextSource.shape.text.safeParse(text).success ? null : 'too_much_text';
}
