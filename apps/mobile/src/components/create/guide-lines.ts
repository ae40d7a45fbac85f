import type { Draft } from '@/data/draft/draft';
import type { FileRejection } from '@/data/errors/app-error';

const REJECTION_LINES: Record<FileRejection, string> = {
  too_large: 'That one’s too heavy. Got a smaller file?',
  too_much_text: 'That’s a whole book. Got just a chapter?',
  unsupported_type: 'I can’t open that one. Got it as a PDF?',
  empty: 'That one’s all blank. Got another file?',
  not_utf8: 'I can’t make out these letters.',
};

export function getGuideLine({ sourceType, file }: Draft): string {
  if (sourceType === 'prompt') return 'What would you like to understand today?';
  if (!file) return 'Hand me your notes. I’ll find the story.';
  if (file.rejection) return REJECTION_LINES[file.rejection];
  return file.previousErrorCode
    ? 'Let’s have another go. What shall we change?'
    : 'Got it. Anything I should focus on?';
}
