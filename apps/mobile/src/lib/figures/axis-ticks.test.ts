import { getAxisTicks } from './axis-ticks';

describe('getAxisTicks', () => {
  it('encloses the values in round ticks', () => {
    expect(getAxisTicks([-2, 22], 8)).toEqual([-5, 0, 5, 10, 15, 20, 25]);
  });

  it('starts at zero when the values come near it', () => {
    expect(getAxisTicks([1, 5], 7)).toEqual([0, 1, 2, 3, 4, 5]);
  });

  it('does not extend a range of years to zero', () => {
    expect(getAxisTicks([1900, 2020], 8)).toEqual([1900, 1920, 1940, 1960, 1980, 2000, 2020]);
  });

  it('centers equal values', () => {
    expect(getAxisTicks([3, 3], 7)).toEqual([0, 1, 2, 3, 4, 5, 6]);
  });
});
