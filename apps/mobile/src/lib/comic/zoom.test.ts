import { clampTransform, IDENTITY_TRANSFORM, scaleTransform } from './zoom';

const VIEWPORT_SIZE = { width: 400, height: 800 };
const CONTENT_SIZE = { width: 400, height: 400 };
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

it('stops content that is wider than the viewport at its edge', () => {
  expect(clampTransform({ scale: 1.5, x: 500, y: 0 }, CONTENT_SIZE, VIEWPORT_SIZE).x).toBe(100);
});

it('centers content that is shorter than the viewport', () => {
  expect(clampTransform({ scale: 1.5, x: 0, y: 500 }, CONTENT_SIZE, VIEWPORT_SIZE).y).toBe(0);
});
