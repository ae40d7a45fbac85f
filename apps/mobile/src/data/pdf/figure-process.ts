import { FIXED_COLORS } from '@/constants/colors';
import { TEXT_STYLES } from '@/constants/typography';
import type { FigureOfKind } from '@/data/lessons/figure-schemas';
import { drawArrow } from '@/lib/figures/arrows';
import { FIGURE_PADDING, type FigureLayout, STEP_NUMBER_GAP } from '@/lib/figures/figure-layout';
import {
  CYCLE_BADGE,
  getStepTextWidth,
  RETURN_PATH,
  STEP_GAP,
  STEP_PADDING,
  STEP_SHADOW_OFFSET,
} from '@/lib/figures/process';

import { getTextOptions, renderStepNumber } from './figure-parts';
import { renderDrawing } from './svg-drawing';
import type { Graphic } from './svg-elements';
import {
  fillGraphic,
  frameGraphic,
  joinGraphics,
  orientGraphic,
  overlayGraphic,
  padGraphic,
  stackGraphics,
} from './svg-layout';
import { renderParagraph } from './svg-text';

function renderReturnPath(boxes: Graphic[], height: number, { colors, direction }: FigureLayout): Graphic {
  const { margin, offset, strokeWidth, cornerRadius: radius } = RETURN_PATH;
  const top = (boxes[0]?.height ?? 0) / 2;
  const bottom = height - (boxes.at(-1)?.height ?? 0) / 2;
  const d = `M0 ${bottom}H${offset - radius}q${radius} 0 ${radius} ${-radius}V${top + radius}q0 ${-radius} ${-radius} ${-radius}`;
  const path = renderDrawing({
    width: margin,
    height,
    shapes: [{ d, stroke: colors.themeColor, strokeWidth }],
    labels: [],
  });
  const arrow = renderDrawing(drawArrow('left', colors.themeColor));
  const badgedPath = overlayGraphic(path, renderDrawing(CYCLE_BADGE), { x: offset, y: height / 2 });
  return orientGraphic(overlayGraphic(badgedPath, arrow, { x: STEP_SHADOW_OFFSET + 1, y: top }), direction);
}

export function renderProcess({ steps, isCycle }: FigureOfKind<'process'>, layout: FigureLayout): Graphic {
  const { direction, colors } = layout;
  const textWidth = getStepTextWidth(isCycle, layout);
  const arrow = renderDrawing(drawArrow('down', colors.themeColor));

  const boxes = steps.map(({ label, detail }, stepIndex) => {
    const text = stackGraphics([
      renderParagraph(
        label,
        TEXT_STYLES.figureLabel,
        textWidth,
        getTextOptions(layout, colors.themeTextOnLight),
      ),
      renderParagraph(detail, TEXT_STYLES.caption, textWidth, getTextOptions(layout)),
    ]);
    const row = joinGraphics([renderStepNumber(stepIndex), text], { direction, gap: STEP_NUMBER_GAP });
    const box = frameGraphic(padGraphic(row, STEP_PADDING), {
      fill: FIXED_COLORS.bubbleFill,
      shadowOffset: STEP_SHADOW_OFFSET,
    });
    return stepIndex === 0
      ? box
      : overlayGraphic(box, arrow, { x: box.width / 2, y: arrow.height / 2 - STEP_GAP });
  });
  const column = stackGraphics(boxes, STEP_GAP);
  const content = isCycle
    ? joinGraphics([column, renderReturnPath(boxes, column.height, layout)], { direction })
    : column;
  return fillGraphic(padGraphic(content, { x: FIGURE_PADDING, y: STEP_GAP }), colors.themeTint);
}
