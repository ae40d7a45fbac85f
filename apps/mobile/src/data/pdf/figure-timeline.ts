import { SPACING } from '@/constants/layout';
import { TEXT_STYLES } from '@/constants/typography';
import type { FigureOfKind } from '@/data/lessons/figure-schemas';
import { drawArrow, TIMELINE_AXIS_WIDTH } from '@/lib/figures/arrows';
import { FIGURE_PADDING, type FigureLayout, PART_STROKE_WIDTH } from '@/lib/figures/figure-layout';
import { DATE_PADDING, getTimelineLayout, MIN_DATE_WIDTH } from '@/lib/figures/timeline';
import { START_SIDES } from '@/lib/text';

import { getTextOptions, renderTiltedBox } from './figure-parts';
import { renderDrawing } from './svg-drawing';
import type { Graphic } from './svg-elements';
import {
  alignGraphic,
  createSpacer,
  frameGraphic,
  joinGraphics,
  overlayGraphic,
  stackGraphics,
  padGraphic,
} from './svg-layout';
import { renderLabel, renderParagraph } from './svg-text';

const EVENT_GAP = SPACING.lg;

/** The axis alone, as tall as `lineHeight` and its arrowhead, across the figure's width. */
function renderAxis(
  lineHeight: number,
  axisOffset: number,
  { width, direction, colors }: FigureLayout,
): Graphic {
  const x = direction === 'ltr' ? FIGURE_PADDING + axisOffset : width - FIGURE_PADDING - axisOffset;
  const arrow = renderDrawing(drawArrow('down', colors.themeColor));
  const line = frameGraphic(createSpacer(TIMELINE_AXIS_WIDTH - PART_STROKE_WIDTH, lineHeight), {
    fill: colors.themeColor,
  });
  const canvas = overlayGraphic(createSpacer(width, lineHeight + arrow.height + SPACING.sm), line, {
    x,
    y: lineHeight / 2,
  });
  return overlayGraphic(canvas, arrow, { x, y: lineHeight + arrow.height / 2 - PART_STROKE_WIDTH });
}

export function renderTimeline({ events }: FigureOfKind<'timeline'>, layout: FigureLayout): Graphic {
  const { width, contentWidth, direction, languageTag } = layout;
  const { isStacked, axisOffset, labelOffset } = getTimelineLayout(events, layout);

  const rows = events.map(({ date, label }) => {
    const dateText = renderLabel(date, TEXT_STYLES.figureNumber, contentWidth - 2 * DATE_PADDING.x, {
      languageTag,
      align: 'center',
    });
    const dateBox = renderTiltedBox(
      alignGraphic(padGraphic(dateText, DATE_PADDING), { width: MIN_DATE_WIDTH }),
    );
    const labelText = renderParagraph(
      label,
      TEXT_STYLES.caption,
      contentWidth - labelOffset,
      getTextOptions(layout),
    );
    const dateColumn = alignGraphic(isStacked ? createSpacer(0, 0) : dateBox, { width: 2 * axisOffset });
    const row = joinGraphics([dateColumn, labelText], { direction, gap: labelOffset - dateColumn.width });
    if (!isStacked) return row;
    return stackGraphics(
      [alignGraphic(dateBox, { width: contentWidth }, START_SIDES[direction]), row],
      SPACING.sm,
    );
  });
  const content = stackGraphics(rows, EVENT_GAP);
  const axis = renderAxis(EVENT_GAP + content.height + SPACING.sm, axisOffset, layout);
  return overlayGraphic(axis, content, { x: width / 2, y: EVENT_GAP + content.height / 2 });
}
