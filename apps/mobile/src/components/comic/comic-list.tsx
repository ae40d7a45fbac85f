import type { LegendListRef } from '@legendapp/list/react-native';
import { useRef } from 'react';

import { ModeList, type ModeListOptions } from '@/components/lesson/mode-list';
import type { ComicRow } from '@/data/lessons/comic-rows';
import { usePanel } from '@/hooks/use-lesson';

import { ComicFigure } from './comic-figure';
import { ComicPanel } from './comic-panel';
import type { PanelModal } from './panel-modals';
import { SectionHeading } from './section-heading';
import { SectionQuestion } from './section-question';

const ESTIMATED_ROW_HEIGHT = 560;
/** The current row is the first that covers this much of the viewport. */
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 30 };

interface ComicListRowProps extends ComicRow {
  lessonId: string;
  onPress: () => void;
  onOpenModal: (modal: PanelModal) => void;
  onScrollToRow: (rowIndex: number) => void;
}

/** Subscribes to its own part of the lesson, so that a change to it renders no other row. */
function ComicListRow(props: ComicListRowProps) {
  const { type, lessonId, sectionId, panelIndex, isSectionStart, headingRowIndex } = props;
  const { onPress, onOpenModal, onScrollToRow } = props;
  const panel = usePanel(lessonId, panelIndex);

  if (!panel) return null;
  if (type === 'figure') return <ComicFigure panel={panel} onOpenModal={onOpenModal} />;
  if (type === 'question') {
    return (
      <SectionQuestion
        lessonId={lessonId}
        sectionId={sectionId}
        onReread={() => onScrollToRow(headingRowIndex)}
      />
    );
  }
  return (
    <>
      {isSectionStart && <SectionHeading lessonId={lessonId} sectionId={sectionId} />}
      <ComicPanel panel={panel} isSectionStart={isSectionStart} onPress={onPress} onOpenModal={onOpenModal} />
    </>
  );
}

interface ComicListProps extends ModeListOptions {
  rows: ComicRow[];
  onPanelChange: (panelIndex: number) => void;
  onOpenModal: (modal: PanelModal) => void;
}

export function ComicList({
  rows,
  lessonId,
  scrollState$,
  onPanelChange,
  onOpenModal,
  ...listOptions
}: ComicListProps) {
  const listRef = useRef<LegendListRef>(null);

  function showModeSwitcher(): void {
    scrollState$.isScrollingDown.set(false);
  }

  function scrollToRow(index: number): void {
    void listRef.current?.scrollToIndex({ index, viewPosition: 0 });
  }

  return (
    <ModeList
      {...listOptions}
      ref={listRef}
      lessonId={lessonId}
      scrollState$={scrollState$}
      data={rows}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      drawDistance={ESTIMATED_ROW_HEIGHT}
      renderItem={({ item }) => (
        <ComicListRow
          {...item}
          lessonId={lessonId}
          onPress={showModeSwitcher}
          onOpenModal={onOpenModal}
          onScrollToRow={scrollToRow}
        />
      )}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={({ viewableItems: [firstRow] }) => {
        if (firstRow) onPanelChange(firstRow.item.panelIndex);
      }}
    />
  );
}
