import type { Page } from '@playwright/test';

import type { Device } from './support/device';
import { expect, test } from './support/fixtures';
import { getLessonRow } from './support/library';
import { type LessonSeed, seedLesson } from './support/seed-lessons';
import { ARABIC_SEED, JAPANESE_SEED, MAXIMUM_TEXT_SEED } from './support/stress-lessons';

// Each test encodes every image and transfers about 5 MB of HTML.
test.slow();

/** Shares a lesson from the Library while offline, and opens the shared HTML in another page. */
async function openSharedDocument(page: Page, device: Device, seed: LessonSeed = {}) {
  const lesson = await seedLesson(device, seed);
  await device.setOnline(false);
  await page.goto('/');
  await device.longPress(getLessonRow(page, /panel/).getByRole('button').first());
  await page.getByRole('button', { name: 'Share as PDF' }).tap();
  await expect.poll(async () => (await device.getSharedItems()).pdfs.length, { timeout: 30_000 }).toBe(1);

  const documentPage = await page.context().newPage();
  await documentPage.setContent((await device.getSharedItems()).pdfs[0]!.html);
  return { ...lesson, documentPage };
}

async function countPrintedPages(documentPage: Page) {
  const pdf = await documentPage.pdf({ preferCSSPageSize: true });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length;
}

/** Runs in the page. Returns the panels outside their page, and the lines outside their caption or bubble. */
function findOverflowingText() {
  function isOutside(element: Element, container: Element) {
    const inner = element.getBoundingClientRect();
    const outer = container.getBoundingClientRect();
    return (
      inner.left < outer.left ||
      inner.right > outer.right ||
      inner.top < outer.top ||
      inner.bottom > outer.bottom
    );
  }
  const shapes = [...document.querySelectorAll('.panel > rect, .panel g > :is(rect, path)[stroke]')];
  return shapes
    .filter((shape) => {
      const lines = shape.matches('.panel > rect') ? [] : [...shape.parentElement!.querySelectorAll('text')];
      return isOutside(shape, shape.closest('svg')!) || lines.some((line) => isOutside(line, shape));
    })
    .map((shape) => shape.parentElement!.textContent);
}

test(
  'shares a lesson as a PDF with its cover, panels, summary and transcript',
  { tag: '@study' },
  async ({ page, device }) => {
    const { documentPage, record, content } = await openSharedDocument(page, device);

    await expect(documentPage.locator('.page').first()).toContainText(record.title);
    await expect(documentPage.locator('.panel')).toHaveText(
      content.panels.map(({ caption, bubbles }) => [caption, ...bubbles.map(({ text }) => text)].join(' ')),
      { ignoreCase: true },
    );
    await expect(documentPage.locator('.panel image')).toHaveCount(content.panels.length);
    await expect(documentPage.locator('section > p')).toHaveText([
      content.summary,
      ...content.sections.map((section) => section.bodyText),
    ]);
  },
);

test('prints each comic page on one sheet', async ({ page, device }) => {
  const { documentPage } = await openSharedDocument(page, device);
  const textPageCount = 1;

  expect(await countPrintedPages(documentPage)).toBe(
    (await documentPage.locator('.page').count()) + textPageCount,
  );
});

const STRESS_SEEDS = { 'maximum-length': MAXIMUM_TEXT_SEED, Japanese: JAPANESE_SEED, Arabic: ARABIC_SEED };

for (const [seedName, seed] of Object.entries(STRESS_SEEDS)) {
  test(`clips no ${seedName} lettering`, async ({ page, device }) => {
    const { documentPage } = await openSharedDocument(page, device, seed);
    await documentPage.evaluate(() => document.fonts.ready);

    expect(await documentPage.evaluate(findOverflowingText)).toEqual([]);
  });
}

test('keeps markup, quotes, tabs, line breaks and a leading = as text in the PDF', async ({
  page,
  device,
}) => {
  const text = `=1+1\t"a" 'b' &amp;\n</title></svg> <script>x()</script>`;
  const response = {
    title: text,
    summary: text,
    sections: [{ heading: text, bodyText: text, narration: text, sourcePages: [1] }],
    panels: [
      {
        sectionIndex: 0,
        caption: text,
        bubbles: [{ speaker: text, text }],
        slideCaption: text,
        narration: text,
        sceneDescription: text,
      },
    ],
  };

  const { documentPage } = await openSharedDocument(page, device, { response, record: { sourceName: text } });

  await expect(documentPage.locator('script')).toHaveCount(0);
  await expect(documentPage.locator('.panel')).toContainText(text);
  expect(await documentPage.locator('.summary').innerText()).toBe(text);
});
