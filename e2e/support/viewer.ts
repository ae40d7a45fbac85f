import { expect, type Locator, type Page } from '@playwright/test';

import type { Device } from './device';
import { type LessonSeed, type SeededLesson, seedLesson } from './seed-lessons';
import { scrollByTouch } from './touch';

const SCROLL_STEP = 400;
/** A shorter drag is a tap. */
const MIN_DRAG_DISTANCE = 20;

export function getViewer(page: Page): Locator {
  return page.getByTestId('lesson-screen');
}

export function getPanel(page: Page, panelNumber: number): Locator {
  return page.getByTestId(`comic-panel-${panelNumber}`);
}

export async function openSeededLesson(page: Page, device: Device, seed?: LessonSeed): Promise<SeededLesson> {
  const lesson = await seedLesson(device, seed);
  await page.goto(`/lesson/${lesson.id}`);
  await expect(getPanel(page, 1)).toBeVisible();
  return lesson;
}

export async function openQuestion(
  page: Page,
  { id, content }: SeededLesson,
  sectionNumber: number,
): Promise<Locator> {
  await page.goto(`/lesson/${id}?anchor=question&sectionId=${content.sections[sectionNumber - 1]!.id}`);
  const question = page.getByTestId(`section-question-${sectionNumber}`);
  await expect(question).toBeInViewport();
  return question;
}

/** Scrolls down until the virtualized list renders the panel, then aligns it with the top. */
export async function scrollToPanel(page: Page, panelNumber: number): Promise<void> {
  const panel = getPanel(page, panelNumber);
  await expect(async () => {
    const listBox = await page.getByTestId('comic-mode').boundingBox();
    const panelBox = (await panel.isVisible()) ? await panel.boundingBox() : null;
    const distance = panelBox ? panelBox.y - listBox!.y : SCROLL_STEP;
    if (Math.abs(distance) > MIN_DRAG_DISTANCE) await scrollByTouch(page, distance);
    await expect(page.getByTestId('reading-position')).toHaveText(new RegExp(`^\\D*${panelNumber}\\b`), {
      timeout: 200,
    });
  }).toPass({ intervals: [0] });
}

export async function scrollToEnd(page: Page): Promise<void> {
  await expect(async () => {
    await scrollByTouch(page, 4 * SCROLL_STEP);
    await expect(page.getByRole('button', { name: 'Read again' })).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
  await scrollByTouch(page, SCROLL_STEP);
}

export async function selectPanelAction(page: Page, panelNumber: number, actionName: string): Promise<void> {
  await getPanel(page, panelNumber).getByRole('button', { name: 'Options' }).tap();
  await page.getByRole('dialog').getByRole('button', { name: actionName }).tap();
}
