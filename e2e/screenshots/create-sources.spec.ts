import { enterPrompt, openCreateTab, submitDraft } from '../support/create-lesson';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { choosePhotos, chooseTextbook, LONG_NOTES } from '../support/sources';

test('create with photos', async ({ page, device, captureScreen }) => {
  await choosePhotos(page, device, ['heart', 'blood', 'vessels', 'heart', 'blood']);
  await captureScreen('create-photos');

  await page.getByRole('button', { name: 'Photo 3 of 5' }).tap();
  await captureScreen('create-photo-order');
  await page.getByRole('button', { name: 'Done' }).tap();

  await page.getByRole('button', { name: 'Add photos' }).tap();
  await captureScreen('create-add-photos');
  await page.getByRole('button', { name: 'Dismiss' }).tap();

  await page.getByRole('button', { name: 'Remove all photos' }).tap();
  await captureScreen('create-remove-photos');
});

test('create with the camera denied', async ({ page, device, captureScreen }) => {
  await device.setOptions({ isCameraDenied: true });
  await openCreateTab(page);
  await page.getByRole('button', { name: 'Camera' }).tap();
  await expect(page.getByRole('button', { name: 'Open phone settings' })).toBeVisible();
  await captureScreen('create-camera-denied');
});

test('edit a request with blank photos', async ({ page, device, api, captureScreen }) => {
  await api.setFaults({ faults: [{ route: 'lesson', kind: 'empty_source' }] });
  await choosePhotos(page, device, ['heart', 'blood']);
  await submitDraft(page);
  await page.getByRole('button', { name: 'Edit request', exact: true }).tap();
  await expect(page.getByText('We found nothing to read in these photos')).toBeVisible();
  await captureScreen('create-blank-photos');
});

test('create with pasted notes', async ({ page, captureScreen }) => {
  await enterPrompt(page, LONG_NOTES);
  await page.getByRole('button', { name: 'Language and level' }).tap();
  await captureScreen('create-language-level');

  await page.getByRole('button', { name: 'More languages' }).tap();
  await page.getByRole('radio', { name: 'Español' }).tap();
  await page.getByRole('radio', { name: 'University' }).tap();
  await page.getByRole('button', { name: 'Done' }).tap();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen('create-pasted-notes');
});

test('choose pages', async ({ page, device, captureScreen }) => {
  await chooseTextbook(page, device);
  await page.getByRole('button', { name: /^Pages/ }).tap();
  await page.getByRole('checkbox', { name: '3. Heart and circulation' }).tap();
  await captureScreen('pages-too-long');

  await page.getByRole('checkbox', { name: 'Blood and vessels' }).tap();
  await captureScreen('pages-bookmarks');

  await page.getByRole('button', { name: 'Back' }).tap();
  await expect(page.getByRole('button', { name: 'Choose pages' })).toBeVisible();
  await captureScreen('create-long-pdf');
});

test('choose pages without a connection', async ({ page, device, captureScreen }) => {
  await page.route(`${API_URL}/v1/pdf/outline`, (route) => route.abort('internetdisconnected'));
  await chooseTextbook(page, device);
  await page.getByRole('button', { name: /^Pages/ }).tap();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen('pages-failed');
});

test('edit a request with too many pages', async ({ page, device, captureScreen }) => {
  const outlineResponse = Promise.withResolvers<void>();
  await page.route(`${API_URL}/v1/pdf/outline`, (route) =>
    outlineResponse.promise.then(() => route.continue()),
  );
  await chooseTextbook(page, device);
  await submitDraft(page, 'Medieval');
  await page.getByRole('button', { name: 'Choose pages' }).tap();
  await expect(page.getByRole('progressbar', { name: 'Finding the chapters' })).toBeVisible();
  await captureScreen('pages-loading');

  outlineResponse.resolve();
  await page.getByRole('radio', { name: 'Page range' }).tap();
  await page.getByRole('textbox', { name: 'From page' }).fill('157');
  await page.getByRole('textbox', { name: 'To page' }).fill('999');
  await expect(page.getByText('Enter pages from 1 to 412')).toBeVisible();
  await captureScreen('pages-range-invalid');

  await page.getByRole('textbox', { name: 'To page' }).fill('180');
  await captureScreen('pages-range');

  await page.getByRole('button', { name: 'Use these 24 pages' }).tap();
  await expect(page.getByText('157–180 (24 pages)')).toBeVisible();
  await captureScreen('create-editing');
});
