import { Directory, Paths } from 'expo-file-system';
import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import type { PhotoPicker } from '../photo-picker';
import { deleteIfExists } from './file-system';

// expo-image-picker copies every photo to this cache subdirectory and never deletes it.
const PICKER_CACHE_DIRECTORY = 'ImagePicker';

function listUris({ assets }: ImagePickerResult): string[] {
  return assets?.map((asset) => asset.uri) ?? [];
}

export const devicePhotoPicker: PhotoPicker = {
  requestCameraPermission: async () => (await requestCameraPermissionsAsync()).granted,

  // On Android 7 to 9 this rejects, because it requires WRITE_EXTERNAL_STORAGE, which app.json blocks.
  takePhoto: async () => listUris(await launchCameraAsync({ mediaTypes: 'images' }))[0] ?? null,

  async pickPhotos(maxPhotoCount) {
    const result = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: maxPhotoCount,
    });
    return listUris(result);
  },

  async getPendingPhotos() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? listUris(result) : [];
  },

  clearCache: async () => deleteIfExists(new Directory(Paths.cache, PICKER_CACHE_DIRECTORY)),
};
