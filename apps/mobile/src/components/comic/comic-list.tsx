import type { ComponentProps } from 'react';

import { ModeList, type ModeListOptions } from '@/components/lesson/mode-list';
import type { Section } from '@/data/lessons/lesson-schemas';
import { useOutline, usePanel } from '@/hooks/use-lesson';

import { ComicPanel } from './comic-panel';
import type { PanelModal } from './panel-modals';
import { SectionHeading } from './section-heading';

const ESTIMATED_PANEL_HEIGHT = 540;
/** The current panel is the first that covers this much of the viewport. */
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 30 };

interface ComicRowProps extends Omit<ComponentProps<typeof ComicPanel>, 'panel'> {
  lessonId: string;
  panelIndex: number;
  /** The section that starts with this panel. */
  section: Section | null;
}

/** Subscribes to one panel, so that a change to it renders no other row. */
function ComicRow({ lessonId, panelIndex, section, ...panelProps }: ComicRowProps) {
  const panel = usePanel(lessonId, panelIndex);
  return (
    <>
      {section && <SectionHeading section={section} />}
      {panel && <ComicPanel panel={panel} {...panelProps} />}
    </>
  );
}

interface ComicListProps extends ModeListOptions {
  onPanelChange: (panelIndex: number) => void;
  onPanelPress: () => void;
  onOpenModal: (modal: PanelModal) => void;
}

export function ComicList({ onPanelChange, onPanelPress, onOpenModal, ...listOptions }: ComicListProps) {
  const { lessonId } = listOptions;
  const rows = useOutline(lessonId).flatMap(({ section, panelIndexes }) =>
    panelIndexes.map((panelIndex) => ({
      panelIndex,
      section: panelIndex === panelIndexes[0] ? section : null,
    })),
  );

  return (
    <ModeList
      {...listOptions}
      data={rows}
      estimatedItemSize={ESTIMATED_PANEL_HEIGHT}
      drawDistance={ESTIMATED_PANEL_HEIGHT}
      renderItem={({ item }) => (
        <ComicRow {...item} lessonId={lessonId} onPress={onPanelPress} onOpenModal={onOpenModal} />
      )}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={({ viewableItems: [firstItem] }) => {
        if (firstItem) onPanelChange(firstItem.index);
      }}
    />
  );
}
