import { startPromptLesson } from './support/create-lesson';
import { expect, test } from './support/fixtures';
import { seedLesson } from './support/seed-lessons';
import { scrollByTouch } from './support/touch';
import { getPanel, openSeededLesson, scrollToEnd, scrollToPanel } from './support/viewer';

test(
  'acceptance check 4: Transcript shows all sections in order with their headings',
  { tag: '@acceptance' },
  async ({ page, device }) => {
    const { content } = await openSeededLesson(page, device);

    await page.getByRole('tab', { name: 'Transcript' }).tap();

    const sections = page.getByTestId('transcript-section');
    await expect(sections.getByRole('heading')).toHaveText(
      content.sections.map((section) => section.heading),
    );
    await expect(sections).toContainText(content.sections.map((section) => section.bodyText));
  },
);

test('the mode tabs take a tap after they were hidden by scrolling', async ({ page, device }) => {
  await openSeededLesson(page, device);
  await scrollByTouch(page, 800);
  await scrollByTouch(page, -200);

  await page.getByRole('tab', { name: 'Summary' }).tap();

  await expect(page.getByTestId('summary-mode')).toBeVisible();
});

test.describe('the scroll position stays', () => {
  test('while the rest of the lesson arrives', async ({ page, api }) => {
    await api.setFaults({ charactersPerSecond: 1_200 });
    await startPromptLesson(page);
    await page.getByRole('button', { name: 'Start reading' }).tap();
    await scrollToPanel(page, 2);
    await expect(page.getByTestId('reading-position')).toContainText('Panel 2');
    const { y } = (await getPanel(page, 2).boundingBox())!;

    await expect(page.getByTestId('reading-position')).toContainText('2 of 10', { timeout: 30_000 });

    expect((await getPanel(page, 2).boundingBox())!.y).toBeCloseTo(y, 0);
  });

  test('when Resume removes the banner above the comic', async ({ page, device }) => {
    await openSeededLesson(page, device, {
      record: { status: 'interrupted' },
      getImageStatus: (index) => (index < 2 ? 'done' : 'pending'),
    });
    await scrollToPanel(page, 3);
    const { y } = (await getPanel(page, 3).boundingBox())!;

    await getPanel(page, 3).getByRole('button', { name: 'Resume' }).tap();

    await expect(getPanel(page, 3).getByTestId('panel-image')).toBeVisible();
    expect((await getPanel(page, 3).boundingBox())!.y).toBeCloseTo(y, 0);
  });
});

test.describe('continue reading', { tag: '@study' }, () => {
  test('the Library reopens a lesson at its panel after a restart', async ({ page, device }) => {
    await openSeededLesson(page, device);
    await scrollToPanel(page, 8);
    await page.getByRole('button', { name: 'Back' }).tap();
    const banner = page.getByRole('button', { name: /Continue reading.*Panel 8 of 12/i });
    await expect(banner).toBeVisible();

    await page.reload();
    await banner.tap();

    await expect(getPanel(page, 8)).toBeInViewport({ ratio: 0.9 });
    await expect(getPanel(page, 7)).not.toBeInViewport({ ratio: 0.1 });
  });

  test.describe('at the last panel', () => {
    const BANNER = { name: /Continue reading.*Panel 12 of 12/i };

    test.beforeEach(async ({ page, device }) => {
      await seedLesson(device, { record: { lastPanelIndex: 11, lastReadAt: new Date().toISOString() } });
      await page.goto('/');
      await page.getByRole('button', BANNER).tap();
    });

    test('shows the whole panel', async ({ page }) => {
      await expect(getPanel(page, 12)).toBeInViewport({ ratio: 0.99 });
    });

    test('does not finish the lesson without a scroll', async ({ page }) => {
      await expect(getPanel(page, 12)).toBeInViewport();

      await page.getByRole('button', { name: 'Back' }).tap();

      await expect(page.getByRole('button', BANNER)).toBeVisible();
    });

    test('stays finished after scrolling back from The End', async ({ page }) => {
      await scrollToEnd(page);
      await scrollToPanel(page, 11);

      await page.getByRole('button', { name: 'Back' }).tap();

      await expect(page.getByText('Finished')).toBeVisible();
      await expect(page.getByRole('button', { name: /Continue reading/i })).toBeHidden();
    });

    test('offers the position of a second read', async ({ page }) => {
      await scrollToEnd(page);
      await page.getByRole('button', { name: 'Read again' }).tap();
      await scrollToPanel(page, 3);

      await page.getByRole('button', { name: 'Back' }).tap();

      await expect(page.getByRole('button', { name: /Continue reading.*Panel 3 of 12/i })).toBeVisible();
    });
  });
});
