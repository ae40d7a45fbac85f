import type { Locator, Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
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

test('a pinch enlarges a panel', { tag: '@study' }, async ({ page, context, device }) => {
  await openSeededLesson(page, device);
  const session = await context.newCDPSession(page);
  const getTouchPoints = (distance: number) => [
    { ...CENTER, x: CENTER.x - distance },
    { ...CENTER, x: CENTER.x + distance },
  ];

  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getTouchPoints(30) });
  for (let distance = 40; distance <= 120; distance += 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(distance),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect(getEnlargedPanel(page)).toBeVisible();
});

test.describe('an enlarged panel', () => {
  test.beforeEach(async ({ page, device }) => {
    await openSeededLesson(page, device);
    await selectPanelAction(page, 1, 'Enlarge');
    await expectScale(page, 1.5);
  });

  for (const [name, expectedScale] of Object.entries({ 'Zoom in': 2.25, 'Zoom out': 1 })) {
    test(`has scale ${expectedScale} after "${name}"`, async ({ page }) => {
      await page.getByRole('button', { name }).click();

      await expectScale(page, expectedScale);
    });
  }

  test('follows a drag as far as its edge', async ({ page }) => {
    await page.mouse.move(20, CENTER.y);

    await page.mouse.down();
    await page.mouse.move(PAGE_WIDTH - 20, CENTER.y, { steps: 10 });
    await page.mouse.up();

    await expect.poll(async () => (await measurePanel(page)).left).toBeCloseTo(0);
  });

  test('fits the page after a double tap', async ({ page }) => {
    // A busy machine can delay the second tap past the gesture's time limit.
    await expect(async () => {
      await page.mouse.dblclick(CENTER.x, CENTER.y);

      await expectScale(page, 1, 5_000);
    }).toPass();
  });
});
