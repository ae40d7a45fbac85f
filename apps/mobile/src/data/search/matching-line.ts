import { splitSentences } from '@/lib/sentences';

import { foldText } from './fold-text';
import type { TranscriptSection } from './search-document';
import type { SearchQuery } from './search-query';
import { splitByMatches, splitClusters, type TextSegment } from './text-segments';

/** Character counts before the first match that keep it within a row's two lines. */
const MAX_PREFIX_LENGTH = 24;
const MAX_UNSPACED_PREFIX_LENGTH = 10;

interface MatchingLine {
  sectionId: string;
  segments: TextSegment[];
}

/** The phrase outweighs all terms together, and a long term outweighs a short one. */
function scoreText(text: string, { terms, phrase }: SearchQuery): number {
  const foldedText = foldText(text);
  return [phrase, ...terms].reduce((score, term) => score + (foldedText.includes(term) ? term.length : 0), 0);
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

/** Returns the sentence or heading that matches `query` best, or `null` if the transcript has no term. */
export function findMatchingLine(sections: TranscriptSection[], query: SearchQuery): MatchingLine | null {
  const section = findBestMatch(sections, ({ heading, bodyText }) => `${heading}\n${bodyText}`, query);
  if (!section) return null;

  const lines = [...splitSentences(section.bodyText), section.heading];
  // A term can span two sentences in a script without spaces.
  const line = findBestMatch(lines, (text) => text, query) ?? section.bodyText;
  const segments = splitByMatches(line.trim(), query).map((segment, index) =>
    index === 0 && !segment.isMatch ? { ...segment, text: truncatePrefix(segment.text) } : segment,
  );
  return { sectionId: section.id, segments };
}
