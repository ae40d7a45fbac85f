import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { type ImageEncoder, JPEG_QUALITY, type JpegOptions } from '../image-encoder';
import { deleteIfExists } from './file-system';

async function convertToJpeg<Result>(
  uri: string,
  { quality, maxSidePixels }: JpegOptions,
  readJpeg: (file: File) => Promise<Result>,
): Promise<Result | null> {
  const context = ImageManipulator.manipulate(uri, { maxWidth: maxSidePixels, maxHeight: maxSidePixels });
  const image = await context.renderAsync().catch(() => null);
  try {
    if (!image) return null;
    const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    const file = new File(jpeg.uri);
    return await readJpeg(file).finally(() => deleteIfExists(file));
  } finally {
    image?.release();
    context.release();
  }
}

export const deviceImageEncoder: ImageEncoder = {
  encodeJpeg: (uri, options) => convertToJpeg(uri, options, (file) => file.bytes()),
  encodeJpegBase64: (uri) => convertToJpeg(uri, { quality: JPEG_QUALITY }, (file) => file.base64()),
};
