import { expect, test } from './support/fixtures';
import { seedDrawnLesson } from './support/seed-drawn-lesson';
import { seedStressFigures, STRESS_FIGURE_TEXTS } from './support/stress-figures';

/** Runs in the page. Returns the text that extends past the sides of its figure. */
function findOverflowingText(figures: Element[]) {
  return figures.flatMap((figure) => {
    const frame = figure.getBoundingClientRect();
    return [...figure.querySelectorAll('[dir]')]
      .filter((text) => {
        const { left, right } = text.getBoundingClientRect();
        return left < frame.left || right > frame.right;
      })
      .map((text) => text.textContent);
  });
}

test(
  'the comic draws a timeline in real text after its panel',
  { tag: '@teaching' },
  async ({ page, device }) => {
    const { id, content } = await seedDrawnLesson(device, 'fall-of-rome');
    const { order, figure } = content.panels.find((panel) => panel.figure?.kind === 'timeline')!;
    await device.setOnline(false);

    await page.goto(`/lesson/${id}?panelIndex=${order}&anchor=figure`);

    const timeline = page.getByRole('figure', { name: figure!.title });
    await expect(timeline).toBeInViewport({ ratio: 0.9 });
    await expect(timeline).toContainText(/117\sCE.*410.*Goths sack the city of Rome.*476/);
    await expect(timeline).toContainText(figure!.guideComment);
  },
);

test('an equation that is too wide scrolls to its end', async ({ page, device }) => {
  const { id } = await seedDrawnLesson(device, 'black-holes');
  await device.setOptions({ fontScale: 2 });
  await page.goto(`/lesson/${id}?mode=summary`);
  const equation = page.getByTestId('equation').nth(1);
  const moreButton = equation.getByRole('button', { name: 'Show more of the equation' });

  await moreButton.tap();

  await expect(moreButton).toBeHidden();
  const equationBox = (await equation.locator('svg').boundingBox())!;
  expect(equationBox.x + equationBox.width).toBeLessThan(page.viewportSize()!.width);
});

test('no text leaves a figure on a small phone with the largest text', async ({ page, device }) => {
  const { id } = await seedStressFigures(device, STRESS_FIGURE_TEXTS.english);
  await device.setOptions({ fontScale: 2 });
  await page.setViewportSize({ width: 320, height: 568 });

  await page.goto(`/lesson/${id}?mode=summary`);

  await expect(page.getByRole('figure')).toHaveCount(6);
  expect(await page.getByRole('figure').evaluateAll(findOverflowingText)).toEqual([]);
});
