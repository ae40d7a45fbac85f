import { readFileSync } from 'node:fs';
import path from 'node:path';

import { getTheme } from '@/constants/themes';
import { getLessonFilePath } from '@/data/lessons/lesson-paths';
import { type LessonContent, lessonContentSchema } from '@/data/lessons/lesson-schemas';
import { serializeLesson } from '@/data/lessons/lesson-storage';
import { deriveRecord } from '@/data/lessons/lesson-summary';

import type { Device } from './device';
import { REPOSITORY_ROOT } from './environment';
import { createSeededLesson, type SeededLesson } from './seed-lessons';

export const DRAWN_LESSON_NAMES = [
  'photosynthesis',
  'quadratics',
  'fall-of-rome',
  'black-holes',
  'supply-and-demand',
] as const;

type DrawnLessonName = (typeof DRAWN_LESSON_NAMES)[number];

function readLessonFile(name: DrawnLessonName, fileName: string): Buffer {
  return readFileSync(path.join(REPOSITORY_ROOT, 'dev/lessons', name, fileName));
}

function readDrawnLesson(
  name: DrawnLessonName,
  lessonId: string,
): { themeId: string; content: LessonContent } {
  const { themeId, lesson } = JSON.parse(readLessonFile(name, 'lesson.json').toString());
  const { characters } = getTheme(themeId);
  const panels = [];
  for (const [order, section] of lesson.sections.entries()) {
    Object.assign(section, { id: `${lessonId}-section-${order}`, lessonId, order });
    section.narration ??= section.bodyText;
    section.question.selectedChoiceIndexes = [];
    for (const panel of section.panels) {
      for (const bubble of panel.bubbles)
        bubble.speaker = characters.find(({ role }) => role === bubble.speakerRole)?.name;
      for (const line of panel.figure?.lines ?? []) line.typeset = null;
      const panelIndex: number = panels.length;
      const imageName = `panel-${String(panelIndex + 1).padStart(2, '0')}.webp`;
      panels.push({
        ...panel,
        id: `${lessonId}-panel-${panelIndex}`,
        lessonId,
        sectionId: section.id,
        order: panelIndex,
        imageName,
        imageStatus: 'done',
      });
    }
  }
  return { themeId, content: lessonContentSchema.parse({ ...lesson, generatedTitle: lesson.title, panels }) };
}

/** Stores a lesson of `dev/lessons` with its own images. The app reads it at its next launch. */
export async function seedDrawnLesson(
  device: Device,
  name: DrawnLessonName,
  { sequenceNumber = 1, transformContent = (content: LessonContent) => content } = {},
): Promise<SeededLesson> {
  const { id, record: readyRecord } = createSeededLesson({}, sequenceNumber);
  const lesson = readDrawnLesson(name, id);
  const content = transformContent(lesson.content);
  const record = deriveRecord({ record: { ...readyRecord, themeId: lesson.themeId }, content });
  for (const { imageName } of content.panels) {
    if (imageName)
      await device.writeFiles([getLessonFilePath(id, imageName)], readLessonFile(name, imageName));
  }
  await device.writeValues(serializeLesson({ record, content }));
  return { id, record, content };
}
