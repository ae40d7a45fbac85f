import { expect, test } from './support/fixtures';
import { seedDrawnLesson } from './support/seed-drawn-lesson';
import { addSourceNotes, SOURCE_ERROR } from './support/source-notes';

test('Summary is a revision sheet', { tag: '@teaching' }, async ({ page, device }) => {
  const { id, content } = await seedDrawnLesson(device, 'photosynthesis', {
    transformContent: addSourceNotes,
  });
  await device.setOnline(false);
  await page.goto(`/lesson/${id}`);

  await page.getByRole('tab', { name: 'Summary' }).tap();

  const sheet = page.getByTestId('summary-mode');
  await expect(sheet.getByText(content.summary).getByText('Calvin cycle')).toHaveCSS('font-weight', '700');
  await expect(sheet).toContainText(`Check your notes${SOURCE_ERROR}`);
  for (const { term, definition } of content.sections.flatMap((section) => section.keyTerms)) {
    await expect(sheet).toContainText(term + definition);
  }
  await expect(sheet.getByRole('figure')).toContainText(
    content.panels.flatMap(({ figure }) => figure?.title ?? []),
  );
  await expect(sheet).toContainText(/Not covered.*Limiting factors/);
});
