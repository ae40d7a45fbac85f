import { useEffect, useRef, useState } from 'react';

import { showErrorToast } from '@/components/ui/error-toast';
import { getMinSavedPanelIndex } from '@/data/lessons/continue-reading';
import { useAppData } from '@/hooks/use-app-data';

/**
 * Saves each change of `panelIndex`, which is `null` at the end, but not its initial value.
 * `linkedPanelIndex` is the panel at which a link opened the comic.
 */
export function useSaveReadingPosition(
  lessonId: string,
  panelIndex: number | null,
  linkedPanelIndex: number | undefined,
): void {
  const { lessons } = useAppData();
  const previousPanelIndex = useRef(panelIndex);
  const hasReportedFailure = useRef(false);
  const [minPanelIndex] = useState(() => {
    const record = lessons.records$.peek()[lessonId];
    return record && linkedPanelIndex !== undefined ? getMinSavedPanelIndex(record, linkedPanelIndex) : 0;
  });

  useEffect(() => {
    if (panelIndex === previousPanelIndex.current) return;
    previousPanelIndex.current = panelIndex;

    function reportFailure(error: unknown): void {
      // A full disk fails the write for every later panel too.
      if (!hasReportedFailure.current) showErrorToast(error);
      hasReportedFailure.current = true;
    }

    if (minPanelIndex !== null && (panelIndex ?? Infinity) >= minPanelIndex) {
      lessons.saveReadingPosition(lessonId, panelIndex).catch(reportFailure);
    } else if (panelIndex === null) {
      lessons.markLessonFinished(lessonId).catch(reportFailure);
    }
  }, [lessons, lessonId, minPanelIndex, panelIndex]);
}
