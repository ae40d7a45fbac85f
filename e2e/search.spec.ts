import { expect, test } from './support/fixtures';
import { searchLessons } from './support/library';
import { seedDrawnLesson } from './support/seed-drawn-lesson';

for (const { part, queryText, mode } of [
  { part: 'the last line of the transcript', queryText: 'almost all the oxygen', mode: 'transcript' },
  { part: 'the end of a figure', queryText: 'To keep growing', mode: 'comic' },
  { part: 'the last definition', queryText: 'stores spare sugar', mode: 'summary' },
]) {
  test(
    `a match in ${part} opens marked and in view at 200% text`,
    { tag: '@study' },
    async ({ page, device }) => {
      await device.setOptions({ fontScale: 2 });
      await seedDrawnLesson(device, 'photosynthesis');
      await page.goto('/');
      const rows = await searchLessons(page, queryText);

      await rows.tap();

      const mark = page.getByTestId(`${mode}-mode`).getByTestId('marked-text').first();
      await expect(mark).toHaveText(queryText);
      await expect(mark).toBeInViewport({ ratio: 1 });
    },
  );
}
