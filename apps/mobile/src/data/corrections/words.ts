import { splitTokens } from './tokens';

/** Kanji after a digit are a counter, which locates the number in "5世紀" and in "5世紀末". */
const KANJI_COMPOUND_PATTERN = /(?<![\p{Nd}\p{sc=Han}])(\p{sc=Han}{2,})/u;
const CHEMICAL_FORMULA_PATTERN = /^(?:[A-Z][a-z]?[₀-₉]*)+$/;
const COEFFICIENT_PATTERN = /\d+(?:\.\d+)?(?=[A-Z])/g;
/** A shorter word with a prefix often spells another word. */
const LONG_ARABIC_WORD_PATTERN = /^(?:[\u0621-\u064A]\p{Mark}*){5,}$/u;
/** "And", "with" and "for". */
const ARABIC_PREFIXES = ['و', 'ب', 'ل', 'وب', 'ول'];
/** The article loses its first letter after "for". */
const ARTICLE_AFTER_PREFIX_PATTERN = /(?<=^و?ل)ا(?=ل)/;

/** Like `splitTokens`, but a Japanese kanji compound is one token, so that "京都" is not found in "東京都". */
export function splitWords(text: string, languageTag: string): string[] {
  if (!/^ja\b/i.test(languageTag)) return splitTokens(text);
  return text
    .split(KANJI_COMPOUND_PATTERN)
    .flatMap((part, partIndex) => (partIndex % 2 === 1 ? part : splitTokens(part)));
}

/** Returns the prefixes that `text` can attach to each of `words`, such as the "6" of "6H₂O". */
export function listPrefixes(words: string[], text: string): string[] {
  if (words.every((word) => CHEMICAL_FORMULA_PATTERN.test(word)))
    return text.match(COEFFICIENT_PATTERN) ?? [];
  return words.every((word) => LONG_ARABIC_WORD_PATTERN.test(word)) ? ARABIC_PREFIXES : [];
}

export function attachPrefix(prefix: string, [word = '', ...otherTokens]: string[]): string[] {
  return [`${prefix}${word}`.replace(ARTICLE_AFTER_PREFIX_PATTERN, ''), ...otherTokens];
}
