import { expect, test } from './support/fixtures';
import { readSampleLesson, seedLesson } from './support/seed-lessons';
import { MAXIMUM_TEXT_SEED } from './support/stress-lessons';
import { scrollByTouch } from './support/touch';

test(
  'acceptance check 8: in airplane mode, audio plays and Create shows the offline banner',
  { tag: '@acceptance' },
  async ({ page, device }) => {
    const { id, content } = await seedLesson(device);
    await device.setOnline(false);
    await page.goto(`/lesson/${id}`);
    await page.getByRole('button', { name: 'Audio' }).tap();
    const audioPlayer = page.getByTestId('audio-screen');

    await audioPlayer.getByRole('button', { name: 'Play', exact: true }).tap();

    await expect.poll(() => device.getSpokenText()).toContain(content.sections[0]?.narration);

    await audioPlayer.getByRole('button', { name: 'Close' }).tap();
    await page.getByRole('button', { name: 'Back' }).tap();
    await page.getByRole('tab', { name: 'Create' }).tap();

    await expect(page.getByTestId('create-screen').getByRole('alert')).toContainText(
      "You're offline — generation needs a connection",
    );
  },
);

test('the spoken sentence of a long section stays in view', async ({ page, device }) => {
  await device.setOptions({ utteranceDurationMs: null });
  const { id } = await seedLesson(device, MAXIMUM_TEXT_SEED);
  await page.goto(`/lesson/${id}/audio`);
  await page.getByRole('button', { name: 'Play', exact: true }).tap();

  for (let count = 0; count < 12; count += 1) await device.finishUtterance();

  await expect(page.getByTestId('current-sentence')).toBeInViewport({ ratio: 1 });
});

test('a long spoken sentence is shown whole', async ({ page, device }) => {
  const narration = `${'Leaves turn light into sugar, '.repeat(9)}all day long.`;
  const sections = readSampleLesson('photosynthesis').lesson.sections.map((section) => ({
    ...section,
    narration,
  }));
  const { id } = await seedLesson(device, { response: { sections } });

  await page.goto(`/lesson/${id}/audio`);

  await expect(page.getByTestId('audio-screen').getByTestId('thumbnail-image')).toBeVisible();
  await expect(page.getByTestId('current-sentence')).toBeInViewport({ ratio: 1 });
});

test('a second Open transcript scrolls to the section again', async ({ page, device }) => {
  const { id, content } = await seedLesson(device, { record: { audioSectionIndex: 3 } });
  const heading = page
    .getByTestId('lesson-screen')
    .getByRole('heading', { name: content.sections[3]!.heading });
  async function openTranscriptFromAudio() {
    await page.getByRole('button', { name: 'Audio' }).tap();
    await page.getByRole('button', { name: 'Open transcript' }).tap();
  }
  await page.goto(`/lesson/${id}`);
  await openTranscriptFromAudio();
  await expect(heading).toBeInViewport();
  await scrollByTouch(page, -1_200);
  await expect(heading).not.toBeInViewport();

  await openTranscriptFromAudio();

  await expect(heading).toBeInViewport();
});
