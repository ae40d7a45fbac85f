import stopWordsByLanguage from 'stopwords-iso';

/** Korean has spaces, but attaches particles to its words. */
const UNSPACED_TOKEN_PATTERN =
  /([\p{sc=Katakana}ー]+|[\p{sc=Han}\p{sc=Hiragana}\p{sc=Hangul}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]\p{Mark}*)/u;
/** Arabic attaches letters to a number, such as the era to a year. U+0640 is its joining stroke. */
const ARABIC_WORD_PATTERN = /((?:(?=\p{Letter})[\p{sc=Arabic}\u0640]\p{Mark}*)+)/u;
const SPACED_TOKEN_PATTERN = /(?:\p{Nd}[.,٫٬\u00A0\u202F](?=\p{Nd})|[\p{Letter}\p{Mark}\p{Number}])+|\s+|./gu;
const WORD_PATTERN = /[\p{Letter}\p{Number}](?:[\p{Letter}\p{Mark}\p{Number}]|[.,](?=\p{Nd}))*/gu;
/** Japanese grammar, or so few letters of a script without spaces that many words contain them. */
const FRAGMENT_PATTERN =
  /^(?:\p{sc=Hiragana}*.\p{sc=Hiragana}*|[\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]{1,6})$/u;
const SHORT_WORD_PATTERN = /^.\P{Uppercase_Letter}{0,2}$/u;
const NUMBER_PATTERN = /^\p{Nd}/u;
const UNIT_SYMBOL_PATTERN = /^(?:[kcmµμn]?[gmlsLJNVW]|[hK%°€])$/u;
/** A phrase of this many words and signs is distinctive even if each of them is common. */
const LONG_PHRASE_TOKEN_COUNT = 7;
const STOP_WORDS: Record<string, string[]> = stopWordsByLanguage;

/**
 * Splits `text` into words, numbers, spaces and signs, which join to `text` again.
 * Hermes has no `Intl.Segmenter`, so each character of a script without spaces is a token.
 */
export function splitTokens(text: string): string[] {
  return text
    .split(UNSPACED_TOKEN_PATTERN)
    .flatMap((part) => part.split(ARABIC_WORD_PATTERN))
    .flatMap((part) => part.match(SPACED_TOKEN_PATTERN) ?? []);
}

export function isSpace(token: string): boolean {
  return token.trim() === '';
}

export function isNumber(tokens: string[]): boolean {
  return tokens.length === 1 && NUMBER_PATTERN.test(tokens.join(''));
}

export function isUnitSymbol(tokens: string[]): boolean {
  return UNIT_SYMBOL_PATTERN.test(tokens.join('').trim());
}

export function isCapitalized(tokens: string[]): boolean {
  return /^\p{Uppercase_Letter}/u.test(tokens.join(''));
}

export function countVisibleTokens(tokens: string[]): number {
  return tokens.filter((token) => !isSpace(token)).length;
}

function isCommonWord(word: string, languageTag: string): boolean {
  if (FRAGMENT_PATTERN.test(word)) return true;
  if (NUMBER_PATTERN.test(word)) return false;
  const isListedIn = (stopWords: string[]) => stopWords.includes(word.toLowerCase());
  const stopWords = STOP_WORDS[languageTag.toLowerCase().replace(/-.*/, '')];
  if (stopWords) return isListedIn(stopWords);
  return SHORT_WORD_PATTERN.test(word) || Object.values(STOP_WORDS).some(isListedIn);
}

/** Whether `tokens` are likely to state the same fact wherever they occur in one lesson. */
export function isDistinctive(tokens: string[], languageTag: string): boolean {
  const words = tokens.join('').match(WORD_PATTERN) ?? [];
  return (
    countVisibleTokens(tokens) >= LONG_PHRASE_TOKEN_COUNT ||
    words.some((word) => !isCommonWord(word, languageTag))
  );
}
