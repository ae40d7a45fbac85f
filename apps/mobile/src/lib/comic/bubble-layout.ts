import type { Theme } from '@/constants/themes';

import { type BubbleTail, getOuterTail, getSpeakerTail, TAIL_LENGTH } from './bubble-tail';
import type { PanelFrame } from './panel-frame';

/** The distance from a bubble's slot to its side of the page. */
export const BUBBLE_SLOT_INSET = 8;

const MIN_SLOT_WIDTH_RATIO = 0.54;
const SPEAKER_X_RATIOS = { left: 0.29, right: 0.71 };
const ROLE_SIDES = { guide: 'left', learner: 'right' } as const;
const TOP_OVERLAP_RATIO = 0.2;
const BOTTOM_OVERLAP_RATIO = 0.1;
/** A tail and its stroke. */
const TAIL_CLEARANCE = TAIL_LENGTH + 2;
const STACKED_BUBBLE_GAP = 4;

type Side = 'left' | 'right';

export interface BubbleLayout {
  text: string;
  /** The name to show above the text; `null` when the tail identifies the speaker. */
  speakerLabel: string | null;
  side: Side;
  /** `stacked` is above another top bubble; `top` and `bottom` overlap that edge of the art. */
  position: 'stacked' | 'top' | 'bottom';
  marginTop: number;
  marginBottom: number;
}

interface BubbleOptions {
  characters: Theme['characters'];
  hasArt: boolean;
}

/** Returns the bubbles that precede and follow the art, in reading order. */
export function getBubbleLayouts(
  bubbles: { speaker: string; text: string }[],
  { imageSize }: PanelFrame,
  { characters, hasArt }: BubbleOptions,
): { topBubbles: BubbleLayout[]; bottomBubbles: BubbleLayout[] } {
  const topCount = Math.ceil(bubbles.length / 2);
  const margins = {
    stacked: { marginTop: 0, marginBottom: STACKED_BUBBLE_GAP },
    top: { marginTop: 0, marginBottom: TAIL_CLEARANCE - getTopOverlap(imageSize) },
    bottom: { marginTop: TAIL_CLEARANCE - Math.floor(BOTTOM_OVERLAP_RATIO * imageSize), marginBottom: 0 },
  };

  const layouts: BubbleLayout[] = [];
  for (const [bubbleIndex, { speaker, text }] of bubbles.entries()) {
    const role = characters.find((character) => character.name === speaker)?.role;
    const oppositeSide = layouts.at(-1)?.side === 'left' ? 'right' : 'left';
    const position = getBubblePosition(bubbleIndex, topCount);
    layouts.push({
      text,
      speakerLabel: position === 'stacked' || !role || !hasArt ? speaker : null,
      side: role ? ROLE_SIDES[role] : oppositeSide,
      position,
      ...margins[position],
    });
  }
  return { topBubbles: layouts.slice(0, topCount), bottomBubbles: layouts.slice(topCount) };
}

/** Returns how far a top bubble, with its tail, reaches into the art. */
export function getTopOverlap(imageSize: number): number {
  return Math.floor(TOP_OVERLAP_RATIO * imageSize);
}

function getBubblePosition(bubbleIndex: number, topCount: number): BubbleLayout['position'] {
  if (bubbleIndex >= topCount) return 'bottom';
  return bubbleIndex === topCount - 1 ? 'top' : 'stacked';
}

/** A bubble is centered in a slot that is at least this wide. */
export function getMinSlotWidth(pageWidth: number): number {
  return MIN_SLOT_WIDTH_RATIO * pageWidth;
}

/** Returns the distance from the page's left edge to the bubble. */
export function getBubbleLeft(side: Side, bubbleWidth: number, pageWidth: number): number {
  const inset = BUBBLE_SLOT_INSET + Math.max(0, getMinSlotWidth(pageWidth) - bubbleWidth) / 2;
  return side === 'left' ? inset : pageWidth - inset - bubbleWidth;
}

export function getBubbleTail(
  { side, position }: Pick<BubbleLayout, 'side' | 'position'>,
  bubbleWidth: number,
  { left, imageSize, pageWidth }: PanelFrame,
): BubbleTail {
  if (position === 'stacked') return getOuterTail(side, bubbleWidth);
  return getSpeakerTail({
    edge: position === 'top' ? 'bottom' : 'top',
    bubbleLeft: getBubbleLeft(side, bubbleWidth, pageWidth),
    bubbleWidth,
    speakerX: left + SPEAKER_X_RATIOS[side] * imageSize,
    pageWidth,
  });
}
