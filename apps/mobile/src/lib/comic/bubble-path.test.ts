import { getBubbleMetrics } from './bubble-metrics';
import { BUBBLE_OVERFLOW, createBubblePath } from './bubble-path';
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

it.each(['bottom', 'top', 'left'] as const)('stays within BUBBLE_OVERFLOW with a %s tail', (edge) => {
  const points = parsePoints(createPath('Why?', edge));

  const overflow = Math.max(...points.flatMap(({ x, y }) => [-x, -y, x - SIZE.width, y - SIZE.height]));

  expect(overflow).toBeLessThan(BUBBLE_OVERFLOW);
});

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
