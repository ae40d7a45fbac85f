import * as fc from 'fast-check';

import { THEMES } from '@/constants/themes';
import { FONT_FAMILIES } from '@/constants/typography';
import { estimateWidthEm } from '@/lib/comic/text-wrap';

import { getAxisTicks } from './axis-ticks';
import { drawBars } from './bar-chart';
import type { Drawing, Label } from './drawing';
import { drawEquation, getEquationIndent, getEquationScale, getSymbolBoxWidth } from './equations';
import { createFigureLayout } from './figure-layout';
import { drawPlot, PLOT_ASPECT_RATIOS } from './line-chart';
import { getTimelineLayout } from './timeline';

fc.configureGlobal({ seed: 20270109, numRuns: 400 });

const TOLERANCE = 0.01;
const ANCHOR_RATIOS = { start: 0, middle: 0.5, end: 1 };

const anyNumber = fc.double({ noNaN: true, noDefaultInfinity: true });
const longText = fc.string({ unit: 'grapheme', minLength: 1, maxLength: 50, size: 'max' });
const layouts = fc
  .record({
    width: fc.integer({ min: 250, max: 520 }),
    fontScale: fc.constantFrom(0.8, 1, 1.3, 2),
    languageTag: fc.constantFrom('en', 'de-DE', 'ar-EG', 'ja', 'zh-Hant-TW', 'en-US-US', ''),
  })
  .map((options) => createFigureLayout(THEMES[0], options));

/** Everyday values, values of any magnitude, equal values, or values that differ in their last digits. */
function createValueLists(length: number) {
  const createList = (values: fc.Arbitrary<number>) =>
    fc.array(values, { minLength: length, maxLength: length });
  return fc.oneof(
    createList(fc.integer({ min: -50, max: 500 })),
    createList(anyNumber),
    anyNumber.chain((value) => createList(fc.constant(value))),
    fc
      .tuple(anyNumber, fc.integer({ min: 1, max: 16 }))
      .chain(([value, digitCount]) =>
        createList(fc.nat(9).map((digit) => value * (1 - digit / 10 ** digitCount))),
      ),
  );
}

const lineCharts = fc
  .record({
    xs: createValueLists(39),
    ys: createValueLists(39),
    pointCounts: fc.array(fc.integer({ min: 2, max: 12 }), { minLength: 1, maxLength: 3 }),
    markerCount: fc.nat(3),
    isCurved: fc.boolean(),
  })
  .map(({ xs, ys, pointCounts, markerCount, isCurved }) => {
    const points = xs.map((x, index) => ({ x, y: ys[index]! }));
    const series = pointCounts.map((pointCount) => ({ isCurved, points: points.splice(0, pointCount) }));
    return { series, markers: points.slice(0, markerCount) };
  });

const plots = fc
  .tuple(lineCharts, layouts, fc.constantFrom(...Object.values(PLOT_ASPECT_RATIOS)))
  .map((parameters) => ({ parameters, drawing: drawPlot(...parameters) }));

function getLabelBounds({ text, x, y, anchor, fontFamily, fontSize }: Label) {
  const width =
    fontSize * estimateWidthEm(text, fontFamily === FONT_FAMILIES.comicSemiBold ? 'comic' : 'heading');
  const left = x - ANCHOR_RATIOS[anchor] * width;
  return { left, right: left + width, top: y - fontSize / 2, bottom: y + fontSize / 2 };
}

/** Checks the corners of labels and the absolute coordinates of paths, control points included. */
function expectInsideBox({ width, height, shapes, labels }: Drawing) {
  expect(
    [...shapes.map(({ d, transform }) => d + transform), ...labels.map(({ text }) => text)].join(),
  ).not.toMatch(/NaN|Infinity|∞/);

  const pathPoints = shapes
    .filter((shape) => !shape.transform)
    .flatMap(({ d }) => d.match(/[MLC][^a-z]+/g) ?? [])
    .flatMap((commands) => [...commands.matchAll(/(-?[\d.]+) (-?[\d.]+)/g)])
    .map(([, x, y]) => ({ x: Number(x), y: Number(y) }));
  const labelCorners = labels.map(getLabelBounds).flatMap(({ left, right, top, bottom }) => [
    { x: left, y: top },
    { x: right, y: bottom },
  ]);
  const isInside = (value: number, max: number) => value >= -TOLERANCE && value <= max + TOLERANCE;
  expect(pathPoints).not.toHaveLength(0);
  expect(
    [...pathPoints, ...labelCorners].filter(({ x, y }) => !isInside(x, width) || !isInside(y, height)),
  ).toEqual([]);
}

describe('any line chart', () => {
  it('stays inside its box without NaN', async () => {
    await fc.assert(fc.property(plots, ({ drawing }) => expectInsideBox(drawing)));
  });

  it('labels each axis with at least two different values', async () => {
    await fc.assert(
      fc.property(plots, ({ drawing }) => {
        const tickLabels = drawing.labels.filter((label) => label.fontFamily === FONT_FAMILIES.comicSemiBold);
        for (const anchor of ['middle', 'end']) {
          const texts = tickLabels.filter((label) => label.anchor === anchor).map((label) => label.text);
          expect(texts.length).toBeGreaterThanOrEqual(2);
          expect(new Set(texts).size).toBe(texts.length);
        }
      }),
    );
  });

  it('has no overlapping x labels', async () => {
    await fc.assert(
      fc.property(plots, ({ drawing }) => {
        const bounds = drawing.labels
          .filter((label) => label.fontFamily === FONT_FAMILIES.comicSemiBold && label.anchor === 'middle')
          .map(getLabelBounds);
        expect(bounds.slice(1).filter(({ left }, index) => left < bounds[index]!.right)).toEqual([]);
      }),
    );
  });

  it('has ticks that enclose its values', async () => {
    await fc.assert(
      fc.property(createValueLists(5), (values) => {
        const magnitude = Math.max(...values.map(Math.abs));
        fc.pre(magnitude > 1e-300 && magnitude < 1e300);
        const ticks = getAxisTicks(values, 7);
        const roundingError = magnitude * 1e-9;
        return values.every(
          (value) => value >= ticks[0]! - roundingError && value <= ticks.at(-1)! + roundingError,
        );
      }),
    );
  });

  it('has at most the requested number of intervals', async () => {
    await fc.assert(fc.property(createValueLists(5), (values) => getAxisTicks(values, 7).length <= 8));
  });
});

describe('any bar chart', () => {
  it('stays inside its box without NaN', async () => {
    const valueLists = fc.integer({ min: 2, max: 7 }).chain(createValueLists);
    await fc.assert(
      fc.property(valueLists, layouts, (values, layout) => {
        const bars = values.map((value) => ({ value }));
        for (const { drawing } of drawBars(bars, layout)) expectInsideBox(drawing);
      }),
    );
  });
});

describe('any equations figure', () => {
  const typesets = fc.integer({ min: 1, max: 3000 }).map((width) => ({ width, height: 30, pathData: '' }));

  it('is wider than its box only at the smallest size', async () => {
    await fc.assert(
      fc.property(typesets, layouts, (typeset, layout) => {
        const scale = getEquationScale(typeset, layout);
        const fits = drawEquation(typeset, scale).width <= layout.contentWidth + TOLERANCE;
        return fits || scale === (17 / 22) * layout.fontScale;
      }),
    );
  });

  it('is indented only if it then fits its box', async () => {
    await fc.assert(
      fc.property(typesets, layouts, (typeset, layout) => {
        const indent = getEquationIndent([{ typeset }, { typeset: null }], layout);
        const { width } = drawEquation(typeset, getEquationScale(typeset, layout));
        return indent === 0 || indent + width <= layout.contentWidth + TOLERANCE;
      }),
    );
  });

  it('leaves half the width to the meanings of its symbols', async () => {
    await fc.assert(
      fc.property(
        longText,
        layouts,
        (symbol, layout) => getSymbolBoxWidth([{ symbol }], layout) <= layout.contentWidth / 2,
      ),
    );
  });
});

describe('any timeline', () => {
  it('leaves at least 40% of the width to its labels', async () => {
    await fc.assert(
      fc.property(
        longText,
        layouts,
        (date, layout) => getTimelineLayout([{ date }], layout).labelOffset <= 0.6 * layout.contentWidth,
      ),
    );
  });
});
