import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Flashcard } from '@/data/api/generated';
import { createLessonContent } from '@/data/generation/content-parts';
import { createLessonRecord } from '@/data/generation/lesson-creation';
import { getLessonFilePath } from '@/data/lessons/lesson-paths';
import {
  createEmptyContent,
  type LessonContent,
  type LessonRecord,
  type Panel,
  PROGRESS_STEPS,
} from '@/data/lessons/lesson-schemas';
import { serializeLesson } from '@/data/lessons/lesson-storage';
import { deriveRecord } from '@/data/lessons/lesson-summary';
import { createSampleResponse, type PlainResponse } from '@tests/support/sample-response';

import type { Device } from './device';
import { REPOSITORY_ROOT } from './environment';

const DEV_SERVER_DIRECTORY = path.join(REPOSITORY_ROOT, 'dev/server/panelwise_dev');
const SAMPLE_DIRECTORY = path.join(REPOSITORY_ROOT, 'apps/mobile/tests/fixtures/lessons');

type SampleName = 'photosynthesis' | 'blue-sky' | 'inflation' | 'vaccines' | 'fall-of-rome' | 'how-to-study';

export interface LessonSeed {
  sampleName?: SampleName;
  themeId?: string;
  /** Overrides fields of the sample's content. */
  response?: Partial<PlainResponse>;
  /** Overrides fields of the record, which is `ready` by default. */
  record?: Partial<LessonRecord>;
  getImageStatus?: (panelIndex: number) => Panel['imageStatus'];
  hasContent?: boolean;
}

export interface SeededLesson {
  id: string;
  record: LessonRecord;
  content: LessonContent;
}

export function readSampleLesson(sampleName: SampleName): {
  prompt: string;
  lesson: PlainResponse;
  cards: Flashcard[];
} {
  return JSON.parse(readFileSync(path.join(SAMPLE_DIRECTORY, `${sampleName}.json`), 'utf8'));
}

function readScenes(themeId: string): Buffer[] {
  const directory = path.join(DEV_SERVER_DIRECTORY, 'scenes', themeId);
  return readdirSync(directory).map((fileName) => readFileSync(path.join(directory, fileName)));
}

export function createSeededLesson(seed: LessonSeed, sequenceNumber: number): SeededLesson {
  const {
    sampleName = 'photosynthesis',
    themeId = 'pirates',
    getImageStatus = () => 'done',
    hasContent = true,
  } = seed;
  const id = `lesson-${String(sequenceNumber).padStart(4, '0')}`;
  const { prompt, lesson } = readSampleLesson(sampleName);
  const content = createLessonContent(id, createSampleResponse(themeId, { ...lesson, ...seed.response }));
  const newLesson = { source: { type: 'prompt', text: prompt }, themeId, focus: null } as const;
  const record = { ...createLessonRecord(id, newLesson), sequenceNumber };
  if (!hasContent) return { id, content: createEmptyContent(), record: { ...record, ...seed.record } };

  content.panels = content.panels.map((panel) => {
    const imageStatus = getImageStatus(panel.order);
    return { ...panel, imageStatus, imageName: imageStatus === 'done' ? `${panel.id}.webp` : null };
  });
  const readyRecord = deriveRecord({
    record: { ...record, status: 'ready', progressStep: PROGRESS_STEPS.complete },
    content,
  });
  return { id, content, record: { ...readyRecord, ...seed.record } };
}

/** Stores a lesson with the theme's scenes as its images. The app reads it at its next launch. */
export async function seedLesson(
  device: Device,
  seed: LessonSeed = {},
  sequenceNumber = 1,
): Promise<SeededLesson> {
  const lesson = createSeededLesson(seed, sequenceNumber);
  const scenes = readScenes(lesson.record.themeId);
  for (const [sceneIndex, bytes] of scenes.entries()) {
    const panels = lesson.content.panels.filter((panel) => panel.order % scenes.length === sceneIndex);
    await device.writeFiles(
      panels.flatMap(({ imageName }) => (imageName ? getLessonFilePath(lesson.id, imageName) : [])),
      bytes,
    );
  }
  await device.writeValues(serializeLesson(lesson));
  return lesson;
}

/** The Library lists the lessons in the order of `seeds`. */
export async function seedLessons(device: Device, seeds: LessonSeed[]): Promise<SeededLesson[]> {
  const lessons: SeededLesson[] = [];
  for (const [index, seed] of seeds.entries())
    lessons.push(await seedLesson(device, seed, seeds.length - index));
  return lessons;
}
