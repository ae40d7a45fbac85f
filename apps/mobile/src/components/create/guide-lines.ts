import { areAllPhotosBlank, type Draft, needsPageChoice } from '@/data/draft/draft';
import type { FileRejection } from '@/data/sources/file-rejections';

const ACCEPTED_LINE = 'Got it. Anything I should focus on?';

const REJECTION_LINES: Record<FileRejection, string> = {
  too_large: 'That one’s too heavy. Got a smaller file?',
  source_too_large: 'That’s a whole book. Got just a chapter?',
  unsupported_type: 'I can’t open that one. Got it as a PDF?',
  legacy_format: 'That’s an old format. Got it as a PDF?',
  unreadable_file: 'That one won’t open. Got another copy?',
  password_protected: 'That one’s locked. Got an open copy?',
  empty: 'That one’s all blank. Got another file?',
  empty_source: 'Nothing to read there. Got anything else?',
  not_utf8: 'I can’t make out these letters.',
};

export function getGuideLine({ sourceType, file, photos, pastedNotes }: Draft): string {
  const document = sourceType === 'file' ? file : pastedNotes;
  if (document?.rejection) return REJECTION_LINES[document.rejection];
  if (sourceType === 'prompt') return document ? ACCEPTED_LINE : 'What would you like to understand today?';
  if (file && needsPageChoice(file)) return 'That’s a whole book! Which part do you need?';
  if (areAllPhotosBlank(photos)) return REJECTION_LINES.empty_source;
  if (photos.length > 1) return 'Got them. Are the pages in order?';
  return file || photos.length === 1 ? ACCEPTED_LINE : 'Hand me your notes. I’ll find the story.';
}
