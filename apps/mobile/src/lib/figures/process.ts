import { FIXED_COLORS } from '@/constants/colors';
import { createCirclePath } from '@/lib/geometry';

import { createOutlinedShape, type Drawing } from './drawing';
import { type FigureLayout, STEP_NUMBER_GAP, STEP_NUMBER_SIZE } from './figure-layout';

export const STEP_GAP = 17;
export const STEP_SHADOW_OFFSET = 3;
/** Inside the outline. */
export const STEP_PADDING = { x: 10, y: 8 };

/** From a cycle's last step to its first. It runs `offset` from the boxes, which give up `margin`. */
export const RETURN_PATH = { margin: 32, offset: 24, strokeWidth: 5, cornerRadius: 14 };

/** Two arrows that chase each other, for the middle of the return path. */
export const CYCLE_BADGE: Drawing = {
  width: 28,
  height: 28,
  shapes: [
    createOutlinedShape(createCirclePath({ x: 14, y: 14 }, 13), FIXED_COLORS.captionFill),
    {
      d: 'M8.5 13.5q0 -3 3 -3h8m-2.5 -2.5l2.5 2.5l-2.5 2.5M19.5 14.5q0 3 -3 3h-8m2.5 -2.5l-2.5 2.5l2.5 2.5',
      stroke: FIXED_COLORS.outline,
      strokeWidth: 1.5,
      strokeLinecap: 'round',
    },
  ],
  labels: [],
};

/** Large text has the step's number above it instead of beside it. */
export function getStepTextWidth(isCycle: boolean, { contentWidth, isLargeText }: FigureLayout): number {
  const numberWidth = isLargeText ? 0 : STEP_NUMBER_SIZE + STEP_NUMBER_GAP;
  return contentWidth - (isCycle ? RETURN_PATH.margin : 0) - 2 * STEP_PADDING.x - numberWidth;
}
