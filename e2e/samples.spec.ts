import { expect, test } from './support/fixtures';
import { getLessonRow } from './support/library';

const TITLE = 'The Treasure of Photosynthesis';

test('a sample opens offline and joins the Library', { tag: '@teaching' }, async ({ page, device }) => {
  await device.setOnline(false);
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'No lessons yet' })).toBeVisible();

  await page.getByRole('button', { name: `Read sample: ${TITLE}` }).tap();

  const image = page.locator('img[src*="sample-photosynthesis-panel-1.webp"]').first();
  await image.scrollIntoViewIfNeeded();
  await expect(image).not.toHaveJSProperty('naturalWidth', 0);
  await page.getByRole('button', { name: 'Flashcards' }).first().tap();
  await expect(page.getByRole('button', { name: 'Show answer' })).toBeVisible();
  await page.goto('/');
  await expect(getLessonRow(page, TITLE)).toBeVisible();
  await expect(page.getByRole('button', { name: /^Read sample/ })).toHaveCount(2);
});
