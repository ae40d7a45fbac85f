import type { CharacterRole, Theme } from '@/constants/themes';
import { TEXT_STYLES } from '@/constants/typography';

import { BUBBLE_AVATAR_OVERLAP, BUBBLE_AVATAR_SIZE } from './bubble-metrics';
import { type BubbleTail, getOuterTail, getSpeakerTail, type Side, TAIL_LENGTH } from './bubble-tail';
import type { PanelFrame } from './panel-frame';
import { type Shot, SHOT_LAYOUTS } from './shots';

/** The distance from a bubble's slot to its side of the page. */
export const BUBBLE_SLOT_INSET = 8;
export const ROLE_SIDES = { guide: 'left', learner: 'right' } as const;

const MIN_SLOT_WIDTH_RATIO = 0.54;
const SPEAKER_X_RATIOS = { left: 0.29, right: 0.71 };
const TOP_OVERLAP_RATIO = 0.2;
/** A tail and its stroke. */
export const TAIL_CLEARANCE = TAIL_LENGTH + 2;
const BUBBLE_GAP = 4;
const CONTINUED_BUBBLE_OVERLAP = 8;

export interface Bubble {
  speaker: string;
  text: string;
}

export interface BubbleLayout {
  /** The index in the panel's bubbles. */
  bubbleIndex: number;
  text: string;
  side: Side;
  /** `top` and `bottom` overlap that edge of the art; `aboveTop` and `belowBottom` are stacked on them. */
  position: 'aboveTop' | 'top' | 'bottom' | 'belowBottom';
  hasTail: boolean;
  /** The character whose avatar overlaps the bubble on `side`. */
  avatarRole: CharacterRole | null;
  /** The name to show above the text; `null` when a tail or an avatar identifies the speaker. */
  speakerLabel: string | null;
  marginTop: number;
  marginBottom: number;
}

export interface BubbleOptions {
  characters: Theme['characters'];
  hasArt: boolean;
  fontScale: number;
}

export function findSpeakerRole(
  bubble: Bubble | undefined,
  characters: Theme['characters'],
): CharacterRole | null {
  return characters.find((character) => character.name === bubble?.speaker)?.role ?? null;
}

/** Returns how far a top bubble, with its tail, reaches into the art. */
function getTopOverlap({ width, imageHeight }: PanelFrame): number {
  return Math.floor(TOP_OVERLAP_RATIO * Math.min(width, imageHeight));
}

function getBubblePosition(bubbleIndex: number, topCount: number): BubbleLayout['position'] {
  if (bubbleIndex < topCount) return bubbleIndex === topCount - 1 ? 'top' : 'aboveTop';
  return bubbleIndex === topCount ? 'bottom' : 'belowBottom';
}

/** An `insert` shows no character, and those of a `splash` are at its bottom. */
function canTailReachSpeaker(shot: Shot, position: BubbleLayout['position']): boolean {
  if (shot === 'insert' || position === 'belowBottom') return false;
  return shot !== 'splash' || position === 'bottom';
}

/** Returns the bubbles that precede and follow the art, in reading order. */
export function getBubbleLayouts(
  bubbles: Bubble[],
  frame: PanelFrame,
  { characters, hasArt, fontScale }: BubbleOptions,
): { topBubbles: BubbleLayout[]; bottomBubbles: BubbleLayout[] } {
  const { hasTopBubbles, bottomOverlap } = SHOT_LAYOUTS[frame.shot];
  const topCount = hasTopBubbles ? Math.ceil(bubbles.length / 2) : 0;
  // Until the art arrives, the speaker's name takes its space from the art, so that the panel keeps its height.
  const labelOverlap = hasArt ? 0 : TEXT_STYLES.overline.lineHeight * fontScale;

  const layouts: BubbleLayout[] = [];
  for (const [bubbleIndex, bubble] of bubbles.entries()) {
    const role = findSpeakerRole(bubble, characters);
    const position = getBubblePosition(bubbleIndex, topCount);
    const hasTail = canTailReachSpeaker(frame.shot, position);
    const isContinuation =
      position === 'belowBottom' && role !== null && bubbles[bubbleIndex - 1]?.speaker === bubble.speaker;
    const isTailAmbiguous = hasTail && (position === 'aboveTop' || !hasArt);
    const oppositeSide = layouts.at(-1)?.side === 'left' ? 'right' : 'left';
    const margins = {
      aboveTop: { marginTop: 0, marginBottom: BUBBLE_GAP },
      top: {
        marginTop: 0,
        marginBottom: (hasTail ? TAIL_CLEARANCE - labelOverlap : 0) - getTopOverlap(frame),
      },
      bottom: { marginTop: -bottomOverlap - (hasTail ? labelOverlap : 0), marginBottom: 0 },
      belowBottom: { marginTop: isContinuation ? -CONTINUED_BUBBLE_OVERLAP : BUBBLE_GAP, marginBottom: 0 },
    };
    layouts.push({
      bubbleIndex,
      text: bubble.text,
      side: role ? ROLE_SIDES[role] : oppositeSide,
      position,
      hasTail,
      avatarRole: hasTail || isContinuation ? null : role,
      speakerLabel: !role || isTailAmbiguous ? bubble.speaker : null,
      ...margins[position],
    });
  }
  return { topBubbles: layouts.slice(0, topCount), bottomBubbles: layouts.slice(topCount) };
}

/** A bubble is centered in a slot that is at least this wide. An avatar stays at the page's edge. */
export function getMinSlotWidth({ avatarRole }: BubbleLayout, pageWidth: number): number {
  return avatarRole ? 0 : MIN_SLOT_WIDTH_RATIO * pageWidth;
}

/** Returns the distance from the page's left edge to the bubble's body. */
export function getBubbleLeft(bubble: BubbleLayout, bubbleWidth: number, pageWidth: number): number {
  const avatarWidth = bubble.avatarRole ? BUBBLE_AVATAR_SIZE - BUBBLE_AVATAR_OVERLAP : 0;
  const slotPadding = Math.max(0, getMinSlotWidth(bubble, pageWidth) - bubbleWidth) / 2;
  const inset = BUBBLE_SLOT_INSET + avatarWidth + slotPadding;
  return bubble.side === 'left' ? inset : pageWidth - inset - bubbleWidth;
}

export function getBubbleTail(
  bubble: BubbleLayout,
  bubbleWidth: number,
  { left, width, pageWidth }: PanelFrame,
): BubbleTail | undefined {
  const { hasTail, side, position } = bubble;
  if (!hasTail) return undefined;
  if (position === 'aboveTop') return getOuterTail(side, bubbleWidth);
  return getSpeakerTail({
    edge: position === 'top' ? 'bottom' : 'top',
    bubbleLeft: getBubbleLeft(bubble, bubbleWidth, pageWidth),
    bubbleWidth,
    speakerX: left + SPEAKER_X_RATIOS[side] * width,
    pageWidth,
  });
}
