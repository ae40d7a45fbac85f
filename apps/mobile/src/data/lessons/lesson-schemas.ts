import { z } from 'zod';

import { explanationSchema } from './explanation-schemas';
import { figureSchema } from './figure-schemas';
import { educationLevelSchema, pageRangeSchema, sourceFormatSchema } from './request-schemas';

export const MAX_TITLE_LENGTH = 80;
export const MAX_CAPTION_LENGTH = 200;
export const MAX_BUBBLE_LENGTH = 140;
export const MAX_HEADING_LENGTH = 100;
export const MAX_TEXT_LENGTH = 2_000;

/** `progressStep` is the index of the running step, which equals the count of completed steps. */
export const PROGRESS_STEPS = { reading: 0, structuring: 1, writing: 2, drawing: 3, complete: 4 } as const;

/** A file in the lesson's directory. It is never a path, so it cannot leave that directory. */
const fileNameSchema = z.string().regex(/^[\w-]+(\.\w+)?$/);

/** The scheduled cards of a deck that share `dueAt` and `reviewedAt`. */
const dueGroupSchema = z.object({
  dueAt: z.iso.datetime(),
  /** `lastReviewedAt`, rounded down to a quarter hour, which keeps its study day in every time zone. */
  reviewedAt: z.iso.datetime(),
  cardCount: z.int(),
});

const deckSummarySchema = z.object({
  cardCount: z.int(),
  knownCardCount: z.int(),
  dueGroups: z.array(dueGroupSchema),
});

/** A deck at the start of the study day `date`, and how many of its cards got their first result since. */
const deckActivitySchema = z.object({
  date: z.iso.date(),
  initialCardCount: z.int(),
  initialNewCardCount: z.int(),
  firstReviewCount: z.int(),
});

/** Where Audio and the slideshow resume. Each field is absent until playback changes it. */
const playbackFieldsSchema = z
  .object({ audioSectionIndex: z.int(), slideIndex: z.int(), isSlideshowNarrated: z.boolean() })
  .partial();

export const lessonRecordSchema = z.object({
  id: z.string(),
  sequenceNumber: z.int(),
  title: z.string().min(1).max(MAX_TITLE_LENGTH),
  isRenamed: z.boolean(),
  themeId: z.string(),
  /** The ID of a deleted course means the same as `null`. */
  courseId: z.string().nullable(),

  sourceType: z.enum(['file', 'prompt']),
  sourceName: z.string().nullable(),
  sourceFormat: sourceFormatSchema.nullable(),
  /** Empty once the lesson is `ready`, which deletes the files. */
  sourceFileNames: z.array(fileNameSchema),
  /** `null` is the whole file. */
  pageRanges: z.array(pageRangeSchema).nullable(),
  prompt: z.string().nullable(),
  focus: z.string().nullable(),
  // With `null`, these two follow the material.
  requestedLanguageTag: z.string().nullable(),
  educationLevel: educationLevelSchema.nullable(),

  status: z.enum(['generating', 'ready', 'failed', 'interrupted']),
  progressStep: z.int().min(PROGRESS_STEPS.reading).max(PROGRESS_STEPS.complete),
  errorCode: z.string().nullable(),

  // `summarizeContent` derives these.
  isContentComplete: z.boolean(),
  panelCount: z.int(),
  drawnPanelCount: z.int(),
  coverImageName: fileNameSchema.nullable(),
  questionCount: z.int(),
  answerCount: z.int(),
  /** Counts first tries. */
  correctAnswerCount: z.int(),

  /** `null` in an upgraded version 1 record, until its deck has been read. */
  deckSummary: deckSummarySchema.nullable(),
  /** Covers the latest day on which the deck changed. Absent until then. */
  deckActivity: deckActivitySchema.optional(),

  /** The panel at which the lesson reopens; `null` if it is unread or was read to the end. */
  lastPanelIndex: z.int().nullable(),
  /** `null` until the lesson is opened. */
  lastReadAt: z.iso.datetime().nullable(),
  /** When the learner first reached The End. */
  finishedAt: z.iso.datetime().nullable(),
  ...playbackFieldsSchema.shape,

  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

const questionSchema = z.object({
  text: z.string(),
  choices: z.array(z.object({ text: z.string(), feedback: z.string() })),
  correctChoiceIndex: z.int(),
  /** The learner's answers in order. The first is the one that is scored. */
  selectedChoiceIndexes: z.array(z.int()),
});

/** Until the model has written the end of a section, the fields after `heading` are empty. */
const sectionSchema = z.object({
  id: z.string(),
  lessonId: z.string(),
  order: z.int(),
  heading: z.string(),
  bodyText: z.string(),
  narration: z.string(),
  keyTerms: z.array(z.object({ term: z.string(), definition: z.string() })),
  sourcePages: z.array(z.int()),
  question: questionSchema.nullable(),
});

const panelSchema = z.object({
  id: z.string(),
  lessonId: z.string(),
  sectionId: z.string(),
  order: z.int(),
  /** Displayable only while `imageStatus` is `done`. */
  imageName: fileNameSchema.nullable(),
  imageStatus: z.enum(['pending', 'done', 'failed']),
  shot: z.enum(['two_shot', 'wide', 'close_up', 'insert', 'splash']),
  caption: z.string(),
  bubbles: z.array(z.object({ speaker: z.string(), text: z.string() })),
  slideCaption: z.string(),
  narration: z.string(),
  sceneDescription: z.string(),
  figure: figureSchema.nullable(),
  /** Oldest first. */
  explanations: z.array(explanationSchema),
});

export const lessonContentSchema = z.object({
  /** The model's title. The record holds the title that is displayed. */
  generatedTitle: z.string(),
  languageTag: z.string(),
  /** Empty until the model has written the whole lesson. */
  summary: z.string(),
  omittedTopics: z.array(z.object({ topic: z.string(), sourcePages: z.array(z.int()) })),
  sourceErrors: z.array(z.string()),
  sections: z.array(sectionSchema),
  panels: z.array(panelSchema),
});

export type LessonRecord = z.infer<typeof lessonRecordSchema>;
export type PlaybackFields = z.infer<typeof playbackFieldsSchema>;
export type DueGroup = z.infer<typeof dueGroupSchema>;
export type DeckSummary = z.infer<typeof deckSummarySchema>;
export type DeckActivity = z.infer<typeof deckActivitySchema>;
export type LessonContent = z.infer<typeof lessonContentSchema>;
export type Section = z.infer<typeof sectionSchema>;
export type Question = z.infer<typeof questionSchema>;
export type Panel = z.infer<typeof panelSchema>;

/** The content of a lesson of which nothing is written yet. */
export function createEmptyContent(): LessonContent {
  return {
    generatedTitle: '',
    languageTag: '',
    summary: '',
    omittedTopics: [],
    sourceErrors: [],
    sections: [],
    panels: [],
  };
}

/** True once the first panel can be read. */
export function hasContent(record: LessonRecord): boolean {
  return record.panelCount > 0;
}
