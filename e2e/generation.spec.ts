import type { Page } from '@playwright/test';

import { startPromptLesson } from './support/create-lesson';
import { readDrawnLesson } from './support/drawn-lessons';
import { expect, test } from './support/fixtures';
import { getLessonRow } from './support/library';
import { getPanel, getViewer, scrollToPanel } from './support/viewer';

const STEP_TITLES = ['Planning your lesson', 'Your story has begun', 'Your story is ready'];
const REDRAW_BUTTON = { name: 'Redraw', exact: true };

/** Returns a function that lists the step titles shown so far. Polling could miss a short step. */
async function recordStepTitles(page: Page): Promise<() => Promise<string[]>> {
  const titlesHandle = await page.evaluateHandle(() => {
    const titles = new Set<string>();
    new MutationObserver(() => {
      const title = document.querySelector('[data-testid=generating-screen] [role=heading]')?.textContent;
      if (title) titles.add(title);
    }).observe(document.body, { childList: true, subtree: true });
    return titles;
  });
  return () => titlesHandle.evaluate((titles) => [...titles]);
}

test(
  'acceptance check 2: a question advances through the steps and opens as a ready lesson',
  { tag: '@acceptance' },
  async ({ page, api }) => {
    const { lesson } = readDrawnLesson('photosynthesis');
    await api.setFaults({ textDelaySeconds: 3, charactersPerSecond: 5_000, imageDelaySeconds: 1.5 });
    await page.goto('/');
    const getStepTitles = await recordStepTitles(page);

    await startPromptLesson(page, 'Explain photosynthesis', 'Pirates');

    for (const title of STEP_TITLES) await expect.poll(getStepTitles).toContain(title);
    await expect(getPanel(page, 1)).toBeVisible();
    await page.getByRole('tab', { name: 'Summary' }).tap();
    await expect(page.getByText(lesson.summary)).toBeVisible();
    await page.getByRole('button', { name: 'Back', exact: true }).tap();
    await expect(getLessonRow(page, lesson.title)).toContainText('Reading · Panel 1 of 10');
  },
);

test(
  'acceptance check 10: a failed panel shows a caption card, and Redraw fills it in',
  { tag: '@acceptance' },
  async ({ page, api }) => {
    const { lesson } = readDrawnLesson('photosynthesis');
    await api.setFaults({ faults: [{ route: 'image', kind: 'provider_error', panelIndex: 1 }] });
    await startPromptLesson(page);
    await expect(getViewer(page)).toBeVisible();
    await scrollToPanel(page, 2);
    const panel = getPanel(page, 2);
    await expect(panel).toContainText(lesson.panels[1]!.caption);
    await expect(panel.getByTestId('panel-image')).toBeHidden();

    await panel.getByRole('button', REDRAW_BUTTON).tap();

    await expect(panel.getByTestId('panel-image')).toBeVisible();
    await expect(panel.getByRole('button', REDRAW_BUTTON)).toBeHidden();
    await page.goto('/');
    await expect(getLessonRow(page, lesson.title)).toHaveText(/Reading · Panel \d of 10$/);
  },
);
