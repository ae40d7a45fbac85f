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
