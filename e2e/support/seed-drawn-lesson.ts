import { createLessonContent } from '@/data/generation/content-parts';
import { getLessonFilePath } from '@/data/lessons/lesson-paths';
import type { LessonContent } from '@/data/lessons/lesson-schemas';
import { serializeLesson } from '@/data/lessons/lesson-storage';
import { deriveRecord } from '@/data/lessons/lesson-summary';
import { createSampleResponse } from '@tests/support/sample-response';

import type { Device } from './device';
import { type DrawnLesson, readDrawnImage, readDrawnLesson } from './drawn-lessons';
import { createSeededLesson, type SeededLesson } from './seed-lessons';

export const DRAWN_LESSON_NAMES = [
  'photosynthesis',
  'quadratics',
  'fall-of-rome',
  'black-holes',
  'supply-and-demand',
] as const;

type DrawnLessonName = (typeof DRAWN_LESSON_NAMES)[number];

interface DrawnLessonSeed {
  sequenceNumber?: number;
  status?: SeededLesson['record']['status'];
  transformContent?: (content: LessonContent) => LessonContent;
}

export function createDrawnLesson(
  { themeId, lesson, imageNames }: DrawnLesson,
  { sequenceNumber = 1, status = 'ready', transformContent = (content) => content }: DrawnLessonSeed = {},
): SeededLesson {
  const { id, record: readyRecord } = createSeededLesson({}, sequenceNumber);
  const writtenContent = createLessonContent(id, createSampleResponse(themeId, lesson));
  const content = transformContent({
    ...writtenContent,
    panels: writtenContent.panels.map((panel) => ({
      ...panel,
      imageName: imageNames[panel.order]!,
      imageStatus: 'done',
    })),
  });
  return { id, record: deriveRecord({ record: { ...readyRecord, status, themeId }, content }), content };
}

/** Stores a lesson of `dev/lessons` with its own images. The app reads it at its next launch. */
export async function seedDrawnLesson(
  device: Device,
  name: DrawnLessonName,
  seed?: DrawnLessonSeed,
): Promise<SeededLesson> {
  const lesson = createDrawnLesson(readDrawnLesson(name), seed);
  for (const { imageName } of lesson.content.panels) {
    if (imageName)
      await device.writeFiles([getLessonFilePath(lesson.id, imageName)], readDrawnImage(name, imageName));
  }
  await device.writeValues(serializeLesson(lesson));
  return lesson;
}
