import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { DRAWN_LESSON_NAMES, seedDrawnLesson } from '../support/seed-drawn-lesson';
import { addSourceNotes } from '../support/source-notes';
import { seedStressFigures, STRESS_FIGURE_TEXTS } from '../support/stress-figures';

/** Opens Summary, which has every figure, in a viewport that is tall enough to show all of it. */
async function openWholeSummary(page: Page, lessonId: string) {
  await page.goto(`/lesson/${lessonId}?mode=summary`);
  const lastHeading = page.getByRole('heading', { name: 'Chapters' });
  await expect.poll(async () => (await lastHeading.boundingBox())?.y).toBeGreaterThan(1000);
  const height = Math.round((await lastHeading.boundingBox())!.y) + 800;
  await page.setViewportSize({ width: page.viewportSize()!.width, height });
}

for (const name of DRAWN_LESSON_NAMES) {
  test(`revision sheet of ${name}`, async ({ page, device, captureScreen }) => {
    const { id } = await seedDrawnLesson(device, name);
    await openWholeSummary(page, id);
    await captureScreen(`revision-sheet-${name}`);
  });
}

test('revision sheet of notes', async ({ page, device, captureScreen }) => {
  const { id } = await seedDrawnLesson(device, 'photosynthesis', { transformContent: addSourceNotes });
  await page.goto(`/lesson/${id}?mode=summary&anchor=sourceErrors`);
  await expect(page.getByText('Check your notes')).toBeInViewport();
  await captureScreen('revision-sheet-key-terms');
  await page.goto(`/lesson/${id}?mode=summary&anchor=omittedTopics`);
  await expect(page.getByText('Not covered')).toBeInViewport();
  await captureScreen('revision-sheet-not-covered');
});

for (const [language, text] of Object.entries(STRESS_FIGURE_TEXTS)) {
  for (const fontScale of [1, 2]) {
    test(`figures in ${language} at ${fontScale}x text`, async ({ page, device, captureScreen }) => {
      const { id } = await seedStressFigures(device, text);
      await device.setOptions({ fontScale });
      await openWholeSummary(page, id);
      await captureScreen(`figures-${language}-${fontScale}x`);
    });
  }
}
