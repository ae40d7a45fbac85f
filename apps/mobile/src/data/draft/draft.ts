import { z } from 'zod';

import { zPdfOutlineResponse } from '@/data/api/generated/zod.gen';
import type { LessonRecord } from '@/data/lessons/lesson-schemas';
import { educationLevelSchema, pageRangeSchema, sourceFormatSchema } from '@/data/lessons/request-schemas';
import { fileRejectionSchema } from '@/data/sources/file-rejections';
import { isOverPageLimit } from '@/data/sources/pdf-pages';
import { countCharacters } from '@/lib/text';

export const MIN_PROMPT_LENGTH = 3;
export const MAX_PROMPT_LENGTH = 2_000;
export const MAX_FOCUS_LENGTH = 300;
export const MAX_PHOTO_COUNT = 20;
export const PASTED_NOTES_NAME = 'Pasted notes';
/** A text input reports no paste event, but a keyboard inserts at most a word at a time. */
const MAX_TYPED_INSERTION_LENGTH = 30;

/** `path` is in the draft's directory or, after Edit request, in that of the replaced lesson. */
const storedFileSchema = z.object({ path: z.string(), sizeBytes: z.int() });

const draftFileSchema = storedFileSchema.extend({
  name: z.string(),
  /** `null` if the file was rejected before its format was known. */
  format: sourceFormatSchema.nullable(),
  /** A rejected file is displayed, but no copy of it is kept. */
  rejection: fileRejectionSchema.nullable(),
  /** `null` is the whole file. */
  pageRanges: z.array(pageRangeSchema).nullable(),
  /** `null` until Choose pages has requested it, which it does again if the API's schema has changed. */
  outline: zPdfOutlineResponse.nullable().catch(null),
  /** The server refused this PDF for its length, so only some of its pages can be sent. */
  isTooLong: z.boolean(),
});

const photoSchema = storedFileSchema.extend({
  /** The photo was part of a request that failed with `empty_source`. */
  isBlank: z.boolean(),
});

const pastedNotesSchema = storedFileSchema.extend({
  characterCount: z.int(),
  excerpt: z.string(),
  rejection: fileRejectionSchema.nullable(),
});

/** Generate keeps these for the next lesson. With `null`, they follow the material. */
const lessonOptionsSchema = z.object({
  languageTag: z.string().nullable(),
  educationLevel: educationLevelSchema.nullable(),
});

export const draftSchema = z.object({
  /** The visible segment. Generate sends its source and keeps that of the other. */
  sourceType: z.enum(['file', 'prompt']),
  // The file segment holds a file or photos, never both.
  file: draftFileSchema.nullable(),
  photos: z.array(photoSchema),
  // Pasted notes include `prompt`, and are displayed and sent in its place.
  prompt: z.string(),
  pastedNotes: pastedNotesSchema.nullable(),
  focus: z.string(),
  /** `null` selects the default theme. */
  themeId: z.string().nullable(),
  /** The course that the lesson joins. */
  courseId: z.string().nullable(),
  /** The failed or interrupted lesson that Generate replaces. */
  replacedLessonId: z.string().nullable(),
  ...lessonOptionsSchema.shape,
  /** While `replacedLessonId` is set: the options before Edit request, which its Cancel restores. */
  previousOptions: lessonOptionsSchema.nullable(),
  /** The most recent `languageTag` other than `null`. */
  lastLanguageTag: z.string().nullable(),
});

/** The request that Create and the Theme Picker edit. */
export type Draft = z.infer<typeof draftSchema>;
export type DraftFile = z.infer<typeof draftFileSchema>;
export type PastedNotes = z.infer<typeof pastedNotesSchema>;

export function createEmptyDraft(sourceType: Draft['sourceType']): Draft {
  return {
    sourceType,
    file: null,
    photos: [],
    prompt: '',
    pastedNotes: null,
    focus: '',
    themeId: null,
    courseId: null,
    replacedLessonId: null,
    languageTag: null,
    educationLevel: null,
    previousOptions: null,
    lastLanguageTag: null,
  };
}

export function createDraftFile(file: Omit<DraftFile, 'pageRanges' | 'outline' | 'isTooLong'>): DraftFile {
  return { ...file, pageRanges: null, outline: null, isTooLong: false };
}

export function canSendWholeFile({ outline, isTooLong }: DraftFile): boolean {
  if (isTooLong) return false;
  return !outline || !isOverPageLimit([{ firstPage: 1, lastPage: outline.pageCount }], outline);
}

export function needsPageChoice(file: DraftFile): boolean {
  return file.pageRanges === null && !canSendWholeFile(file);
}

export function areAllPhotosBlank(photos: Draft['photos']): boolean {
  return photos.length > 0 && photos.every((photo) => photo.isBlank);
}

const promptSchema = z.string().trim().min(MIN_PROMPT_LENGTH).max(MAX_PROMPT_LENGTH);
const focusSchema = z.string().trim().max(MAX_FOCUS_LENGTH);

function hasValidSource({ sourceType, file, photos, prompt, pastedNotes }: Draft): boolean {
  if (sourceType === 'file') {
    return file ? !file.rejection && !needsPageChoice(file) : photos.some((photo) => !photo.isBlank);
  }
  return pastedNotes ? !pastedNotes.rejection : promptSchema.safeParse(prompt).success;
}

export function isDraftValid(draft: Draft): boolean {
  return hasValidSource(draft) && focusSchema.safeParse(draft.focus).success;
}

/** False for an empty prompt, which needs no error message. */
export function isPromptTooShort(prompt: string): boolean {
  const characterCount = countCharacters(prompt.trim());
  return characterCount > 0 && characterCount < MIN_PROMPT_LENGTH;
}

/** True if the change from `prompt` to `nextPrompt` is a paste that ends above MAX_PROMPT_LENGTH. */
export function isLongPaste(prompt: string, nextPrompt: string): boolean {
  return (
    nextPrompt.length - prompt.length > MAX_TYPED_INSERTION_LENGTH &&
    countCharacters(nextPrompt.trim()) > MAX_PROMPT_LENGTH
  );
}

/** The segment of Create from which the lesson was requested. */
export function getDraftSourceType({ sourceType, sourceFormat }: LessonRecord): Draft['sourceType'] {
  return sourceFormat === 'pasted_text' ? 'prompt' : sourceType;
}

/** True if another request in the segment `sourceType` would overwrite the learner's input. */
export function wouldOverwriteSegment(draft: Draft, sourceType: Draft['sourceType']): boolean {
  const hasSource =
    sourceType === 'file'
      ? draft.file?.rejection === null || draft.photos.length > 0
      : draft.prompt.trim() !== '' || draft.pastedNotes !== null;
  return hasSource || draft.focus.trim() !== '' || draft.replacedLessonId !== null;
}

/** True if returning the request of `record` to Create would overwrite the learner's input. */
export function wouldOverwriteDraft(draft: Draft, record: LessonRecord): boolean {
  return draft.replacedLessonId !== record.id && wouldOverwriteSegment(draft, getDraftSourceType(record));
}
