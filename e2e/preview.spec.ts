import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { API_URL, REPOSITORY_ROOT } from './support/environment';
import { expect, test } from './support/fixtures';

const ICON_BYTES = readFileSync(path.join(REPOSITORY_ROOT, 'apps/mobile/assets/images/icon.png'));
const ICON_WIDTH = 1024;

function loadImageWidth(page: Page, imagePath: string) {
  return page.evaluate(async (storedPath) => {
    const image = new Image();
    image.src = window.testHarness!.controls!.fileStore.getUri(storedPath);
    await image.decode();
    return image.naturalWidth;
  }, imagePath);
}

test.describe('browser preview', () => {
  test('keeps stored files across a relaunch', async ({ page, device }) => {
    await device.writeFiles(['samples/icon.png'], ICON_BYTES);

    await page.reload();

    expect(await device.listFilePaths()).toEqual(['samples/icon.png']);
  });

  test('serves a stored image at its URI', async ({ page, device }) => {
    await device.writeFiles(['samples/célula 1.png'], ICON_BYTES);

    expect(await loadImageWidth(page, 'samples/célula 1.png')).toBe(ICON_WIDTH);
  });

  test('deletes a directory without the sibling that shares its prefix', async ({ device }) => {
    await device.writeFiles(['samples/1/icon.png', 'samples/10/icon.png'], ICON_BYTES);

    await device.deletePath('samples/1');

    expect(await device.listFilePaths()).toEqual(['samples/10/icon.png']);
  });

  test('keeps stored values across a relaunch', async ({ page, device }) => {
    await device.writeValues({ sample: 'value' });

    await page.reload();

    expect(await device.readValues()).toMatchObject({ sample: 'value' });
  });

  test('cannot reach the API while the device is offline', async ({ page, device }) => {
    await device.setOnline(false);
    await page.goto('/');
    await expect(page.getByText('Library').first()).toBeVisible();

    const request = page.evaluate((url) => fetch(url, { method: 'POST' }), `${API_URL}/v1/lesson`);

    await expect(request).rejects.toThrow('Failed to fetch');
  });
});
