import { countCharacters } from '@/lib/text';

export const FRAME_STROKE_WIDTH = 3;
/** The white outline around the frame on a black page. */
export const FRAME_OUTER_STROKE_WIDTH = 2;
export const PANEL_GAP = 32;
/** The fraction of the image's height that is mirrored to fill the frame above the art. */
export const MIRRORED_IMAGE_RATIO = 0.04;
/** The opacity of the theme's color over the mirrored image, at the top of the frame. */
export const MIRROR_TINT_OPACITY = 0.8;

const PAGE_INSET = 16;
const NARROW_PANEL_INSET = 44;
const FULL_BLEED_TOP = 16;
const FULL_BLEED_SLANT = 20;

const CAPTION_GAP = 10;
const CAPTION_ART_OVERLAP = 32;
const SHORT_CAPTION_MAX_WIDTH = 310;
const SHORT_CAPTION_INSET = 32;
const LONG_CAPTION_LENGTH = 100;
const CAPTION_PAGE_INSET = 12;
const FULL_BLEED_CAPTION_ROTATION_DEGREES = -1.5;

export interface PanelFrame {
  pageWidth: number;
  /** The side of the square art, and the width of the frame. */
  imageSize: number;
  /** From the page's left edge. */
  left: number;
  /** From the caption's top edge. */
  top: number;
  /** How much higher the top and bottom edges are at the right than at the left. */
  slant: number;
  isFullBleed: boolean;
}

/** Frames repeat every four panels: centered, right, full bleed, left. */
export function getPanelFrame(panelIndex: number, pageWidth: number): PanelFrame {
  function createFrame(left: number, right: number): PanelFrame {
    return { pageWidth, imageSize: pageWidth - left - right, left, top: 0, slant: 0, isFullBleed: false };
  }

  switch (panelIndex % 4) {
    case 0:
      return createFrame(PAGE_INSET, PAGE_INSET);
    case 1:
      return createFrame(NARROW_PANEL_INSET, PAGE_INSET);
    case 2:
      return { ...createFrame(0, 0), top: FULL_BLEED_TOP, slant: FULL_BLEED_SLANT, isFullBleed: true };
    default:
      return createFrame(PAGE_INSET, NARROW_PANEL_INSET);
  }
}

interface CaptionOptions {
  hasBubbles: boolean;
  fontScale: number;
}

/** `marginLeft` is from the page's left edge. */
export function getCaptionLayout(text: string, frame: PanelFrame, { hasBubbles, fontScale }: CaptionOptions) {
  const isLong = countCharacters(text) * fontScale > LONG_CAPTION_LENGTH;
  return {
    marginLeft: frame.isFullBleed ? CAPTION_PAGE_INSET : frame.left,
    marginBottom: hasBubbles ? CAPTION_GAP : -CAPTION_ART_OVERLAP,
    maxWidth: isLong
      ? Math.min(frame.imageSize, frame.pageWidth - 2 * CAPTION_PAGE_INSET)
      : Math.min(frame.imageSize - SHORT_CAPTION_INSET, SHORT_CAPTION_MAX_WIDTH),
    rotationDegrees: frame.isFullBleed ? FULL_BLEED_CAPTION_ROTATION_DEGREES : 0,
  };
}
