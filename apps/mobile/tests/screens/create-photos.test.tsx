import { screen, waitFor } from '@testing-library/react-native';

import { createApiError } from '@tests/support/fake-api-client';
import { pressButton } from '@tests/support/press-button';
import { renderApp } from '@tests/support/render-app';
import { launchApp } from '@tests/support/test-app';
import { pickPhotos, readPhotos, submitDraft } from '@tests/support/test-draft';

async function openCreateWithPhotos(uris: string[]) {
  const app = await launchApp();
  await pickPhotos(app, uris);
  await renderApp(app, '/create');
  return app;
}

it('offers the phone settings when the camera is refused', async () => {
  const app = await openCreateWithPhotos([]);
  app.services.photoPicker.requestCameraPermission.mockResolvedValue(false);

  await pressButton('Camera');
  await pressButton('Open phone settings');

  expect(app.services.openAppSettings).toHaveBeenCalledTimes(1);
});

it('points to Photos when the camera fails, as on Android 9', async () => {
  const app = await openCreateWithPhotos([]);
  app.services.photoPicker.takePhoto.mockRejectedValue(new Error('User rejected permissions'));

  await pressButton('Camera');

  expect(await screen.findByText(/camera app, then add them from Photos/)).toBeOnTheScreen();
});

it('opens no second picker while one is open', async () => {
  const app = await openCreateWithPhotos([]);
  app.services.photoPicker.pickPhotos.mockReturnValue(new Promise(() => {}));

  await pressButton('Photos');
  await pressButton('Camera');

  expect(app.services.photoPicker.requestCameraPermission).not.toHaveBeenCalled();
});

it('adds a photo from the camera after the others', async () => {
  const app = await openCreateWithPhotos(['a']);
  app.services.photoPicker.takePhoto.mockResolvedValueOnce('b');

  await pressButton('Add photos');
  await pressButton('Camera');

  await waitFor(() => expect(readPhotos(app)).toEqual(['a', 'b']));
});

it('disables Add at 20 photos', async () => {
  await openCreateWithPhotos(Array(20).fill('a'));

  expect(await screen.findByRole('button', { name: 'Add photos' })).toBeDisabled();
});

it('stays on a photo while it is moved', async () => {
  const app = await openCreateWithPhotos(['a', 'b', 'c']);

  await pressButton('Photo 1 of 3');
  await pressButton('Move later');
  await screen.findByRole('heading', { name: 'Photo 2 of 3' });
  await pressButton('Move later');

  await waitFor(() => expect(readPhotos(app)).toEqual(['b', 'c', 'a']));
});

it('removes only the open photo', async () => {
  const app = await openCreateWithPhotos(['a', 'b', 'c']);

  await pressButton('Photo 2 of 3');
  await pressButton('Remove');

  await waitFor(() => expect(readPhotos(app)).toEqual(['a', 'c']));
});

it('asks before it removes all photos', async () => {
  const app = await openCreateWithPhotos(['a', 'b']);

  await pressButton('Remove all photos');
  await screen.findByText('Remove all 2 photos?');

  expect(readPhotos(app)).toEqual(['a', 'b']);
});

it('removes all photos after the confirmation', async () => {
  await openCreateWithPhotos(['a', 'b']);

  await pressButton('Remove all photos');
  await pressButton('Remove');

  expect(await screen.findByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
});

it('says why photos that the model found blank cannot be sent again', async () => {
  const app = await launchApp();
  app.api.generateLesson.mockRejectedValueOnce(createApiError('empty_source'));
  await pickPhotos(app, ['dark', 'blurred']);
  await app.data.draft.restoreRequest((await submitDraft(app)).lessonId);

  await renderApp(app, '/create');

  expect(await screen.findByText('We found nothing to read in these photos')).toBeOnTheScreen();
});
