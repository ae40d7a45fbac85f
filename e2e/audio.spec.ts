import { expect, test } from './support/fixtures';
import { seedLesson } from './support/seed-lessons';
import { MAXIMUM_TEXT_SEED } from './support/stress-lessons';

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
