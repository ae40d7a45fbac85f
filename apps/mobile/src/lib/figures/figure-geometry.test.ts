import { THEMES } from '@/constants/themes';
import type { Point } from '@/lib/geometry';

import { drawBars } from './bar-chart';
import { getComparisonArrangement } from './comparison';
import { getEquationIndent, getEquationScale } from './equations';
import { createFigureLayout } from './figure-layout';
import { drawPlot } from './line-chart';
import { drawMarkers } from './plot-markers';
import { getTimelineLayout } from './timeline';

function createLayout(options = {}) {
  return createFigureLayout(THEMES[0], { width: 352, fontScale: 1, languageTag: 'en', ...options });
}

describe('drawBars', () => {
  /** Negative for a bar that runs to the left. */
  function getBarLengths(values: number[], layout = createLayout()) {
    return drawBars(
      values.map((value) => ({ value })),
      layout,
    ).map(({ drawing }) => {
      const [startX, , endX] = drawing.shapes[0]!.d.match(/[\d.]+/g)!.map(Number);
      return endX! - startX!;
    });
  }

  it('makes lengths proportional to values', () => {
    const [longLength, shortLength] = getBarLengths([100, 80]);

    expect(shortLength! / longLength!).toBeCloseTo(0.8);
  });

  it('keeps a tiny value visible', () => {
    expect(getBarLengths([1e6, 1])[1]).toBeCloseTo(5);
  });

  it('runs a negative bar backward', () => {
    expect(getBarLengths([10, -10]).map(Math.sign)).toEqual([1, -1]);
  });

  it('mirrors a right-to-left chart', () => {
    expect(getBarLengths([10, -10], createLayout({ languageTag: 'ar' })).map(Math.sign)).toEqual([-1, 1]);
  });
});

describe('drawPlot', () => {
  const points = [
    { x: 1900, y: 0 },
    { x: 2000, y: 6000 },
  ];
  const { labels } = drawPlot({ series: [{ isCurved: false, points }], markers: [] }, createLayout(), 4 / 3);
  const labelTexts = labels.map((label) => label.text);

  it('labels a year without a separator', () => {
    expect(labelTexts).toContain('1900');
  });

  it('labels an amount with a separator', () => {
    expect(labelTexts).toContain('6,000');
  });
});

describe('drawMarkers', () => {
  const getLetterYs = (positions: Point[]) =>
    drawMarkers(positions, { x: 0, y: 200 }, 240).labels.map((label) => label.y);

  it('puts a letter 25 above its point', () => {
    expect(getLetterYs([{ x: 50, y: 100 }])).toEqual([75]);
  });

  it('puts a letter below a point at the top edge', () => {
    expect(getLetterYs([{ x: 50, y: 15 }])).toEqual([40]);
  });

  it('separates the letters of markers at one point', () => {
    expect(getLetterYs(Array(2).fill({ x: 50, y: 100 }))).toEqual([75, 125]);
  });
});

describe('equations', () => {
  const createLine = (width: number) => ({ typeset: { width, height: 30, pathData: '' } });

  it('are indented only if every line then fits', () => {
    expect(getEquationIndent([createLine(100), createLine(292)], createLayout())).toBe(36);
    expect(getEquationIndent([createLine(100), createLine(293)], createLayout())).toBe(0);
  });

  it.each([
    [100, 22],
    [360.8, 20],
    [1000, 17],
  ])('of width %p have size %p', (width, expectedSize) => {
    expect(22 * getEquationScale(createLine(width).typeset, createLayout())).toBeCloseTo(expectedSize);
  });
});

describe('getTimelineLayout', () => {
  it.each([
    ['235–284', 1, false],
    ['235–284 CE', 1, true],
    ['476', 1.5, true],
  ])('with date %s at font scale %p has isStacked=%p', (date, fontScale, expected) => {
    expect(getTimelineLayout([{ date }], createLayout({ fontScale })).isStacked).toBe(expected);
  });
});

describe('getComparisonArrangement', () => {
  it.each([
    ['Packed electrons', 1, 'table'],
    ['光があるときだけ二酸化炭素と水を使う', 1, 'table'],
    ['光があるときだけ二酸化炭素と水を使う', 2, 'list'],
    ['Peptidoglycan', 1, 'list'],
    ['Peptidoglycan', 2, 'stack'],
  ])('arranges "%s" at font scale %p as a %s', (cell, fontScale, expected) => {
    const comparison = { columns: ['A', 'B', 'C'], rows: [{ cells: [cell, '', ''] }] };

    expect(getComparisonArrangement(comparison, createLayout({ fontScale }))).toBe(expected);
  });
});
