import { expect, test } from './support/fixtures';
import { searchLessons } from './support/library';
import { seedDrawnLesson } from './support/seed-drawn-lesson';
import { readSampleLesson, seedLessons } from './support/seed-lessons';

const MATCHING_LINE = 'La Célula guarda energía.';

test(
  'search finds a transcript line without case or accents, and opens it',
  { tag: '@study' },
  async ({ page, device }) => {
    const sections = readSampleLesson('vaccines').lesson.sections.map((section, index) =>
      index === 2 ? { ...section, bodyText: `${section.bodyText} ${MATCHING_LINE}` } : section,
    );
    await seedLessons(device, [{}, { sampleName: 'vaccines', response: { sections } }]);
    await device.setOnline(false);
    await page.goto('/');

    const rows = await searchLessons(page, 'CELULA');

    await expect(rows).toHaveCount(1);
    await expect(rows).toContainText(MATCHING_LINE);
    await expect(rows.getByText('Célula', { exact: true })).toHaveCSS('font-weight', '700');
    await rows.tap();
    await expect(page.getByTestId('lesson-screen').getByText(MATCHING_LINE)).toBeInViewport();
  },
);

for (const { part, queryText, mode } of [
  { part: 'the last line of the transcript', queryText: 'almost all the oxygen', mode: 'transcript' },
  { part: 'the end of a figure', queryText: 'To keep growing', mode: 'comic' },
  { part: 'the last definition', queryText: 'stores spare sugar', mode: 'summary' },
]) {
  test(`a match in ${part} opens marked and in view at 200% text`, async ({ page, device }) => {
    await device.setOptions({ fontScale: 2 });
    await seedDrawnLesson(device, 'photosynthesis');
    await page.goto('/');
    const rows = await searchLessons(page, queryText);

    await rows.tap();

    const mark = page.getByTestId(`${mode}-mode`).getByTestId('marked-text').first();
    await expect(mark).toHaveText(queryText);
    await expect(mark).toBeInViewport({ ratio: 1 });
  });
}
