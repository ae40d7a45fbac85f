import { splitSentences } from '@/lib/sentences';

import { expect, test } from './support/fixtures';
import { seedLesson } from './support/seed-lessons';
import { swipeFinger } from './support/touch';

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
        await expect(slideshow.getByText(`Slide ${order + 1} of 12`)).toBeVisible();
        await device.finishUtterance();
      }
    }
    await expect(slideshow.getByRole('button', { name: 'Replay' })).toBeVisible();
    expect(await device.getSpokenText()).toBe(content.panels.map((panel) => panel.narration).join(' '));
  },
);

test('a swipe to the left shows the next slide', async ({ page, device }) => {
  const { id } = await seedLesson(device);
  await page.goto(`/lesson/${id}/slideshow`);
  await expect(page.getByTestId('current-slide')).toBeVisible();

  await swipeFinger(page, { x: 350, y: 350 }, { x: 40, y: 350 });

  await expect(page.getByText('Slide 2 of 12')).toBeVisible();
  await expect(page.getByText('Three ingredients')).toBeInViewport({ ratio: 1 });
});
