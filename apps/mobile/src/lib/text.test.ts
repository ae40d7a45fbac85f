import {
  countCharacters,
  getLanguageDirection,
  getTextDirection,
  hasNonLatinLetters,
  isolateText,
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
  ['Photosynthesis في النبات', 'rtl'],
  ['', 'ltr'],
])('takes the direction of "%s" from most of its words', (text, expected) => {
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

it.each([
  ['3 חוקי ניוטון', '\u20673 חוקי ניוטון\u2069'],
  ['The word ضوء', '\u2066The word ضوء\u2069'],
  ['Biology 101', 'Biology 101'],
])('isolates "%s" in its own direction, if it has right-to-left letters', (text, expected) => {
  expect(isolateText(text)).toBe(expected);
});

it('ignores isolated text for the direction of its sentence', () => {
  expect(getTextDirection(`In ${isolateText('מבוא לביולוגיה')}`, 'he')).toBe('ltr');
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
