import { useState } from 'react';

import type { ModeProps } from '@/components/lesson/mode-list';
import { useAppData } from '@/hooks/use-app-data';
import { useOutline, usePanelCount } from '@/hooks/use-lesson';

import { ComicList } from './comic-list';
import { LessonEnd } from './lesson-end';
import { type PanelModal, PanelModals } from './panel-modals';
import { ReadingProgressIndicator } from './reading-progress-indicator';
import { useSaveReadingPosition } from './use-save-reading-position';

interface ComicModeProps extends ModeProps {
  isProgressVisible: boolean;
  onShowSummary: () => void;
}

/** Opens at `sectionId` if it is given, else at the saved reading position. */
export function ComicMode({
  lessonId,
  sectionId,
  scrollState$,
  isProgressVisible,
  onShowSummary,
}: ComicModeProps) {
  const { lessons } = useAppData();
  const panelCount = usePanelCount(lessonId);
  const linkedEntry = useOutline(lessonId).find((entry) => entry.section.id === sectionId);
  const [list, setList] = useState(() => ({
    key: 0,
    initialIndex: linkedEntry?.panelIndexes[0] ?? lessons.getReadingPosition(lessonId),
  }));
  const [panelIndex, setPanelIndex] = useState(list.initialIndex);
  const [isAtEnd, setIsAtEnd] = useState(false);
  const [modal, setModal] = useState<PanelModal | null>(null);
  useSaveReadingPosition(lessonId, isAtEnd ? null : panelIndex);

  function showModeSwitcher(): void {
    scrollState$.isScrollingDown.set(false);
  }

  function restartComic(): void {
    setList(({ key }) => ({ key: key + 1, initialIndex: 0 }));
    setPanelIndex(0);
    setIsAtEnd(false);
  }

  return (
    <>
      <ComicList
        key={list.key}
        lessonId={lessonId}
        initialIndex={list.initialIndex}
        scrollState$={scrollState$}
        onPanelChange={setPanelIndex}
        onEndChange={setIsAtEnd}
        onPanelPress={showModeSwitcher}
        onOpenModal={setModal}
        footer={<LessonEnd lessonId={lessonId} onShowSummary={onShowSummary} onReadAgain={restartComic} />}
      />
      <ReadingProgressIndicator
        panelIndex={panelIndex}
        panelCount={panelCount}
        isVisible={isProgressVisible}
        onPress={showModeSwitcher}
      />
      {modal && <PanelModals lessonId={lessonId} modal={modal} onChange={setModal} />}
    </>
  );
}
