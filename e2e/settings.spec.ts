import { expect, test } from './support/fixtures';

test('keeps the default theme and quick autoplay taps after a relaunch', async ({ page }) => {
  await page.goto('/settings');
  await page.getByRole('button', { name: 'More time per slide' }).click({ clickCount: 4 });
  await page.getByRole('button', { name: /^Default theme/ }).tap();
  await page.getByRole('radio', { name: /Space/ }).tap();
  await expect(page.getByRole('radio', { name: /Space/ })).toBeChecked();

  await page.goto('/settings');

  await expect(page.getByRole('button', { name: 'Default theme Space' })).toBeVisible();
  await expect(page.getByText('10 seconds')).toBeVisible();
});
