import { createOutlinedShape, type Drawing } from './drawing';

export const TIMELINE_AXIS_WIDTH = 12;

const ARROWS = {
  /** Between two steps. Its stem is open at the top, where it meets a box or the timeline's axis. */
  down: { width: 26, height: 22, d: 'M8 0V9H1.5L13 21L24.5 9H18V0' },
  /** The head of a cycle's return path. */
  left: { width: 14, height: 22, d: 'M1 11L13 1V21Z' },
};

export function drawArrow(direction: keyof typeof ARROWS, fill: string): Drawing {
  const { width, height, d } = ARROWS[direction];
  return { width, height, shapes: [createOutlinedShape(d, fill)], labels: [] };
}
