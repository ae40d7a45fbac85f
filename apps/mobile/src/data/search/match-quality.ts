import type { TextRange } from '@/lib/text';

import type { SearchQuery } from './search-query';

/** Scripts without spaces are excluded: any of their characters can start or end a word. */
const WORD_CHARACTER_PATTERN =
  /(?![\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Thai}])[\p{Letter}\p{Mark}\p{Number}]/u;

const MATCH_QUALITIES = { none: 0, insideWord: 1, wordStart: 2, wholeWord: 3 };

function getRangeQuality(foldedText: string, { start, end }: TextRange): number {
  if (WORD_CHARACTER_PATTERN.test(foldedText.charAt(start - 1))) return MATCH_QUALITIES.insideWord;
  if (WORD_CHARACTER_PATTERN.test(foldedText.charAt(end))) return MATCH_QUALITIES.wordStart;
  return MATCH_QUALITIES.wholeWord;
}

function* findOccurrences(foldedText: string, term: string): Generator<TextRange> {
  let start = foldedText.indexOf(term);
  while (start !== -1) {
    const end = start + term.length;
    yield { start, end };
    start = foldedText.indexOf(term, end);
  }
}

/** Returns 0 without `term`, and more for a whole word than for the start or the inside of one. */
export function getTermQuality(foldedText: string, term: string): number {
  let quality = MATCH_QUALITIES.none;
  for (const range of findOccurrences(foldedText, term)) {
    quality = Math.max(quality, getRangeQuality(foldedText, range));
    if (quality === MATCH_QUALITIES.wholeWord) break;
  }
  return quality;
}

export function hasPhrase(foldedText: string, { phrasePattern }: SearchQuery): boolean {
  return phrasePattern !== null && foldedText.search(phrasePattern) !== -1;
}

/** Returns the occurrences of the phrase or, without one, the best occurrences of each term. */
export function findMatchRanges(foldedText: string, { terms, phrasePattern }: SearchQuery): TextRange[] {
  const phraseMatches = phrasePattern ? [...foldedText.matchAll(phrasePattern)] : [];
  if (phraseMatches.length > 0) {
    return phraseMatches.map((match) => ({
      start: match.index,
      end: match.index + match[0].length,
    }));
  }
  return terms.flatMap((term) => {
    const bestQuality = getTermQuality(foldedText, term);
    return [...findOccurrences(foldedText, term)].filter(
      (range) => getRangeQuality(foldedText, range) === bestQuality,
    );
  });
}
