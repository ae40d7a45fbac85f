import { getLessonKey } from '@/data/lessons/lesson-paths';

import { createDatedSeed, HOUR_MINUTES, READING_POSITION, READY_SEEDS } from './library-seeds';
import { blockStorageReads } from '../support/block-reads';
import { expect, test } from '../support/fixtures';
import { getLessonRow } from '../support/library';
import { seedCards } from '../support/seed-cards';
import { type LessonSeed, seedLessons } from '../support/seed-lessons';
import { ARABIC_SEED, JAPANESE_SEED, MAXIMUM_TEXT_SEED } from '../support/stress-lessons';
import { scrollByTouch } from '../support/touch';

function createInterruptedSeed(doneCount: number): LessonSeed {
  return {
    record: { status: 'interrupted' },
    getImageStatus: (panelIndex) => (panelIndex < doneCount ? 'done' : 'pending'),
  };
}

function createFailedSeed(errorCode: string): LessonSeed {
  return { hasContent: false, record: { status: 'failed', errorCode } };
}

test('library-loading', async ({ page, captureScreen }) => {
  await blockStorageReads(page);
  await page.goto('/');
  await expect(page.getByRole('progressbar', { name: 'Loading your lessons' })).toBeVisible();
  await captureScreen('library-loading');
});

test('library-read-error', async ({ page, device, captureScreen }) => {
  await device.setOptions({ shouldFailReads: true });
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen('library-read-error');
});

test('library and its dialogs', async ({ page, device, captureScreen }) => {
  const lessons = await seedLessons(device, READY_SEEDS);
  for (const lesson of lessons.slice(0, 3)) await seedCards(device, lesson, { dueCount: 4 });
  await page.goto('/');
  await expect(page.getByText('12 cards due')).toBeVisible();
  await captureScreen('library');

  const moreButton = page.getByRole('button', { name: 'More actions for Why the Sky Is Blue' });
  await moreButton.tap();
  await expect(page.getByRole('button', { name: 'Rename' })).toBeVisible();
  await captureScreen('library-actions');

  await page.getByRole('button', { name: 'Delete' }).tap();
  await expect(page.getByRole('dialog', { name: 'Delete this lesson?' })).toBeVisible();
  await captureScreen('library-delete');

  await page.getByRole('button', { name: 'Cancel' }).tap();
  await moreButton.tap();
  await page.getByRole('button', { name: 'Rename' }).tap();
  await page.getByLabel('Lesson title').fill('Blue skies for Friday’s quiz');
  await captureScreen('library-rename');

  await page.getByRole('button', { name: 'Cancel' }).tap();
  await expect(page.getByText('Discard your changes?')).toBeVisible();
  await captureScreen('library-rename-discard');
});

test('library-statuses', async ({ page, device, api, captureScreen }) => {
  await seedLessons(device, [
    createDatedSeed('Why Continents Move', 'dinosaurs', 0, createInterruptedSeed(7)),
    createDatedSeed('The Magna Carta', 'medieval', 20, createInterruptedSeed(4)),
    createDatedSeed('Protein Synthesis', 'cooking', HOUR_MINUTES, createFailedSeed('no_connection')),
    createDatedSeed('Organic Chemistry', 'detective', HOUR_MINUTES, createFailedSeed('too_many_pages')),
    ...READY_SEEDS.slice(0, 3),
  ]);
  await api.setFaults({ faults: [{ route: 'image', kind: 'slow_reply', requestCount: 99 }] });
  await page.goto('/');
  await page.getByRole('button', { name: 'Resume Why Continents Move' }).tap();
  await expect(getLessonRow(page, 'Drawing panels · 7/12')).toBeVisible();
  await scrollByTouch(page, 45);
  await captureScreen('library-statuses');

  await device.setOnline(false);
  await expect(getLessonRow(page, 'Paused')).toBeVisible();
  await captureScreen('library-offline');
});

test('library-unreadable', async ({ page, device, captureScreen }) => {
  await seedLessons(device, READY_SEEDS.slice(0, 1));
  await device.writeValues({
    [getLessonKey('corrupt', 'record')]: '{',
    [getLessonKey('newer', 'record')]: '{"schemaVersion":99,"value":{}}',
  });
  await page.goto('/');
  await expect(getLessonRow(page, 'Damaged')).toBeVisible();
  await captureScreen('library-unreadable');

  await getLessonRow(page, 'Needs an update').tap();
  await expect(page.getByRole('button', { name: 'Delete' })).toBeVisible();
  await captureScreen('library-unreadable-actions');
});

test('library-long-text', async ({ page, device, captureScreen }) => {
  await seedLessons(device, [{ ...MAXIMUM_TEXT_SEED, record: READING_POSITION }, JAPANESE_SEED, ARABIC_SEED]);
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Continue reading' })).toBeVisible();
  await captureScreen('library-long-text');
});

test('not-found', async ({ page, captureScreen }) => {
  await page.goto('/no/such/screen');
  await expect(page.getByRole('button', { name: 'Go to Library' })).toBeVisible();
  await captureScreen('not-found');
});

test('render-error', async ({ page, device, browserErrors, captureScreen }) => {
  browserErrors.allowMessage(/injected render error/);
  await seedLessons(device, READY_SEEDS.slice(-1));
  // The row of a lesson that is older than two weeks formats its date during rendering.
  await page.addInitScript(
    'Date.prototype.toLocaleDateString = () => { throw new Error("injected render error"); }',
  );
  await page.goto('/');
  await expect(page.getByTestId('recovery-screen')).toBeVisible();
  await captureScreen('render-error');
});
