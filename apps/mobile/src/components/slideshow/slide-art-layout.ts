import type { CharacterRole } from '@/constants/themes';
import { type Shot, SHOT_LAYOUTS } from '@/lib/comic/shots';
import { clampValue, type Point, type Size } from '@/lib/geometry';

/** Of the image's width to the page's. */
const WIDTH_RATIOS: Record<Shot, number> = {
  two_shot: 1.15,
  wide: 1.4,
  close_up: 1.4,
  insert: 1.05,
  splash: 1,
};

/** In a short area, the image shrinks until this much of its height is visible. */
const MIN_VISIBLE_HEIGHT_RATIO = 0.8;
/** An image that would cover this much of the area's width covers all of it. */
const FULL_WIDTH_THRESHOLD = 0.75;
/** Of the image's width. A downward pan starts this far into the top, which is only background. */
const SKIPPED_TOP_RATIO = 0.1;

export interface SlideArtLayout extends Size {
  /** The image's top left corner in the area, at each end of the pan. */
  start: Point;
  end: Point;
}

function getImageWidth(shot: Shot, area: Size): number {
  const fittedWidth = (area.height / MIN_VISIBLE_HEIGHT_RATIO) * SHOT_LAYOUTS[shot].aspectRatio;
  if (fittedWidth < FULL_WIDTH_THRESHOLD * area.width) return fittedWidth;
  return clampValue(fittedWidth, area.width, area.width * WIDTH_RATIOS[shot]);
}

/** The image rests on the bottom of `area`, and the view pans rightward and down over its overflow. */
export function getPanningLayout(shot: Shot, area: Size, speakerRole?: CharacterRole | null): SlideArtLayout {
  const width = Math.round(getImageWidth(shot, area));
  const height = Math.round(width / SHOT_LAYOUTS[shot].aspectRatio);
  const leftAlignedX = Math.max(0, (area.width - width) / 2);
  const rightAlignedX = area.width - width - leftAlignedX;
  const bottomAlignedY = area.height - height;
  // The guide is at the left of an image.
  const isLeftward = shot === 'close_up' && speakerRole === 'guide';
  return {
    width,
    height,
    start: {
      x: isLeftward ? rightAlignedX : leftAlignedX,
      y: Math.max(-SKIPPED_TOP_RATIO * width, bottomAlignedY),
    },
    end: { x: isLeftward ? leftAlignedX : rightAlignedX, y: bottomAlignedY },
  };
}

/** Shows the whole image, centered on the bottom of `area`. */
export function getStillLayout(shot: Shot, area: Size): SlideArtLayout {
  const width = Math.min(area.width, Math.floor(area.height * SHOT_LAYOUTS[shot].aspectRatio));
  const height = Math.floor(width / SHOT_LAYOUTS[shot].aspectRatio);
  const position = { x: (area.width - width) / 2, y: area.height - height };
  return { width, height, start: position, end: position };
}
