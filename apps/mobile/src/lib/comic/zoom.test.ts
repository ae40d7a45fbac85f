import { clampTransform, IDENTITY_TRANSFORM, scaleTransform } from './zoom';

const VIEWPORT_SIZE = { width: 400, height: 800 };
const CENTER = { x: 200, y: 400 };

it('keeps the content under the focal point in position', () => {
  const transform = scaleTransform(IDENTITY_TRANSFORM, 2, { x: 300, y: 350 }, VIEWPORT_SIZE);

  expect(transform).toEqual({ scale: 2, x: -100, y: 50 });
});

it.each([
  { factor: 0.5, expectedScale: 1 },
  { factor: 10, expectedScale: 4 },
])('limits factor=$factor to scale=$expectedScale', ({ factor, expectedScale }) => {
  expect(scaleTransform(IDENTITY_TRANSFORM, factor, CENTER, VIEWPORT_SIZE).scale).toBe(expectedScale);
});

it('stops wide content at its edge and centers content that fits', () => {
  const transform = clampTransform(
    { scale: 1.5, x: 500, y: 500 },
    { width: 400, height: 400 },
    VIEWPORT_SIZE,
  );

  expect(transform).toEqual({ scale: 1.5, x: 100, y: 0 });
});
