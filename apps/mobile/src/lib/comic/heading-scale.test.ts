import { getMaxHeadingScale } from './heading-scale';

it('allows 200% when every word fits', () => {
  expect(getMaxHeadingScale('What a leaf needs', 20, 240)).toBe(2);
});

it('stops at the scale where the longest word fills the width', () => {
  expect(getMaxHeadingScale('Why photosynthesis?', 20, 240)).toBeCloseTo(1.43);
});

it('never returns less than 1', () => {
  expect(getMaxHeadingScale('Why photosynthesis?', 20, 100)).toBe(1);
});
