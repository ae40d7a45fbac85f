import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, type Page, test } from '@playwright/test';

import type { Device } from './device';
import { REPOSITORY_ROOT } from './environment';

const SOURCE_FIXTURES_DIRECTORY = path.join(REPOSITORY_ROOT, 'apps/server/tests/fixtures/sources');
const LESSON_ID_PATTERN = /(?<=\/lesson\/)[^/]+/;

export const LESSON_URL_PATTERN = /\/lesson\/[^/]+$/;

/** Launches the app, unless it is already showing a tab. */
export async function openCreateTab(page: Page): Promise<void> {
  if (page.url() === 'about:blank') await page.goto('/');
  await page.getByRole('tab', { name: 'Create' }).tap();
}

export async function enterPrompt(page: Page, prompt: string): Promise<void> {
  await openCreateTab(page);
  await page.getByRole('radio', { name: 'Ask' }).tap();
  await page.getByRole('textbox', { name: 'Question or notes' }).fill(prompt);
}

/** Picks a file with `content`, or without it the source fixture named `fileName`. */
export async function chooseFile(
  page: Page,
  device: Device,
  fileName: string,
  content?: Buffer,
): Promise<void> {
  // Playwright transfers a large buffer to the page far more slowly than a path.
  const filePath = content
    ? test.info().outputPath(fileName)
    : path.join(SOURCE_FIXTURES_DIRECTORY, fileName);
  if (content) await writeFile(filePath, content);

  await openCreateTab(page);
  await page.getByRole('radio', { name: 'Upload file' }).tap();
  await device.pickFile(page.getByRole('button', { name: /Choose (a|another) file/ }), filePath);
  await expect(page.getByTestId('create-screen').getByText(fileName)).toBeVisible();
}

/** Continues from a valid Create form through the Theme Picker, and returns the new lesson's ID. */
export async function submitDraft(page: Page, themeName = 'Pirates'): Promise<string> {
  await page.getByRole('button', { name: 'Choose a theme' }).tap();
  await page.getByRole('radio', { name: `${themeName}.` }).tap();
  await page.getByRole('button', { name: `Generate with ${themeName}` }).tap();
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

/** Lists every stored file that is not a panel image, including the picker's cache. */
export async function listSourceCopies(device: Device): Promise<string[]> {
  const filePaths = await device.listFilePaths();
  return filePaths.filter((filePath) => !filePath.endsWith('.webp'));
}
