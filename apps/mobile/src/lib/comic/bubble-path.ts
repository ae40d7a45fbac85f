import { formatPoint, type Point, type Size } from '@/lib/geometry';

import type { BubbleMetrics, BubbleVariant } from './bubble-metrics';
import { SIDE_TAIL_LENGTH, TAIL_LENGTH, type BubbleTail } from './bubble-tail';
import { findExponent, getBottomAngleAtX, getPointAtAngle, type Superellipse } from './superellipse';

export const BUBBLE_STROKE_WIDTH = 2.25;

const STROKE_OVERFLOW = Math.ceil(BUBBLE_STROKE_WIDTH);
const TAIL_BASE_WIDTHS: Record<BubbleVariant, number> = { bubble: 22, exclamation: 32 };
const SIDE_TAIL_BASE_WIDTH = 16;
const TAIL_CONTROL_ACROSS = 0.15;
const TAIL_CONTROL_ALONG = 0.65;
const SMOOTH_SEGMENT_COUNT = 120;
const ARC_LENGTH_SEGMENT_COUNT = 720;
const SPIKE_SPACING = 30;
const MIN_SPIKE_DEPTH = 10;
const MAX_SPIKE_DEPTH = 13;

interface Arc {
  shape: Superellipse;
  startAngle: number;
  endAngle: number;
}

function insetSize({ width, height }: Size, horizontal: number, vertical = horizontal): Size {
  return { width: width - 2 * horizontal, height: height - 2 * vertical };
}

function sampleAngles({ startAngle, endAngle }: Arc, segmentCount: number): number[] {
  const step = (endAngle - startAngle) / segmentCount;
  return Array.from({ length: segmentCount + 1 }, (_, index) => startAngle + index * step);
}

function getSmoothOutline(arc: Arc): Point[] {
  return sampleAngles(arc, SMOOTH_SEGMENT_COUNT).map((angle) => getPointAtAngle(arc.shape, angle));
}

/** Returns evenly spaced vertices that alternate between notch and spike, with a notch at both ends. */
function getSpikedOutline(arc: Arc): Point[] {
  const { shape } = arc;
  let arcLength = 0;
  let previousPoint = getPointAtAngle(shape, arc.startAngle);
  const samples = sampleAngles(arc, ARC_LENGTH_SEGMENT_COUNT).map((angle) => {
    const point = getPointAtAngle(shape, angle);
    arcLength += Math.hypot(point.x - previousPoint.x, point.y - previousPoint.y);
    previousPoint = point;
    return { angle, distance: arcLength };
  });

  const segmentCount = 2 * Math.round(arcLength / SPIKE_SPACING);
  return Array.from({ length: segmentCount + 1 }, (_, index) => {
    const distance = (arcLength * index) / segmentCount;
    const angle = samples.find((sample) => sample.distance >= distance)?.angle ?? arc.endAngle;
    if (index % 2 === 1) return getPointAtAngle(shape, angle);
    const depth = index % 4 === 0 ? MIN_SPIKE_DEPTH : MAX_SPIKE_DEPTH;
    return getPointAtAngle({ ...shape, ...insetSize(shape, depth) }, angle);
  });
}

function getTailControlPoint(base: Point, tip: Point): Point {
  return {
    x: base.x + (tip.x - base.x) * TAIL_CONTROL_ACROSS,
    y: base.y + (tip.y - base.y) * TAIL_CONTROL_ALONG,
  };
}

/** Maps a point of a centered bubble with a bottom tail into the box of a bubble with its tail on `edge`. */
function transformPoint({ x, y }: Point, edge: BubbleTail['edge'], { width, height }: Size): Point {
  if (edge === 'left') return { x: width / 2 - y, y: height / 2 + x };
  if (edge === 'right') return { x: width / 2 + y, y: height / 2 + x };
  return { x: width / 2 + x, y: height / 2 + (edge === 'top' ? -y : y) };
}

/** Returns one closed SVG path for body and tail. `size` is the padded box, whose top left is the origin. */
export function createBubblePath(size: Size, metrics: BubbleMetrics, tail?: BubbleTail): string {
  const isExclamation = metrics.variant === 'exclamation';
  const textSize = insetSize(size, metrics.paddingHorizontal, metrics.paddingVertical);
  const exponent = findExponent(textSize, isExclamation ? insetSize(size, MAX_SPIKE_DEPTH) : size);
  const formatPoints = (points: Point[]) =>
    points.map((point) => formatPoint(transformPoint(point, tail?.edge ?? 'bottom', size))).join(' ');

  if (!tail) {
    const fullArc = { shape: { ...size, exponent }, startAngle: 0, endAngle: 2 * Math.PI };
    return `M${formatPoints(isExclamation ? getSpikedOutline(fullArc) : getSmoothOutline(fullArc))}Z`;
  }

  const isSideTail = tail.edge === 'left' || tail.edge === 'right';
  const shape = isSideTail ? { width: size.height, height: size.width, exponent } : { ...size, exponent };
  const baseX = tail.basePosition - shape.width / 2;
  const halfBaseWidth = (isSideTail ? SIDE_TAIL_BASE_WIDTH : TAIL_BASE_WIDTHS[metrics.variant]) / 2;
  const arc = {
    shape,
    startAngle: getBottomAngleAtX(shape, baseX - halfBaseWidth),
    endAngle: getBottomAngleAtX(shape, baseX + halfBaseWidth) + 2 * Math.PI,
  };
  const tip = {
    x: baseX + tail.tipOffset,
    y: shape.height / 2 + (isSideTail ? SIDE_TAIL_LENGTH : TAIL_LENGTH),
  };

  if (isExclamation) return `M${formatPoints([tip])}L${formatPoints(getSpikedOutline(arc))}Z`;

  const start = getPointAtAngle(shape, arc.startAngle);
  const end = getPointAtAngle(shape, arc.endAngle);
  return [
    `M${formatPoints([tip])}`,
    `Q${formatPoints([getTailControlPoint(start, tip), start])}`,
    `L${formatPoints(getSmoothOutline(arc))}`,
    `Q${formatPoints([getTailControlPoint(end, tip), tip])}Z`,
  ].join('');
}

/** Returns the rectangle that contains the stroked path, in the coordinates of `createBubblePath`. */
export function getBubbleBounds(size: Size, tail?: BubbleTail): Point & Size {
  const getOverflow = (edge: BubbleTail['edge'], tailLength: number) =>
    STROKE_OVERFLOW + (tail?.edge === edge ? tailLength : 0);
  const leftOverflow = getOverflow('left', SIDE_TAIL_LENGTH);
  const topOverflow = getOverflow('top', TAIL_LENGTH);
  return {
    x: -leftOverflow,
    y: -topOverflow,
    width: leftOverflow + size.width + getOverflow('right', SIDE_TAIL_LENGTH),
    height: topOverflow + size.height + getOverflow('bottom', TAIL_LENGTH),
  };
}
