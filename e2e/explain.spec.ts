import { openExplainSheet } from './support/explain-sheet';
import { expect, test } from './support/fixtures';
import { seedDrawnLesson } from './support/seed-drawn-lesson';
import { getPanel } from './support/viewer';

test('an answer is still there offline after a restart', { tag: '@explain' }, async ({ page, device }) => {
  const { id } = await seedDrawnLesson(device, 'photosynthesis');
  const sheet = await openExplainSheet(page, id, 6);
  await sheet.getByRole('button', { name: 'Simpler' }).tap();
  await expect(sheet.getByText('they crack water apart')).toBeVisible();

  await device.setOnline(false);
  await page.reload();
  await getPanel(page, 6).getByRole('button', { name: 'Simpler' }).tap();

  await expect(getPanel(page, 6).getByText('they crack water apart')).toBeVisible();
});

test('an answer is turned into a card', { tag: '@explain' }, async ({ page, device }) => {
  const { id } = await seedDrawnLesson(device, 'quadratics');
  const sheet = await openExplainSheet(page, id, 1);
  await sheet.getByRole('button', { name: 'An example' }).tap();

  await sheet.getByRole('button', { name: 'Make this a card' }).tap();

  await expect(sheet.getByText('Added to your flashcards')).toBeVisible();
  await page.goto(`/lesson/${id}/flashcards`);
  await page.getByRole('button', { name: 'Practice your 1 card' }).tap();
  await expect(page.getByText('What are the roots of x² − 25?', { exact: true })).toBeVisible();
});
