import { FIXED_COLORS } from '@/constants/colors';
import { FONT_FAMILIES } from '@/constants/typography';
import { createCirclePath, type Point } from '@/lib/geometry';

import { createOutlinedShape, createPolylinePath, type Drawing } from './drawing';
import { PART_STROKE_WIDTH } from './figure-layout';

const BADGE_SIZE = 24;
const BADGE_DISTANCE = 25;
const BADGE_FONT_SIZE = 14;
const DOT_RADIUS = 5;
const { outline, captionFill, bubbleFill } = FIXED_COLORS;

type DrawingContent = Pick<Drawing, 'shapes' | 'labels'>;

/** Returns "A" for 0. */
export function getIndexLetter(index: number): string {
  return String.fromCharCode('A'.charCodeAt(0) + index);
}

function drawBadge(center: Point, markerIndex: number): DrawingContent {
  const radius = (BADGE_SIZE - PART_STROKE_WIDTH) / 2;
  return {
    shapes: [createOutlinedShape(createCirclePath(center, radius), captionFill)],
    labels: [
      {
        ...center,
        text: getIndexLetter(markerIndex),
        anchor: 'middle',
        fontFamily: FONT_FAMILIES.headingExtraBold,
        fontSize: BADGE_FONT_SIZE,
        color: outline,
      },
    ],
  };
}

/** The circled letter of a marker or a choice. */
export function drawLetterBadge(index: number): Drawing {
  const center = { x: BADGE_SIZE / 2, y: BADGE_SIZE / 2 };
  return { width: BADGE_SIZE, height: BADGE_SIZE, ...drawBadge(center, index) };
}

/** Prefers the position above `point`, then below it, then farther away. */
function findBadgeCenter(point: Point, otherCenters: Point[], plotHeight: number): Point {
  const candidates = [-1, 1, -2, 2, -3, 3]
    .map((factor) => ({ x: point.x, y: point.y + factor * BADGE_DISTANCE }))
    .filter(({ y }) => y >= BADGE_SIZE / 2 && y <= plotHeight - BADGE_SIZE / 2);
  const freeCandidate = candidates.find(({ x, y }) =>
    otherCenters.every((other) => Math.hypot(other.x - x, other.y - y) >= BADGE_SIZE),
  );
  return freeCandidate ?? candidates[0] ?? point;
}

/** A dot at each of `positions`, with its letter and dashed lines to the axes that cross at `origin`. */
export function drawMarkers(positions: Point[], origin: Point, plotHeight: number): DrawingContent {
  const badgeCenters: Point[] = [];
  const pinShapes = positions.flatMap((position) => {
    const badgeCenter = findBadgeCenter(position, badgeCenters, plotHeight);
    badgeCenters.push(badgeCenter);
    const guidePath = createPolylinePath({ ...position, x: origin.x }, position, {
      ...position,
      y: origin.y,
    });
    return [
      { d: guidePath, stroke: outline, strokeWidth: 1.25, strokeDasharray: '3 3', opacity: 0.6 },
      { d: createPolylinePath(position, badgeCenter), stroke: outline, strokeWidth: PART_STROKE_WIDTH },
      { d: createCirclePath(position, DOT_RADIUS), fill: bubbleFill, stroke: outline, strokeWidth: 2.5 },
    ];
  });
  const badges = badgeCenters.map(drawBadge);
  return {
    shapes: [...pinShapes, ...badges.flatMap((badge) => badge.shapes)],
    labels: badges.flatMap((badge) => badge.labels),
  };
}
