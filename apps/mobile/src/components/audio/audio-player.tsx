import FileText from 'lucide-react-native/icons/file-text';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMissingVoice } from '@/components/speech/use-missing-voice';
import { IconButton } from '@/components/ui/icon-button';
import { KeepAwake } from '@/components/ui/keep-awake';
import { Screen } from '@/components/ui/screen';
import { TopBar } from '@/components/ui/top-bar';
import { SPACING } from '@/constants/layout';
import type { LessonContent } from '@/data/lessons/lesson-schemas';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useThemeColors } from '@/hooks/use-colors';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { useLessonTheme } from '@/hooks/use-lesson';
import { usePageMetrics } from '@/hooks/use-page-metrics';
import { usePlayer } from '@/hooks/use-player';

import { AudioControls } from './audio-controls';
import { AudioCover } from './audio-cover';
import { AudioEnd } from './audio-end';
import { SectionText } from './section-text';

// The cover shrinks to leave this height for the text.
const TEXT_AREA_HEIGHT = 168;
// The gradient ends with the cover, because the highlight has the same color.
const GRADIENT_OFFSET = 110;
const MAX_GRADIENT_HEIGHT = 420;

interface AudioPlayerProps {
  lessonId: string;
  content: LessonContent;
  /** Plays at once, from this section. */
  initialSectionId?: string;
}

export function AudioPlayer({ lessonId, content, initialSectionId }: AudioPlayerProps) {
  const { sections, languageTag } = content;
  const theme = useLessonTheme(lessonId);
  const { themeGradient } = useThemeColors(theme);
  const { goBack, dismissToRoute } = useAppNavigation();
  const { fontScale, isLargeText } = usePageMetrics();
  const { size, onLayout } = useLayoutSize();
  const missingVoice = useMissingVoice(languageTag);
  const player = usePlayer({
    texts: sections.map((section) => section.narration),
    languageTag,
    initialSegmentIndex: sections.find((section) => section.id === initialSectionId)?.order,
  });
  const { startPlayback } = player;
  const section = sections[player.segmentIndex];
  const coverAreaHeight = size && !isLargeText ? Math.max(0, size.height - TEXT_AREA_HEIGHT * fontScale) : 0;
  const gradientHeight = Math.min(MAX_GRADIENT_HEIGHT, GRADIENT_OFFSET + coverAreaHeight);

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
      <AudioControls player={player} theme={theme} missingVoice={missingVoice} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, marginVertical: SPACING.sm },
});
