import { FIXED_COLORS } from '@/constants/colors';
import type { FontFamily } from '@/constants/typography';
import { formatPoint, type Point, type Size } from '@/lib/geometry';

import { PART_STROKE_WIDTH } from './figure-layout';

export const LABEL_LINE_HEIGHT_RATIO = 1.35;

/** The attributes of an SVG path. */
export interface Shape {
  d: string;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  strokeDasharray?: string;
  strokeLinecap?: 'butt' | 'round';
  opacity?: number;
  transform?: string;
}

/** One line of text. `y` is its middle, and `x` is the position of its `anchor`. */
export interface Label extends Point {
  text: string;
  anchor: 'start' | 'middle' | 'end';
  fontFamily: FontFamily;
  /** Includes the font scale. */
  fontSize: number;
  color: string;
}

/** Vector art that the screen and the PDF both paint: `shapes` in order, then `labels`. */
export interface Drawing extends Size {
  shapes: Shape[];
  labels: Label[];
}

export function createPolylinePath(...points: Point[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}

export function createOutlinedShape(d: string, fill: string): Shape {
  return { d, fill, stroke: FIXED_COLORS.outline, strokeWidth: PART_STROKE_WIDTH };
}
