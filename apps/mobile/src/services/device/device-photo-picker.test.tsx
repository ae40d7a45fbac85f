import { File, Paths } from 'expo-file-system';
import { getPendingResultAsync, launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { clearMockFileSystem, listFileNamesRecursively } from '@tests/support/mock-file-system';

import { devicePhotoPicker } from './device-photo-picker';
import { createParentDirectory } from './file-system';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

function createResult(...uris: string[]) {
  return { canceled: false as const, assets: uris.map((uri) => ({ uri, width: 3000, height: 4000 })) };
}

describe('devicePhotoPicker', () => {
  it('picks an ordered selection of at most maxPhotoCount photos', async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue(createResult('file:///b.heic', 'file:///a.jpg'));

    expect(await devicePhotoPicker.pickPhotos(7)).toEqual(['file:///b.heic', 'file:///a.jpg']);
    expect(jest.mocked(launchImageLibraryAsync).mock.lastCall?.[0]).toMatchObject({
      orderedSelection: true,
      selectionLimit: 7,
    });
  });

  it('resolves with null when the camera is cancelled', async () => {
    jest.mocked(launchCameraAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await devicePhotoPicker.takePhoto()).toBeNull();
  });

  it.each([
    { result: createResult('file:///a.jpg'), expectedUris: ['file:///a.jpg'] },
    { result: { code: 'ERR_FAILED', message: 'failed' }, expectedUris: [] },
    { result: null, expectedUris: [] },
  ])('returns $expectedUris for the pending result $result', async ({ result, expectedUris }) => {
    jest.mocked(getPendingResultAsync).mockResolvedValue(result);

    expect(await devicePhotoPicker.getPendingPhotos()).toEqual(expectedUris);
  });

  it('clears the copies in the cache', async () => {
    clearMockFileSystem();
    const cachedFile = new File(Paths.cache, 'ImagePicker', 'photo.jpg');
    createParentDirectory(cachedFile);
    await cachedFile.write('JPEG');

    await devicePhotoPicker.clearCache();

    expect(listFileNamesRecursively(Paths.cache)).toEqual([]);
  });
});
