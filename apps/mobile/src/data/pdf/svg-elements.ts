import { FIXED_COLORS } from '@/constants/colors';
import { createHalftonePath, type HalftoneDirection } from '@/lib/comic/halftone-path';
import { FRAME_STROKE_WIDTH } from '@/lib/comic/panel-frame';
import { formatPoint, type Point, type Size } from '@/lib/geometry';
import { PDF_PAGE } from '@/services/sharing';

import { type Markup, markup } from './markup';

/** A full-width page of the paper's own proportions fits inside any uniform margin. */
export const PAGE_HEIGHT_RATIO = PDF_PAGE.heightPoints / PDF_PAGE.widthPoints;
/** A printed page does not follow the phone's text size. */
export const FONT_SCALE = 1;
export const OUTLINE_ATTRIBUTES = markup`stroke="${FIXED_COLORS.outline}" stroke-width="${FRAME_STROKE_WIDTH}"`;

const HALFTONE_OPACITY = 0.22;

/** SVG elements whose top left corner is the origin. */
export interface Graphic extends Size {
  elements: Markup;
}

/** A page is one SVG, which print engines scale to the paper, never split, and print with its fills. */
export function renderSvgPage(width: number, elements: Markup | Markup[]): Markup {
  const viewBox = `0 0 ${width} ${width * PAGE_HEIGHT_RATIO}`;
  return markup`<div class="page"><svg viewBox="${viewBox}">${elements}</svg></div>`;
}

export function translateElements(offset: Point, elements: Markup | Markup[]): Markup {
  return markup`<g transform="translate(${formatPoint(offset)})">${elements}</g>`;
}

export function addClassName(graphic: Graphic, className: string): Graphic {
  return { ...graphic, elements: markup`<g class="${className}">${graphic.elements}</g>` };
}

export function renderHalftone(
  size: Size,
  direction: HalftoneDirection,
  pitch: number,
  color = FIXED_COLORS.outline,
): Markup {
  const path = createHalftonePath(size, direction, pitch);
  return markup`<path d="${path}" fill="${color}" fill-opacity="${HALFTONE_OPACITY}"/>`;
}
