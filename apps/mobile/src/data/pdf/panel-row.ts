import type { Theme } from '@/constants/themes';
import { FONT_FAMILIES } from '@/constants/typography';
import { getBubbleLayouts } from '@/lib/comic/bubble-layout';
import {
  getCaptionLayout,
  getPanelFrame,
  MIRROR_TINT_OPACITY,
  MIRRORED_IMAGE_RATIO,
} from '@/lib/comic/panel-frame';

import { type Markup, markup } from './markup';
import { FONT_SCALE, renderBubbleStack, renderCaption } from './panel-lettering';
import type { PrintablePanel } from './printable-lesson';
import { type Graphic, OUTLINE_ATTRIBUTES, renderHalftone, translateElements } from './svg-elements';
import { renderLettering } from './svg-text';

/** Each column is laid out as a phone page of this width. */
const COLUMN_WIDTH = 400;
export const PANELS_PER_ROW = 2;
export const ROW_WIDTH = PANELS_PER_ROW * COLUMN_WIDTH;

const CENTERED_FRAME = getPanelFrame('two_shot', COLUMN_WIDTH);
const IMAGE_SIZE = CENTERED_FRAME.width;
const HALFTONE_PITCH = 22;
/** Hides the antialiased seam between the art and its mirror image. */
const MIRROR_OVERLAP = 1;
const PANEL_NUMBER_STYLE = {
  fontFamily: FONT_FAMILIES.headingExtraBold,
  fontSize: 120,
  lineHeight: IMAGE_SIZE,
};

/** The image, and above it a mirror image of its top edge. The image's corner is the origin. */
function renderArt(imageUri: string, panelIndex: number, headerHeight: number, theme: Theme): Markup {
  const mirrorScale = headerHeight / (MIRRORED_IMAGE_RATIO * IMAGE_SIZE);
  const headerBounds = markup`y="${-headerHeight}" width="${IMAGE_SIZE}" height="${headerHeight + MIRROR_OVERLAP}"`;
  return markup`
    <clipPath id="header-${panelIndex}"><rect ${headerBounds}/></clipPath>
    <linearGradient id="tint-${panelIndex}" x2="0" y2="1">
      <stop stop-color="${theme.primaryColor}" stop-opacity="${MIRROR_TINT_OPACITY}"/>
      <stop offset="1" stop-color="${theme.primaryColor}" stop-opacity="0"/>
    </linearGradient>
    <image id="art-${panelIndex}" href="${imageUri}" width="${IMAGE_SIZE}" height="${IMAGE_SIZE}"/>
    <g clip-path="url(#header-${panelIndex})">
      <use href="#art-${panelIndex}" transform="translate(0 ${MIRROR_OVERLAP}) scale(1 ${-mirrorScale})"/>
    </g>
    <rect ${headerBounds} fill="url(#tint-${panelIndex})"/>`;
}

function renderMissingArt(panelIndex: number, headerHeight: number, theme: Theme): Markup {
  const panelNumber = { lines: [String(panelIndex + 1)], style: PANEL_NUMBER_STYLE, width: IMAGE_SIZE };
  return markup`
    <rect y="${-headerHeight}" width="${IMAGE_SIZE}" height="${headerHeight + IMAGE_SIZE}" fill="${theme.primaryColor}"/>
    ${renderHalftone({ width: IMAGE_SIZE, height: IMAGE_SIZE }, 'center', HALFTONE_PITCH)}
    ${renderLettering(panelNumber, 'middle')}`;
}

function layOutPanel(panel: PrintablePanel, theme: Theme) {
  const { topBubbles, bottomBubbles } = getBubbleLayouts(panel.bubbles, CENTERED_FRAME, {
    characters: theme.characters,
    hasArt: panel.imageUri !== null,
  });
  const { maxWidth, marginBottom } = getCaptionLayout(panel.caption, CENTERED_FRAME, {
    hasTopBubbles: topBubbles.length > 0,
    direction: 'ltr',
    fontScale: FONT_SCALE,
  });
  const caption = renderCaption(panel.caption, maxWidth);
  const topStack = renderBubbleStack(topBubbles, CENTERED_FRAME, theme);
  const bottomStack = renderBubbleStack(bottomBubbles, CENTERED_FRAME, theme);
  return {
    panel,
    caption,
    topStack,
    bottomStack,
    minHeaderHeight: caption.height + marginBottom + topStack.height,
  };
}

/** `headerHeight` is the part of the frame above the art. */
function renderPanel(layout: ReturnType<typeof layOutPanel>, headerHeight: number, theme: Theme): Markup {
  const { panel, caption, topStack, bottomStack } = layout;
  const { left } = CENTERED_FRAME;
  const frameHeight = headerHeight + IMAGE_SIZE;
  const art = panel.imageUri
    ? renderArt(panel.imageUri, panel.order, headerHeight, theme)
    : renderMissingArt(panel.order, headerHeight, theme);

  return markup`<g class="panel">
    ${translateElements({ x: left, y: headerHeight }, art)}
    <rect x="${left}" width="${IMAGE_SIZE}" height="${frameHeight}" fill="none" ${OUTLINE_ATTRIBUTES}/>
    ${translateElements({ x: left, y: 0 }, caption.elements)}
    ${translateElements({ x: 0, y: headerHeight - topStack.height }, topStack.elements)}
    ${translateElements({ x: 0, y: frameHeight }, bottomStack.elements)}
  </g>`;
}

/** Panels side by side, in frames of equal height. A single panel is centered on a halftone. */
export function renderPanelRow(panels: PrintablePanel[], theme: Theme): Graphic {
  const layouts = panels.map((panel) => layOutPanel(panel, theme));
  const headerHeight = Math.max(...layouts.map((layout) => layout.minHeaderHeight));
  const footerHeight = Math.max(...layouts.map((layout) => layout.bottomStack.height));
  const size = { width: ROW_WIDTH, height: headerHeight + IMAGE_SIZE + footerHeight };

  const rowLeft = (ROW_WIDTH - panels.length * COLUMN_WIDTH) / 2;
  const backdrop = rowLeft > 0 ? renderHalftone(size, 'center', HALFTONE_PITCH, theme.primaryColor) : null;
  const columns = layouts.map((layout, columnIndex) =>
    translateElements(
      { x: rowLeft + columnIndex * COLUMN_WIDTH, y: 0 },
      renderPanel(layout, headerHeight, theme),
    ),
  );
  return { ...size, elements: markup`${backdrop}${columns}` };
}
