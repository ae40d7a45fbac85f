import { countCharacters, type TextDirection } from '@/lib/text';

import type { Side } from './bubble-tail';
import { type Shot, SHOT_LAYOUTS } from './shots';

export const FRAME_STROKE_WIDTH = 3;
/** The white outline around the frame on a black page. */
export const FRAME_OUTER_STROKE_WIDTH = 2;
/** The fraction of the image's height that is mirrored to fill the frame above the art. */
export const MIRRORED_IMAGE_RATIO = 0.04;
/** The opacity of the theme's color over the mirrored image, at the top of the frame. */
export const MIRROR_TINT_OPACITY = 0.8;
/** The mirrored image starts under the art, so that pixel rounding leaves no seam between them. */
export const MIRROR_OVERLAP = 1;

const PAGE_INSET = 16;
const NARROW_PANEL_INSET = 44;
const INSERT_INSET = 28;
const SLANTED_EDGES = { left: 0, right: 0, top: 16, slant: 20 };
const CENTERED_EDGES = { left: PAGE_INSET, right: PAGE_INSET };
/** A longer run of two-shots, such as a whole format 1 lesson, cycles through TWO_SHOT_EDGES. */
const MAX_UNIFORM_RUN_LENGTH = 2;
const TWO_SHOT_EDGES = [
  CENTERED_EDGES,
  { left: NARROW_PANEL_INSET, right: PAGE_INSET },
  SLANTED_EDGES,
  { left: PAGE_INSET, right: NARROW_PANEL_INSET },
];

const CAPTION_GAP = 10;
const CAPTION_ART_OVERLAP = 32;
const SHORT_CAPTION_MAX_WIDTH = 310;
const SHORT_CAPTION_INSET = 32;
const LONG_CAPTION_LENGTH = 100;
const CAPTION_PAGE_INSET = 12;
const CAPTION_ROTATION_DEGREES = { left: -1.5, right: 1.5 };

export interface PanelFrame {
  shot: Shot;
  pageWidth: number;
  /** From the page's edges. A side at 0 bleeds off the page and has no stroke. */
  left: number;
  right: number;
  /** The width of the frame and of its art. */
  width: number;
  imageHeight: number;
  /** From the caption's top edge. */
  top: number;
  /** How much higher the top and bottom edges are at the right than at the left. */
  slant: number;
}

interface FrameOptions {
  speakerSide?: Side;
  repeatCount?: number;
}

function getFrameEdges(shot: Shot, { speakerSide = 'left', repeatCount = 0 }: FrameOptions) {
  switch (shot) {
    case 'two_shot':
      if (repeatCount < MAX_UNIFORM_RUN_LENGTH) return CENTERED_EDGES;
      return TWO_SHOT_EDGES[repeatCount % TWO_SHOT_EDGES.length] ?? CENTERED_EDGES;
    case 'wide':
      return { left: 0, right: 0 };
    case 'close_up':
      return speakerSide === 'left'
        ? { left: 0, right: NARROW_PANEL_INSET }
        : { left: NARROW_PANEL_INSET, right: 0 };
    case 'insert':
      return { left: INSERT_INSET, right: INSERT_INSET };
    case 'splash':
      return SLANTED_EDGES;
  }
}

export function getPanelFrame(shot: Shot, pageWidth: number, options: FrameOptions = {}): PanelFrame {
  const edges = getFrameEdges(shot, options);
  const width = pageWidth - edges.left - edges.right;
  const imageHeight = Math.round(width / SHOT_LAYOUTS[shot].aspectRatio);
  return { shot, pageWidth, width, imageHeight, top: 0, slant: 0, ...edges };
}

interface CaptionOptions {
  hasTopBubbles: boolean;
  fontScale: number;
  direction: TextDirection;
}

export interface CaptionLayout {
  side: Side;
  /** From the page's edge on `side`. */
  inset: number;
  maxWidth: number;
  marginBottom: number;
  /** 0 for a caption that is flush with the frame's corner. */
  rotationDegrees: number;
}

/** The caption of a close-up keeps clear of the face. Others start where the text does. */
function getCaptionSide({ shot, left }: PanelFrame, direction: TextDirection): Side {
  if (shot === 'close_up') return left === 0 ? 'right' : 'left';
  return direction === 'rtl' ? 'right' : 'left';
}

export function getCaptionLayout(text: string, frame: PanelFrame, options: CaptionOptions): CaptionLayout {
  const side = getCaptionSide(frame, options.direction);
  const isFlush = SHOT_LAYOUTS[frame.shot].enclosesLettering && frame.slant === 0;
  const isLong = countCharacters(text) * options.fontScale > LONG_CAPTION_LENGTH;
  return {
    side,
    inset: isFlush ? frame[side] : CAPTION_PAGE_INSET,
    maxWidth: isLong
      ? Math.min(frame.width, frame.pageWidth - 2 * CAPTION_PAGE_INSET)
      : Math.min(frame.width - SHORT_CAPTION_INSET, SHORT_CAPTION_MAX_WIDTH),
    marginBottom: options.hasTopBubbles ? CAPTION_GAP : -CAPTION_ART_OVERLAP,
    rotationDegrees: isFlush ? 0 : CAPTION_ROTATION_DEGREES[side],
  };
}
