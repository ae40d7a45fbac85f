import { fitTitle } from './cover-title';

const BOUNDS = { width: 176, height: 72, maxFontSize: 37, lineHeightRatio: 1 };

it('keeps a short title at maxFontSize', () => {
  expect(fitTitle('DNA', BOUNDS)).toEqual({ fontSize: 37, lines: ['DNA'] });
});

it('wraps between words', () => {
  expect(fitTitle('Supply and Demand', BOUNDS).lines).toEqual(['Supply and', 'Demand']);
});

it('shrinks a long word instead of breaking it', () => {
  expect(fitTitle('Electroencephalography', BOUNDS).lines).toEqual(['Electroencephalography']);
});

it('wraps Japanese within the width', () => {
  const { fontSize, lines } = fitTitle('光合成のひみつ'.repeat(4), BOUNDS);

  expect(Math.max(...lines.map((line) => line.length)) * fontSize).toBeLessThanOrEqual(BOUNDS.width);
});

describe.each(['word '.repeat(16), '光'.repeat(80), 'W'.repeat(80)])('the 80-character title %s', (title) => {
  const { fontSize, lines } = fitTitle(title, BOUNDS);

  it('fits the height', () => {
    expect(lines.length * fontSize).toBeLessThanOrEqual(BOUNDS.height);
  });

  it('keeps every character', () => {
    expect(lines.join('').replaceAll(' ', '')).toBe(title.replaceAll(' ', ''));
  });
});
