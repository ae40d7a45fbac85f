import { createNumberFormatter } from './number-labels';

describe('createNumberFormatter', () => {
  it.each([
    [-273.15, '−273.15'],
    [0.1 + 0.2, '0.3'],
    [299_792_458, '299,792,458'],
    [6.022e23, '6.022×10²³'],
    [-1.6e-19, '−1.6×10⁻¹⁹'],
    [-0, '0'],
  ])('formats %p as %s', (value, expected) => {
    expect(createNumberFormatter([value], 'en')(value)).toBe(expected);
  });

  it('uses the separators of the language', () => {
    expect(createNumberFormatter([1500.5], 'de')(1500.5)).toBe('1.500,5');
  });

  it('uses one notation for all values once one is huge', () => {
    const values = [0, 5e9, 1e10];

    expect(values.map(createNumberFormatter(values, 'en'))).toEqual(['0', '5×10⁹', '1×10¹⁰']);
  });
});
