import { findFormulaRanges } from './formula-ranges';

function listFormulas(text: string, maxWidthEm = Infinity) {
  return findFormulaRanges(text, maxWidthEm).map(({ start, end }) => text.slice(start, end));
}

it.each([
  ['Does x² − 6x + 9 = 0 have roots?', ['x² − 6x + 9 = 0']],
  ['x = −1 and x = 5', ['x = −1', 'x = 5']],
  ['Through (−1, 0), (0, 5) and more', ['(−1, 0),', '(0, 5)']],
  ['So 2x - y = 1.', ['2x - y = 1.']],
  ['Plants do 6CO₂ + 6H₂O → C₆H₁₂O₆ + 6O₂ daily', ['6CO₂ + 6H₂O → C₆H₁₂O₆ + 6O₂']],
  ['解はx = 5です。', ['x = 5']],
])('finds the formulas in "%s"', (text, expected) => {
  expect(listFormulas(text)).toEqual(expected);
});

it.each(['10 kg', '5 µg!', '9.8 m/s²', '−273.15 °C', '44 kHz', '3 × 10⁸ m/s', '12 км'])(
  'finds the quantity "%s"',
  (quantity) => {
    expect(listFormulas(`About ${quantity} there`)).toEqual([quantity]);
  },
);

it('finds nothing in prose', () => {
  expect(listFormulas('In 476 the well-known general deposed 2 emperors.')).toEqual([]);
});

it.each([
  [13, ['(−5 ± √(25 + 24)) / 4']],
  [8, ['√(25 + 24))']],
  [4, []],
])('keeps the largest parts of a formula that fit %d em', (maxWidthEm, expected) => {
  expect(listFormulas('So x = (−5 ± √(25 + 24)) / 4', maxWidthEm)).toEqual(expected);
});
