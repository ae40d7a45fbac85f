import {
  chooseFile,
  enterPrompt,
  LESSON_URL_PATTERN,
  listSourceCopies,
  startFileLesson,
} from './support/create-lesson';
import { expect, test } from './support/fixtures';
import { getLessonRow } from './support/library';

test(
  'acceptance check 3: a 25 MB PDF is rejected and the way to Generate stays disabled',
  { tag: '@acceptance' },
  async ({ page, device }) => {
    await chooseFile(page, device, 'textbook.pdf', Buffer.alloc(25 * 1024 * 1024));

    await expect(page.getByRole('alert')).toContainText('This file is over the 20 MB limit');
    await expect(page.getByRole('button', { name: 'Choose a theme' })).toBeDisabled();
  },
);

for (const [fileName, expectedText] of Object.entries({
  'water-cycle.pdf': /evaporat/i,
  'forces.pptx': /Friction opposes sliding/,
  // With fewer than 6 sentences to quote, FakeProvider returns its lesson on how to study.
  'celula.md': /forgetting curve/,
})) {
  test(`${fileName} becomes a lesson`, async ({ page, device }) => {
    await startFileLesson(page, device, fileName);

    await expect(page).toHaveURL(LESSON_URL_PATTERN);
    await page.getByRole('tab', { name: 'Transcript' }).tap();

    await expect(page.getByTestId('transcript-mode')).toContainText(expectedText);
  });
}

test('a generated comic survives a restart', async ({ page, device }) => {
  await startFileLesson(page, device, 'water-cycle.pdf');
  await expect(page).toHaveURL(LESSON_URL_PATTERN);

  await page.goto('/');
  await getLessonRow(page, /Ready|Reading/).tap();

  await expect(page.getByTestId('comic-panel-1').getByTestId('panel-image')).toBeVisible();
});

test('no copy of a file remains after its lesson is generated', async ({ page, device }) => {
  await startFileLesson(page, device, 'water-cycle.pdf');

  await expect(page).toHaveURL(LESSON_URL_PATTERN);

  expect(await listSourceCopies(device)).toEqual([]);
});

test('Generating says why the server refuses a blank PDF', async ({ page, device }) => {
  await startFileLesson(page, device, 'blank.pdf');

  await expect(page.getByTestId('generating-screen').getByRole('alert')).toHaveText(
    'We found nothing to read in this',
  );
});

test('the edited field stays in view when a keyboard shrinks a small screen', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await enterPrompt(page, 'Explain photosynthesis');

  await page.setViewportSize({ width: 320, height: 400 });

  await expect(page.getByRole('textbox', { name: 'Question or notes' })).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'Choose a theme' })).toBeInViewport({ ratio: 1 });
});

test('the reason for a rejection scrolls into view on a small screen', async ({ page, device }) => {
  await page.setViewportSize({ width: 320, height: 568 });

  await chooseFile(page, device, 'celula-cp1252.txt');

  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
});

test('the Theme Picker opens with the selected theme in view', async ({ page }) => {
  await enterPrompt(page, 'Explain photosynthesis');
  await page.getByRole('button', { name: 'Choose a theme' }).tap();
  await page.getByRole('radio', { name: 'Dinosaurs' }).tap();
  await page.getByRole('button', { name: 'Back' }).tap();

  await page.getByRole('button', { name: 'Choose a theme' }).tap();

  await expect(page.getByRole('radio', { name: 'Dinosaurs', checked: true })).toBeInViewport({ ratio: 1 });
});
