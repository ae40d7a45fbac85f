import { FIXED_COLORS } from '@/constants/colors';
import { FONT_FAMILIES, TEXT_STYLES } from '@/constants/typography';
import {
  FIGURE_PADDING,
  type FigureLayout,
  PART_STROKE_WIDTH,
  ROW_DIVIDER_COLOR,
  STEP_NUMBER_SIZE,
} from '@/lib/figures/figure-layout';
import { START_SIDES } from '@/lib/text';

import type { Graphic } from './svg-elements';
import { alignGraphic, divideGraphics, frameGraphic, padGraphic, rotateGraphic } from './svg-layout';
import { renderLabel, renderParagraph, type SvgTextStyle, type TextOptions } from './svg-text';

export const SEMI_BOLD_STYLE = { ...TEXT_STYLES.caption, fontFamily: FONT_FAMILIES.comicSemiBold };

const STEP_NUMBER_STYLE = { ...TEXT_STYLES.figureNumber, fontSize: 15, lineHeight: STEP_NUMBER_SIZE };
const TAB_PADDING = { x: FIGURE_PADDING, y: 5 };

/** Aligns text on the side where the lesson's lines start. */
export function getTextOptions({ languageTag, direction }: FigureLayout, color?: string): TextOptions {
  return { languageTag, align: START_SIDES[direction], color };
}

export function stackParts(parts: Graphic[]): Graphic {
  return divideGraphics(parts, PART_STROKE_WIDTH, FIXED_COLORS.outline);
}

/** Stacks rows of the content's width into a part of the figure's width. */
export function stackRows(rows: Graphic[], rowPadding: number): Graphic {
  const paddedRows = rows.map((row) => padGraphic(row, { x: 0, y: rowPadding }));
  return padGraphic(divideGraphics(paddedRows, 1, ROW_DIVIDER_COLOR), { x: FIGURE_PADDING, y: 0 });
}

/** The tilted yellow box of a number or a date. */
export function renderTiltedBox(content: Graphic): Graphic {
  return rotateGraphic(frameGraphic(content, { fill: FIXED_COLORS.captionFill, shadowOffset: 2 }), -3);
}

export function renderStepNumber(stepIndex: number): Graphic {
  return renderTiltedBox(
    renderParagraph(String(stepIndex + 1), STEP_NUMBER_STYLE, STEP_NUMBER_SIZE, { align: 'center' }),
  );
}

/** A label that is flush with the figure's edge, on the side where text starts. */
export function renderCornerTab(
  text: string,
  style: SvgTextStyle,
  colors: { fill: string; text?: string },
  layout: FigureLayout,
): Graphic {
  const label = renderLabel(text, style, layout.contentWidth, getTextOptions(layout, colors.text));
  const tab = frameGraphic(padGraphic(label, TAB_PADDING), { fill: colors.fill });
  return alignGraphic(tab, { width: layout.width }, START_SIDES[layout.direction]);
}
