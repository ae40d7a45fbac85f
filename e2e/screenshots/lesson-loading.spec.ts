import { blockStorageReads } from '../support/block-reads';
import { expect, test } from '../support/fixtures';
import { getLessonRow } from '../support/library';
import { seedLesson } from '../support/seed-lessons';

test.describe('opening a lesson', () => {
  const title = 'The Treasure of Photosynthesis';

  test.beforeEach(async ({ page, device }) => {
    await seedLesson(device);
    await page.goto('/');
    await expect(getLessonRow(page, title)).toBeVisible();
  });

  test('lesson-loading', async ({ page, captureScreen }) => {
    await blockStorageReads(page);
    await getLessonRow(page, title).tap();
    await expect(page.getByRole('progressbar', { name: 'Opening the lesson' })).toBeVisible();
    await captureScreen('lesson-loading');
  });

  test('lesson-read-failed', async ({ page, device, captureScreen }) => {
    await device.setOptions({ shouldFailReads: true });
    await getLessonRow(page, title).tap();
    await expect(page.getByTestId('lesson-boundary-screen')).toContainText('Try again');
    await captureScreen('lesson-read-failed');
  });
});

test('flashcards-loading', async ({ page, captureScreen }) => {
  await blockStorageReads(page);
  await page.goto('/review');
  await expect(page.getByRole('progressbar', { name: 'Loading cards' })).toBeVisible();
  await captureScreen('flashcards-loading');
});

test('flashcards-read-failed', async ({ page, device, captureScreen }) => {
  await device.setOptions({ shouldFailReads: true });
  await page.goto('/review');
  await expect(page.getByTestId('review-screen')).toContainText('Try again');
  await captureScreen('flashcards-read-failed');
});
