import { createCirclePath, type Size } from '@/lib/geometry';

const MAX_RADIUS_RATIO = 0.33;
const MIN_VISIBLE_RADIUS = 0.35;

/** Each function maps a position in the unit square to a relative dot size, at most 1. */
const INTENSITY_FUNCTIONS = {
  right: (x: number) => (x - 0.3) / 0.7,
  bottom: (_x: number, y: number) => (y - 0.3) / 0.7,
  bottomRight: (x: number, y: number) => (x + y - 0.6) / 1.4,
  center: (x: number, y: number) => Math.min(1, 2 - 4 * Math.hypot(x - 0.5, y - 0.5)),
};

/** Where the dots are largest. */
export type HalftoneDirection = keyof typeof INTENSITY_FUNCTIONS;

/** Returns all dots as one SVG path, so that a halftone costs one native node. */
export function createHalftonePath(
  { width, height }: Size,
  direction: HalftoneDirection,
  pitch: number,
): string {
  const dots: string[] = [];
  const rowSpacing = pitch / 2;
  for (let rowIndex = 0; rowIndex * rowSpacing <= height; rowIndex += 1) {
    const y = rowIndex * rowSpacing;
    for (let x = (rowIndex % 2) * rowSpacing; x <= width; x += pitch) {
      const intensity = INTENSITY_FUNCTIONS[direction](x / width, y / height);
      const radius = Number((intensity * pitch * MAX_RADIUS_RATIO).toFixed(1));
      if (radius >= MIN_VISIBLE_RADIUS) dots.push(createCirclePath({ x, y }, radius));
    }
  }
  return dots.join('');
}
