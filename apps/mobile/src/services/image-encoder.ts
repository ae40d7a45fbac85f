export const JPEG_QUALITY = 0.8;

export interface EncodeOptions {
  /** From 0 to 1. */
  quality: number;
  /** A larger image is scaled down to this width and height. */
  maxSidePixels?: number;
}

/** The result is upright and has no metadata. Both return `null` if the file at `uri` is missing or is not an image. */
export interface ImageEncoder {
  /** Keeps transparency, which Android's JPEG encoder turns black. */
  encodeWebp(uri: string, options: EncodeOptions): Promise<Uint8Array | null>;
  encodeJpegBase64(uri: string): Promise<string | null>;
}
