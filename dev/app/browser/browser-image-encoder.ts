import { type ImageEncoder, JPEG_QUALITY } from '@/services/image-encoder';

export const browserImageEncoder: ImageEncoder = {
  async encodeJpegBase64(uri) {
    const response = await fetch(uri);
    const image = await createImageBitmap(await response.blob()).catch(() => null);
    if (!image) return null;

    const canvas = new OffscreenCanvas(image.width, image.height);
    canvas.getContext('2d')?.drawImage(image, 0, 0);
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
    return new Uint8Array(await jpeg.arrayBuffer()).toBase64();
  },
};
