import { correctYear, openRomeLesson } from './support/corrections';
import { expect, test } from './support/fixtures';

test('the page beside a toast receives taps', { tag: '@explain' }, async ({ page, device }) => {
  await openRomeLesson(page, device);
  await correctYear(page);
  await page.getByRole('button', { name: /^Fix/ }).tap();
  const toast = page.getByRole('status').filter({ hasText: 'Undo' });
  await toast.tap({ trial: true });
  const comic = page.getByTestId('comic-mode');
  const toastBox = (await toast.boundingBox())!;
  const comicBox = (await comic.boundingBox())!;
  const position = { x: toastBox.x - 8, y: toastBox.y + toastBox.height / 2 - comicBox.y };

  await comic.tap({ position });

  // Playwright delays a covered tap until the toast expires.
  await expect(toast).toBeVisible();
});
