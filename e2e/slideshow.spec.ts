import { splitSentences } from '@/lib/sentences';

import { startPromptLesson } from './support/create-lesson';
import { expect, test } from './support/fixtures';
import { seedDrawnLesson } from './support/seed-drawn-lesson';
import { seedLesson } from './support/seed-lessons';
import { moveFingers } from './support/touch';

test(
  'acceptance check 7: narration speaks each slide and advances when speech ends',
  { tag: '@acceptance' },
  async ({ page, device }) => {
    test.slow();
    await device.setOptions({ utteranceDurationMs: null });
    const { id, content } = await seedLesson(device);
    await page.goto(`/lesson/${id}/slideshow`);
    const slideshow = page.getByTestId('slideshow-screen');
    await slideshow.getByRole('switch', { name: 'Narration' }).tap();

    await slideshow.getByRole('button', { name: 'Play', exact: true }).tap();

    for (const { order, narration } of content.panels) {
      for (const sentence of splitSentences(narration)) {
        await expect.poll(async () => (await device.getUtterances()).at(-1)?.text).toBe(sentence.trim());
        await expect(slideshow.getByTestId('slide-position')).toHaveText(`${order + 1} of 12`);
        await device.finishUtterance();
      }
    }
    await expect(slideshow.getByRole('button', { name: 'Replay' })).toBeVisible();
    expect(await device.getSpokenText()).toBe(content.panels.map((panel) => panel.narration).join(' '));
  },
);

test('a swipe during an automatic advance moves one slide', async ({ page, device }) => {
  await device.setOptions({ utteranceDurationMs: null });
  const { id } = await seedLesson(device, { record: { isSlideshowNarrated: true } });
  await page.goto(`/lesson/${id}/slideshow`);
  await page.getByRole('button', { name: 'Play', exact: true }).tap();
  await device.finishUtterance();

  const swipe = moveFingers(
    page,
    [
      [
        { x: 350, y: 350 },
        { x: 40, y: 350 },
      ],
    ],
    2_000,
  );
  await expect(page.getByText('Three ingredients')).toBeInViewport();
  await device.finishUtterance();
  await swipe;

  await expect(page.getByText('Three ingredients')).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('slide-position')).toHaveText('2 of 12');
});

test('a figure that is taller than its slide scrolls itself to the end', async ({ page, device }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const { id, content } = await seedDrawnLesson(device, 'supply-and-demand');
  const { order, figure } = content.panels.find((panel) => panel.figure)!;
  await page.goto(`/lesson/${id}/slideshow`);

  for (let index = 0; index <= order; index += 1)
    await page.getByRole('button', { name: 'Next slide' }).tap();

  const comment = page.getByText(figure!.guideComment);
  await expect(page.getByText(figure!.title)).toBeInViewport({ ratio: 1 });
  await expect(comment).not.toBeInViewport();
  await expect(comment).toBeInViewport({ ratio: 1, timeout: 15_000 });
});

test('narration waits for the next slide of a lesson that is being written', async ({ page, api }) => {
  test.slow();
  await api.setFaults({
    faults: [{ route: 'lesson', kind: 'slow_reply', afterPanelCount: 1, delaySeconds: 12 }],
  });
  await startPromptLesson(page);
  await page.getByRole('button', { name: 'Start reading' }).tap();
  await page.getByRole('tab', { name: 'Slideshow' }).tap();
  await page.getByRole('switch', { name: 'Narration' }).tap();

  await page.getByRole('button', { name: 'Play', exact: true }).tap();

  await expect(page.getByTestId('slide-position')).toHaveText('More to come');
  await expect(page.getByTestId('slide-position')).toHaveText(/^([3-9]|1\d) of/, { timeout: 30_000 });
});
