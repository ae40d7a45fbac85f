import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { type EncodeOptions, type ImageEncoder, JPEG_QUALITY } from '../image-encoder';
import { deleteIfExists } from './file-system';

async function convertImage<Result>(
  uri: string,
  format: SaveFormat,
  { quality, maxSidePixels }: EncodeOptions,
  readFile: (file: File) => Promise<Result>,
): Promise<Result | null> {
  const context = ImageManipulator.manipulate(uri, { maxWidth: maxSidePixels, maxHeight: maxSidePixels });
  const image = await context.renderAsync().catch(() => null);
  try {
    if (!image) return null;
    const savedImage = await image.saveAsync({ format, compress: quality });
    const file = new File(savedImage.uri);
    return await readFile(file).finally(() => deleteIfExists(file));
  } finally {
    image?.release();
    context.release();
  }
}

export const deviceImageEncoder: ImageEncoder = {
  encodeWebp: (uri, options) => convertImage(uri, SaveFormat.WEBP, options, (file) => file.bytes()),
  encodeJpegBase64: (uri) =>
    convertImage(uri, SaveFormat.JPEG, { quality: JPEG_QUALITY }, (file) => file.base64()),
};
