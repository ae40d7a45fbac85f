import { scaleLinear } from 'd3-scale';

import { FIXED_COLORS } from '@/constants/colors';
import { TEXT_STYLES } from '@/constants/typography';
import { createHalftonePath } from '@/lib/comic/halftone-path';
import { estimateWidthEm } from '@/lib/comic/text-wrap';
import { formatPoint } from '@/lib/geometry';

import {
  createOutlinedShape,
  createPolylinePath,
  type Drawing,
  LABEL_LINE_HEIGHT_RATIO,
  type Shape,
} from './drawing';
import { type FigureLayout, PART_STROKE_WIDTH } from './figure-layout';
import { createNumberFormatter } from './number-labels';

const BAR_HEIGHT = 26 - PART_STROKE_WIDTH;
const MIN_BAR_LENGTH = 5;
const ZERO_LINE_HEIGHT = 32;
const VALUE_GAP = 10;
/** A wider value shrinks every value. */
const MAX_VALUE_WIDTH_RATIO = 0.5;
const HALFTONE_PITCH = 6;

/** Returns a scale whose range also holds a bar of MIN_BAR_LENGTH on each side of zero that has bars. */
function createBarScale(values: number[], trackWidth: number): (value: number) => number {
  // Dividing first keeps the span of huge values finite.
  const magnitude = Math.max(...values.map(Math.abs)) || 1;
  const min = Math.min(0, ...values) / magnitude;
  const max = values.some((value) => value < 0) ? Math.max(0, ...values) / magnitude : 1;
  const negativeLength = (trackWidth * -min) / (max - min);
  const needsStartInset = values.some((value) => value < 0) && negativeLength < 2 * MIN_BAR_LENGTH;
  const start = PART_STROKE_WIDTH / 2 + (needsStartInset ? MIN_BAR_LENGTH : 0);
  const scale = scaleLinear([min, max], [start, trackWidth - MIN_BAR_LENGTH]);
  return (value) => scale(value / magnitude);
}

/** The halftone grows toward `endX`. */
function drawBarShapes(startX: number, endX: number, top: number, fill: string): Shape[] {
  const bottom = top + BAR_HEIGHT;
  const corners = [
    { x: startX, y: top },
    { x: endX, y: top },
    { x: endX, y: bottom },
    { x: startX, y: bottom },
  ];
  const inset = HALFTONE_PITCH / 2;
  const halftoneSize = { width: Math.abs(endX - startX) - inset / 2, height: BAR_HEIGHT - 2 * inset };
  return [
    createOutlinedShape(`${createPolylinePath(...corners)}Z`, fill),
    {
      d: createHalftonePath(halftoneSize, 'right', HALFTONE_PITCH),
      transform: `translate(${formatPoint({ x: startX, y: top + inset })}) scale(${Math.sign(endX - startX)} 1)`,
      fill: FIXED_COLORS.outline,
      opacity: 0.25,
    },
  ];
}

/** Adds to each of `bars` a drawing of its bar and value. Bars start at zero and share one scale. */
export function drawBars<Bar extends { value: number }>(
  bars: Bar[],
  { contentWidth, fontScale, languageTag, direction, colors }: FigureLayout,
): (Bar & { drawing: Drawing })[] {
  const values = bars.map((bar) => bar.value);
  const formatValue = createNumberFormatter(values, languageTag);
  const valueWidthEm = Math.max(...values.map((value) => estimateWidthEm(formatValue(value), 'heading')));
  const { fontFamily, fontSize: baseFontSize } = TEXT_STYLES.figureNumber;
  const fontSize = Math.min(baseFontSize * fontScale, (MAX_VALUE_WIDTH_RATIO * contentWidth) / valueWidthEm);
  const height = Math.max(ZERO_LINE_HEIGHT, fontSize * LABEL_LINE_HEIGHT_RATIO);

  const getOffset = createBarScale(values, contentWidth - valueWidthEm * fontSize - VALUE_GAP);
  const getX = (offset: number) => (direction === 'ltr' ? offset : contentWidth - offset);
  const zeroOffset = getOffset(0);
  const zeroX = getX(zeroOffset);
  const zeroLine = {
    d: `M${formatPoint({ x: zeroX, y: (height - ZERO_LINE_HEIGHT) / 2 })}v${ZERO_LINE_HEIGHT}`,
    stroke: FIXED_COLORS.outline,
    strokeWidth: 3,
  };

  return bars.map((bar) => {
    const isNegative = bar.value < 0;
    const length = Math.max(MIN_BAR_LENGTH, Math.abs(getOffset(bar.value) - zeroOffset));
    const endOffset = zeroOffset + (isNegative ? -length : length);
    const fill = isNegative ? colors.themeTint : colors.themeColor;
    const barShapes = drawBarShapes(zeroX, getX(endOffset), (height - BAR_HEIGHT) / 2, fill);
    const drawing: Drawing = {
      width: contentWidth,
      height,
      shapes: values.some((value) => value < 0) ? [...barShapes, zeroLine] : barShapes,
      labels: [
        {
          text: formatValue(bar.value),
          x: getX(Math.max(zeroOffset, endOffset) + VALUE_GAP),
          y: height / 2,
          anchor: direction === 'ltr' ? 'start' : 'end',
          fontFamily,
          fontSize,
          color: colors.themeTextOnLight,
        },
      ],
    };
    return { ...bar, drawing };
  });
}
