import { expect, test } from '../support/fixtures';

const MANY_VOICES = [
  'en-US',
  'es-ES',
  'es-MX',
  'ar-001',
  'zh-CN',
  'fr-FR',
  'de-DE',
  'hi-IN',
  'ja-JP',
].flatMap((languageTag) =>
  [1, 2].map((number) => ({ id: `${languageTag}-${number}`, name: `Voice ${number}`, languageTag })),
);

test('settings-voice', async ({ page, captureScreen }) => {
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Voice' }).tap();
  await expect(page.getByRole('radio', { name: 'Phone default' })).toBeChecked();
  await captureScreen('settings-voice');
});

test('settings-voice-languages', async ({ page, device, captureScreen }) => {
  await device.setOptions({ voices: MANY_VOICES, utteranceDurationMs: null });
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Voice' }).tap();
  await page.getByRole('button', { name: 'Chinese' }).tap();
  await page.getByRole('radio', { name: 'Voice 2 Chinese' }).tap();
  await page.getByRole('button', { name: 'Preview Voice 2' }).last().tap();
  await captureScreen('settings-voice-languages');
});

test('settings-no-voice', async ({ page, device, captureScreen }) => {
  await device.setOptions({ voices: [] });
  await page.goto('/settings');
  await expect(page.getByText('Add a voice')).toBeVisible();
  await captureScreen('settings-no-voice');
});
