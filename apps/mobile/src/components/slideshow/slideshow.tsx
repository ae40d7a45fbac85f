import { useEffect, useRef } from 'react';
import { ScrollView, type ScrollViewInstance, StyleSheet } from 'react-native';

import { PlaybackErrorBanner } from '@/components/speech/playback-error-banner';
import { PlaybackProgress } from '@/components/speech/playback-progress';
import { Footer } from '@/components/ui/footer';
import { KeepAwake } from '@/components/ui/keep-awake';
import { Screen } from '@/components/ui/screen';
import { TopBar } from '@/components/ui/top-bar';
import { PAGE_MARGIN, SPACING } from '@/constants/layout';
import type { LessonContent } from '@/data/lessons/lesson-schemas';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { useLessonTheme, useLessonTitle } from '@/hooks/use-lesson';
import { usePageMetrics } from '@/hooks/use-page-metrics';
import { usePlayer } from '@/hooks/use-player';
import { clampValue } from '@/lib/geometry';

import { NarrationSwitch } from './narration-switch';
import { EndSlide, PanelSlide } from './slide';
import { SlidePager } from './slide-pager';
import { SlideshowControls } from './slideshow-controls';

const GRADIENT_HEIGHT = 420;
const MIN_IMAGE_SIZE = 160;
// On a short screen the art shrinks to leave this height for the caption.
const CAPTION_AREA_HEIGHT = 110;

interface SlideshowProps {
  lessonId: string;
  content: LessonContent;
  initialPanelIndex: number;
}

export function Slideshow({ lessonId, content, initialPanelIndex }: SlideshowProps) {
  const { panels, sections, languageTag } = content;
  const theme = useLessonTheme(lessonId);
  const lessonTitle = useLessonTitle(lessonId);
  const { goBack } = useAppNavigation();
  const { pageWidth, fontScale } = usePageMetrics();
  const { size, onLayout } = useLayoutSize();
  const scrollView = useRef<ScrollViewInstance>(null);
  const player = usePlayer({
    texts: panels.map((panel) => panel.narration),
    languageTag,
    initialSegmentIndex: initialPanelIndex,
    isNarrated: false,
  });

  const availableHeight = size ? size.height - CAPTION_AREA_HEIGHT * fontScale : pageWidth;
  const imageSize = clampValue(Math.floor(availableHeight), MIN_IMAGE_SIZE, pageWidth);
  const paddingTop = Math.max(0, (availableHeight - imageSize) / 2 - SPACING.xxl);
  const currentPanel = panels[player.segmentIndex];
  const heading = sections.find((section) => section.id === currentPanel?.sectionId)?.heading;
  const positionLabel = currentPanel ? `Slide ${player.segmentIndex + 1} of ${panels.length}` : 'Finished';
  const isSpeaking = player.isPlaying && player.isNarrated;
  useAnnouncement(isSpeaking ? null : `${positionLabel}. ${currentPanel?.slideCaption ?? ''}`);

  useEffect(() => {
    scrollView.current?.scrollTo({ y: 0, animated: false });
  }, [player.segmentIndex]);

  return (
    <Screen testID="slideshow-screen" theme={theme} gradientHeight={GRADIENT_HEIGHT}>
      {player.isPlaying && <KeepAwake />}
      <TopBar backVariant="close" onBack={goBack} title={heading ?? lessonTitle} subtitle={positionLabel} />
      <PlaybackProgress
        label="Slideshow progress"
        player={player}
        theme={theme}
        isCurrentFilled={!player.isPlaying}
        style={styles.progress}
      />
      <ScrollView
        ref={scrollView}
        tabIndex={0}
        alwaysBounceVertical={false}
        onLayout={onLayout}
        style={styles.slides}
        contentContainerStyle={[styles.slidesContent, { paddingTop }]}
      >
        <SlidePager pageIndex={player.segmentIndex} pageWidth={pageWidth} onPageChange={player.seekToSegment}>
          {panels.map((panel) => (
            <PanelSlide
              key={panel.id}
              panel={panel}
              isCurrent={panel === currentPanel}
              theme={theme}
              imageSize={imageSize}
            />
          ))}
          <EndSlide lessonId={lessonId} isCurrent={player.hasEnded} theme={theme} imageSize={imageSize} />
        </SlidePager>
      </ScrollView>
      <Footer>
        <PlaybackErrorBanner errorCode={player.errorCode} />
        <SlideshowControls player={player} />
        <NarrationSwitch
          languageTag={languageTag}
          theme={theme}
          value={player.isNarrated}
          onChange={player.setNarrated}
        />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { marginTop: SPACING.sm, marginBottom: SPACING.xxl, marginHorizontal: PAGE_MARGIN },
  slides: { flex: 1 },
  slidesContent: { flexGrow: 1 },
});
