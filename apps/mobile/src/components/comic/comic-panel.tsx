import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { findKeyTermUses, type KeyTerm } from '@/data/lessons/key-term-uses';
import { describePanel } from '@/data/lessons/lesson-outline';
import type { Panel } from '@/data/lessons/lesson-schemas';
import { useIsPanelRequested } from '@/hooks/use-generation-progress';
import { useContentValue, useFinalCount } from '@/hooks/use-lesson';
import { SHOT_LAYOUTS } from '@/lib/comic/shots';
import { playHaptic } from '@/lib/haptics';

import { FailedArt } from './failed-art';
import { LetteredPanel } from './lettered-panel';
import { PanelActions } from './panel-actions';
import type { PanelModal } from './panel-modals';
import { PendingArt } from './pending-art';
import { PinchableView } from './pinchable-view';
import { CancelRedrawButton, RedrawIndicator } from './redraw-indicator';

/** An image that cannot be decoded shows as failed, and a failed panel as pending during its redraw. */
function getDisplayedStatus(panel: Panel, isUnreadable: boolean, isRequested: boolean): Panel['imageStatus'] {
  if (panel.imageStatus !== 'failed' && !isUnreadable) return panel.imageStatus;
  return isRequested ? 'pending' : 'failed';
}

interface ComicPanelProps {
  panel: Panel;
  isSectionStart: boolean;
  onPress: () => void;
  onOpenModal: (modal: PanelModal) => void;
}

export function ComicPanel({ panel, isSectionStart, onPress, onOpenModal }: ComicPanelProps) {
  const { lessonId, order: panelIndex } = panel;
  const panelCount = useFinalCount(lessonId, 'panelCount');
  const isRequested = useIsPanelRequested(panel.id);
  const [unreadableImageName, setUnreadableImageName] = useState<Panel['imageName']>();
  const imageStatus = getDisplayedStatus(panel, unreadableImageName === panel.imageName, isRequested);
  const keyTermUses = useContentValue(lessonId, (content) => findKeyTermUses(content, panelIndex));
  const paddingTop = isSectionStart ? SPACING.lg : SHOT_LAYOUTS[panel.shot].gapAbove;

  function openKeyTerms(keyTerms: KeyTerm[]): void {
    onOpenModal({ type: 'keyTerms', panelIndex, keyTerms });
  }

  function openActions(): void {
    onOpenModal({ type: 'actions', panelIndex });
  }

  function handleLongPress(): void {
    playHaptic('medium');
    openActions();
  }

  return (
    <PinchableView
      testID={`comic-panel-${panelIndex + 1}`}
      onZoom={(transform) => {
        if (imageStatus === 'done') onOpenModal({ type: 'zoom', panelIndex, transform });
      }}
    >
      {/* A sibling of the buttons: iOS hides the descendants of an accessible element. */}
      <Pressable
        role="img"
        aria-label={describePanel(panel, panelCount)}
        accessibilityActions={keyTermUses.map(({ term }) => ({
          name: `define:${term}`,
          label: `Define ${term}`,
        }))}
        onAccessibilityAction={({ nativeEvent }) =>
          openKeyTerms(keyTermUses.filter(({ term }) => nativeEvent.actionName === `define:${term}`))
        }
        onPress={onPress}
        onLongPress={handleLongPress}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.panel, { paddingTop }]}>
        <LetteredPanel
          panel={{ ...panel, imageStatus }}
          keyTermUses={keyTermUses}
          keyTermHandlers={{ onPress: openKeyTerms, onLongPress: openActions }}
          onImageError={() => setUnreadableImageName(panel.imageName)}
        >
          {imageStatus === 'pending' && <PendingArt lessonId={lessonId} isRequested={isRequested} />}
          {imageStatus === 'failed' && <FailedArt panel={panel} />}
          {imageStatus === 'done' && isRequested && <RedrawIndicator lessonId={lessonId} />}
          {isRequested && panel.imageStatus !== 'pending' && <CancelRedrawButton panel={panel} />}
        </LetteredPanel>
        <PanelActions
          subject={{ kind: 'panel', panel }}
          subjectName={`panel ${panelIndex + 1}`}
          onExplain={() => onOpenModal({ type: 'explain', panelIndex, kind: 'panel' })}
          onOpenOptions={openActions}
        />
      </View>
    </PinchableView>
  );
}

const styles = StyleSheet.create({
  panel: { pointerEvents: 'box-none' },
});
