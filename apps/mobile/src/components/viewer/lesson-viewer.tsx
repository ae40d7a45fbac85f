import { useObservable, useValue } from '@legendapp/state/react';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ComicMode } from '@/components/comic/comic-mode';
import { SummaryMode } from '@/components/summary/summary-mode';
import { TranscriptMode } from '@/components/transcript/transcript-mode';
import { showErrorToast } from '@/components/ui/error-toast';
import { Screen } from '@/components/ui/screen';
import { Transition } from '@/components/ui/transition';
import type { LessonTarget } from '@/data/lessons/lesson-target';
import { useAppData } from '@/hooks/use-app-data';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useLessonTheme } from '@/hooks/use-lesson';
import { createScrollState, isReadingForward } from '@/lib/scroll-state';

import { LessonTopBar } from './lesson-top-bar';
import { type LessonMode, ModeSwitcher } from './mode-switcher';
import { useLessonLink } from './use-lesson-link';

const GRADIENT_HEIGHT = 250;

interface LessonViewerProps {
  lessonId: string;
  onOpenActions: () => void;
}

export function LessonViewer({ lessonId, onOpenActions }: LessonViewerProps) {
  const { lessons, system } = useAppData();
  const { pushRoute } = useAppNavigation();
  const theme = useLessonTheme(lessonId);
  const { link, openMode } = useLessonLink();
  const { mode } = link;
  const [panelIndex, setPanelIndex] = useState(0);
  const scrollState$ = useObservable(createScrollState(false));
  const isPastHeader = useValue(scrollState$.isPastHeader);
  const isSwitcherHidden = useValue(
    () => isReadingForward(scrollState$.get()) && mode === 'comic' && !system.isScreenReaderEnabled$.get(),
  );

  useEffect(() => {
    lessons.markLessonOpened(lessonId).catch(showErrorToast);
  }, [lessons, lessonId]);

  function selectMode(nextMode: LessonMode | 'slideshow'): void {
    if (nextMode === 'slideshow') {
      pushRoute(`/lesson/${lessonId}/slideshow`);
    } else if (nextMode !== mode) {
      openMode(nextMode);
    }
  }

  const openComic = (target: LessonTarget) => openMode('comic', target);
  const openSummary = (target?: LessonTarget) => openMode('summary', target);
  const modeProps = { ...link.target, lessonId, scrollState$ };
  return (
    <Screen
      testID="lesson-screen"
      theme={theme}
      gradientHeight={GRADIENT_HEIGHT}
      isGradientVisible={!isPastHeader}
    >
      <LessonTopBar
        lessonId={lessonId}
        isCollapsed={isPastHeader}
        panelIndex={mode === 'comic' ? panelIndex : null}
        onOpenActions={onOpenActions}
      />
      <Transition key={link.count} testID={`${mode}-mode`} style={styles.mode}>
        {mode === 'comic' && (
          <ComicMode
            {...modeProps}
            onPanelChange={setPanelIndex}
            onOpenComic={openComic}
            onOpenSummary={openSummary}
          />
        )}
        {mode === 'summary' && (
          <SummaryMode {...modeProps} onOpenSection={(sectionId) => openComic({ sectionId })} />
        )}
        {mode === 'transcript' && <TranscriptMode {...modeProps} />}
      </Transition>
      <ModeSwitcher theme={theme} value={mode} isVisible={!isSwitcherHidden} onSelect={selectMode} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  mode: { flex: 1 },
});
