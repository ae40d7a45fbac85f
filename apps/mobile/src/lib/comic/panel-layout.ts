import type { TextDirection } from '@/lib/text';

import {
  type Bubble,
  type BubbleOptions,
  findSpeakerRole,
  getBubbleLayouts,
  ROLE_SIDES,
} from './bubble-layout';
import { getCaptionLayout, getPanelFrame } from './panel-frame';
import type { Shot } from './shots';

interface PanelLayoutOptions extends BubbleOptions {
  pageWidth: number;
  direction: TextDirection;
  /** How many panels directly before this one have the same shot. */
  repeatCount?: number;
}

/** The geometry of a panel, for the screen and the PDF. From the top: caption, topBubbles, art, bottomBubbles. */
export function getPanelLayout(
  { shot, caption, bubbles }: { shot: Shot; caption: string; bubbles: Bubble[] },
  { pageWidth, fontScale, direction, repeatCount, ...bubbleOptions }: PanelLayoutOptions,
) {
  const speakerSide = ROLE_SIDES[findSpeakerRole(bubbles[0], bubbleOptions.characters) ?? 'guide'];
  const frame = getPanelFrame(shot, pageWidth, { speakerSide, repeatCount });
  const { topBubbles, bottomBubbles } = getBubbleLayouts(bubbles, frame, { ...bubbleOptions, fontScale });
  const hasTopBubbles = topBubbles.length > 0;
  const captionLayout = getCaptionLayout(caption, frame, { hasTopBubbles, fontScale, direction });
  return { frame, captionLayout, topBubbles, bottomBubbles };
}
