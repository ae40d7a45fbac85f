import { getLessonKey } from '@/data/lessons/lesson-paths';

import { expect, test } from '../support/fixtures';
import { seedDrawnLesson } from '../support/seed-drawn-lesson';
import { readSampleLesson, seedLesson } from '../support/seed-lessons';
import { ARABIC_SEED, JAPANESE_SEED, MAXIMUM_TEXT_SEED } from '../support/stress-lessons';
import { getPanel, openSeededLesson, scrollToEnd, scrollToPanel, selectPanelAction } from '../support/viewer';

const SLOW_IMAGES = { faults: [{ route: 'image' as const, kind: 'slow_reply' as const, requestCount: 99 }] };

test('comic', async ({ page, device, captureScreen }) => {
  await openSeededLesson(page, device);
  await captureScreen('comic-start');
  await scrollToPanel(page, 2);
  await captureScreen('comic-reading');
  await scrollToPanel(page, 11);
  await captureScreen('comic-scroll');
  await scrollToEnd(page);
  await captureScreen('comic-end');
});

test('failed panels', async ({ page, device, captureScreen }) => {
  await openSeededLesson(page, device, {
    getImageStatus: (index) => ([1, 2].includes(index) ? 'failed' : 'done'),
  });
  await scrollToPanel(page, 2);
  await captureScreen('comic-panel-states');
  await device.setOnline(false);
  await captureScreen('comic-panel-failed-offline');

  await page.getByRole('button', { name: 'Lesson options' }).tap();
  await captureScreen('lesson-options');
  await page.getByRole('button', { name: 'Share as PDF' }).tap();
  await expect(page.getByRole('button', { name: 'Share anyway' })).toBeVisible();
  await captureScreen('lesson-incomplete-pdf');
});

test('pending panels', async ({ page, device, api, captureScreen }) => {
  await api.setFaults(SLOW_IMAGES);
  await openSeededLesson(page, device, {
    record: { status: 'interrupted' },
    getImageStatus: (index) => (index === 0 ? 'done' : 'pending'),
  });
  await scrollToPanel(page, 2);
  await captureScreen('comic-panel-interrupted');
  await getPanel(page, 2).getByRole('button', { name: 'Resume' }).tap();
  await expect(getPanel(page, 2)).toContainText('Drawing this panel…');
  await captureScreen('comic-panel-drawing');
  await device.setOnline(false);
  await captureScreen('comic-panel-offline');
});

test('interrupted lesson', async ({ page, device, captureScreen }) => {
  const { id } = await seedDrawnLesson(device, 'black-holes', {
    status: 'interrupted',
    transformContent: (content) => ({ ...content, summary: '' }),
  });
  await page.goto(`/lesson/${id}`);
  await expect(page.getByRole('button', { name: 'Resume' }).first()).toBeVisible();
  await captureScreen('comic-interrupted');
  await page.getByRole('tab', { name: 'Summary' }).tap();
  await captureScreen('summary-interrupted');
});

test('failed lesson', async ({ page, device, captureScreen }) => {
  await openSeededLesson(page, device, {
    record: { status: 'failed', errorCode: 'daily_limit_exceeded' },
    getImageStatus: () => 'pending',
  });
  await captureScreen('comic-daily-limit');
});

test('panel actions', async ({ page, device, api, captureScreen }) => {
  await api.setFaults(SLOW_IMAGES);
  await openSeededLesson(page, device, { themeId: 'tiny-cats' });
  await getPanel(page, 1).getByRole('button', { name: 'Options' }).tap();
  await captureScreen('comic-panel-actions');
  await page.getByRole('button', { name: 'Enlarge' }).tap();
  await expect(page.getByRole('button', { name: 'Zoom in' })).toBeVisible();
  await captureScreen('comic-panel-zoom');
  await page.getByRole('button', { name: 'Close' }).tap();

  await selectPanelAction(page, 1, 'Edit text');
  await expect(page.getByRole('textbox', { name: 'Caption' })).toBeVisible();
  await captureScreen('comic-panel-edit');
  await page.getByRole('button', { name: 'Cancel' }).tap();

  await selectPanelAction(page, 1, 'Redraw picture');
  await expect(page.getByRole('textbox')).toBeVisible();
  await captureScreen('comic-panel-redraw');
  await page.getByRole('button', { name: 'Redraw' }).tap();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getPanel(page, 1)).toContainText('Redrawing…');
  await getPanel(page, 1).getByText('Redrawing…').scrollIntoViewIfNeeded();
  await captureScreen('comic-panel-redrawing');
});

test('summary and transcript', async ({ page, device, captureScreen }) => {
  const sections = readSampleLesson('photosynthesis').lesson.sections.map((section, index) => ({
    ...section,
    sourcePages: [2 * index + 1, 2 * index + 2],
  }));
  await openSeededLesson(page, device, {
    response: { sections },
    record: { sourceType: 'file', sourceName: 'Biology.pdf', sourceFormat: 'pdf' },
  });
  await page.getByRole('tab', { name: 'Summary' }).tap();
  await captureScreen('summary');
  await page.getByRole('button', { name: 'Edit summary' }).tap();
  await captureScreen('summary-edit');
  await page.getByRole('button', { name: 'Cancel' }).tap();

  await page.getByRole('tab', { name: 'Transcript' }).tap();
  await captureScreen('transcript');
  await page.getByRole('button', { name: 'Edit chapter 1' }).tap();
  await captureScreen('transcript-edit');
});

const STRESS_SEEDS = { 'maximum-text': MAXIMUM_TEXT_SEED, japanese: JAPANESE_SEED, arabic: ARABIC_SEED };
for (const [name, seed] of Object.entries(STRESS_SEEDS)) {
  test(`stress lesson: ${name}`, async ({ page, device, captureScreen }) => {
    await openSeededLesson(page, device, seed);
    await captureScreen(`comic-start-${name}`);
    await page.getByRole('tab', { name: 'Summary' }).tap();
    await captureScreen(`summary-${name}`);
    await page.getByRole('tab', { name: 'Transcript' }).tap();
    await captureScreen(seed === MAXIMUM_TEXT_SEED ? 'transcript-long-title' : `transcript-${name}`);
    await page.getByRole('tab', { name: 'Comic' }).tap();
    await scrollToPanel(page, 2);
    await captureScreen(`comic-${name}`);
  });
}

test('unavailable lessons', async ({ page, device, captureScreen }) => {
  const corruptLesson = await seedLesson(device);
  await device.writeValues({ [getLessonKey(corruptLesson.id, 'content')]: '{' });

  await page.goto('/lesson/deleted');
  await expect(page.getByText('This lesson is no longer on this phone')).toBeVisible();
  await captureScreen('lesson-deleted');
  await page.goto(`/lesson/${corruptLesson.id}`);
  await expect(page.getByText('What was saved here is damaged')).toBeVisible();
  await captureScreen('lesson-damaged');
});
