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

it('makes text of four times the length twice as wide', () => {
  const getWidth = (wordCount: number) => getBubbleMetrics('abc '.repeat(wordCount), 520, 1).maxTextWidth;

  expect(getWidth(32)).toBeCloseTo(2 * getWidth(8));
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
