// About 165 words a minute.
const CHARACTER_DURATION_MS = 62;
// One character of these scripts is a whole syllable.
const SYLLABLE_DURATION_MS = 200;
const SYLLABLE_PATTERN = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}]/gu;

/** Speech engines report no duration. */
export function estimateSpeechDurationMs(text: string, rate: number): number {
  const syllableCount = text.match(SYLLABLE_PATTERN)?.length ?? 0;
  const characterCount = text.length - syllableCount;
  return (characterCount * CHARACTER_DURATION_MS + syllableCount * SYLLABLE_DURATION_MS) / rate;
}

/** Returns the share of the text that precedes `sentenceIndex`, from 0 to 1. */
export function getSpokenFraction(sentences: string[], sentenceIndex: number): number {
  return sentences.slice(0, sentenceIndex).join('').length / sentences.join('').length;
}

export function describeRemainingTime(remainingSentences: string[], rate: number): string {
  const minutes = estimateSpeechDurationMs(remainingSentences.join(''), rate) / 60_000;
  return minutes < 1 ? 'Under 1 min left' : `About ${Math.round(minutes)} min left`;
}
