import { z } from 'zod';

import type { FileRejection } from '@/data/errors/app-error';
import type { LessonRecord } from '@/data/lessons/lesson-schemas';
import { countCharacters } from '@/lib/text';

export const MIN_PROMPT_LENGTH = 3;
export const MAX_PROMPT_LENGTH = 2_000;
export const MAX_FOCUS_LENGTH = 300;

export interface DraftFile {
  name: string;
  sizeBytes: number;
  /** The draft's own file or, after Edit request, the source of the lesson that Generate replaces. */
  path: string;
  /** A rejected file is displayed, but no copy of it is kept. */
  rejection: FileRejection | null;
  /** The `errorCode` of the lesson that this file was restored from. */
  previousErrorCode: string | null;
}

/** The request that Create and the Theme Picker edit. */
export interface Draft {
  sourceType: 'file' | 'prompt';
  prompt: string;
  file: DraftFile | null;
  focus: string;
  /** `null` selects the default theme. */
  themeId: string | null;
  /** The failed lesson that Generate replaces. */
  replacedLessonId: string | null;
}

const promptSchema = z.string().trim().min(MIN_PROMPT_LENGTH).max(MAX_PROMPT_LENGTH);
const focusSchema = z.string().trim().max(MAX_FOCUS_LENGTH);

export function createEmptyDraft(sourceType: Draft['sourceType']): Draft {
  return { sourceType, prompt: '', file: null, focus: '', themeId: null, replacedLessonId: null };
}

export function isDraftValid({ sourceType, prompt, file, focus }: Draft): boolean {
  const hasValidSource =
    sourceType === 'file' ? file?.rejection === null : promptSchema.safeParse(prompt).success;
  return hasValidSource && focusSchema.safeParse(focus).success;
}

/** False for an empty prompt, which needs no error message. */
export function isPromptTooShort(prompt: string): boolean {
  const characterCount = countCharacters(prompt.trim());
  return characterCount > 0 && characterCount < MIN_PROMPT_LENGTH;
}

/** True if restoring another request would overwrite the learner's input. */
export function hasDraftInput({ prompt, file, focus }: Draft): boolean {
  return prompt.trim() !== '' || focus.trim() !== '' || file?.rejection === null;
}

/** True if returning the request of `record` to Create would overwrite the learner's input. */
export function wouldOverwriteDraft(draft: Draft, record: Pick<LessonRecord, 'id'>): boolean {
  return draft.replacedLessonId !== record.id && hasDraftInput(draft);
}

/** Appends `topic` to `focus` as a sentence of its own. */
export function appendFocusTopic(focus: string, topic: string): string {
  const text = focus.trim();
  if (text === '') return `${topic}.`;
  return /[.!?,;:。！？]$/.test(text) ? `${text} ${topic}.` : `${text}. ${topic}.`;
}
