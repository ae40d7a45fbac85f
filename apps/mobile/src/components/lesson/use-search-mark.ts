import type { LegendListRef } from '@legendapp/list/react-native';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { type TextInstance, useWindowDimensions } from 'react-native';

import type { TextMark } from '@/components/ui/text-mark';
import type { LessonContent } from '@/data/lessons/lesson-schemas';
import { listSearchedTexts } from '@/data/lessons/searched-texts';
import { findMatchingLine } from '@/data/search/matching-line';
import { parseQuery } from '@/data/search/search-query';
import { findTextRanges } from '@/data/search/text-segments';
import { useAppData } from '@/hooks/use-app-data';

/** Of the window's height. A match that is lower scrolls up to here, clear of the mode switcher. */
const MAX_MATCH_POSITION_RATIO = 0.6;

function findMatch(content: LessonContent | undefined, queryText: string | undefined) {
  if (!content || !queryText) return null;
  const query = parseQuery(queryText);
  const line = findMatchingLine(listSearchedTexts(content), query);
  if (!line) return null;
  const { text } = line.source;
  return { text, ranges: findTextRanges(text, query), textFraction: line.matchIndex / text.length };
}

function measureNode(node: TextInstance): Promise<{ y: number; height: number }> {
  return new Promise((resolve) => node.measureInWindow((_x, y, _width, height) => resolve({ y, height })));
}

/** Marks the line that search quoted for the route's `query`. */
export function useSearchMark(lessonId: string) {
  const { lessons } = useAppData();
  const { query } = useLocalSearchParams<{ query?: string }>();
  const windowHeight = useWindowDimensions().height;
  const [match] = useState(() => findMatch(lessons.contents$.peek()[lessonId], query));
  const [markedNodes] = useState(() => new Set<TextInstance>());

  function registerNode(node: TextInstance) {
    markedNodes.add(node);
    return () => void markedNodes.delete(node);
  }

  /** `list` is at the top of the match's row, which can be taller than the screen. */
  async function scrollToMark(list: LegendListRef): Promise<void> {
    if (!match) return;
    const frames = await Promise.all(Array.from(markedNodes, measureNode));
    // A nested text span reports no layout, so its position is estimated from its index in the text.
    const [matchY = 0] = frames
      .filter(({ y }) => y > 0)
      .map(({ y, height }) => y + height * match.textFraction)
      .sort((first, second) => first - second);
    const distance = matchY - MAX_MATCH_POSITION_RATIO * windowHeight;
    if (distance > 0)
      await list.scrollToOffset({ offset: list.getState().scroll + distance, animated: false });
  }

  const textMark: TextMark | null = match && { text: match.text, ranges: match.ranges, registerNode };
  return { textMark, scrollToMark };
}
