// Writes the bundled samples from dev/lessons. With --check, it fails if they are out of date instead.
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { createSentLesson } from '@/data/archive/sent-lesson';
import { createDeck } from '@/data/flashcards/deck-generator';
import { createLessonContent } from '@/data/generation/content-parts';
import { createLessonRecord } from '@/data/generation/lesson-creation';
import { estimateReadingMinutes } from '@/data/lessons/lesson-outline';
import { IMAGE_EXTENSION } from '@/data/lessons/lesson-paths';
import type { LessonSnapshot } from '@/data/lessons/lesson-snapshot';
import { createArchiveBytes } from '@tests/support/archive-bytes';
import { createSampleResponse } from '@tests/support/sample-response';

import { readDrawnImage, readDrawnLesson } from '../e2e/support/drawn-lessons';

const SAMPLE_NAMES = ['black-holes', 'photosynthesis', 'supply-and-demand'];
const OUTPUT_DIRECTORY = 'apps/mobile/assets/samples';
/** Keeps the output reproducible. The app dates a sample when it adds it. */
const CREATED_AT = '2027-01-01T00:00:00.000Z';

function createSampleLesson(name: string): LessonSnapshot {
  const lessonId = `sample-${name}`;
  const { prompt, themeId, lesson, cards, imageNames } = readDrawnLesson(name);
  const content = createLessonContent(lessonId, createSampleResponse(themeId, lesson));
  const panels = content.panels.map((panel) => ({
    ...panel,
    imageName: `${panel.id}${IMAGE_EXTENSION}`,
    imageStatus: 'done' as const,
  }));
  const sample = createSentLesson({
    record: createLessonRecord(lessonId, {
      source: { type: 'prompt', text: prompt },
      themeId,
      focus: null,
      title: lesson.title,
    }),
    content: { ...content, panels },
    deck: createDeck(`${lessonId}-deck`, content.sections, { cards }),
    images: new Map(
      panels.map(({ imageName, order }) => [imageName, readDrawnImage(name, imageNames[order]!)]),
    ),
  });
  return { ...sample, record: { ...sample.record, createdAt: CREATED_AT, updatedAt: CREATED_AT } };
}

/** Returns the bytes of a sample's files, by file name. */
async function createSampleFiles(name: string): Promise<Record<string, Uint8Array>> {
  const lesson = createSampleLesson(name);
  const { id: lessonId, title, themeId, panelCount, coverImageName } = lesson.record;
  const minuteCount = estimateReadingMinutes(lesson.content.panels);
  const description = { name, lessonId, title, themeId, panelCount, minuteCount };
  return {
    [`${name}.json`]: Buffer.from(`${JSON.stringify(description, null, 2)}\n`),
    [`${name}.webp`]: lesson.images.get(coverImageName!)!,
    [`${name}.zip`]: await createArchiveBytes({ kind: 'lesson', createdAt: CREATED_AT }, (writer) =>
      writer.writeLesson(lesson),
    ),
  };
}

async function generateSamples(): Promise<void> {
  const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });
  for (const name of SAMPLE_NAMES) {
    for (const [fileName, bytes] of Object.entries(await createSampleFiles(name))) {
      const filePath = path.join(OUTPUT_DIRECTORY, fileName);
      if (!options.check) {
        writeFileSync(filePath, bytes);
      } else if (!existsSync(filePath) || !readFileSync(filePath).equals(bytes)) {
        console.error(`${filePath} is out of date. Run: npm run generate:samples`);
        process.exitCode = 1;
      }
    }
  }
}

void generateSamples();
