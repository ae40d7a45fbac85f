import { useEffect } from 'react';

import { estimateReadingMinutes } from '@/data/lessons/lesson-outline';
import { useAppData } from '@/hooks/use-app-data';
import { useJsonValue } from '@/hooks/use-json-value';

/** By lesson ID. `null` until every content is in memory. */
export type ReadingMinutes = Record<string, number> | null;

/** Loads the lessons, because a record holds no text to measure. The viewer reports a failed read. */
export function useReadingMinutes(lessonIds: string[]): ReadingMinutes {
  const { lessons } = useAppData();

  useEffect(() => {
    void Promise.allSettled(lessonIds.map(lessons.loadContent));
  }, [lessonIds, lessons]);

  return useJsonValue(() => {
    const minuteCounts: Record<string, number> = {};
    for (const lessonId of lessonIds) {
      const panels = lessons.contents$[lessonId]?.panels.get();
      if (!panels) return null;
      minuteCounts[lessonId] = estimateReadingMinutes(panels);
    }
    return minuteCounts;
  });
}
