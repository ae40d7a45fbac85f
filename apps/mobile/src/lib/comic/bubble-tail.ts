import { clampValue, type Size } from '@/lib/geometry';

export const TAIL_LENGTH = 20;
export const SIDE_TAIL_LENGTH = 14;

const BASE_SHIFT_TO_CENTER = 28;
const MIN_BASE_RATIO = 0.3;
const MAX_BASE_RATIO = 0.7;
const MAX_TIP_OFFSET = 18;
const OUTER_BASE_INSET = 52;
const OUTER_TIP_OFFSET = 14;
const SIDE_BASE_OFFSET = 2;
const SIDE_TIP_OFFSET = 8;

export type Side = 'left' | 'right';

export interface BubbleTail {
  edge: 'top' | 'bottom' | Side;
  /** The center of the base, from the bubble's left side (from its top when `edge` is a side). */
  basePosition: number;
  /** The tip's displacement from `basePosition` along the edge. */
  tipOffset: number;
}

interface SpeakerTailOptions {
  edge: 'top' | 'bottom';
  /** In page coordinates, like `speakerX`. */
  bubbleLeft: number;
  bubbleWidth: number;
  speakerX: number;
  pageWidth: number;
}

/** Returns a tail that points to a speaker in the art. */
export function getSpeakerTail({
  edge,
  bubbleLeft,
  bubbleWidth,
  speakerX,
  pageWidth,
}: SpeakerTailOptions): BubbleTail {
  const speakerPosition = speakerX - bubbleLeft;
  const basePosition = clampValue(
    speakerPosition + Math.sign(pageWidth / 2 - speakerX) * BASE_SHIFT_TO_CENTER,
    MIN_BASE_RATIO * bubbleWidth,
    MAX_BASE_RATIO * bubbleWidth,
  );
  const tipOffset = clampValue(speakerPosition - basePosition, -MAX_TIP_OFFSET, MAX_TIP_OFFSET);
  return { edge, basePosition, tipOffset };
}

/** Returns the tail for the first of two stacked bubbles, which has to pass beside the second. */
export function getOuterTail(outerSide: Side, bubbleWidth: number): BubbleTail {
  const inset = Math.min(OUTER_BASE_INSET, bubbleWidth / 2);
  return outerSide === 'left'
    ? { edge: 'bottom', basePosition: inset, tipOffset: -OUTER_TIP_OFFSET }
    : { edge: 'bottom', basePosition: bubbleWidth - inset, tipOffset: OUTER_TIP_OFFSET };
}

/** Returns a tail that points to a character beside the bubble. */
export function getSideTail(edge: Side, { height }: Size): BubbleTail {
  return { edge, basePosition: height / 2 + SIDE_BASE_OFFSET, tipOffset: SIDE_TIP_OFFSET };
}
