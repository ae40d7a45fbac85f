import { expect, test } from './support/fixtures';
import { getLessonRow } from './support/library';
import { getViewer } from './support/viewer';

const TITLE = 'The Treasure of Photosynthesis';

test.describe('a sample that is opened offline', { tag: '@teaching' }, () => {
  test.beforeEach(async ({ page, device }) => {
    await device.setOnline(false);
    await page.goto('/');
    await page.getByRole('button', { name: `Read sample: ${TITLE}` }).tap();
    await expect(getViewer(page)).toBeVisible();
  });

  test('has its images and cards', async ({ page }) => {
    const image = page.locator('img[src*="sample-photosynthesis-panel-1.webp"]').first();
    await image.scrollIntoViewIfNeeded();
    await expect(image).not.toHaveJSProperty('naturalWidth', 0);

    await page.getByRole('button', { name: 'Flashcards' }).first().tap();

    await expect(page.getByRole('button', { name: 'Show answer' })).toBeVisible();
  });

  test('moves from the shelf to the Library’s list', async ({ page }) => {
    await page.getByRole('button', { name: 'Back', exact: true }).tap();

    await expect(getLessonRow(page, TITLE)).toBeVisible();
    await expect(page.getByRole('button', { name: /^Read sample/ })).toHaveCount(2);
  });
});
