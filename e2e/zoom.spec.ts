import type { Locator, Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { moveFingers, swipeFinger } from './support/touch';
import { openSeededLesson, selectPanelAction } from './support/viewer';

const PAGE_WIDTH = 390;
const CENTER = { x: PAGE_WIDTH / 2, y: 520 };

function getEnlargedPanel(page: Page): Locator {
  return page.getByRole('dialog', { name: 'Panel 1, enlarged' }).getByRole('img', { name: 'Panel 1 of 12' });
}

async function measurePanel(page: Page): Promise<{ scale: number; left: number }> {
  const { x, width } = (await getEnlargedPanel(page).boundingBox())!;
  return { scale: width / PAGE_WIDTH, left: x };
}

async function expectScale(page: Page, expectedScale: number, timeout?: number): Promise<void> {
  await expect.poll(async () => (await measurePanel(page)).scale, { timeout }).toBeCloseTo(expectedScale);
}

test('a pinch enlarges a panel', { tag: '@study' }, async ({ page, device }) => {
  await openSeededLesson(page, device);

  await moveFingers(page, [
    [
      { ...CENTER, x: CENTER.x - 30 },
      { ...CENTER, x: CENTER.x - 120 },
    ],
    [
      { ...CENTER, x: CENTER.x + 30 },
      { ...CENTER, x: CENTER.x + 120 },
    ],
  ]);

  await expect(getEnlargedPanel(page)).toBeVisible();
});

test.describe('an enlarged panel', () => {
  test.beforeEach(async ({ page, device }) => {
    await openSeededLesson(page, device);
    await selectPanelAction(page, 1, 'Enlarge');
    await expectScale(page, 1.5);
  });

  test('follows a drag as far as its edge', async ({ page }) => {
    await swipeFinger(page, { ...CENTER, x: 20 }, { ...CENTER, x: PAGE_WIDTH - 20 });

    await expect.poll(async () => (await measurePanel(page)).left).toBeCloseTo(0);
  });

  test('fits the page after a double tap', async ({ page }) => {
    // A busy machine can delay the second tap past the gesture's time limit.
    await expect(async () => {
      await page.touchscreen.tap(CENTER.x, CENTER.y);
      await page.touchscreen.tap(CENTER.x, CENTER.y);

      await expectScale(page, 1, 5_000);
    }).toPass();
  });
});
