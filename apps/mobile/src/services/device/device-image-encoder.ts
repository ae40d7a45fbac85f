import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { type ImageEncoder, JPEG_QUALITY } from '../image-encoder';
import { deleteIfExists } from './file-system';

export const deviceImageEncoder: ImageEncoder = {
  async encodeJpegBase64(uri) {
    const context = ImageManipulator.manipulate(uri);
    const image = await context.renderAsync().catch(() => null);
    try {
      if (!image) return null;
      const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true });
      deleteIfExists(new File(jpeg.uri));
      return jpeg.base64 ?? null;
    } finally {
      image?.release();
      context.release();
    }
  },
};
