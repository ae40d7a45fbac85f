import { getAnswerTextStyle, getQuestionTextStyle } from './card-text';

it.each([
  ['Stomata', 64],
  ['Carbon dioxide', 36],
  ['It has no light energy to make sugar', 21],
  ['Electroencephalography', 21],
  ['二酸化炭素', 36],
])('sets the answer "%s" at fontSize %d', (answer, expectedFontSize) => {
  expect(getAnswerTextStyle(answer, 300, 1).fontSize).toBe(expectedFontSize);
});

it('uses a smaller answer size when fontScale would break a word', () => {
  expect(getAnswerTextStyle('Water', 300, 2).fontSize).toBe(36);
});

it.each([
  [120, 25],
  [121, 19],
])('sets a question of %d characters at fontSize %d', (length, expectedFontSize) => {
  expect(getQuestionTextStyle('a'.repeat(length), false).fontSize).toBe(expectedFontSize);
});
