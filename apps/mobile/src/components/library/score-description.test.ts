import { describeScore } from './score-description';

it.each([
  [0, 0, undefined],
  [1, 1, '1 right, 3 to try'],
  [3, 0, '0 right, 1 to try'],
  [4, 3, '3/4 right'],
])('labels %d answers of 4, with %d right, as %s', (answerCount, correctAnswerCount, expectedLabel) => {
  expect(describeScore({ answerCount, correctAnswerCount, questionCount: 4 })?.label).toBe(expectedLabel);
});
