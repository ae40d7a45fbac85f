import { listScrollSteps } from './scroll-steps';

describe('listScrollSteps', () => {
  const sentence = { firstLineIndex: 10, lineCount: 5, durationMs: 5_000 };

  it('scrolls once to a sentence that fits', () => {
    expect(listScrollSteps(sentence, 5)).toEqual([{ delayMs: 0, topLineIndex: 10 }]);
  });

  it('shows each hidden line before it is spoken', () => {
    expect(listScrollSteps(sentence, 3)).toEqual([
      { delayMs: 0, topLineIndex: 10 },
      { delayMs: 2_000, topLineIndex: 11 },
      { delayMs: 3_000, topLineIndex: 12 },
    ]);
  });
});
