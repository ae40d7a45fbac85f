const LETTER_PATTERN = /\p{Letter}/u;
const WORD_PATTERN = /\p{Letter}[\p{Letter}\p{Mark}]*/gu;
const NON_LATIN_LETTER_PATTERN = /(?![\p{Script=Latin}\p{Script=Common}])\p{Letter}/u;
const RIGHT_TO_LEFT_LETTER_PATTERN =
  /(?=\p{Letter})[\p{Script=Arabic}\p{Script=Hebrew}\p{Script=Syriac}\p{Script=Thaana}]/u;
/** A language that is written right to left unless its tag names another script, or such a script. */
const RIGHT_TO_LEFT_TAG_PATTERN =
  /^(?:ar|ckb|dv|fa|he|iw|ps|sd|syr|ug|ur|yi)\b(?!-[a-z]{4}\b)|-(?:arab|hebr)\b/i;
const DIRECTION_MARKS = { ltr: '\u200E', rtl: '\u200F' };
const ISOLATE_STARTS = { ltr: '\u2066', rtl: '\u2067' };
const ISOLATE_END = '\u2069';
const ISOLATE_PATTERN = /[\u2066\u2067].*?\u2069/g;

export const NO_BREAK_SPACE = '\u00A0';

export type TextDirection = 'ltr' | 'rtl';

/** UTF-16 indexes. `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

/** The side on which a line starts. */
export const START_SIDES = { ltr: 'left', rtl: 'right' } as const;

/** Counts code points, as the server does. `text.length` counts an emoji twice. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function hasNonLatinLetters(text: string): boolean {
  return NON_LATIN_LETTER_PATTERN.test(text);
}

/** The direction of a lesson's layout. */
export function getLanguageDirection(languageTag: string): TextDirection {
  return RIGHT_TO_LEFT_TAG_PATTERN.test(languageTag) ? 'rtl' : 'ltr';
}

/**
 * Text with letters of both directions follows `languageTag`, or most of its words if the language is
 * unknown. Other text keeps its own direction, so an English label or a formula is never reordered.
 */
export function getTextDirection(text: string, languageTag = ''): TextDirection {
  if (!RIGHT_TO_LEFT_LETTER_PATTERN.test(text)) return 'ltr';
  const words: string[] = text.replace(ISOLATE_PATTERN, '').match(WORD_PATTERN) ?? [];
  const rightToLeftCount = words.filter((word) => RIGHT_TO_LEFT_LETTER_PATTERN.test(word)).length;
  if (rightToLeftCount === 0) return 'ltr';
  const leftToRightCount = words.length - rightToLeftCount;
  if (leftToRightCount > 0 && languageTag) return getLanguageDirection(languageTag);
  return rightToLeftCount >= leftToRightCount ? 'rtl' : 'ltr';
}

/** For a title or name inside an English sentence: each then keeps its own direction. */
export function isolateText(text: string): string {
  if (!RIGHT_TO_LEFT_LETTER_PATTERN.test(text)) return text;
  return ISOLATE_STARTS[getTextDirection(text)] + text + ISOLATE_END;
}

/** Android takes a paragraph's direction from its first letter. Returns the mark that overrides a wrong one. */
export function getDirectionMark(text: string, direction: TextDirection): string | null {
  const firstLetter = text[text.search(LETTER_PATTERN)] ?? '';
  return getTextDirection(firstLetter) === direction ? null : DIRECTION_MARKS[direction];
}

/** Uses no-break spaces, and a word joiner where a phone would still break: in "m/s" and after the hyphen of "x - y". */
export function preventLineBreaks(text: string): string {
  return text.replace(/\/(?=[a-z(])|-(?= )/gi, '$&\u2060').replaceAll(' ', NO_BREAK_SPACE);
}

/** Returns at most `maxCharacterCount` code points, the last being an ellipsis if `text` was longer. */
export function truncateText(text: string, maxCharacterCount: number): string {
  const characters = Array.from(text);
  if (characters.length <= maxCharacterCount) return text;
  return `${characters.slice(0, maxCharacterCount - 1).join('')}…`;
}

export function escapeRegExp(text: string): string {
  return text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
}
