import { readFileSync } from 'node:fs';

import { READY_SEEDS } from './library-seeds';
import { createSharedFile, openWithApp } from '../support/archives';
import { enterPrompt, openCreateTab } from '../support/create-lesson';
import { expect, test } from '../support/fixtures';
import { getLessonRow } from '../support/library';
import { seedCards } from '../support/seed-cards';
import { seedLesson, seedLessons } from '../support/seed-lessons';
import { chooseTextbook } from '../support/sources';
import { openSeededLesson } from '../support/viewer';

test.beforeEach(({ device }) => device.setOptions({ fontScale: 2 }));

test('library with large text', async ({ page, device, captureScreen }) => {
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'No lessons yet' })).toBeVisible();
  await captureScreen('library-first-run-large-text');

  const [lesson] = await seedLessons(device, READY_SEEDS);
  await seedCards(device, lesson!, { dueCount: 4 });
  await page.reload();
  await expect(page.getByText('4 cards due')).toBeVisible();
  await captureScreen('library-large-text');

  await getLessonRow(page, 'Why the Sky Is Blue').getByRole('button').last().tap();
  await page.getByRole('button', { name: 'Delete' }).tap();
  await expect(page.getByRole('dialog', { name: 'Delete this lesson?' })).toBeVisible();
  await captureScreen('library-delete-large-text');
});

test('create with large text', async ({ page, captureScreen }) => {
  await openCreateTab(page);
  await captureScreen('create-large-text');

  await enterPrompt(page, 'Explain photosynthesis');
  await page.getByRole('button', { name: 'Choose a theme' }).tap();
  await expect(page.getByRole('button', { name: 'Generate' })).toBeVisible();
  await captureScreen('theme-picker-large-text');
});

test('pages with large text', async ({ page, device, captureScreen }) => {
  await chooseTextbook(page, device);
  await page.getByRole('button', { name: /^Pages/ }).tap();
  await page.getByRole('checkbox', { name: '1. Cells and tissues' }).tap();
  await captureScreen('pages-large-text');
});

test('generating with large text', async ({ page, device, captureScreen }) => {
  const { id } = await seedLesson(device, {
    record: { status: 'interrupted', progressStep: 3 },
    getImageStatus: (panelIndex) => (panelIndex < 4 ? 'done' : 'pending'),
  });
  await page.goto(`/lesson/${id}/generating`);
  await expect(page.getByRole('button', { name: 'Resume' })).toBeVisible();
  await captureScreen('generating-large-text');
});

test('study modes with large text', async ({ page, device, captureScreen }) => {
  await device.setOptions({ utteranceDurationMs: null });
  const lesson = await openSeededLesson(page, device);
  await captureScreen('comic-start-large-text');

  await page.goto(`/lesson/${lesson.id}/audio`);
  await expect(page.getByRole('button', { name: 'Next chapter' })).toBeVisible();
  await captureScreen('audio-large-text');

  await page.goto(`/lesson/${lesson.id}/flashcards`);
  await expect(page.getByRole('button', { name: 'Generate flashcards' })).toBeVisible();
  await captureScreen('flashcards-empty-large-text');

  await seedCards(device, lesson);
  await page.reload();
  await expect(page.getByRole('button', { name: 'Show answer' })).toBeVisible();
  await captureScreen('flashcards-front-large-text');
});

test('settings with large text', async ({ page, captureScreen }) => {
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Voice' }).scrollIntoViewIfNeeded();
  await captureScreen('settings-large-text');
});

test('lesson file with large text', async ({ page, captureScreen }) => {
  const bytes = readFileSync('apps/mobile/assets/samples/photosynthesis.zip');
  await page.goto('/');
  await openWithApp(page, createSharedFile('Photosynthesis.panelwise', bytes));
  await expect(page.getByRole('button', { name: 'Add to Library' })).toBeVisible();
  await captureScreen('lesson-file-large-text');
});
