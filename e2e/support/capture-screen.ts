import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { REPOSITORY_ROOT } from './environment';

const FRAME_INTERVAL_MS = 150;
const MAX_FRAME_COUNT = 6;

/** Runs in the page. */
function areAssetsLoaded(): boolean {
  // An image outside the viewport never completes when it loads lazily.
  const images = Array.from(document.images);
  images.forEach((image) => (image.loading = 'eager'));
  return document.fonts.status === 'loaded' && images.every((image) => image.complete);
}

/** Runs in the page. A browser can shift a vertical list whose content is too wide, and a phone clips it. */
function findHorizontalOverflows(): string[] {
  return Array.from(document.querySelectorAll('div'))
    .filter((element) => element.scrollWidth > element.clientWidth)
    .filter((element) => getComputedStyle(element).overflow === 'hidden auto')
    .map(
      ({ scrollWidth, clientWidth, innerText }) =>
        `scrollWidth=${scrollWidth} exceeds clientWidth=${clientWidth} in "${innerText.slice(0, 40)}"`,
    );
}

/** Overwrites `filePath` until two frames are equal. A screen with a looping animation keeps its last frame. */
async function saveStableScreenshot(page: Page, filePath: string): Promise<void> {
  let previousFrame: Buffer | undefined;
  for (let frameCount = 0; frameCount < MAX_FRAME_COUNT; frameCount += 1) {
    await page.waitForTimeout(FRAME_INTERVAL_MS);
    await page.waitForFunction(areAssetsLoaded);
    const frame = await page.screenshot({ path: filePath, animations: 'disabled' });
    if (previousFrame?.equals(frame)) {
      return;
    }
    previousFrame = frame;
  }
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // react-native-web removes the role, but not aria-modal, from a modal that another one covers.
    .exclude('[aria-modal]:not([role])')
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

/** Saves screenshots/<width>/<name>-light.png and -dark.png, and checks them for overflow and with axe. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const outputDirectory = path.join(REPOSITORY_ROOT, 'screenshots', String(page.viewportSize()?.width));

  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await saveStableScreenshot(page, path.join(outputDirectory, `${name}-${colorScheme}.png`));
  }
  expect.soft(await page.evaluate(findHorizontalOverflows), `horizontal overflow in ${name}`).toEqual([]);
  // axe runs after both screenshots, because a toast would expire during it.
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(FRAME_INTERVAL_MS);
    expect.soft(await findSeriousViolations(page), `axe violations in ${name}-${colorScheme}`).toEqual([]);
  }
}
