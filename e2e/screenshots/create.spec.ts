import { chooseFile, enterPrompt, openCreateTab, startPromptLesson } from '../support/create-lesson';
import { expect, test } from '../support/fixtures';

const MEBIBYTE = 1024 * 1024;
const LONG_FILE_NAME =
  'Lecture 12 - Oxidative phosphorylation and the electron transport chain (final).markdown';

test('create with a file', async ({ page, device, captureScreen }) => {
  await openCreateTab(page);
  await expect(page.getByRole('button', { name: 'Choose a file' })).toBeVisible();
  await captureScreen('create-upload');

  await chooseFile(page, device, 'Biology textbook.pdf', Buffer.alloc(25 * MEBIBYTE));
  await captureScreen('create-rejected');

  await chooseFile(page, device, LONG_FILE_NAME, Buffer.from('Notes', 'utf16le'));
  await captureScreen('create-not-utf8');

  await chooseFile(page, device, 'Biology chapter 8.pdf', Buffer.alloc(2.5 * MEBIBYTE, '%PDF-'));
  await page
    .getByRole('textbox', { name: 'Focus' })
    .fill('The light reactions. I keep mixing up ATP and NADPH.');
  await page.getByRole('button', { name: 'Add Keep it simple' }).tap();
  await captureScreen('create-file');
});

test('create with a prompt', async ({ page, device, captureScreen }) => {
  await enterPrompt(page, 'Explain photosynthesis');
  await captureScreen('create-ask');

  await enterPrompt(page, 'Plants turn light and water into sugar. '.repeat(50));
  await page.keyboard.type('How?');
  await captureScreen('create-over-limit');

  await page.getByRole('button', { name: 'Why did Rome fall?' }).tap();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen('create-replace-text');
  await page.getByRole('button', { name: 'Keep mine' }).tap();

  await enterPrompt(page, '');
  await device.setOnline(false);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('create-offline');
});

test('create with an unreadable draft', async ({ page, device, captureScreen }) => {
  const cases = [
    ['create-draft-corrupt', '{"schemaVersion":1,"value":{"sourceType":"prompt","prompt":"Explain tides"}}'],
    ['create-draft-newer', '{"schemaVersion":99,"value":{}}'],
  ] as const;
  for (const [screenName, draft] of cases) {
    await device.writeValues({ draft });
    await page.goto('/create');
    await expect(page.getByRole('alert')).toBeVisible();
    await captureScreen(screenName);
  }
});

test('cancel an edited request', async ({ page, api, captureScreen }) => {
  await api.setFaults({ faults: [{ route: 'lesson', kind: 'safety' }] });
  await startPromptLesson(page);
  await page.getByRole('button', { name: 'Edit request', exact: true }).tap();
  await page.getByRole('textbox', { name: 'Question or notes' }).fill('Explain how leaves make sugar');
  await page.getByRole('button', { name: 'Cancel' }).tap();
  await expect(page.getByRole('dialog', { name: 'Discard your changes?' })).toBeVisible();
  await captureScreen('create-discard-changes');
});

test('theme picker', async ({ page, device, captureScreen }) => {
  await enterPrompt(page, 'Explain photosynthesis');
  await page.getByRole('button', { name: 'Choose a theme' }).tap();
  await page.getByRole('radio', { name: 'Pirates' }).tap();
  await captureScreen('theme-picker');

  await device.setOptions({ shouldFailWrites: true });
  await page.getByRole('button', { name: 'Generate' }).tap();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('theme-picker-error');

  await device.setOnline(false);
  await expect(page.getByRole('button', { name: 'Generate' })).toBeDisabled();
  await captureScreen('theme-picker-offline');
});
