import { FIXED_COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import type { CharacterRole } from '@/constants/themes';
import { FONT_FAMILIES, TEXT_STYLES } from '@/constants/typography';
import type { KeyTermUse } from '@/data/lessons/key-term-uses';
import { type BubbleLayout, getBubbleLeft, getBubbleTail } from '@/lib/comic/bubble-layout';
import { BUBBLE_AVATAR_OVERLAP, BUBBLE_AVATAR_SIZE, getBubbleMetrics } from '@/lib/comic/bubble-metrics';
import { BUBBLE_STROKE_WIDTH, createBubblePath } from '@/lib/comic/bubble-path';
import { type CaptionLayout, FRAME_STROKE_WIDTH, type PanelFrame } from '@/lib/comic/panel-frame';

import { renderCharacterImage } from './character-images';
import { type Markup, markup } from './markup';
import type { PrintableLesson } from './printable-lesson';
import { FONT_SCALE, type Graphic, translateElements } from './svg-elements';
import {
  alignGraphic,
  frameGraphic,
  overlayGraphic,
  padGraphic,
  rotateGraphic,
  stackGraphics,
} from './svg-layout';
import { layOutText, renderLabel, renderParagraph } from './svg-text';

const SPEAKER_STYLE = { ...TEXT_STYLES.tabLabel, fontFamily: FONT_FAMILIES.headingExtraBold };

interface LetteringContext {
  lesson: PrintableLesson;
  frame: PanelFrame;
  keyTermUses: KeyTermUse[];
}

function getKeyTermOptions(
  text: string,
  bubbleIndex: number | null,
  { lesson, keyTermUses }: LetteringContext,
) {
  const terms = keyTermUses.filter((use) => use.bubbleIndex === bubbleIndex).map((use) => use.term);
  return { languageTag: lesson.languageTag, keyTerms: { terms, text } };
}

/** The caption at its position across the panel's page. */
export function renderCaption(caption: string, layout: CaptionLayout, context: LetteringContext): Graphic {
  const padding = { x: SPACING.md, y: SPACING.sm };
  const maxWidth = layout.maxWidth - 2 * padding.x;
  // A wrapped caption takes its whole width, so that it leaves no sliver of the frame.
  const isWrapped = layOutText(caption, TEXT_STYLES.caption, maxWidth).lines.length > 1;
  const renderCaptionText = isWrapped ? renderParagraph : renderLabel;
  const text = renderCaptionText(
    caption,
    TEXT_STYLES.caption,
    maxWidth,
    getKeyTermOptions(caption, null, context),
  );
  const box = frameGraphic(padGraphic(text, padding), {
    fill: FIXED_COLORS.captionFill,
    strokeWidth: FRAME_STROKE_WIDTH,
  });
  const insetBox = padGraphic(rotateGraphic(box, layout.rotationDegrees), { x: layout.inset, y: 0 });
  return alignGraphic(insetBox, { width: context.frame.pageWidth }, layout.side);
}

export function renderBubbleShape(path: string): Markup {
  return markup`<path d="${path}" fill="${FIXED_COLORS.bubbleFill}" stroke="${FIXED_COLORS.outline}"
    stroke-width="${BUBBLE_STROKE_WIDTH}" stroke-linejoin="round"/>`;
}

function renderAvatar(role: CharacterRole): Graphic {
  const radius = BUBBLE_AVATAR_SIZE / 2;
  const image = renderCharacterImage(`${role}Avatar`, {
    width: BUBBLE_AVATAR_SIZE,
    height: BUBBLE_AVATAR_SIZE,
  });
  const elements = markup`<g clip-path="url(#circle)">${image.elements}</g>
    <circle cx="${radius}" cy="${radius}" r="${radius}" fill="none" stroke="${FIXED_COLORS.outline}"
      stroke-width="${BUBBLE_STROKE_WIDTH}"/>`;
  return { ...image, elements };
}

function renderBubble(bubble: BubbleLayout, context: LetteringContext): Graphic {
  const { frame, lesson } = context;
  const metrics = getBubbleMetrics(bubble.text, frame.pageWidth, FONT_SCALE);
  const { variant, maxTextWidth, paddingHorizontal, paddingVertical } = metrics;
  const labels = [
    renderLabel(bubble.speakerLabel ?? '', SPEAKER_STYLE, maxTextWidth, {
      color: lesson.theme.primaryColor,
      align: 'center',
    }),
    renderLabel(bubble.text, TEXT_STYLES[variant], maxTextWidth, {
      ...getKeyTermOptions(bubble.text, bubble.bubbleIndex, context),
      align: 'center',
    }),
  ];
  const textWidth = Math.max(...labels.map((label) => label.width));
  const text = stackGraphics(labels.map((label) => alignGraphic(label, { width: textWidth })));
  const { width, height, elements } = padGraphic(text, { x: paddingHorizontal, y: paddingVertical });
  const path = createBubblePath({ width, height }, metrics, getBubbleTail(bubble, width, frame));
  const body = { width, height, elements: markup`${renderBubbleShape(path)}${elements}` };
  if (!bubble.avatarRole) return body;

  const avatarOffset = BUBBLE_AVATAR_SIZE / 2 - BUBBLE_AVATAR_OVERLAP;
  const x = bubble.side === 'left' ? -avatarOffset : width + avatarOffset;
  return overlayGraphic(body, renderAvatar(bubble.avatarRole), { x, y: height / 2 });
}

/** Stacks `bubbles`, each on its speaker's side. The height excludes their overlap with the art. */
export function renderBubbleStack(bubbles: BubbleLayout[], context: LetteringContext): Graphic {
  const { pageWidth } = context.frame;
  const elements: Markup[] = [];
  let height = 0;
  for (const bubble of bubbles) {
    const graphic = renderBubble(bubble, context);
    const x = getBubbleLeft(bubble, graphic.width, pageWidth);
    elements.push(translateElements({ x, y: height + bubble.marginTop }, graphic.elements));
    height += bubble.marginTop + graphic.height + bubble.marginBottom;
  }
  return { width: pageWidth, height, elements: markup`${elements}` };
}
