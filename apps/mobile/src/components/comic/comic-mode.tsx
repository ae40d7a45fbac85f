import { useLayoutEffect, useState } from 'react';

import { ComicContinuation } from '@/components/generation/comic-continuation';
import { StoppedLessonBanner } from '@/components/generation/stopped-lesson-banner';
import type { ModeProps } from '@/components/lesson/mode-list';
import { findComicRowIndex, getComicRows } from '@/data/lessons/comic-rows';
import type { LessonTarget } from '@/data/lessons/lesson-target';
import { useAppData } from '@/hooks/use-app-data';
import { useContentValue, useRecordField } from '@/hooks/use-lesson';

import { ComicList } from './comic-list';
import { LessonEnd } from './lesson-end';
import { type PanelModal, PanelModals } from './panel-modals';
import { useSaveReadingPosition } from './use-save-reading-position';

interface ComicModeProps extends ModeProps {
  onPanelChange: (panelIndex: number) => void;
  onOpenComic: (target: LessonTarget) => void;
  onOpenSummary: (target?: LessonTarget) => void;
}

/** Opens at the target if there is one, else at the saved reading position. */
export function ComicMode({
  lessonId,
  scrollState$,
  onPanelChange,
  onOpenComic,
  onOpenSummary,
  ...target
}: ComicModeProps) {
  const { lessons } = useAppData();
  const rows = useContentValue(lessonId, getComicRows);
  const isComplete = useRecordField(lessonId, 'isContentComplete') ?? false;
  const linkedIndex = findComicRowIndex(rows, target);
  const [initialIndex] = useState(() =>
    linkedIndex === -1
      ? findComicRowIndex(rows, { panelIndex: lessons.getReadingPosition(lessonId) })
      : linkedIndex,
  );
  const [panelIndex, setPanelIndex] = useState(rows[initialIndex]?.panelIndex ?? 0);
  const [isAtEnd, setIsAtEnd] = useState(false);
  const [modal, setModal] = useState<PanelModal | null>(null);
  useSaveReadingPosition(lessonId, isAtEnd ? null : panelIndex, rows[linkedIndex]?.panelIndex);

  useLayoutEffect(() => onPanelChange(panelIndex), [onPanelChange, panelIndex]);

  return (
    <>
      <ComicList
        lessonId={lessonId}
        rows={rows}
        initialIndex={initialIndex}
        scrollState$={scrollState$}
        onPanelChange={setPanelIndex}
        onEndChange={isComplete ? setIsAtEnd : undefined}
        onOpenModal={setModal}
        header={<StoppedLessonBanner lessonId={lessonId} />}
        footer={
          isComplete ? (
            <LessonEnd lessonId={lessonId} onOpenComic={onOpenComic} onOpenSummary={onOpenSummary} />
          ) : (
            <ComicContinuation lessonId={lessonId} />
          )
        }
      />
      {modal && (
        <PanelModals
          lessonId={lessonId}
          modal={modal}
          onChange={setModal}
          onOpenKeyTerms={() => onOpenSummary({ anchor: 'keyTerms' })}
        />
      )}
    </>
  );
}
