import { countCharacters, getTextDirection, hasNonLatinLetters, truncateText } from './text';

it('counts a surrogate pair as one character', () => {
  expect(countCharacters('a🌱')).toBe(2);
});

it.each([
  ['Célula, Việt Nam & CO₂', false],
  ['光合成', true],
  ['DNA и РНК', true],
])('reports non-Latin letters in "%s" as %s', (text, expected) => {
  expect(hasNonLatinLetters(text)).toBe(expected);
});

it.each([
  ['1. التمثيل الضوئي', 'rtl'],
  ['שלום', 'rtl'],
  ['The word ضوء', 'ltr'],
  ['', 'ltr'],
])('takes the direction of "%s" from its first letter', (text, expected) => {
  expect(getTextDirection(text)).toBe(expected);
});

it('truncates without splitting a surrogate pair', () => {
  expect(truncateText('🌱🌱🌱🌱', 3)).toBe('🌱🌱…');
});
