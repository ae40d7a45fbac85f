import { foldText } from '@/lib/fold-text';
import type { TextRange } from '@/lib/text';

import { findMatchRanges } from './match-quality';
import type { SearchQuery } from './search-query';

/** A character with all that composes with it: marks, Hangul jamo and half-width voicing marks. */
const CLUSTER_PATTERN = /.[\p{Mark}\u1160-\u11FF\uFF9E\uFF9F]*/gsu;

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Returns, for each index of `foldedText`, whether it is inside a match. */
function createMatchMask(foldedText: string, query: SearchQuery): boolean[] {
  const mask = Array<boolean>(foldedText.length).fill(false);
  for (const { start, end } of findMatchRanges(foldedText, query)) {
    mask.fill(true, start, end);
  }
  return mask;
}

export function splitClusters(text: string): string[] {
  return text.match(CLUSTER_PATTERN) ?? [];
}

/** Splits `text` into matching and other runs. Folding changes lengths, so offsets are mapped per cluster. */
export function splitByMatches(text: string, query: SearchQuery): TextSegment[] {
  const mask = createMatchMask(foldText(text), query);
  const segments: TextSegment[] = [];
  let startIndex = 0;
  for (const cluster of splitClusters(text)) {
    const endIndex = startIndex + foldText(cluster).length;
    const isMatch = mask.slice(startIndex, endIndex).includes(true);
    const isIgnored = endIndex === startIndex;
    const lastSegment = segments.at(-1);
    if (lastSegment && (isIgnored || lastSegment.isMatch === isMatch)) lastSegment.text += cluster;
    else segments.push({ text: cluster, isMatch });
    startIndex = endIndex;
  }
  return segments;
}

/** Returns the indexes in `text` of each matching run. */
export function findTextRanges(text: string, query: SearchQuery): TextRange[] {
  const ranges: TextRange[] = [];
  let start = 0;
  for (const segment of splitByMatches(text, query)) {
    const end = start + segment.text.length;
    if (segment.isMatch) ranges.push({ start, end });
    start = end;
  }
  return ranges;
}
