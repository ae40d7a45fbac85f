import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { corruptEntry, editJsonEntries } from '@tests/support/archive-bytes';

import { createSharedFile, deleteAllLessons, openWithApp, shareFile } from '../support/archives';
import { expect, test } from '../support/fixtures';
import { getLessonRow } from '../support/library';
import { seedLessons } from '../support/seed-lessons';

const LESSON_BYTES = readFileSync('apps/mobile/assets/samples/photosynthesis.zip');
const LESSON_FILE_NAME = 'The Treasure of Photosynthesis.panelwise';
const PDF_BYTES = readFileSync('apps/server/tests/fixtures/sources/water-cycle.pdf');

/** Stalls a backup or restore after `callCount` checksums, and returns the function that resumes it. */
async function pauseChecksums(page: Page, callCount: number): Promise<() => Promise<void>> {
  const resumption = await page.evaluateHandle((remainingCount) => {
    const { promise, resolve } = Promise.withResolvers<void>();
    const digest = crypto.subtle.digest.bind(crypto.subtle);
    crypto.subtle.digest = async (...args) => {
      remainingCount -= 1;
      if (remainingCount < 0) await promise;
      return digest(...args);
    };
    return { resolve };
  }, callCount);
  return () => resumption.evaluate(({ resolve }) => resolve());
}

test('samples', async ({ page, captureScreen }) => {
  await page.goto('/');
  const sampleButton = page.getByRole('button', { name: /Read sample: The Treasure/ });
  await expect(sampleButton).toBeVisible();
  await captureScreen('library-first-run');

  await sampleButton.tap();
  await page.getByRole('button', { name: 'Back' }).tap();
  await page.getByTestId('sample-shelf').scrollIntoViewIfNeeded();
  await captureScreen('library-samples');

  await getLessonRow(page, 'Pirates').getByRole('button').last().tap();
  await captureScreen('library-send-lesson');
});

test('backup and restore', async ({ page, device, captureScreen }) => {
  test.slow();
  const restoreRow = page.getByRole('button', { name: 'Restore from a backup' });
  const seeds = ['space', 'anime', 'dinosaurs', 'detective', 'cooking'].map((themeId) => ({ themeId }));
  await seedLessons(device, seeds);
  await page.goto('/settings');
  const resumeBackup = await pauseChecksums(page, 45);
  const sharing = shareFile(page.getByRole('button', { name: 'Back up library' }));
  await expect(page.getByText('3 of 5 lessons')).toBeVisible();
  await page.getByText('Storage used').scrollIntoViewIfNeeded();
  await captureScreen('settings-backup');
  await resumeBackup();
  const backup = await sharing;

  await device.pickFile(restoreRow, backup);
  await expect(page.getByText('Everything is already here')).toBeVisible();
  await captureScreen('restore-nothing-new');
  await page.getByRole('button', { name: 'Done' }).tap();

  await deleteAllLessons(page);
  await seedLessons(device, seeds.slice(0, 1));
  await openWithApp(page, createSharedFile(backup.name, corruptEntry(backup.buffer, /1\/.*webp/)));
  await expect(page.getByText('4 new, 1 already here')).toBeVisible();
  await captureScreen('restore-preview');

  await device.setOptions({ shouldFailWrites: true });
  await page.getByRole('button', { name: 'Restore', exact: true }).tap();
  await expect(page.getByText('No lessons were added')).toBeVisible();
  await captureScreen('restore-failed');

  await device.setOptions({ shouldFailWrites: false });
  const resumeRestore = await pauseChecksums(page, 20);
  await page.getByRole('button', { name: 'Try again' }).tap();
  await captureScreen('restore-progress');
  await resumeRestore();
  await expect(page.getByText('3 lessons are back')).toBeVisible();
  await captureScreen('restore-result');

  await page.getByRole('button', { name: 'Dismiss' }).tap();
  await device.setOptions({ shouldFailWrites: true });
  await page.getByRole('button', { name: 'Back up library' }).tap();
  await page.getByText('Delete all lessons').scrollIntoViewIfNeeded();
  await captureScreen('settings-backup-failed');
});

test('backup with damaged courses', async ({ page, device, captureScreen }) => {
  await seedLessons(device, [{ themeId: 'space' }]);
  await device.writeValues({ courses: '{' });
  await page.goto('/settings');
  await shareFile(page.getByRole('button', { name: 'Back up library' }));
  await expect(page.getByText('Your courses aren’t in that backup')).toBeInViewport();
  await captureScreen('settings-backup-incomplete');
});

test('restore with damaged courses and settings', async ({ page, device, captureScreen }) => {
  await seedLessons(device, [{ themeId: 'space' }, { themeId: 'anime' }]);
  await page.goto('/settings');
  const backup = await shareFile(page.getByRole('button', { name: 'Back up library' }));
  const damagedBytes = corruptEntry(corruptEntry(backup.buffer, /courses/), /settings/);
  await deleteAllLessons(page);
  await openWithApp(page, createSharedFile(backup.name, damagedBytes));
  await expect(page.getByText('The backup’s courses and settings were damaged')).toBeVisible();
  await captureScreen('restore-damaged-preview');

  await page.getByRole('button', { name: 'Restore', exact: true }).tap();
  await expect(page.getByText('2 lessons are back')).toBeVisible();
  await captureScreen('restore-damaged-result');
});

test('lesson file', async ({ page, device, captureScreen }) => {
  const file = createSharedFile(LESSON_FILE_NAME, LESSON_BYTES);
  const addButton = page.getByRole('button', { name: 'Add to Library' });
  await page.goto('/');
  await openWithApp(page, file);
  await expect(addButton).toBeVisible();
  await captureScreen('lesson-file-new');

  await device.setOptions({ shouldFailWrites: true });
  await addButton.tap();
  await expect(page.getByText('Your phone couldn’t save this')).toBeVisible();
  await captureScreen('lesson-file-failed');

  await device.setOptions({ shouldFailWrites: false });
  await addButton.tap();
  await page.waitForURL(/\/lesson\//);
  await openWithApp(page, file);
  await expect(page.getByText('Already in your Library')).toBeVisible();
  await captureScreen('lesson-file-duplicate');
});

test('unusable files', async ({ page, device, captureScreen }) => {
  const newerBytes = await editJsonEntries(LESSON_BYTES, (text) => text.replace(/\d+/, '99'));
  const cases = [
    ['lesson-file-damaged', createSharedFile(LESSON_FILE_NAME, corruptEntry(LESSON_BYTES, /webp/))],
    ['lesson-file-newer', createSharedFile(LESSON_FILE_NAME, newerBytes)],
    ['restore-other-file', createSharedFile('Water cycle.pdf', PDF_BYTES)],
  ] as const;
  await page.goto('/settings');
  for (const [screenName, file] of cases) {
    await device.pickFile(page.getByRole('button', { name: 'Restore from a backup' }), file);
    await expect(page.getByText(file.name)).toBeVisible();
    await captureScreen(screenName);
    await page.getByRole('button', { name: 'Close' }).tap();
  }
});

test('PDF from another app', async ({ page, captureScreen }) => {
  await page.goto('/');
  await openWithApp(page, createSharedFile('Week 1.pdf', PDF_BYTES));
  await expect(page.getByTestId('create-screen').getByText('Week 1.pdf')).toBeVisible();

  await openWithApp(page, createSharedFile('Week 2.pdf', PDF_BYTES));
  await expect(page.getByRole('button', { name: 'Keep it' })).toBeVisible();
  await captureScreen('import-replace-draft');

  await page.getByRole('button', { name: 'Replace' }).tap();
  await expect(page.getByTestId('create-screen').getByText('Week 2.pdf')).toBeVisible();
});
