import FileText from 'lucide-react-native/icons/file-text';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSaveOnChange } from '@/components/lesson/use-save-on-change';
import { useIsContentGrowing } from '@/components/speech/use-is-content-growing';
import { useMissingVoice } from '@/components/speech/use-missing-voice';
import { FOOTER_FADE_HEIGHT } from '@/components/ui/footer';
import { IconButton } from '@/components/ui/icon-button';
import { KeepAwake } from '@/components/ui/keep-awake';
import { Screen } from '@/components/ui/screen';
import { TopBar } from '@/components/ui/top-bar';
import { SPACING } from '@/constants/layout';
import type { LessonContent } from '@/data/lessons/lesson-schemas';
import { createSegment, findLongestSentence } from '@/data/speech/playlist';
import { useAppData } from '@/hooks/use-app-data';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useThemeColors } from '@/hooks/use-colors';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { useLessonTheme, useRecordField } from '@/hooks/use-lesson';
import { usePageMetrics } from '@/hooks/use-page-metrics';
import { usePlayer } from '@/hooks/use-player';

import { AudioControls } from './audio-controls';
import { AudioCover } from './audio-cover';
import { AudioEnd } from './audio-end';
import { LineCounter, useNarrationLineHeight } from './narration-text';
import { SectionText } from './section-text';

// The cover shrinks to leave room for a heading of two lines and the longest sentence.
const HEADING_HEIGHT = 56;
const MIN_TEXT_LINE_COUNT = 4;
// The gradient ends with the cover, because the highlight has the same color.
const GRADIENT_OFFSET = 110;
const MAX_GRADIENT_HEIGHT = 420;

interface AudioPlayerProps {
  lessonId: string;
  content: LessonContent;
  /** Plays at once, from this section. Without it, the player waits at the saved section. */
  initialSectionId?: string;
}

export function AudioPlayer({ lessonId, content, initialSectionId }: AudioPlayerProps) {
  const { languageTag } = content;
  // The last section of an unfinished lesson can be without text.
  const sections = content.sections.filter((section) => section.narration !== '');
  const segments = sections.map((section) => createSegment(section.narration));
  const { lessons, speech } = useAppData();
  const theme = useLessonTheme(lessonId);
  const { themeGradient } = useThemeColors(theme);
  const { goBack, dismissToRoute } = useAppNavigation();
  const { fontScale, isLargeText } = usePageMetrics();
  const { size, onLayout } = useLayoutSize();
  const missingVoice = useMissingVoice(languageTag);
  const lineHeight = useNarrationLineHeight();
  const [sentenceLineCount, setSentenceLineCount] = useState(0);
  const isContentComplete = useRecordField(lessonId, 'isContentComplete') ?? false;
  const savedSectionIndex = useRecordField(lessonId, 'audioSectionIndex') ?? 0;
  const player = usePlayer({
    segments,
    isGrowing: useIsContentGrowing(lessonId),
    languageTag,
    initialSegmentIndex:
      sections.find((section) => section.id === initialSectionId)?.order ?? savedSectionIndex,
  });
  const { startPlayback } = player;
  const section = sections[player.segmentIndex];
  // A sentence that starts in the middle of a line needs one more.
  const textHeight =
    HEADING_HEIGHT * fontScale + lineHeight * Math.max(MIN_TEXT_LINE_COUNT, sentenceLineCount + 1);
  const coverAreaHeight =
    size && !isLargeText ? Math.max(0, size.height - textHeight - FOOTER_FADE_HEIGHT) : 0;
  const gradientHeight = Math.min(MAX_GRADIENT_HEIGHT, GRADIENT_OFFSET + coverAreaHeight);

  const isFinished = player.hasEnded && isContentComplete;
  const audioSectionIndex = isFinished ? 0 : player.segmentIndex;
  useSaveOnChange(isFinished, async () => isFinished && lessons.markLessonFinished(lessonId));
  useSaveOnChange(
    audioSectionIndex,
    () => speech.savePlayback(lessonId, { audioSectionIndex }),
    savedSectionIndex,
  );

  useEffect(() => {
    if (initialSectionId !== undefined) startPlayback();
  }, [initialSectionId, startPlayback]);

  function openTranscript(): void {
    dismissToRoute({
      pathname: '/lesson/[lessonId]',
      params: { lessonId, mode: 'transcript', sectionId: section?.id },
    });
  }

  return (
    <Screen testID="audio-screen" theme={theme} gradientHeight={gradientHeight}>
      {player.isPlaying && <KeepAwake />}
      <TopBar
        backVariant="collapse"
        onBack={goBack}
        title="Audio"
        trailing={<IconButton icon={FileText} label="Open transcript" onPress={openTranscript} />}
      />
      <View style={styles.body} onLayout={onLayout}>
        <LineCounter text={findLongestSentence(segments)} onCount={setSentenceLineCount} />
        <AudioCover lessonId={lessonId} maxHeight={coverAreaHeight} />
        {section ? (
          <SectionText
            key={section.id}
            heading={section.heading}
            player={player}
            highlightColor={missingVoice ? null : themeGradient}
          />
        ) : (
          <AudioEnd lessonId={lessonId} />
        )}
      </View>
      <AudioControls
        player={player}
        theme={theme}
        missingVoice={missingVoice}
        isContentComplete={isContentComplete}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, marginTop: SPACING.sm },
});
