import { readFileSync } from 'node:fs';

import type { Locator, Page } from '@playwright/test';

export interface SharedFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export function createSharedFile(name: string, bytes: Uint8Array): SharedFile {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) };
}

/** Taps `button`, and returns the file that it hands to the share sheet. */
export async function shareFile(button: Locator): Promise<SharedFile> {
  const [download] = await Promise.all([button.page().waitForEvent('download'), button.tap()]);
  return createSharedFile(download.suggestedFilename(), readFileSync(await download.path()));
}

/** Launches the app with `file`, as another app does. */
export async function openWithApp(page: Page, { name, buffer }: SharedFile): Promise<void> {
  await page.waitForFunction(() => window.testHarness?.controls);
  const dataTransfer = await page.evaluateHandle(
    (file) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([Uint8Array.fromBase64(file.base64)], file.name));
      return transfer;
    },
    { name, base64: buffer.toString('base64') },
  );
  await Promise.all([
    page.waitForEvent('load'),
    page.locator('body').dispatchEvent('drop', { dataTransfer }),
  ]);
}

export async function deleteAllLessons(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Delete all lessons' }).tap();
  await page.getByRole('button', { name: 'Delete all', exact: true }).tap();
  await page.getByText('No lessons', { exact: true }).waitFor();
}
