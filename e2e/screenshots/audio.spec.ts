import { expect, test } from '../support/fixtures';
import { type LessonSeed, seedLesson } from '../support/seed-lessons';
import { ARABIC_SEED, JAPANESE_SEED, MAXIMUM_TEXT_SEED } from '../support/stress-lessons';

const VOICES = ['en-US', 'ja-JP', 'ar-001'].map((languageTag) => ({
  id: languageTag,
  name: 'Voice 1',
  languageTag,
}));

const PLAYING_SEEDS_BY_NAME: Record<string, LessonSeed> = {
  audio: { sampleName: 'blue-sky', themeId: 'space' },
  'audio-maximum-text': MAXIMUM_TEXT_SEED,
  'audio-japanese': JAPANESE_SEED,
  'audio-arabic': ARABIC_SEED,
};

test.beforeEach(({ device }) => device.setOptions({ voices: VOICES, utteranceDurationMs: null }));

for (const [name, seed] of Object.entries(PLAYING_SEEDS_BY_NAME)) {
  test(name, async ({ page, device, captureScreen }) => {
    const { id, content } = await seedLesson(device, seed);
    await page.goto(`/lesson/${id}/audio?sectionId=${content.sections[1]?.id}`);
    await device.finishUtterance();
    await captureScreen(name);
  });
}

for (const [name, voices] of Object.entries({
  'audio-no-voice': [],
  'audio-no-language-voice': VOICES.slice(1),
})) {
  test(name, async ({ page, device, captureScreen }) => {
    await device.setOptions({ voices });
    const { id } = await seedLesson(device);
    await page.goto(`/lesson/${id}/audio`);
    await page.getByRole('button', { name: 'Next chapter' }).tap();
    await expect(page.getByRole('alert')).toBeVisible();
    await captureScreen(name);
  });
}

test.describe('last section', () => {
  test.beforeEach(async ({ page, device }) => {
    const { id, content } = await seedLesson(device, { sampleName: 'inflation', themeId: 'tiny-cats' });
    await page.goto(`/lesson/${id}/audio?sectionId=${content.sections.at(-1)?.id}`);
  });

  test('audio-paused', async ({ page, captureScreen }) => {
    await page.getByRole('button', { name: 'Pause' }).tap();
    await page.getByRole('radio', { name: '1.25×' }).tap();
    await captureScreen('audio-paused');
  });

  test('audio-speech-failed', async ({ page, device, captureScreen }) => {
    await device.failUtterance();
    await expect(page.getByRole('alert')).toBeVisible();
    await captureScreen('audio-speech-failed');
  });

  test('audio-end', async ({ page, device, captureScreen }) => {
    await expect.poll(() => device.isSpeaking()).toBe(true);
    await device.setOptions({ utteranceDurationMs: 0 });
    await device.finishUtterance();
    await expect(page.getByRole('button', { name: 'Replay' })).toBeVisible();
    await captureScreen('audio-end');
  });
});
