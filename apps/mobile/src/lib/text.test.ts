import {
  countCharacters,
  getLanguageDirection,
  getTextDirection,
  hasNonLatinLetters,
  preventLineBreaks,
  truncateText,
} from './text';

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
  ['DNA يحمل الصفات', 'rtl'],
  ['', 'ltr'],
])('takes the direction of "%s" from most of its letters', (text, expected) => {
  expect(getTextDirection(text)).toBe(expected);
});

it.each([
  ['DNA polymerase إنزيم', 'ar', 'rtl'],
  ['مرحبا بكم is hi', 'en', 'ltr'],
  ['Try again.', 'ar', 'ltr'],
  ['5 - 3 = 2', 'ar', 'ltr'],
  ['שלום', 'en', 'rtl'],
])('lays out "%s" in a lesson in %s as %s', (text, languageTag, expected) => {
  expect(getTextDirection(text, languageTag)).toBe(expected);
});

it.each([
  ['ar-EG', 'rtl'],
  ['pa-Arab', 'rtl'],
  ['ur-Latn', 'ltr'],
  ['arn', 'ltr'],
])('gives languageTag=%s the direction %s', (languageTag, expected) => {
  expect(getLanguageDirection(languageTag)).toBe(expected);
});

it('truncates without splitting a surrogate pair', () => {
  expect(truncateText('🌱🌱🌱🌱', 3)).toBe('🌱🌱…');
});

it.each([
  ['9 m/s', '9\u00A0m/\u2060s'],
  ['x - y', 'x\u00A0-\u2060\u00A0y'],
])('preventLineBreaks leaves no break opportunity in "%s"', (text, expected) => {
  expect(preventLineBreaks(text)).toBe(expected);
});
