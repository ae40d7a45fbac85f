import { expect, test } from './support/fixtures';
import { searchLessons } from './support/library';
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
