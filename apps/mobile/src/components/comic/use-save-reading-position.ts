import { useEffect, useRef } from 'react';

import { showErrorToast } from '@/components/ui/error-toast';
import { useAppData } from '@/hooks/use-app-data';

/** Saves each change of `panelIndex`, which is `null` at the end. Merely opening a lesson saves nothing. */
export function useSaveReadingPosition(lessonId: string, panelIndex: number | null): void {
  const { lessons } = useAppData();
  const savedPanelIndex = useRef<number | null>(lessons.getReadingPosition(lessonId));
  const hasReportedFailure = useRef(false);

  useEffect(() => {
    if (panelIndex === savedPanelIndex.current) return;
    savedPanelIndex.current = panelIndex;
    lessons.saveReadingPosition(lessonId, panelIndex).catch((error: unknown) => {
      // A full disk fails the write for every later panel too.
      if (!hasReportedFailure.current) showErrorToast(error);
      hasReportedFailure.current = true;
    });
  }, [lessons, lessonId, panelIndex]);
}
