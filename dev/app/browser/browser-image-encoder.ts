import { type EncodeOptions, type ImageEncoder, JPEG_QUALITY } from '@/services/image-encoder';

async function encodeImage(uri: string, type: string, { quality, maxSidePixels = Infinity }: EncodeOptions) {
  const response = await fetch(uri);
  const image = await createImageBitmap(await response.blob()).catch(() => null);
  if (!image) return null;

  const scale = Math.min(1, maxSidePixels / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(Math.round(image.width * scale), Math.round(image.height * scale));
  canvas.getContext('2d')!.drawImage(image, 0, 0, canvas.width, canvas.height);
  const blob = await canvas.convertToBlob({ type, quality });
  return new Uint8Array(await blob.arrayBuffer());
}

export const browserImageEncoder: ImageEncoder = {
  encodeWebp: (uri, options) => encodeImage(uri, 'image/webp', options),
  encodeJpegBase64: async (uri) =>
    (await encodeImage(uri, 'image/jpeg', { quality: JPEG_QUALITY }))?.toBase64() ?? null,
};
