import { expect, test } from '../support/fixtures';
import { seedLessons } from '../support/seed-lessons';

const THEME_IDS = ['superheroes', 'pirates', 'space', 'tiny-cats', 'dinosaurs', 'anime', 'cooking'];

test('settings', async ({ page, device, captureScreen }) => {
  await seedLessons(
    device,
    THEME_IDS.map((themeId) => ({ themeId })),
  );
  await page.goto('/settings');
  await expect(page.getByText('MB · 7 lessons')).toBeVisible();
  await captureScreen('settings');

  await page.getByRole('button', { name: 'Delete all lessons' }).tap();
  await expect(page.getByRole('dialog', { name: 'Delete all 7 lessons?' })).toBeVisible();
  await captureScreen('settings-delete-all');
});

test('settings without lessons', async ({ page, captureScreen }) => {
  await page.goto('/settings');
  await expect(page.getByText('No lessons', { exact: true })).toBeVisible();
  await captureScreen('settings-empty');
});

test('settings with unreadable storage', async ({ page, device, captureScreen }) => {
  await device.setOptions({ shouldFailReads: true });
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Try again' }).last().scrollIntoViewIfNeeded();
  await captureScreen('settings-read-error');
});

test('unreadable settings', async ({ page, device, captureScreen }) => {
  await device.writeValues({ settings: '{' });
  await page.goto('/');
  await expect(page.getByRole('dialog', { name: 'Some settings were reset' })).toBeVisible();
  await captureScreen('settings-reset');

  await device.writeValues({ settings: '{"schemaVersion":99,"value":{}}' });
  await page.goto('/settings');
  await expect(page.getByText('We couldn’t load your settings')).toBeVisible();
  await captureScreen('settings-newer');
});

test('default theme', async ({ page, captureScreen }) => {
  await page.goto('/default-theme');
  await expect(page.getByRole('radio', { name: /Tiny Cats/ })).toBeChecked();
  await captureScreen('settings-default-theme');
});

test('about', async ({ page, captureScreen }) => {
  await page.goto('/about');
  await expect(page.getByText(/^Version \d/)).toBeVisible();
  await captureScreen('settings-about');
});

test('licenses', async ({ page, captureScreen }) => {
  await page.goto('/licenses');
  const fontRow = page.getByRole('button', { name: /shantell-sans/ });
  await expect(fontRow).toBeVisible();
  await captureScreen('settings-licenses');

  await fontRow.tap();
  await expect(page.getByText('SIL OPEN FONT LICENSE')).toBeVisible();
  await captureScreen('settings-license-text');
});
