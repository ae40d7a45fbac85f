import { createLessonContent } from '@/data/generation/content-parts';
import { getLessonFilePath } from '@/data/lessons/lesson-paths';
import type { LessonContent } from '@/data/lessons/lesson-schemas';
import { serializeLesson } from '@/data/lessons/lesson-storage';
import { deriveRecord } from '@/data/lessons/lesson-summary';
import { createSampleResponse } from '@tests/support/sample-response';

import type { Device } from './device';
import { readDrawnImage, readDrawnLesson } from './drawn-lessons';
import { createSeededLesson, type SeededLesson } from './seed-lessons';

export const DRAWN_LESSON_NAMES = [
  'photosynthesis',
  'quadratics',
  'fall-of-rome',
  'black-holes',
  'supply-and-demand',
] as const;

type DrawnLessonName = (typeof DRAWN_LESSON_NAMES)[number];

/** Stores a lesson of `dev/lessons` with its own images. The app reads it at its next launch. */
export async function seedDrawnLesson(
  device: Device,
  name: DrawnLessonName,
  {
    sequenceNumber = 1,
    status = 'ready' as SeededLesson['record']['status'],
    transformContent = (content: LessonContent) => content,
  } = {},
): Promise<SeededLesson> {
  const { id, record: readyRecord } = createSeededLesson({}, sequenceNumber);
  const { themeId, lesson, imageNames } = readDrawnLesson(name);
  const writtenContent = createLessonContent(id, createSampleResponse(themeId, lesson));
  const content = transformContent({
    ...writtenContent,
    panels: writtenContent.panels.map((panel) => ({
      ...panel,
      imageName: imageNames[panel.order]!,
      imageStatus: 'done',
    })),
  });
  const record = deriveRecord({ record: { ...readyRecord, status, themeId }, content });
  for (const { imageName } of content.panels) {
    if (imageName)
      await device.writeFiles([getLessonFilePath(id, imageName)], readDrawnImage(name, imageName));
  }
  await device.writeValues(serializeLesson({ record, content }));
  return { id, record, content };
}
