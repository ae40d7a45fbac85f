import { FIXED_COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { TEXT_STYLES } from '@/constants/typography';
import type { Figure } from '@/data/lessons/figure-schemas';
import { CUTOUT_SIZE, getCutoutBubbleMetrics } from '@/lib/comic/bubble-metrics';
import { createBubblePath } from '@/lib/comic/bubble-path';
import { getSideTail, SIDE_TAIL_LENGTH } from '@/lib/comic/bubble-tail';
import { FRAME_STROKE_WIDTH } from '@/lib/comic/panel-frame';
import {
  createFigureLayout,
  FIGURE_PADDING,
  FIGURE_TITLE_STYLE,
  type FigureLayout,
} from '@/lib/figures/figure-layout';
import { START_SIDES } from '@/lib/text';

import { renderCharacterImage } from './character-images';
import { renderBarChart, renderLineChart } from './figure-charts';
import { renderComparison } from './figure-comparison';
import { renderEquations } from './figure-equations';
import { getTextOptions, stackParts } from './figure-parts';
import { renderProcess } from './figure-process';
import { renderTimeline } from './figure-timeline';
import { markup } from './markup';
import { renderBubbleShape } from './panel-lettering';
import type { PrintableLesson } from './printable-lesson';
import { addClassName, FONT_SCALE, type Graphic, renderHalftone } from './svg-elements';
import { fillGraphic, frameGraphic, joinGraphics, orientGraphic, padGraphic } from './svg-layout';
import { layOutText, renderLettering, renderParagraph } from './svg-text';

export const FIGURE_WIDTH = 368;

const HALFTONE_PITCH = 8;

function renderTitle(title: string, layout: FigureLayout): Graphic {
  const width = layout.contentWidth;
  const block = { ...layOutText(title, { ...TEXT_STYLES.lettering, ...FIGURE_TITLE_STYLE }, width), width };
  const text = { width, height: block.height, elements: renderLettering(block, getTextOptions(layout)) };
  const band = padGraphic(text, { x: FIGURE_PADDING, y: FIGURE_PADDING });
  const elements = markup`${renderHalftone(band, 'right', HALFTONE_PITCH)}${band.elements}`;
  return fillGraphic({ ...band, elements }, layout.colors.themeColor);
}

function renderBody(figure: Figure, layout: FigureLayout): Graphic {
  switch (figure.kind) {
    case 'equations':
      return renderEquations(figure, layout);
    case 'process':
      return renderProcess(figure, layout);
    case 'timeline':
      return renderTimeline(figure, layout);
    case 'comparison':
      return renderComparison(figure, layout);
    case 'line_chart':
      return renderLineChart(figure, layout);
    case 'bar_chart':
      return renderBarChart(figure, layout);
  }
}

function renderGuideComment(
  guideComment: string,
  { width, direction, languageTag, colors }: FigureLayout,
): Graphic {
  const metrics = getCutoutBubbleMetrics(width - 2 * SPACING.sm - CUTOUT_SIZE.width - SIDE_TAIL_LENGTH);
  const padding = { x: metrics.paddingHorizontal, y: metrics.paddingVertical };
  const text = padGraphic(
    renderParagraph(guideComment, TEXT_STYLES.bubble, metrics.maxTextWidth, {
      languageTag,
      align: 'center',
    }),
    padding,
  );
  const path = createBubblePath(text, metrics, getSideTail(START_SIDES[direction], text));
  const bubble = { ...text, elements: markup`${renderBubbleShape(path)}${text.elements}` };
  const cutout = orientGraphic(renderCharacterImage('guideExplaining', CUTOUT_SIZE), direction);

  const band = padGraphic(joinGraphics([cutout, bubble], { direction, gap: SIDE_TAIL_LENGTH }), {
    x: SPACING.sm,
    y: SPACING.sm,
  });
  const elements = markup`${renderHalftone(band, 'bottom', HALFTONE_PITCH, colors.themeColor)}${band.elements}`;
  return fillGraphic({ ...band, elements }, colors.themeTint);
}

/** `plain` omits the guide's comment. */
export function renderFigure(
  figure: Figure,
  { theme, languageTag }: Pick<PrintableLesson, 'theme' | 'languageTag'>,
  variant: 'comic' | 'plain',
): Graphic {
  const layout = createFigureLayout(theme, { width: FIGURE_WIDTH, fontScale: FONT_SCALE, languageTag });
  const parts = [renderTitle(figure.title, layout), renderBody(figure, layout)];
  if (variant === 'comic' && figure.guideComment) parts.push(renderGuideComment(figure.guideComment, layout));
  const frame = frameGraphic(stackParts(parts), {
    fill: FIXED_COLORS.bubbleFill,
    strokeWidth: FRAME_STROKE_WIDTH,
  });
  return addClassName(frame, 'figure');
}
