const LETTER_PATTERN = /\p{Letter}/u;
const NON_LATIN_LETTER_PATTERN = /(?![\p{Script=Latin}\p{Script=Common}])\p{Letter}/u;
const RIGHT_TO_LEFT_PATTERN = /[\p{Script=Arabic}\p{Script=Hebrew}\p{Script=Syriac}\p{Script=Thaana}]/u;

/** Counts code points, as the server does. `text.length` counts an emoji twice. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function hasNonLatinLetters(text: string): boolean {
  return NON_LATIN_LETTER_PATTERN.test(text);
}

/** Follows the first letter, as the Unicode bidirectional algorithm does. */
export function getTextDirection(text: string): 'ltr' | 'rtl' {
  const firstLetter = LETTER_PATTERN.exec(text)?.[0] ?? '';
  return RIGHT_TO_LEFT_PATTERN.test(firstLetter) ? 'rtl' : 'ltr';
}

export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}

/** Returns at most `maxCharacterCount` code points, the last being an ellipsis if `text` was longer. */
export function truncateText(text: string, maxCharacterCount: number): string {
  const characters = Array.from(text);
  if (characters.length <= maxCharacterCount) return text;
  return `${characters.slice(0, maxCharacterCount - 1).join('')}…`;
}
