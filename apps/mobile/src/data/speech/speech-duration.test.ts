import { describeRemainingTime, getSpokenFraction } from './speech-duration';

describe('describeRemainingTime', () => {
  it.each([
    ['500 words', 'light '.repeat(500), 1, 'About 3 min left'],
    ['500 words at a faster rate', 'light '.repeat(500), 1.5, 'About 2 min left'],
    ['600 Chinese characters', '光'.repeat(600), 1, 'About 2 min left'],
    ['one sentence', 'The end.', 1, 'Under 1 min left'],
  ])('estimates %s', (_, text, rate, expectedLabel) => {
    expect(describeRemainingTime([text], rate)).toBe(expectedLabel);
  });
});

describe('getSpokenFraction', () => {
  it('weighs sentences by their length', () => {
    expect(getSpokenFraction(['abc', 'd'], 1)).toBe(0.75);
  });
});
