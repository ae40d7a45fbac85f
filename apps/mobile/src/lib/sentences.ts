/** Android rejects an utterance above 4,000 characters. A far lower limit keeps a resumed sentence short. */
export const MAX_SENTENCE_LENGTH = 300;

// ASCII terminators need a space after them, unlike in "3.14"; those of other scripts do not.
const BOUNDARY_PATTERN =
  /(?:(?![.!?])\p{Sentence_Terminal})+[”’」』）»!?]*\s*|[.!?…]+(?:["'”’“)\]]|\s?»)*\s+|\n\s*/gu;
const TITLE_PATTERN = /\b(?:Dra?|Mrs?|Ms|Mme|Prof|Sra?|Srta|St|Mt|Fig|vs|approx|ca|cf|bzw)\. $/;
const INITIAL_PATTERN = /(?:^|[\s.(])\p{Uppercase_Letter}\. $|\b(?:e\.g|i\.e|z)\. $/u;
// An ordinal in many languages, as in "am 9. November".
const SHORT_NUMBER_PATTERN = /(?:^|[^\p{Letter}\d.,])\d{1,2}\.\s+$/u;
// Excludes Georgian, which has no title case, and words such as "pH" and "mRNA".
const LOWERCASE_START_PATTERN = /^\p{Changes_When_Titlecased}(?!\p{Uppercase_Letter})/u;
// These follow abbreviations that no list covers, as in "Dec. 7" and "et al. (2019)".
const REFERENCE_START_PATTERN = /^[\p{Decimal_Number}(]/u;
const LETTER_PATTERN = /\p{Letter}/u;
// Each matches up to the last break of its kind: a clause, a word, or a whole UTF-16 character.
const BREAK_PATTERNS = [/^.+(?:[,;:،]\s|[，、；])/s, /^.+\s/s, /^.+[^\uD800-\uDBFF]/s];

function isSentenceEnd(sentence: string, remainingText: string): boolean {
  // A list number or bare punctuation is not spoken alone.
  if (!LETTER_PATTERN.test(sentence) || !LETTER_PATTERN.test(remainingText)) return false;
  if (sentence.includes('\n', sentence.trimEnd().length)) return true;
  // A missed break harms speech less than a false one.
  return (
    ![TITLE_PATTERN, INITIAL_PATTERN, SHORT_NUMBER_PATTERN].some((pattern) => pattern.test(sentence)) &&
    ![LOWERCASE_START_PATTERN, REFERENCE_START_PATTERN].some((pattern) => pattern.test(remainingText))
  );
}

function splitLongSentence(sentence: string): string[] {
  if (sentence.trimEnd().length <= MAX_SENTENCE_LENGTH) return [sentence];
  const prefix = sentence.slice(0, MAX_SENTENCE_LENGTH);
  const [head = prefix] = BREAK_PATTERNS.flatMap((pattern) => pattern.exec(prefix)?.[0] ?? []);
  return [head, ...splitLongSentence(sentence.slice(head.length))];
}

/** Each sentence keeps its trailing whitespace, so that the joined result equals `text`. */
export function splitSentences(text: string): string[] {
  const sentences: string[] = [];
  let startIndex = 0;
  for (const boundary of text.matchAll(BOUNDARY_PATTERN)) {
    const endIndex = boundary.index + boundary[0].length;
    const sentence = text.slice(startIndex, endIndex);
    if (isSentenceEnd(sentence, text.slice(endIndex))) {
      sentences.push(sentence);
      startIndex = endIndex;
    }
  }
  return [...sentences, text.slice(startIndex)].flatMap(splitLongSentence);
}
