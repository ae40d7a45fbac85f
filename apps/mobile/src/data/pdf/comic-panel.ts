import type { Theme } from '@/constants/themes';
import { FONT_FAMILIES } from '@/constants/typography';
import { findKeyTermUses } from '@/data/lessons/key-term-uses';
import {
  MIRROR_OVERLAP,
  MIRROR_TINT_OPACITY,
  MIRRORED_IMAGE_RATIO,
  type PanelFrame,
} from '@/lib/comic/panel-frame';
import { getPanelLayout } from '@/lib/comic/panel-layout';
import { SHOT_LAYOUTS } from '@/lib/comic/shots';
import { getLanguageDirection } from '@/lib/text';

import { type Markup, markup } from './markup';
import { renderBubbleStack, renderCaption } from './panel-lettering';
import type { PrintableLesson, PrintablePanel } from './printable-lesson';
import {
  FONT_SCALE,
  type Graphic,
  OUTLINE_ATTRIBUTES,
  renderHalftone,
  translateElements,
} from './svg-elements';
import { renderLettering } from './svg-text';

/** A panel is laid out as on a phone page of this width. */
export const COLUMN_WIDTH = 400;

const HALFTONE_PITCH = 22;
const MISSING_ART_STYLE = { fontFamily: FONT_FAMILIES.headingExtraBold, fontSize: 28 };

/** The image, and above it a mirror image of its top edge. The image's corner is the origin. */
function renderArt(
  { imageUri, order }: PrintablePanel,
  frame: PanelFrame,
  headerHeight: number,
  theme: Theme,
): Markup {
  const image = markup`<image id="art-${order}" href="${imageUri}" width="${frame.width}"
    height="${frame.imageHeight}" preserveAspectRatio="xMidYMid slice"/>`;
  if (headerHeight <= 0) return image;

  const mirrorScale = headerHeight / (MIRRORED_IMAGE_RATIO * frame.imageHeight);
  const headerBounds = markup`y="${-headerHeight}" width="${frame.width}" height="${headerHeight + MIRROR_OVERLAP}"`;
  return markup`${image}
    <linearGradient id="tint-${order}" x2="0" y2="1">
      <stop stop-color="${theme.primaryColor}" stop-opacity="${MIRROR_TINT_OPACITY}"/>
      <stop offset="1" stop-color="${theme.primaryColor}" stop-opacity="0"/>
    </linearGradient>
    <use href="#art-${order}" transform="translate(0 ${MIRROR_OVERLAP}) scale(1 ${-mirrorScale})"/>
    <rect ${headerBounds} fill="url(#tint-${order})"/>`;
}

function renderMissingArt({ width, imageHeight }: PanelFrame, headerHeight: number, theme: Theme): Markup {
  const notice = { lines: ['No picture'], style: { ...MISSING_ART_STYLE, lineHeight: imageHeight }, width };
  return markup`
    <rect y="${-headerHeight}" width="${width}" height="${headerHeight + imageHeight}" fill="${theme.primaryColor}"/>
    ${renderHalftone({ width, height: imageHeight }, 'center', HALFTONE_PITCH)}
    ${renderLettering(notice, { align: 'center' })}`;
}

/** The outlined frame with its art, whose corner is the origin. `headerHeight` of the frame is above the art. */
function renderFrame(panel: PrintablePanel, frame: PanelFrame, headerHeight: number, theme: Theme): Markup {
  const { width, imageHeight, slant } = frame;
  const points = `0,${slant - headerHeight} ${width},${-headerHeight} ${width},${imageHeight - slant} 0,${imageHeight}`;
  const art = panel.imageUri
    ? renderArt(panel, frame, headerHeight, theme)
    : renderMissingArt(frame, headerHeight, theme);
  return markup`<clipPath id="frame-${panel.order}"><polygon points="${points}"/></clipPath>
    <g clip-path="url(#frame-${panel.order})">${art}</g>
    <polygon points="${points}" fill="none" ${OUTLINE_ATTRIBUTES}/>`;
}

function layOutPanel(panel: PrintablePanel, lesson: PrintableLesson) {
  const { frame, captionLayout, topBubbles, bottomBubbles } = getPanelLayout(panel, {
    pageWidth: COLUMN_WIDTH,
    fontScale: FONT_SCALE,
    direction: getLanguageDirection(lesson.languageTag),
    characters: lesson.theme.characters,
    hasArt: panel.imageUri !== null,
  });
  const context = { lesson, frame, keyTermUses: findKeyTermUses(lesson, panel.order) };
  const caption = renderCaption(panel.caption, captionLayout, context);
  const topStack = renderBubbleStack(topBubbles, context);
  const bottomStack = renderBubbleStack(bottomBubbles, context);
  const artTop = Math.max(frame.top, caption.height + captionLayout.marginBottom + topStack.height);
  return { frame, caption, topStack, bottomStack, artTop };
}

/** The panel's art is level with that of each of `rowPanels` that has the same shot. */
export function renderPanel(
  panel: PrintablePanel,
  rowPanels: PrintablePanel[],
  lesson: PrintableLesson,
): Graphic {
  const { frame, caption, topStack, bottomStack } = layOutPanel(panel, lesson);
  const levelPanels = rowPanels.filter(({ shot }) => shot === panel.shot);
  const artTop = Math.max(...levelPanels.map((levelPanel) => layOutPanel(levelPanel, lesson).artTop));
  const artBottom = artTop + frame.imageHeight;
  const headerHeight = SHOT_LAYOUTS[panel.shot].enclosesLettering ? artTop - frame.top : 0;

  const elements = markup`<g class="panel">
    ${translateElements({ x: frame.left, y: artTop }, renderFrame(panel, frame, headerHeight, lesson.theme))}
    ${caption.elements}
    ${translateElements({ x: 0, y: artTop - topStack.height }, topStack.elements)}
    ${translateElements({ x: 0, y: artBottom }, bottomStack.elements)}
  </g>`;
  return { width: COLUMN_WIDTH, height: artBottom + bottomStack.height, elements };
}
