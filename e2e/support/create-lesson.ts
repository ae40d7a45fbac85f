import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import type { Device } from './device';
import { REPOSITORY_ROOT } from './environment';

const LESSON_ID_PATTERN = /(?<=\/lesson\/)[^/]+/;

export const LESSON_URL_PATTERN = /\/lesson\/[^/]+$/;

function getSourceFixturePath(fileName: string): string {
  return path.join(REPOSITORY_ROOT, 'apps/server/tests/fixtures/sources', fileName);
}

/** Launches the app, unless it is already showing a tab. */
export async function openCreateTab(page: Page): Promise<void> {
  if (page.url() === 'about:blank') await page.goto('/');
  await page.getByRole('tab', { name: 'Create' }).click();
}

export async function enterPrompt(page: Page, prompt: string): Promise<void> {
  await openCreateTab(page);
  await page.getByRole('radio', { name: 'Ask' }).click();
  await page.getByRole('textbox', { name: 'Question or notes' }).fill(prompt);
}

/** `file` is the name of a source fixture, or a file's name and bytes. */
export async function chooseFile(
  page: Page,
  device: Device,
  file: string | { name: string; buffer: Buffer },
): Promise<void> {
  await openCreateTab(page);
  await page.getByRole('radio', { name: 'Upload file' }).click();
  await device.pickFile(
    page.getByRole('button', { name: /Choose (a|another) file/ }),
    typeof file === 'string' ? getSourceFixturePath(file) : { ...file, mimeType: 'application/octet-stream' },
  );
  await expect(
    page.getByTestId('create-screen').getByText(typeof file === 'string' ? file : file.name),
  ).toBeVisible();
}

/** Continues from a valid Create form through the Theme Picker, and returns the new lesson's ID. */
export async function submitDraft(page: Page, themeName = 'Pirates'): Promise<string> {
  await page.getByRole('button', { name: 'Choose a theme' }).click();
  await page.getByRole('radio', { name: `${themeName}.` }).click();
  await page.getByRole('button', { name: `Generate with ${themeName}` }).click();
  await expect(page).toHaveURL(LESSON_ID_PATTERN);
  return LESSON_ID_PATTERN.exec(page.url())![0];
}

/** Drives the screens from the Library to a generating lesson, and returns its ID. */
export async function startPromptLesson(
  page: Page,
  prompt = 'Explain photosynthesis',
  themeName?: string,
): Promise<string> {
  await enterPrompt(page, prompt);
  return submitDraft(page, themeName);
}

export async function startFileLesson(page: Page, device: Device, fixtureName: string): Promise<string> {
  await chooseFile(page, device, fixtureName);
  return submitDraft(page);
}
