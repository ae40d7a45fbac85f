import { applyScrollEvent, createScrollState, isReadingForward } from './scroll-state';

function scrollThrough(offsets: number[], initialState = createScrollState(false)) {
  return offsets
    .map((y) => ({
      contentOffset: { x: 0, y },
      contentSize: { width: 390, height: 5800 },
      layoutMeasurement: { width: 390, height: 800 },
    }))
    .reduce(applyScrollEvent, initialState);
}

it.each([
  ['scrolling down', [300, 600], true],
  ['scrolling down within the header', [40], false],
  ['scrolling up', [600, 500], false],
  ['a small movement up', [600, 595], true],
  ['several small movements up', [600, 594, 588, 582], false],
  ['reaching the end', [600, 4900], false],
])('after %s through %j, isReadingForward is %s', (_description, offsets, expected) => {
  expect(isReadingForward(scrollThrough(offsets))).toBe(expected);
});

it('does not take the offset of a restored position for a scroll down', () => {
  expect(scrollThrough([2000], createScrollState(true)).isScrollingDown).toBe(false);
});

it('does not take the bounce at the end for a scroll up', () => {
  expect(scrollThrough([5100, 5000]).isScrollingDown).toBe(true);
});

it('does not take a position restored near the bottom for the end', () => {
  expect(scrollThrough([4800], createScrollState(true)).isAtEnd).toBe(false);
});

it.each([
  [[4700, 4800], false],
  [[4700, 4980], true],
])('opened at the last row and scrolled through %j, isAtEnd is %s', (offsets, expected) => {
  expect(scrollThrough(offsets, createScrollState(true, true)).isAtEnd).toBe(expected);
});

it('does not take the offset that compensates for a resized row for a scroll down', () => {
  const stateBeforeResize = { ...createScrollState(true), anchorOffset: 2000, contentHeight: 5700 };

  expect(scrollThrough([2100], stateBeforeResize).isScrollingDown).toBe(false);
});
