import { useSaveOnChange } from '@/components/lesson/use-save-on-change';
import { useIsContentGrowing } from '@/components/speech/use-is-content-growing';
import { useAppData } from '@/hooks/use-app-data';
import { useRecordField } from '@/hooks/use-lesson';
import { type PlayerHandle, usePlayer } from '@/hooks/use-player';

import type { Slide } from './slides';

/** Resumes at the saved slide. A slideshow that was never advanced starts at the reading position. */
export function useSlideshowPlayer(lessonId: string, slides: Slide[], languageTag: string): PlayerHandle {
  const { lessons, speech } = useAppData();
  const panelIndex = useRecordField(lessonId, 'lastPanelIndex') ?? 0;
  const readingSlideIndex = slides.findIndex(({ panel }) => panel.order === panelIndex);
  const savedSlideIndex = useRecordField(lessonId, 'slideIndex') ?? readingSlideIndex;
  const wasNarrated = useRecordField(lessonId, 'isSlideshowNarrated') ?? false;
  const isContentComplete = useRecordField(lessonId, 'isContentComplete');
  const player = usePlayer({
    segments: slides.map(({ segment }) => segment),
    isGrowing: useIsContentGrowing(lessonId),
    languageTag,
    initialSegmentIndex: savedSlideIndex,
    isNarrated: wasNarrated,
  });

  const isFinished = player.hasEnded && isContentComplete;
  const slideIndex = isFinished ? 0 : player.segmentIndex;
  useSaveOnChange(isFinished, async () => isFinished && lessons.markLessonFinished(lessonId));
  useSaveOnChange(slideIndex, () => speech.savePlayback(lessonId, { slideIndex }), savedSlideIndex);
  useSaveOnChange(player.isNarrated, () =>
    speech.savePlayback(lessonId, { isSlideshowNarrated: player.isNarrated }),
  );
  return player;
}
