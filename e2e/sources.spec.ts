import type { Page } from '@playwright/test';

import { chooseFile, enterPrompt, listSourceCopies, submitDraft } from './support/create-lesson';
import { expect, test } from './support/fixtures';
import { choosePhotos, chooseTextbook, createDocx, LONG_NOTES, NOTE_SENTENCES } from './support/sources';

async function generateComic(page: Page): Promise<void> {
  await submitDraft(page);
  await expect(page.getByTestId('comic-panel-1').getByTestId('panel-image')).toBeVisible();
}

async function openTranscript(page: Page) {
  await page.getByRole('tab', { name: 'Transcript' }).tap();
  return page.getByTestId('transcript-mode');
}

test.describe('sources', { tag: '@sources' }, () => {
  test('photos become a comic', async ({ page, device, api }) => {
    await choosePhotos(page, device, ['heart', 'vessels', 'blood']);

    await generateComic(page);

    const webp = { dataBase64: expect.stringMatching(`^${btoa('RIF')}`) };
    expect(api.getRequestBodies('lesson')[0]?.source).toEqual({ type: 'images', images: [webp, webp, webp] });
  });

  test('no copy of a photo remains after its lesson is generated', async ({ page, device }) => {
    await choosePhotos(page, device, ['heart', 'blood']);

    await generateComic(page);

    await expect.poll(() => listSourceCopies(device)).toEqual([]);
  });

  test('a DOCX file becomes a comic', async ({ page, device }) => {
    await chooseFile(page, device, 'Week 3.docx', createDocx(NOTE_SENTENCES));

    await generateComic(page);

    await expect(await openTranscript(page)).toContainText('fluid backs up into the lungs');
  });

  test('a long paste becomes a comic', async ({ page }) => {
    await enterPrompt(page, LONG_NOTES);

    await generateComic(page);

    await expect(await openTranscript(page)).toContainText('fluid backs up into the lungs');
  });

  test('a chapter of a PDF with too many pages becomes a comic that cites its pages', async ({
    page,
    device,
  }) => {
    await chooseTextbook(page, device);
    await submitDraft(page);

    await page.getByRole('button', { name: 'Choose pages' }).tap();
    await page.getByRole('button', { name: 'Parts of 3. Heart and circulation' }).tap();
    await page.getByRole('checkbox', { name: 'Blood pressure' }).tap();
    await page.getByRole('button', { name: 'Use these 16 pages' }).tap();
    await generateComic(page);

    const transcript = await openTranscript(page);
    await expect(transcript).toContainText('Pages 105');
    await expect(transcript).not.toContainText(/explains (?!blood pressure)/);
  });
});
