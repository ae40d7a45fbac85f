import { z } from 'zod';

export const MAX_TITLE_LENGTH = 80;
export const MAX_CAPTION_LENGTH = 200;
export const MAX_BUBBLE_LENGTH = 140;
export const MAX_HEADING_LENGTH = 100;
export const MAX_TEXT_LENGTH = 2_000;

/** `progressStep` is the index of the running step, which equals the count of completed steps. */
export const PROGRESS_STEPS = { reading: 0, structuring: 1, writing: 2, drawing: 3, complete: 4 } as const;

export const lessonRecordSchema = z.object({
  id: z.string(),
  sequenceNumber: z.int(),
  title: z.string().min(1).max(MAX_TITLE_LENGTH),
  isRenamed: z.boolean(),
  themeId: z.string(),
  sourceType: z.enum(['file', 'prompt']),
  sourceName: z.string().nullable(),
  prompt: z.string().nullable(),
  focus: z.string().nullable(),
  status: z.enum(['draft', 'generating', 'ready', 'failed', 'interrupted']),
  progressStep: z.int().min(PROGRESS_STEPS.reading).max(PROGRESS_STEPS.complete),
  errorCode: z.string().nullable(),
  /** 0 until the content is saved. */
  panelCount: z.int(),
  drawnPanelCount: z.int(),
  coverImagePath: z.string().nullable(),
  /** The panel at which the lesson reopens; `null` if it is unread or was read to the end. */
  lastPanelIndex: z.int().nullable(),
  lastReadAt: z.iso.datetime().nullable(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

const sectionSchema = z.object({
  id: z.string(),
  lessonId: z.string(),
  order: z.int(),
  heading: z.string(),
  bodyText: z.string(),
  narration: z.string(),
  sourcePages: z.array(z.int()),
});

const panelSchema = z.object({
  id: z.string(),
  lessonId: z.string(),
  sectionId: z.string(),
  order: z.int(),
  /** Displayable only while `imageStatus` is `done`. */
  imagePath: z.string().nullable(),
  imageStatus: z.enum(['pending', 'done', 'failed']),
  caption: z.string(),
  bubbles: z.array(z.object({ speaker: z.string(), text: z.string() })),
  slideCaption: z.string(),
  narration: z.string(),
  sceneDescription: z.string(),
  /** Set once the learner has changed the caption or a bubble. */
  isCorrected: z.boolean().optional(),
});

export const lessonContentSchema = z.object({
  /** The model's title. The record holds the title that is displayed. */
  generatedTitle: z.string(),
  languageTag: z.string(),
  summary: z.string(),
  sections: z.array(sectionSchema).min(1),
  panels: z.array(panelSchema).min(1),
});

export type LessonRecord = z.infer<typeof lessonRecordSchema>;
export type LessonContent = z.infer<typeof lessonContentSchema>;
export type Section = z.infer<typeof sectionSchema>;
export type Panel = z.infer<typeof panelSchema>;

export function hasContent(record: LessonRecord): boolean {
  return record.panelCount > 0;
}
