import { readFileSync } from 'node:fs';

import { createSharedFile, openWithApp } from '../support/archives';
import { chooseFile, enterPrompt } from '../support/create-lesson';
import { expect, test } from '../support/fixtures';
import { seedLesson } from '../support/seed-lessons';

test('a draft that cannot be saved', async ({ page, device, captureScreen }) => {
  await device.setOptions({ shouldFailWrites: true });
  await enterPrompt(page, 'Explain tides');
  await page.getByText('Your phone couldn’t save this draft').scrollIntoViewIfNeeded();
  await captureScreen('create-draft-not-saved');
});

test('a draft that cannot be read', async ({ page, device, captureScreen }) => {
  await device.setOptions({ shouldFailReads: true });
  await page.goto('/create');
  await expect(page.getByTestId('create-screen').getByRole('alert')).toBeVisible();
  await captureScreen('create-draft-read-error');
});

test('a draft whose file is missing', async ({ page, device, captureScreen }) => {
  await chooseFile(page, device, 'water-cycle.pdf');
  await expect(page.getByRole('button', { name: 'Choose a theme' })).toBeEnabled();
  await expect.poll(() => device.readValues()).toHaveProperty('draft');
  await device.deletePath('draft');
  await page.reload();
  await expect(page.getByTestId('create-screen').getByRole('alert')).toBeVisible();
  await captureScreen('create-draft-file-missing');
});

test('a reminder that cannot be scheduled', async ({ page, captureScreen }) => {
  await page.goto('/settings');
  const reminderSwitch = page.getByRole('switch', { name: 'Daily reminder' });
  await expect(reminderSwitch).toBeVisible();
  await page.evaluate(() => {
    window.testHarness!.controls!.notifications.replaceReminders = () => Promise.reject(new Error());
  });
  await reminderSwitch.tap();
  const banner = page.getByRole('alert').filter({ hasText: 'couldn’t set the reminder' });
  await banner.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen('settings-reminder-failed');
});

test('due cards that cannot be counted', async ({ page, device, captureScreen }) => {
  await seedLesson(device, { record: { deckSummary: null } });
  await device.setOptions({ shouldFailWrites: true });
  await page.goto('/');
  await expect(page.getByText('We couldn’t check which cards are due')).toBeVisible();
  await captureScreen('library-due-cards-failed');
});

test('a lesson file whose stored copy is corrupt', async ({ page, device, captureScreen }) => {
  const file = createSharedFile(
    'Lesson.panelwise',
    readFileSync('apps/mobile/assets/samples/photosynthesis.zip'),
  );
  await page.goto('/');
  await page.getByRole('button', { name: /Read sample: The Treasure/ }).tap();
  await expect(page.getByTestId('lesson-screen')).toBeVisible();
  const recordKey = Object.keys(await device.readValues()).find((key) => key.endsWith(':record'))!;
  await page.getByRole('button', { name: 'Back' }).tap();
  await expect.poll(async () => Object.keys(await device.readValues()).join()).not.toContain(':dirty');
  await device.writeValues({ [recordKey]: '{' });
  await page.reload();
  await expect(page.getByText('All lessons')).toBeVisible();
  await openWithApp(page, file);
  await expect(page.getByText('Your Library has a copy that can’t be opened')).toBeVisible();
  await captureScreen('lesson-file-unreadable-copy');
});
