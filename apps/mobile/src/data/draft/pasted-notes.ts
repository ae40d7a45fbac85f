import type { DataContext } from '@/data/context/data-context';
import { normalizeSourceText, validateTextLength } from '@/data/sources/source-text';
import { countCharacters, truncateText } from '@/lib/text';
import type { StoredFile } from '@/services/file-store';

import type { PastedNotes } from './draft';
import { getDraftFilePath } from './draft-files';
import type { DraftState } from './draft-state';

const MAX_EXCERPT_LENGTH = 300;

export function describePastedNotes(file: StoredFile, text: string): PastedNotes {
  return {
    ...file,
    characterCount: countCharacters(text),
    excerpt: truncateText(text.replace(/\s+/g, ' '), MAX_EXCERPT_LENGTH),
    rejection: validateTextLength(text),
  };
}

/** Text that is too long for Ask. It is stored and sent as a TXT file. */
export function createPastedNotes(
  { storage, createUuid }: DataContext,
  { updateDraft, runFileOperation }: DraftState,
) {
  function pasteNotes(pastedText: string): Promise<void> {
    return runFileOperation(async () => {
      const text = normalizeSourceText(pastedText);
      const bytes = new TextEncoder().encode(text);
      const path = getDraftFilePath(createUuid());
      await storage.writeBytes(path, bytes);
      updateDraft({ pastedNotes: describePastedNotes({ path, sizeBytes: bytes.length }, text) });
    });
  }

  function removePastedNotes(): Promise<void> {
    return runFileOperation(() => updateDraft({ pastedNotes: null }));
  }

  return { pasteNotes, removePastedNotes };
}
