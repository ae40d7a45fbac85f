import { FIXED_COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import type { Theme } from '@/constants/themes';
import { FONT_FAMILIES, TEXT_STYLES } from '@/constants/typography';
import { type BubbleLayout, getBubbleLeft, getBubbleTail } from '@/lib/comic/bubble-layout';
import { getBubbleMetrics } from '@/lib/comic/bubble-metrics';
import { BUBBLE_STROKE_WIDTH, createBubblePath } from '@/lib/comic/bubble-path';
import type { PanelFrame } from '@/lib/comic/panel-frame';

import { type Markup, markup } from './markup';
import { type Graphic, OUTLINE_ATTRIBUTES, translateElements } from './svg-elements';
import { layOutText, renderText } from './svg-text';

/** A printed page does not follow the phone's text size. */
export const FONT_SCALE = 1;

const SPEAKER_STYLE = { ...TEXT_STYLES.overline, fontFamily: FONT_FAMILIES.headingExtraBold };

export function renderCaption(caption: string, maxWidth: number): Graphic {
  const padding = { x: SPACING.md, y: SPACING.sm };
  const text = layOutText(caption, 'comic', TEXT_STYLES.caption, maxWidth - 2 * padding.x);
  const width = text.width + 2 * padding.x;
  const height = text.height + 2 * padding.y;
  const elements = markup`
    <rect width="${width}" height="${height}" fill="${FIXED_COLORS.captionFill}" ${OUTLINE_ATTRIBUTES}/>
    ${translateElements(padding, renderText(text, FIXED_COLORS.outline))}`;
  return { width, height, elements };
}

function renderBubble(bubble: BubbleLayout, frame: PanelFrame, theme: Theme): Graphic {
  const metrics = getBubbleMetrics(bubble.text, frame.pageWidth, FONT_SCALE);
  const { variant, maxTextWidth, paddingHorizontal, paddingVertical } = metrics;
  const speaker = layOutText(
    bubble.speakerLabel?.toUpperCase() ?? '',
    'heading',
    SPEAKER_STYLE,
    maxTextWidth,
  );
  const casedText = variant === 'exclamation' ? bubble.text.toUpperCase() : bubble.text;
  const text = layOutText(casedText, 'comic', TEXT_STYLES[variant], maxTextWidth);

  const width = Math.max(speaker.width, text.width) + 2 * paddingHorizontal;
  const height = speaker.height + text.height + 2 * paddingVertical;
  const path = createBubblePath({ width, height }, metrics, getBubbleTail(bubble, width, frame));
  const speakerElements = renderText({ ...speaker, width }, theme.primaryColor, 'middle');
  const textElements = renderText({ ...text, width }, FIXED_COLORS.outline, 'middle');
  const elements = markup`
    <path d="${path}" fill="${FIXED_COLORS.bubbleFill}" stroke="${FIXED_COLORS.outline}"
      stroke-width="${BUBBLE_STROKE_WIDTH}" stroke-linejoin="round"/>
    ${translateElements({ x: 0, y: paddingVertical }, speakerElements)}
    ${translateElements({ x: 0, y: paddingVertical + speaker.height }, textElements)}`;
  return { width, height, elements };
}

/** Stacks `bubbles`, each on its speaker's side. The height excludes their overlap with the art. */
export function renderBubbleStack(bubbles: BubbleLayout[], frame: PanelFrame, theme: Theme): Graphic {
  const elements: Markup[] = [];
  let height = 0;
  for (const bubble of bubbles) {
    const graphic = renderBubble(bubble, frame, theme);
    const x = getBubbleLeft(bubble, graphic.width, frame.pageWidth);
    elements.push(translateElements({ x, y: height + bubble.marginTop }, graphic.elements));
    height += bubble.marginTop + graphic.height + bubble.marginBottom;
  }
  return { width: frame.pageWidth, height, elements: markup`${elements}` };
}
