interface SentenceLines {
  firstLineIndex: number;
  lineCount: number;
  durationMs: number;
}

interface ScrollStep {
  /** From the start of the sentence. */
  delayMs: number;
  topLineIndex: number;
}

/** Starts at the sentence's first line. A taller sentence then scrolls, with the spoken line in the middle. */
export function listScrollSteps(sentence: SentenceLines, visibleLineCount: number): ScrollStep[] {
  const { firstLineIndex, lineCount, durationMs } = sentence;
  const hiddenLineCount = Math.max(0, lineCount - visibleLineCount);
  const middleLineIndex = Math.floor((visibleLineCount - 1) / 2);
  return Array.from({ length: hiddenLineCount + 1 }, (_, stepIndex) => ({
    delayMs: stepIndex === 0 ? 0 : ((middleLineIndex + stepIndex) / lineCount) * durationMs,
    topLineIndex: firstLineIndex + stepIndex,
  }));
}
