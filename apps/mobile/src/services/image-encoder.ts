export const JPEG_QUALITY = 0.8;

export interface ImageEncoder {
  /** Returns `null` if the file at `uri` is missing or is not an image. */
  encodeJpegBase64(uri: string): Promise<string | null>;
}
