import type { LessonContent } from './lesson-schemas';
import type { LessonValues } from './lesson-summary';

/** A whole lesson in memory, without its source files. */
export interface LessonSnapshot extends LessonValues {
  content: LessonContent;
  /** The image of each `done` panel, by name. */
  images: Map<string, Uint8Array>;
}

/** What is readable of a stored lesson. */
export interface StoredSnapshot extends LessonSnapshot {
  /** A corrupt deck is omitted, because the rest of the lesson is still usable. */
  isDeckCorrupt: boolean;
}

export async function readImages(
  { panels }: LessonContent,
  readImage: (imageName: string) => Promise<Uint8Array>,
): Promise<LessonSnapshot['images']> {
  const images: LessonSnapshot['images'] = new Map();
  for (const { imageName, imageStatus } of panels) {
    if (imageName !== null && imageStatus === 'done') images.set(imageName, await readImage(imageName));
  }
  return images;
}
