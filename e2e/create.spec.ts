import type { Page } from '@playwright/test';

import {
  chooseFile,
  enterPrompt,
  LESSON_URL_PATTERN,
  listSourceCopies,
  startFileLesson,
  startPromptLesson,
} from './support/create-lesson';
import { expect, test } from './support/fixtures';
import { getLessonRow } from './support/library';
import { readSampleLesson } from './support/seed-lessons';

const STEP_TITLES = ['Planning your lesson', 'Writing your story', 'Your story is ready'];

/** Returns a function that lists the step titles shown so far. Polling could miss a short step. */
async function recordStepTitles(page: Page): Promise<() => Promise<string[]>> {
  const titlesHandle = await page.evaluateHandle(() => {
    const titles = new Set<string>();
    new MutationObserver(() => {
      const title = document.querySelector('[data-testid=generating-screen] [role=heading]')?.textContent;
      if (title) titles.add(title);
    }).observe(document.body, { childList: true, subtree: true });
    return titles;
  });
  return () => titlesHandle.evaluate((titles) => [...titles]);
}

test(
  'acceptance check 2: a question advances through the steps and opens as a ready lesson',
  { tag: '@acceptance' },
  async ({ page, api }) => {
    const { lesson } = readSampleLesson('photosynthesis');
    await api.setFaults({ textDelaySeconds: 8, imageDelaySeconds: 1 });
    await page.goto('/');
    const getStepTitles = await recordStepTitles(page);

    await startPromptLesson(page, 'Explain photosynthesis', 'Pirates');

    for (const title of STEP_TITLES) await expect.poll(getStepTitles).toContain(title);
    await expect(page.getByTestId('comic-panel-1')).toBeVisible();
    await page.getByRole('tab', { name: 'Summary' }).tap();
    await expect(page.getByText(lesson.summary)).toBeVisible();
    await page.getByRole('button', { name: 'Back', exact: true }).tap();
    await expect(getLessonRow(page, lesson.title)).toBeVisible();
    await expect(getLessonRow(page, lesson.title)).toContainText(/Ready.*12 panels/);
  },
);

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
  'celula.md': /Forgetting is normal/,
})) {
  test(`${fileName} becomes a comic that survives a restart, without its source`, async ({
    page,
    device,
  }) => {
    await startFileLesson(page, device, fileName);
    await expect(page).toHaveURL(LESSON_URL_PATTERN);
    expect(await listSourceCopies(device)).toEqual([]);

    await page.goto('/');
    await getLessonRow(page, 'Ready').tap();

    await expect(page.getByTestId('comic-panel-1').getByTestId('panel-image')).toBeVisible();
    await page.getByRole('tab', { name: 'Transcript' }).tap();
    await expect(page.getByTestId('transcript-mode')).toContainText(expectedText);
  });
}

for (const [fileName, expectedMessage] of Object.entries({
  'password.pdf': 'This file is locked with a password',
  'pages-61.pdf': 'This PDF has more than 60 pages',
  'blank.pdf': 'We found nothing to read in this',
  'blank.pptx': 'We found nothing to read in this',
  'login-page.pdf': 'We couldn’t open this file',
  'truncated.pptx': 'We couldn’t open this file',
})) {
  test(`Generating says why the server refuses ${fileName}`, async ({ page, device }) => {
    await startFileLesson(page, device, fileName);

    await expect(page.getByTestId('generating-screen').getByRole('alert')).toHaveText(expectedMessage);
  });
}

for (const [fileName, expectedMessage] of Object.entries({
  'whitespace.txt': 'This file is empty',
  'celula-utf16.txt': 'Save the file as UTF-8',
})) {
  test(`Create says why it rejects ${fileName}`, async ({ page, device }) => {
    await chooseFile(page, device, fileName);

    await expect(page.getByRole('alert')).toContainText(expectedMessage);
  });
}

test('the edited field stays in view when a keyboard shrinks a small screen', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await enterPrompt(page, 'Explain photosynthesis');

  await page.setViewportSize({ width: 320, height: 400 });

  await expect(page.getByRole('textbox', { name: 'Question or notes' })).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'Choose a theme' })).toBeInViewport({ ratio: 1 });
});

test('the reason for a rejection scrolls into view on a small screen', async ({ page, device }) => {
  await page.setViewportSize({ width: 320, height: 568 });

  await chooseFile(page, device, 'celula-utf16.txt');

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
