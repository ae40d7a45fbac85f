import { type ImageEncoder, JPEG_QUALITY, type JpegOptions } from '@/services/image-encoder';

async function encodeJpeg(uri: string, { quality, maxSidePixels = Infinity }: JpegOptions) {
  const response = await fetch(uri);
  const image = await createImageBitmap(await response.blob()).catch(() => null);
  if (!image) return null;

  const scale = Math.min(1, maxSidePixels / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(Math.round(image.width * scale), Math.round(image.height * scale));
  const context = canvas.getContext('2d')!;
  // Transparent pixels would become black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  return new Uint8Array(await jpeg.arrayBuffer());
}

export const browserImageEncoder: ImageEncoder = {
  encodeJpeg,
  encodeJpegBase64: async (uri) => (await encodeJpeg(uri, { quality: JPEG_QUALITY }))?.toBase64() ?? null,
};
