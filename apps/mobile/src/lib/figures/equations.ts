import { FIXED_COLORS } from '@/constants/colors';
import { TEXT_STYLES } from '@/constants/typography';
import { estimateWidthEm } from '@/lib/comic/text-wrap';
import { clampValue, type Size } from '@/lib/geometry';

import type { Drawing } from './drawing';
import { type FigureLayout, STEP_NUMBER_GAP, STEP_NUMBER_SIZE } from './figure-layout';

/** An equation is typeset at size 22 and shrinks to 17. */
const MIN_SCALE = 17 / 22;
const INDENT = STEP_NUMBER_SIZE + STEP_NUMBER_GAP;
const MIN_SYMBOL_BOX_WIDTH = 28;
const MAX_SYMBOL_BOX_RATIO = 0.5;
const SYMBOL_BOX_PADDING = 6;

interface Typeset extends Size {
  pathData: string;
}

/** Aligns the equations with their notes if every one then fits at full size. */
export function getEquationIndent(
  lines: { typeset: Typeset | null }[],
  { contentWidth, fontScale }: FigureLayout,
): number {
  const maxWidth = Math.max(...lines.map(({ typeset }) => (typeset?.width ?? 0) * fontScale));
  return lines.length > 1 && maxWidth <= contentWidth - INDENT ? INDENT : 0;
}

/** The scale on the screen, where an equation that is still too wide scrolls. */
export function getEquationScale({ width }: Typeset, { contentWidth, fontScale }: FigureLayout): number {
  return clampValue(contentWidth / width, MIN_SCALE * fontScale, fontScale);
}

export function drawEquation({ width, height, pathData }: Typeset, scale: number): Drawing {
  const shape = { d: pathData, fill: FIXED_COLORS.outline, transform: `scale(${scale})` };
  return { width: width * scale, height: height * scale, shapes: [shape], labels: [] };
}

/** All symbols get boxes of one width, so that their meanings align. */
export function getSymbolBoxWidth(
  symbols: { symbol: string }[],
  { contentWidth, fontScale }: FigureLayout,
): number {
  const widthEm = Math.max(...symbols.map(({ symbol }) => estimateWidthEm(symbol, 'comic')));
  const width = widthEm * TEXT_STYLES.figureLabel.fontSize * fontScale + 2 * SYMBOL_BOX_PADDING;
  return clampValue(width, MIN_SYMBOL_BOX_WIDTH, MAX_SYMBOL_BOX_RATIO * contentWidth);
}
