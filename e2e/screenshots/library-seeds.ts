import { subMinutes } from 'date-fns/subMinutes';

import type { LessonSeed } from '../support/seed-lessons';

export const HOUR_MINUTES = 60;
const DAY_MINUTES = 24 * HOUR_MINUTES;

export function createDatedSeed(
  title: string,
  themeId: string,
  ageMinutes: number,
  seed: LessonSeed = {},
): LessonSeed {
  const createdAt = subMinutes(new Date(), ageMinutes).toISOString();
  return { ...seed, themeId, response: { title }, record: { title, createdAt, ...seed.record } };
}

export const READING_POSITION = { lastPanelIndex: 4, lastReadAt: new Date().toISOString() };

export const READY_SEEDS = [
  createDatedSeed('Why the Sky Is Blue', 'space', 2 * HOUR_MINUTES, { sampleName: 'blue-sky' }),
  createDatedSeed('Why Prices Rise', 'tiny-cats', DAY_MINUTES, { sampleName: 'inflation' }),
  createDatedSeed('Your Immune System', 'superheroes', 3 * DAY_MINUTES, { sampleName: 'vaccines' }),
  createDatedSeed('The Treasure of Photosynthesis', 'pirates', 4 * DAY_MINUTES, { record: READING_POSITION }),
  createDatedSeed('Who Toppled Rome?', 'medieval', 8 * DAY_MINUTES, { sampleName: 'fall-of-rome' }),
  createDatedSeed('How to Make It Stick', 'anime', 30 * DAY_MINUTES, { sampleName: 'how-to-study' }),
];
