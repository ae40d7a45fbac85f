import { curveCatmullRom, curveLinear, line } from 'd3-shape';

import { FIXED_COLORS } from '@/constants/colors';
import { clampValue, formatPoint, type Point, type Size } from '@/lib/geometry';

import { createPolylinePath, type Drawing, type Shape } from './drawing';
import type { FigureLayout } from './figure-layout';
import { createPlotAxes } from './plot-axes';
import { drawMarkers } from './plot-markers';

export const PLOT_ASPECT_RATIOS = { page: 4 / 3, slide: 16 / 9 };

const THIRD_SERIES_COLOR = '#A85800';
const MAX_STROKE_WIDTH = 5;
const SWATCH_WIDTH = 24;
const COORDINATE_PAIR_PATTERN = /(-?[\d.]+),(-?[\d.]+)/g;

interface LineChart {
  series: { isCurved: boolean; points: Point[] }[];
  markers: Point[];
}

/** Series differ in pattern as well as in color. */
function getSeriesStroke(seriesIndex: number, { colors }: FigureLayout): Omit<Shape, 'd'> {
  if (seriesIndex === 1) return { stroke: FIXED_COLORS.outline, strokeWidth: 3.5, strokeDasharray: '8 5' };
  const roundStroke = { strokeWidth: MAX_STROKE_WIDTH, strokeLinecap: 'round' } as const;
  if (seriesIndex === 0) return { ...roundStroke, stroke: colors.themeColor };
  return { ...roundStroke, stroke: THIRD_SERIES_COLOR, strokeDasharray: '0.1 8.5' };
}

export function getSeriesTextColor(seriesIndex: number, { colors }: FigureLayout): string {
  return [colors.themeTextOnLight, FIXED_COLORS.outline][seriesIndex] ?? THIRD_SERIES_COLOR;
}

/** A sample of a series' line, for the legend. */
export function drawSeriesSwatch(seriesIndex: number, layout: FigureLayout): Drawing {
  const inset = MAX_STROKE_WIDTH / 2;
  const d = createPolylinePath({ x: inset, y: inset }, { x: SWATCH_WIDTH - inset, y: inset });
  const shapes = [{ d, ...getSeriesStroke(seriesIndex, layout) }];
  return { width: SWATCH_WIDTH, height: MAX_STROKE_WIDTH, shapes, labels: [] };
}

function createSeriesPath(positions: Point[], isCurved: boolean, { width, height }: Size): string {
  const createPath = line().curve(isCurved ? curveCatmullRom : curveLinear);
  const path = createPath(positions.map(({ x, y }) => [x, y])) ?? '';
  // A spline overshoots at a sharp turn. It stays inside its control points, so those are kept in the box.
  const inset = MAX_STROKE_WIDTH / 2;
  return path.replace(COORDINATE_PAIR_PATTERN, (_pair, x: string, y: string) =>
    formatPoint({
      x: clampValue(Number(x), inset, width - inset),
      y: clampValue(Number(y), inset, height - inset),
    }),
  );
}

export function drawPlot({ series, markers }: LineChart, layout: FigureLayout, aspectRatio: number): Drawing {
  const size = { width: layout.contentWidth, height: Math.round(layout.contentWidth / aspectRatio) };
  const axes = createPlotAxes([...series.flatMap(({ points }) => points), ...markers], size, layout);
  const seriesShapes = series.map(({ points, isCurved }, seriesIndex) => ({
    d: createSeriesPath(points.map(axes.getPosition), isCurved, size),
    ...getSeriesStroke(seriesIndex, layout),
  }));
  const pins = drawMarkers(markers.map(axes.getPosition), axes.getPosition({ x: 0, y: 0 }), size.height);
  return {
    ...size,
    shapes: [...axes.shapes, ...seriesShapes, ...pins.shapes],
    labels: [...axes.labels, ...pins.labels],
  };
}
