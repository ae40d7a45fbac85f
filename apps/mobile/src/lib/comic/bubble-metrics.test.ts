import { getBubbleMetrics } from './bubble-metrics';
import { estimateWidthEm } from './text-wrap';

it.each([
  ['We’re rich!', 'exclamation'],
  ['すごい！', 'exclamation'],
  ['Are we rich?', 'bubble'],
  [`${'a'.repeat(32)}!`, 'bubble'],
])('gives "%s" the %s variant', (text, expected) => {
  expect(getBubbleMetrics(text, 390, 1).variant).toBe(expected);
});

it('widens the text with the square root of its length', () => {
  expect(getBubbleMetrics('abc '.repeat(16), 390, 1).maxTextWidth).toBeCloseTo(16 * 1.55 * 8);
});

it('limits the text width on a narrow page', () => {
  expect(getBubbleMetrics('abc '.repeat(35), 320, 1).maxTextWidth).toBe(320 - 114);
});

it.each(['Photosynthesis?', 'x = (−5 ± √49) / 4'])('widens the text to hold "%s" on one line', (text) => {
  expect(getBubbleMetrics(text, 390, 1).maxTextWidth).toBeGreaterThan(16 * estimateWidthEm(text, 'comic'));
});

it('scales the vertical padding of long text by fontScale', () => {
  expect(getBubbleMetrics('abc '.repeat(35), 390, 2).paddingVertical).toBe(44);
});
