import { expect, type Locator, type Page } from '@playwright/test';

import type { LessonContent } from '@/data/lessons/lesson-schemas';

import type { Device } from './device';
import { readDrawnLesson } from './drawn-lessons';
import { seedCards } from './seed-cards';
import { seedDrawnLesson } from './seed-drawn-lesson';
import type { SeededLesson } from './seed-lessons';
import { selectPanelAction } from './viewer';

export function getCorrectionSheet(page: Page): Locator {
  return page.getByRole('dialog', { name: 'Fix it in other places too?' });
}

export async function saveReplacement(
  page: Page,
  fieldName: string,
  oldText: string,
  newText: string,
): Promise<void> {
  const field = page.getByRole('textbox', { name: fieldName, exact: true });
  await field.fill((await field.inputValue()).replace(oldText, newText));
  await page.getByRole('button', { name: 'Save' }).tap();
}

export function spellYearInNarration(content: LessonContent): LessonContent {
  const narration = 'The Western Empire ended in the year four hundred seventy-six, after a long decline.';
  return { ...content, sections: content.sections.with(0, { ...content.sections[0]!, narration }) };
}

export async function openRomeLesson(
  page: Page,
  device: Device,
  transformContent?: typeof spellYearInNarration,
): Promise<SeededLesson> {
  const lesson = await seedDrawnLesson(device, 'fall-of-rome', { transformContent });
  await seedCards(device, lesson, {
    cards: readDrawnLesson('fall-of-rome').cards,
    cardCount: 30,
    dueCount: 5,
  });
  await page.goto(`/lesson/${lesson.id}`);
  return lesson;
}

/** Changes 476 to `newYear` in the first panel of the Rome lesson. */
export async function correctYear(page: Page, newYear = '480'): Promise<void> {
  await selectPanelAction(page, 1, 'Edit text');
  await saveReplacement(page, 'Caption', '476', newYear);
  await expect(getCorrectionSheet(page)).toBeVisible();
}
