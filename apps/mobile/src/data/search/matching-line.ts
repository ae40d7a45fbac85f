import { SEARCHED_KINDS, type SearchedText } from '@/data/lessons/searched-texts';
import { foldText } from '@/lib/fold-text';
import { splitSentences } from '@/lib/sentences';

import { getTermQuality, hasPhrase } from './match-quality';
import type { SearchQuery } from './search-query';
import { splitByMatches, splitClusters, type TextSegment } from './text-segments';

/** Character counts before the first match that keep it within a row's two lines. */
const MAX_PREFIX_LENGTH = 24;
const MAX_UNSPACED_PREFIX_LENGTH = 10;
/** Below 1, the smallest difference between two term scores. */
const PHRASE_SCORE = 0.5;

interface MatchingLine {
  /** The text that the line is part of. */
  source: SearchedText;
  /** The index in `source.text` of the line's first match. */
  matchIndex: number;
  /** The line, shortened before its first match. */
  segments: TextSegment[];
}

/** A long term outweighs a short one, and the phrase decides between texts with equally good terms. */
function scoreText(text: string, query: SearchQuery): number {
  const foldedText = foldText(text);
  const termScore = query.terms.reduce(
    (sum, term) => sum + term.length * getTermQuality(foldedText, term),
    0,
  );
  return termScore + (hasPhrase(foldedText, query) ? PHRASE_SCORE : 0);
}

/** Returns the first item with the highest score, or `undefined` if no item contains a term. */
function findBestMatch<Item>(items: Item[], getText: (item: Item) => string, query: SearchQuery) {
  const scores = items.map((item) => scoreText(getText(item), query));
  return items[scores.indexOf(Math.max(1, ...scores))];
}

/** Cuts at a space, except in scripts that have none, such as Japanese. */
function truncatePrefix(prefix: string): string {
  const clusters = splitClusters(prefix);
  const hasSpaces = clusters.slice(-MAX_PREFIX_LENGTH).includes(' ');
  const maxLength = hasSpaces ? MAX_PREFIX_LENGTH : MAX_UNSPACED_PREFIX_LENGTH;
  if (clusters.length <= maxLength) return prefix;
  const suffix = clusters.slice(-maxLength).join('');
  return `…${suffix.slice(suffix.indexOf(' ') + 1)}`;
}

/** Returns the sentence that matches `query` best, or `null` if no text has a term. */
export function findMatchingLine(texts: SearchedText[], query: SearchQuery): MatchingLine | null {
  const sortedTexts = SEARCHED_KINDS.flatMap((kind) => texts.filter((text) => text.kind === kind));
  const source = findBestMatch(sortedTexts, ({ text }) => text, query);
  if (!source) return null;

  // A term can span two sentences in a script without spaces.
  const line = (findBestMatch(splitSentences(source.text), (text) => text, query) ?? source.text).trim();
  const segments = splitByMatches(line, query);
  const prefix = segments[0]?.isMatch === false ? segments[0].text : '';
  return {
    source,
    matchIndex: source.text.indexOf(line) + prefix.length,
    segments: prefix ? segments.with(0, { text: truncatePrefix(prefix), isMatch: false }) : segments,
  };
}
