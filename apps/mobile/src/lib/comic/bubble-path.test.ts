import { getBubbleMetrics } from './bubble-metrics';
import { createBubblePath, getBubbleBounds } from './bubble-path';
import type { BubbleTail } from './bubble-tail';

const SIZE = { width: 200, height: 100 };

function createPath(text: string, edge: BubbleTail['edge']) {
  return createBubblePath(SIZE, getBubbleMetrics(text, 390, 1), { edge, basePosition: 60, tipOffset: 10 });
}

function parsePoints(path: string) {
  return Array.from(path.matchAll(/(-?[\d.]+) (-?[\d.]+)/g), ([, x, y]) => ({ x: Number(x), y: Number(y) }));
}

it.each([
  ['bottom', { x: 70, y: 120 }],
  ['top', { x: 70, y: -20 }],
  ['left', { x: -14, y: 70 }],
  ['right', { x: 214, y: 70 }],
] as const)('puts the tip outside the %s edge', (edge, expectedTip) => {
  expect(parsePoints(createPath('Why?', edge))).toContainEqual(expectedTip);
});

it.each(['Why?', 'Wow!'])('draws the body and tail of "%s" as one closed path', (text) => {
  expect(createPath(text, 'bottom')).toMatch(/^M[-\d. LQ]+Z$/);
});

it.each([
  ['bottom', { x: -3, y: -3, width: 206, height: 126 }],
  ['top', { x: -3, y: -23, width: 206, height: 126 }],
  ['left', { x: -17, y: -3, width: 220, height: 106 }],
  ['right', { x: -3, y: -3, width: 220, height: 106 }],
] as const)(
  'extends the bounds by the tail on the %s edge, and by the stroke elsewhere',
  (edge, expectedBounds) => {
    expect(getBubbleBounds(SIZE, { edge, basePosition: 60, tipOffset: 10 })).toEqual(expectedBounds);
  },
);

it('draws 16 spikes, 17 notches and the tip on an outline about 480 long', () => {
  expect(parsePoints(createPath('Wow!', 'bottom'))).toHaveLength(16 + 17 + 1);
});

it.each(['Why?', 'Wow!'])('keeps "%s" inside its box without a tail', (text) => {
  const points = parsePoints(createBubblePath(SIZE, getBubbleMetrics(text, 390, 1)));

  expect(Math.max(...points.flatMap(({ x, y }) => [-x, -y, x - SIZE.width, y - SIZE.height]))).toBeCloseTo(
    0,
    0,
  );
});
