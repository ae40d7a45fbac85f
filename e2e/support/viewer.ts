import { expect, type Locator, type Page } from '@playwright/test';

import type { Device } from './device';
import { type LessonSeed, type SeededLesson, seedLesson } from './seed-lessons';

const SCROLL_STEP = 400;
// Without `container`, the browser also scrolls ancestors that only clip their overflow.
const ALIGN_OPTIONS = { block: 'start', container: 'nearest' } as const;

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

async function scrollViewer(page: Page, distance: number): Promise<void> {
  await getViewer(page).hover();
  await page.mouse.wheel(0, distance);
}

/** Scrolls down until the virtualized list renders the panel, then aligns it with the top. */
export async function scrollToPanel(page: Page, panelNumber: number): Promise<void> {
  const panel = getPanel(page, panelNumber);
  await expect(async () => {
    if (await panel.isVisible())
      await panel.evaluate((element, options) => element.scrollIntoView(options), ALIGN_OPTIONS);
    else await scrollViewer(page, SCROLL_STEP);
    await expect(getViewer(page).getByText(new RegExp(`^${panelNumber} / `))).toBeAttached({ timeout: 200 });
  }).toPass({ intervals: [0] });
}

export async function scrollToEnd(page: Page): Promise<void> {
  await expect(async () => {
    await scrollViewer(page, 4 * SCROLL_STEP);
    await expect(page.getByTestId('lesson-end')).toBeInViewport({ ratio: 0.6, timeout: 200 });
  }).toPass({ intervals: [0] });
  await scrollViewer(page, 4 * SCROLL_STEP);
}

export async function selectPanelAction(page: Page, panelNumber: number, actionName: string): Promise<void> {
  await getPanel(page, panelNumber).getByRole('button', { name: 'Options' }).click();
  await page.getByRole('dialog').getByRole('button', { name: actionName }).click();
}
