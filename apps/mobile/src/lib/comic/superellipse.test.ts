import { findExponent, getBottomAngleAtX, getPointAtAngle } from './superellipse';

const BODY_SIZE = { width: 200, height: 100 };

it.each([
  [{ width: 96, height: 20 }, 2.4],
  [{ width: 156, height: 80 }, 3.2],
  [{ width: 196, height: 99 }, 8],
])('finds the smallest exponent in range that encloses %j', (textSize, expected) => {
  expect(findExponent(textSize, BODY_SIZE)).toBe(expected);
});

it('finds the angle of the point at a given x', () => {
  const shape = { ...BODY_SIZE, exponent: 3 };

  const point = getPointAtAngle(shape, getBottomAngleAtX(shape, -40));

  expect(point.x).toBeCloseTo(-40);
});
