import type { PhotoPicker } from '@/services/photo-picker';

import { chooseFiles } from './choose-files';

const objectUrls: string[] = [];

function createObjectUrls(files: File[]): string[] {
  const urls = files.map((file) => URL.createObjectURL(file));
  objectUrls.push(...urls);
  return urls;
}

export const browserPhotoPicker: PhotoPicker = {
  requestCameraPermission: async () => true,

  async takePhoto() {
    // A browser opens its file dialog only after a tap, so this camera cannot reopen by itself.
    if (!navigator.userActivation.isActive) return null;
    return createObjectUrls(await chooseFiles({ accept: 'image/*', capture: 'environment' }))[0] ?? null;
  },

  pickPhotos: async () => createObjectUrls(await chooseFiles({ accept: 'image/*', multiple: true })),

  getPendingPhotos: async () => [],

  clearCache: async () => objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url)),
};
