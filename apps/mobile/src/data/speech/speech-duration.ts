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
