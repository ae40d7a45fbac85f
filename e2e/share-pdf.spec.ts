import type { Page } from '@playwright/test';

import type { Device } from './support/device';
import { expect, test } from './support/fixtures';
import { getLessonRow } from './support/library';
import { seedDrawnLesson } from './support/seed-drawn-lesson';
import { seedLesson } from './support/seed-lessons';
import { seedStressFigures, STRESS_FIGURE_TEXTS } from './support/stress-figures';
import { ARABIC_SEED, JAPANESE_SEED, MAXIMUM_TEXT_SEED } from './support/stress-lessons';

// Each test encodes every image and transfers about 5 MB of HTML.
test.slow();

/** Shares a lesson from the Library while offline, and opens the shared HTML in another page. */
async function openSharedDocument(page: Page, device: Device) {
  await device.setOnline(false);
  await page.goto('/');
  await device.longPress(getLessonRow(page, /panel/).getByRole('button').first());
  await page.getByRole('button', { name: 'Share as PDF' }).tap();
  await expect.poll(async () => (await device.getSharedItems()).pdfs.length, { timeout: 30_000 }).toBe(1);

  const documentPage = await page.context().newPage();
  await documentPage.setContent((await device.getSharedItems()).pdfs[0]!.html);
  await documentPage.evaluate(() => document.fonts.ready);
  return documentPage;
}

async function countPrintedPages(documentPage: Page) {
  const pdf = await documentPage.pdf({ preferCSSPageSize: true });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length;
}

/** Runs in the page. Returns the lines of text that leave their box, bubble or page. */
function findOverflowingText() {
  function isOutside(line: Element, container: Element) {
    const inner = line.getBoundingClientRect();
    const outer = container.getBoundingClientRect();
    const middleY = (inner.top + inner.bottom) / 2;
    return (
      inner.left < outer.left || inner.right > outer.right || middleY < outer.top || middleY > outer.bottom
    );
  }
  const containers = [...document.querySelectorAll('.page > svg, rect[fill="none"], path[stroke]')];
  return containers
    .flatMap((container) =>
      [...container.parentElement!.querySelectorAll('text')].filter((line) => isOutside(line, container)),
    )
    .map((line) => line.textContent);
}

test(
  'shares a lesson as a PDF with its comic, revision sheet, transcript and answers',
  { tag: '@study' },
  async ({ page, device }) => {
    const { record, content } = await seedDrawnLesson(device, 'fall-of-rome');
    const questions = content.sections.map((section) => section.question!);

    const documentPage = await openSharedDocument(page, device);

    await expect(documentPage.locator('.page').first()).toContainText(record.title);
    await expect(documentPage.locator('.panel')).toHaveText(
      content.panels.map(({ caption, bubbles }) => [caption, ...bubbles.map(({ text }) => text)].join(' ')),
    );
    await expect(documentPage.locator('.panel image')).toHaveCount(content.panels.length);
    await expect(documentPage.locator('.page .figure')).toContainText(
      content.panels.flatMap(({ figure }) => figure?.title ?? []),
    );
    await expect(documentPage.locator('.question')).toContainText(questions.map(({ text }) => text));
    await expect(documentPage.locator('.summary')).toHaveText(content.summary);
    await expect(documentPage.locator('.transcript section')).toContainText(
      content.sections.map(({ bodyText }) => bodyText),
    );
    await expect(documentPage.locator('.answers .correct')).toContainText(
      questions.map(({ choices, correctChoiceIndex }) => choices[correctChoiceIndex]!.text),
    );
  },
);

test('prints each comic page on one sheet', async ({ page, device }) => {
  await seedLesson(device);
  const documentPage = await openSharedDocument(page, device);
  const textPageCount = 1;

  expect(await countPrintedPages(documentPage)).toBe(
    (await documentPage.locator('.page').count()) + textPageCount,
  );
});

const STRESS_SEEDS = { 'maximum-length': MAXIMUM_TEXT_SEED, Japanese: JAPANESE_SEED, Arabic: ARABIC_SEED };

for (const [seedName, seed] of Object.entries(STRESS_SEEDS)) {
  test(`clips no ${seedName} lettering`, async ({ page, device }) => {
    await seedLesson(device, seed);
    const documentPage = await openSharedDocument(page, device);

    expect(await documentPage.evaluate(findOverflowingText)).toEqual([]);
  });
}

test('clips no text of any kind of figure', async ({ page, device }) => {
  await seedStressFigures(device, STRESS_FIGURE_TEXTS.english);
  const documentPage = await openSharedDocument(page, device);

  expect(await documentPage.evaluate(findOverflowingText)).toEqual([]);
});
