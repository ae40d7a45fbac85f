import { scaleLinear } from 'd3-scale';

import { FIXED_COLORS } from '@/constants/colors';
import { FONT_FAMILIES, MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { estimateWidthEm } from '@/lib/comic/text-wrap';
import type { Point, Size } from '@/lib/geometry';

import { getAxisTicks } from './axis-ticks';
import { createPolylinePath, type Label, LABEL_LINE_HEIGHT_RATIO, type Shape } from './drawing';
import { type FigureLayout, PART_STROKE_WIDTH } from './figure-layout';
import { createNumberFormatter } from './number-labels';

const MAX_INTERVAL_COUNTS = { x: 8, y: 7 };
const TICK_FONT_SIZE = 13;
/** A wider label shrinks every label. */
const MAX_LABEL_WIDTH_RATIO = 0.33;
const LABEL_GAP = 7;
/** Leaves room for the arrowheads, and for a marker's letter on the last tick. */
const EDGE_PADDING = 15;
const TOP_PADDING = 17;
const ARROW_LENGTH = 12;
/** A smaller x is often a year, which takes no separator. */
const MIN_GROUPED_X = 10_000;

interface PlotAxes {
  /** Maps a data point into the plot. */
  getPosition: (point: Point) => Point;
  shapes: Shape[];
  labels: Label[];
}

function createAxis(points: Point[], axis: 'x' | 'y', languageTag: string) {
  const values = points.map((point) => point[axis]);
  const ticks = getAxisTicks(values, MAX_INTERVAL_COUNTS[axis]);
  const useGrouping = axis === 'y' || ticks.some((tick) => Math.abs(tick) >= MIN_GROUPED_X);
  const formatTick = createNumberFormatter(ticks, languageTag, useGrouping);
  return {
    ticks,
    formatTick,
    domain: [Math.min(...ticks), Math.max(...ticks)],
    labelWidthEm: Math.max(...ticks.map((tick) => estimateWidthEm(formatTick(tick), 'comic'))),
  };
}

/** Keeps every nth tick, zero among them, so that labels of `labelLength` do not overlap. */
function selectLabeledTicks(ticks: number[], axisLength: number, labelLength: number): number[] {
  const stride = Math.ceil((labelLength * (ticks.length - 1)) / axisLength);
  const zeroIndex = Math.max(0, ticks.indexOf(0));
  const labeledTicks = ticks.filter((_tick, tickIndex) => (tickIndex - zeroIndex) % stride === 0);
  // One label gives no scale.
  return labeledTicks.length > 1 ? labeledTicks : [Math.min(...ticks), Math.max(...ticks)];
}

/** Returns the scales, grid, axes and tick labels of a plot that shows all of `points`. */
export function createPlotAxes(points: Point[], { width, height }: Size, layout: FigureLayout): PlotAxes {
  const xAxis = createAxis(points, 'x', layout.languageTag);
  const yAxis = createAxis(points, 'y', layout.languageTag);
  const fontSize = Math.min(
    TICK_FONT_SIZE * Math.min(layout.fontScale, MAX_BAR_FONT_SCALE),
    (MAX_LABEL_WIDTH_RATIO * width) / Math.max(xAxis.labelWidthEm, yAxis.labelWidthEm),
  );
  const labelHeight = fontSize * LABEL_LINE_HEIGHT_RATIO;
  const xLabelWidth = xAxis.labelWidthEm * fontSize;

  const left = Math.max(yAxis.labelWidthEm * fontSize + LABEL_GAP, xLabelWidth / 2, EDGE_PADDING);
  const right = width - Math.max(xLabelWidth / 2, EDGE_PADDING);
  const top = TOP_PADDING;
  const bottom = height - labelHeight - LABEL_GAP;
  const getX = scaleLinear(xAxis.domain, [left, right]).clamp(true);
  const getY = scaleLinear(yAxis.domain, [bottom, top]).clamp(true);

  const createVerticalPath = (x: number, endY: number) =>
    createPolylinePath({ x, y: bottom }, { x, y: endY });
  const createHorizontalPath = (y: number, endX: number) =>
    createPolylinePath({ x: left, y }, { x: endX, y });
  const gridPaths = [
    ...xAxis.ticks.map((tick) => createVerticalPath(getX(tick), top)),
    ...yAxis.ticks.map((tick) => createHorizontalPath(getY(tick), right)),
  ];
  const arrowPaths = [
    `${createHorizontalPath(getY(0), right + ARROW_LENGTH)}m-6 -4l6 4l-6 4`,
    `${createVerticalPath(getX(0), top - ARROW_LENGTH)}m-4 6l4 -6l4 6`,
  ];

  const textStyle = { fontFamily: FONT_FAMILIES.comicSemiBold, fontSize, color: FIXED_COLORS.outline };
  const xLabels = selectLabeledTicks(xAxis.ticks, right - left, xLabelWidth + LABEL_GAP / 2).map(
    (tick): Label => ({
      ...textStyle,
      text: xAxis.formatTick(tick),
      anchor: 'middle',
      x: getX(tick),
      y: height - labelHeight / 2,
    }),
  );
  const yLabels = selectLabeledTicks(yAxis.ticks, bottom - top, fontSize).map((tick): Label => ({
    ...textStyle,
    text: yAxis.formatTick(tick),
    anchor: 'end',
    x: left - LABEL_GAP,
    y: getY(tick),
  }));

  return {
    getPosition: ({ x, y }) => ({ x: getX(x), y: getY(y) }),
    shapes: [
      { d: gridPaths.join(''), stroke: layout.colors.themeColor, strokeWidth: 1, opacity: 0.22 },
      {
        d: arrowPaths.join(''),
        stroke: FIXED_COLORS.outline,
        strokeWidth: PART_STROKE_WIDTH,
        strokeLinecap: 'round',
      },
    ],
    labels: [...xLabels, ...yLabels],
  };
}
