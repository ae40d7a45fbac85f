import { expect, test } from '../support/fixtures';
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
    const { id } = await seedLesson(device, seed);
    await page.goto(`/lesson/${id}/slideshow?panelIndex=2`);
    await expect(page.getByText('Slide 3 of')).toBeVisible();
    await captureScreen(name);
  });
}

test.describe('playback', () => {
  test.beforeEach(async ({ page, device }) => {
    await device.setOptions({ utteranceDurationMs: null });
    const { id } = await seedLesson(device);
    await page.goto(`/lesson/${id}/slideshow?panelIndex=11`);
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
