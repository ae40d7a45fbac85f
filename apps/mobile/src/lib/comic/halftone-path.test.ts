import { createHalftonePath } from './halftone-path';

it('grows the dots toward the right edge', () => {
  const singleRowPath = createHalftonePath({ width: 50, height: 1 }, 'right', 10);

  const radii = Array.from(singleRowPath.matchAll(/M[^a]+a([\d.]+)/g), ([, radius]) => Number(radius));

  expect(radii).toEqual([0.5, 1.4, 2.4, 3.3]);
});
