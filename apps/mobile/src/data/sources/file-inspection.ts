import { unzipRaw } from 'unzipit';

import { getFileExtension } from '@/lib/file-extension';

import type { FileRejection } from './file-rejections';
import { decodeSourceText, validateTextLength } from './source-text';

export type FileInspection =
  | { format: 'pdf' | 'pptx' | 'docx' | 'text' | 'photos'; rejection: null }
  | { format: null; rejection: FileRejection };

const HEADER_BYTE_COUNT = 16;
const PDF_SIGNATURE = '%PDF-';
const ZIP_SIGNATURE = 'PK\x03\x04';
/** The container of a binary .doc or .ppt, and of an encrypted .docx or .pptx. */
const COMPOUND_FILE_SIGNATURE = '\xD0\xCF\x11\xE0';
/** In UTF-16LE. */
const ENCRYPTED_STREAM_NAME = [...'EncryptedPackage'].join('\0');
/** JPEG, PNG, GIF, WebP, HEIF, AVIF and BMP, which both platforms decode. */
const IMAGE_SIGNATURE_PATTERN =
  /^(\xFF\xD8\xFF|\x89PNG|GIF8[79]a|RIFF.{4}WEBP|.{4}ftyp(hei|mif1|avif)|BM.{4}\0{4})/s;
/** A web page, as a download that needed a sign-in leaves, or XML or RTF: valid text, but mostly markup. */
const MARKUP_PATTERN = /^(<!doctype html|<html|<\?xml|<svg|\{\\rtf)/i;

const TEXT_EXTENSIONS = ['txt', 'md', 'markdown', 'csv'];
const BINARY_EXTENSIONS = ['pdf', 'docx', 'pptx', 'ppsx', 'jpg', 'jpeg', 'png', 'heic'];

function rejectFile(rejection: FileRejection): FileInspection {
  return { format: null, rejection };
}

/** Each character of `sequence` stands for one byte. */
function includesBytes(bytes: Uint8Array, sequence: string): boolean {
  const codes = Array.from(sequence, (character) => character.charCodeAt(0));
  const findCandidate = (fromIndex: number) => bytes.indexOf(sequence.charCodeAt(0), fromIndex);
  for (let index = findCandidate(0); index >= 0; index = findCandidate(index + 1)) {
    if (codes.every((code, offset) => bytes[index + offset] === code)) return true;
  }
  return false;
}

async function inspectArchive(bytes: Uint8Array): Promise<FileInspection> {
  const archive = await unzipRaw({
    getLength: async () => bytes.length,
    read: async (offset, length) => bytes.slice(offset, offset + length),
  }).catch(() => null);
  if (!archive) return rejectFile('unreadable_file');
  const hasDirectory = (name: string) => archive.entries.some((entry) => entry.name.startsWith(`${name}/`));
  if (hasDirectory('ppt')) return { format: 'pptx', rejection: null };
  return hasDirectory('word') ? { format: 'docx', rejection: null } : rejectFile('unsupported_type');
}

function inspectText(bytes: Uint8Array, fileName: string): FileInspection {
  const text = decodeSourceText(bytes);
  const isBinary = text.includes('\0');
  // The name says what the learner takes an unreadable file for, and so which advice helps.
  const extension = getFileExtension(fileName);
  if (isBinary && TEXT_EXTENSIONS.includes(extension)) return rejectFile('not_utf8');
  if (isBinary || MARKUP_PATTERN.test(text)) {
    return rejectFile(BINARY_EXTENSIONS.includes(extension) ? 'unreadable_file' : 'unsupported_type');
  }
  const rejection = text.includes('\uFFFD') ? 'not_utf8' : validateTextLength(text);
  return rejection ? rejectFile(rejection) : { format: 'text', rejection };
}

/** Only `bytes` decides whether a file is accepted, and as what. `fileName` selects a rejection's wording. */
export async function inspectFile(bytes: Uint8Array, fileName: string): Promise<FileInspection> {
  const header = String.fromCharCode(...bytes.subarray(0, HEADER_BYTE_COUNT));
  if (header.startsWith(ZIP_SIGNATURE)) return inspectArchive(bytes);
  if (header.startsWith(COMPOUND_FILE_SIGNATURE)) {
    return rejectFile(includesBytes(bytes, ENCRYPTED_STREAM_NAME) ? 'password_protected' : 'legacy_format');
  }
  if (IMAGE_SIGNATURE_PATTERN.test(header)) return { format: 'photos', rejection: null };
  // Download scripts leave bytes before the header, and notes can quote the header alone.
  const isPdf =
    header.startsWith(PDF_SIGNATURE) ||
    (includesBytes(bytes, PDF_SIGNATURE) && includesBytes(bytes, 'endobj'));
  return isPdf ? { format: 'pdf', rejection: null } : inspectText(bytes, fileName);
}
