import type { Page } from '@playwright/test';

import { listSlides } from '@/components/slideshow/slides';

import { expect, test } from '../support/fixtures';
import { seedDrawnLesson } from '../support/seed-drawn-lesson';
import { type LessonSeed, seedLesson } from '../support/seed-lessons';
import { ARABIC_SEED, JAPANESE_SEED, MAXIMUM_TEXT_SEED } from '../support/stress-lessons';

const EDITED_PANELS = MAXIMUM_TEXT_SEED.response?.panels?.map((panel) => ({
  ...panel,
  slideCaption: panel.caption,
}));

const SEEDS_BY_NAME: Record<string, LessonSeed> = {
  slideshow: { themeId: 'dinosaurs' },
  'slideshow-image-failed': { getImageStatus: (panelIndex) => (panelIndex === 2 ? 'failed' : 'done') },
  'slideshow-image-pending': { getImageStatus: () => 'pending', record: { status: 'interrupted' } },
  'slideshow-long-caption': MAXIMUM_TEXT_SEED,
  'slideshow-maximum-text': { response: { ...MAXIMUM_TEXT_SEED.response, panels: EDITED_PANELS } },
  'slideshow-japanese': JAPANESE_SEED,
  'slideshow-arabic': ARABIC_SEED,
};

for (const [name, seed] of Object.entries(SEEDS_BY_NAME)) {
  test(name, async ({ page, device, captureScreen }) => {
    const { id } = await seedLesson(device, { ...seed, record: { ...seed.record, slideIndex: 2 } });
    await page.goto(`/lesson/${id}/slideshow`);
    await expect(page.getByTestId('slide-position')).toContainText('3 of');
    await captureScreen(name);
  });
}

async function openSlide(page: Page, lessonId: string, slideIndex: number) {
  await page.goto(`/lesson/${lessonId}/slideshow`);
  for (let index = 0; index < slideIndex; index += 1)
    await page.getByRole('button', { name: 'Next slide' }).tap();
}

const DRAWN_SLIDES = [
  ['two_shot', 'fall-of-rome'],
  ['wide', 'photosynthesis'],
  ['close_up', 'quadratics'],
  ['insert', 'photosynthesis'],
  ['splash', 'black-holes'],
  ['line_chart', 'supply-and-demand'],
] as const;

for (const [kind, lessonName] of DRAWN_SLIDES) {
  const name = `slideshow-${kind.replace('_', '-')}`;
  test(name, async ({ page, device, captureScreen }) => {
    const { id, content } = await seedDrawnLesson(device, lessonName);
    const slideIndex = listSlides(content.panels).findIndex(
      ({ panel, figure }) => (figure?.kind ?? panel.shot) === kind,
    );
    await openSlide(page, id, slideIndex);
    await captureScreen(name);
  });
}

test('slideshow-reduce-motion', async ({ page, device, captureScreen }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  const { id, content } = await seedDrawnLesson(device, 'black-holes');
  await openSlide(
    page,
    id,
    listSlides(content.panels).findIndex(({ panel }) => panel.shot === 'splash'),
  );
  await captureScreen('slideshow-reduce-motion');
});

test('slideshow-unfinished', async ({ page, device, captureScreen }) => {
  const { id, content } = await seedDrawnLesson(device, 'black-holes', {
    status: 'interrupted',
    transformContent: (content) => ({ ...content, summary: '' }),
  });
  await openSlide(page, id, listSlides(content.panels).length);
  await expect(page.getByTestId('slide-position')).toHaveText('More to come');
  await captureScreen('slideshow-unfinished');
});

test('slideshow-large-text', async ({ page, device, captureScreen }) => {
  await device.setOptions({ fontScale: 2 });
  const { id } = await seedDrawnLesson(device, 'fall-of-rome');
  await openSlide(page, id, 1);
  await captureScreen('slideshow-large-text');
});

test.describe('playback', () => {
  test.beforeEach(async ({ page, device }) => {
    await device.setOptions({ utteranceDurationMs: null });
    const { id } = await seedLesson(device, { record: { slideIndex: 11 } });
    await page.goto(`/lesson/${id}/slideshow`);
  });

  test('slideshow-narrating', async ({ page, device, captureScreen }) => {
    await page.getByRole('switch').tap();
    await page.getByRole('button', { name: 'Play', exact: true }).tap();
    await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
    await captureScreen('slideshow-narrating');

    await device.failUtterance();
    await expect(page.getByRole('alert')).toBeVisible();
    await captureScreen('slideshow-speech-failed');
  });

  test('slideshow-end', async ({ page, captureScreen }) => {
    await page.getByRole('button', { name: 'Next slide' }).tap();
    await expect(page.getByRole('button', { name: 'Replay' })).toBeVisible();
    await captureScreen('slideshow-end');
  });

  test('slideshow-no-voice', async ({ page, device, captureScreen }) => {
    await device.setOptions({ voices: [] });
    await page.reload();
    await expect(page.getByRole('switch')).toBeDisabled();
    await captureScreen('slideshow-no-voice');
  });
});
