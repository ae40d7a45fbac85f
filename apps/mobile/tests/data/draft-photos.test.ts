import { createFakeDisk } from '@tests/support/fake-disk';
import { MEBIBYTE } from '@tests/support/source-files';
import { flushPromises, launchApp, listNonImagePaths, pickFile } from '@tests/support/test-app';
import { getDraft, pickPhotos, readPhotos, submitDraft } from '@tests/support/test-draft';

it('sends the photos in the order that the learner gave them', async () => {
  const app = await launchApp();
  await pickPhotos(app, ['a', 'b', 'c']);
  await app.data.draft.movePhoto(getDraft(app).photos[2]!.path, 0);

  const { request } = await submitDraft(app);

  expect(request.source).toEqual({
    type: 'images',
    images: ['c', 'a', 'b'].map((uri) => ({ dataBase64: btoa(uri) })),
  });
});

it('keeps no photo once the lesson is ready', async () => {
  const app = await launchApp();
  await pickPhotos(app, ['a', 'b']);

  await submitDraft(app);

  expect(listNonImagePaths(app)).toEqual([]);
});

it('re-encodes an image that is picked as a file, and keeps no original', async () => {
  const app = await launchApp();

  await pickFile(app, 'IMG_0001.HEIC', '\0\0\0\x18ftypheic');

  expect(getDraft(app).file).toBeNull();
  expect(listNonImagePaths(app)).toEqual([getDraft(app).photos[0]?.path]);
});

it('keeps only whole photos after a kill at any write', async () => {
  const killedApp = await launchApp();

  const snapshots = await killedApp.disk.recordSnapshots(() => pickPhotos(killedApp, ['first', 'second']));

  for (const snapshot of snapshots) {
    const app = await launchApp({ disk: createFakeDisk(snapshot) });
    expect(readPhotos(app)).toEqual(['first', 'second'].slice(0, app.disk.files.size));
  }
});

describe('limits', () => {
  it('takes the first 20 photos and reports the rest', async () => {
    const app = await launchApp();
    const uris = Array.from({ length: 21 }, (_uri, index) => `photo-${index}`);

    await pickPhotos(app, uris);

    expect(readPhotos(app)).toEqual(uris.slice(0, 20));
    expect(app.data.draft.photoProblem$.peek()).toBe('too_many');
  });

  it('lowers the quality of a photo above a twentieth of the size limit', async () => {
    const app = await launchApp();
    app.services.imageEncoder.encodeWebp.mockResolvedValueOnce(new Uint8Array(MEBIBYTE + 1));

    await pickPhotos(app, ['a']);

    expect(app.services.imageEncoder.encodeWebp).toHaveBeenLastCalledWith('a', {
      quality: 0.55,
      maxSidePixels: 2_048,
    });
  });

  it('leaves out a photo that takes the total above 20 MiB', async () => {
    const app = await launchApp();
    app.services.imageEncoder.encodeWebp.mockResolvedValue(new Uint8Array(8 * MEBIBYTE));

    await pickPhotos(app, ['a', 'b', 'c']);

    expect(getDraft(app).photos).toHaveLength(2);
    expect(app.data.draft.photoProblem$.peek()).toBe('too_large');
  });

  it('adds the other photos when one cannot be decoded', async () => {
    const app = await launchApp();
    app.services.imageEncoder.encodeWebp.mockResolvedValueOnce(null);

    await pickPhotos(app, ['a', 'b']);

    expect(readPhotos(app)).toEqual(['b']);
    expect(app.data.draft.photoProblem$.peek()).toBe('unreadable');
  });
});

describe('the camera', () => {
  it('reopens until it is cancelled', async () => {
    const app = await launchApp();
    app.services.photoPicker.takePhoto.mockResolvedValueOnce('a').mockResolvedValueOnce('b');

    await app.data.draft.takePhotos();

    expect(readPhotos(app)).toEqual(['a', 'b']);
  });

  it('does not reopen after the 20th photo', async () => {
    const app = await launchApp();
    app.services.photoPicker.takePhoto.mockResolvedValue('a');

    await app.data.draft.takePhotos();

    expect(app.services.photoPicker.takePhoto).toHaveBeenCalledTimes(20);
  });

  it('is the only action that asks for permission', async () => {
    const app = await launchApp();

    await pickPhotos(app, ['a']);

    expect(app.services.photoPicker.requestCameraPermission).not.toHaveBeenCalled();
  });

  it('returns its photo at launch after Android killed the app', async () => {
    const app = await launchApp();
    app.services.photoPicker.getPendingPhotos.mockResolvedValueOnce(['a']);

    await app.data.draft.loadDraft();

    expect(readPhotos(app)).toEqual(['a']);
  });

  it('returns its photo after Android recreated the activity', async () => {
    const app = await launchApp();
    app.services.systemMonitor.setForeground(false);
    app.services.photoPicker.getPendingPhotos.mockResolvedValueOnce(['a']);

    app.services.systemMonitor.setForeground(true);
    await flushPromises();

    expect(readPhotos(app)).toEqual(['a']);
  });
});
