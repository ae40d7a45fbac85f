import { useObservable, useValue } from '@legendapp/state/react';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { ComicMode } from '@/components/comic/comic-mode';
import { SummaryMode } from '@/components/summary/summary-mode';
import { TranscriptMode } from '@/components/transcript/transcript-mode';
import { Screen } from '@/components/ui/screen';
import { Transition } from '@/components/ui/transition';
import { useAppData } from '@/hooks/use-app-data';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useLessonTheme } from '@/hooks/use-lesson';
import { createScrollState, isReadingForward } from '@/lib/scroll-state';

import { LessonTopBar } from './lesson-top-bar';
import { type LessonMode, ModeSwitcher } from './mode-switcher';

const GRADIENT_HEIGHT = 250;

/** The route's parameters hold the mode, so that other screens can link back to any part of the lesson. */
function openMode(mode: LessonMode, sectionId?: string): void {
  router.setParams({ mode, sectionId });
}

interface LessonViewerProps {
  lessonId: string;
  mode: LessonMode;
  sectionId: string | undefined;
  onOpenActions: () => void;
}

export function LessonViewer({ lessonId, mode, sectionId, onOpenActions }: LessonViewerProps) {
  const { lessons, system } = useAppData();
  const { pushRoute } = useAppNavigation();
  const theme = useLessonTheme(lessonId);
  const scrollState$ = useObservable(createScrollState(false));
  const isPastHeader = useValue(scrollState$.isPastHeader);
  const isSwitcherHidden = useValue(
    () => isReadingForward(scrollState$.get()) && mode === 'comic' && !system.isScreenReaderEnabled$.get(),
  );

  function selectMode(nextMode: LessonMode | 'slideshow'): void {
    if (nextMode === 'slideshow') {
      pushRoute(`/lesson/${lessonId}/slideshow?panelIndex=${lessons.getReadingPosition(lessonId)}`);
    } else if (nextMode !== mode) {
      openMode(nextMode);
    }
  }

  const modeProps = { lessonId, sectionId, scrollState$ };
  return (
    <Screen
      testID="lesson-screen"
      theme={theme}
      gradientHeight={GRADIENT_HEIGHT}
      isGradientVisible={!isPastHeader}
    >
      <LessonTopBar lessonId={lessonId} isCollapsed={isPastHeader} onOpenActions={onOpenActions} />
      <Transition key={`${mode}:${sectionId}`} testID={`${mode}-mode`} style={styles.mode}>
        {mode === 'comic' && (
          <ComicMode
            {...modeProps}
            isProgressVisible={isSwitcherHidden}
            onShowSummary={() => openMode('summary')}
          />
        )}
        {mode === 'summary' && <SummaryMode {...modeProps} onOpenSection={(id) => openMode('comic', id)} />}
        {mode === 'transcript' && <TranscriptMode {...modeProps} />}
      </Transition>
      <ModeSwitcher theme={theme} value={mode} isVisible={!isSwitcherHidden} onSelect={selectMode} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  mode: { flex: 1 },
});
