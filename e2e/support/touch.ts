import type { Page } from '@playwright/test';

import type { Point } from '@/lib/geometry';

const STEP_COUNT = 10;
const LONG_PRESS_DURATION_MS = 700;
/** Chromium starts no momentum scroll when the finger rests this long before it lifts. */
const REST_DURATION_MS = 150;

/** Sends real touch events: one finger per entry of `paths`, each from its first point to its second. */
export async function moveFingers(page: Page, paths: [Point, Point][], restDurationMs = 0): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step += 1) {
    const touchPoints = paths.map(([start, end]) => ({
      x: start.x + ((end.x - start.x) * step) / STEP_COUNT,
      y: start.y + ((end.y - start.y) * step) / STEP_COUNT,
    }));
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await page.waitForTimeout(restDurationMs);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

export function swipeFinger(page: Page, start: Point, end: Point): Promise<void> {
  return moveFingers(page, [[start, end]]);
}

export function holdFinger(page: Page, point: Point): Promise<void> {
  return moveFingers(page, [[point, point]], LONG_PRESS_DURATION_MS);
}

/** Drags over the middle of the screen, without momentum. A positive `distance` scrolls down. */
export async function scrollByTouch(page: Page, distance: number): Promise<void> {
  const { width, height } = page.viewportSize()!;
  const dragCount = Math.ceil(Math.abs(distance) / (height / 2));
  const offset = distance / dragCount / 2;
  const path: [Point, Point] = [
    { x: width / 2, y: height / 2 + offset },
    { x: width / 2, y: height / 2 - offset },
  ];
  for (let index = 0; index < dragCount; index += 1) await moveFingers(page, [path], REST_DURATION_MS);
}
