import { useRef, useState } from 'react';

import { useSaveOnChange } from '@/components/lesson/use-save-on-change';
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
  const [minPanelIndex] = useState(() => {
    const record = lessons.records$.peek()[lessonId];
    return record && linkedPanelIndex !== undefined ? getMinSavedPanelIndex(record, linkedPanelIndex) : 0;
  });
  const hasReachedEnd = useRef(false);

  useSaveOnChange(panelIndex, async () => {
    // Scrolling back from The End starts no second read. Read again does, by remounting the comic.
    if (hasReachedEnd.current) return;
    if (panelIndex === null) hasReachedEnd.current = true;

    if (minPanelIndex !== null && (panelIndex ?? Infinity) >= minPanelIndex) {
      await lessons.saveReadingPosition(lessonId, panelIndex);
    } else if (panelIndex === null) {
      await lessons.markLessonFinished(lessonId);
    }
  });
}
