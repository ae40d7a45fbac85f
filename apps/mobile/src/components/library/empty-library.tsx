import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Halftone } from '@/components/art/halftone';
import { COVER_HEIGHT_RATIO, LessonCover } from '@/components/art/lesson-cover';
import { SpeechBubble } from '@/components/art/speech-bubble';
import { Button } from '@/components/ui/button';
import { MessageBlock } from '@/components/ui/message-block';
import { SPACING } from '@/constants/layout';
import { getThemeArt } from '@/constants/theme-art';
import { getTheme } from '@/constants/themes';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useThemeColors } from '@/hooks/use-colors';
import { usePageMetrics } from '@/hooks/use-page-metrics';

/** Back to front. `scale` and `offset` are relative to the width of the front cover. */
const SAMPLE_COVERS = [
  { themeId: 'space', title: 'How Black Holes Form', issueNumber: 2, scale: 0.76, offset: -0.66, angle: -10 },
  { themeId: 'tiny-cats', title: 'Supply and Demand', issueNumber: 3, scale: 0.76, offset: 0.66, angle: 10 },
  {
    themeId: 'pirates',
    title: 'The Treasure of Photosynthesis',
    issueNumber: 1,
    scale: 1,
    offset: 0,
    angle: 0,
  },
];

const COVER_WIDTH_RATIO = 0.42;
const MIN_COVER_WIDTH = 72;
/** The window height that the bars, the gaps and the button need. */
const RESERVED_HEIGHT = 395;
/** At font scale 1. Both the line height and the line count grow with the scale. */
const TEXT_HEIGHT = 75;
const BUBBLE_HEIGHT = 120;
const MIN_HEIGHT_WITH_BUBBLE = 270;

/** Shrinks on a short screen, so that the button below it stays in view. */
function CoverIllustration() {
  const { pageWidth, fontScale } = usePageMetrics();
  const { height: windowHeight } = useWindowDimensions();
  const { themeText } = useThemeColors(getTheme('pirates'));
  const availableHeight = windowHeight - RESERVED_HEIGHT - TEXT_HEIGHT * fontScale ** 2;
  const hasBubble = availableHeight >= MIN_HEIGHT_WITH_BUBBLE * fontScale;
  const maxCoverHeight = availableHeight - (hasBubble ? BUBBLE_HEIGHT * fontScale : 0);
  const coverWidth = Math.max(
    MIN_COVER_WIDTH,
    Math.min(COVER_WIDTH_RATIO * pageWidth, maxCoverHeight / COVER_HEIGHT_RATIO),
  );

  return (
    <View style={[styles.illustration, hasBubble && styles.illustrationWithBubble]}>
      <View style={[styles.halftone, { height: 2 * coverWidth }]}>
        <Halftone direction="center" color={themeText} pitch={10} />
      </View>
      {hasBubble && (
        <SpeechBubble
          text={'You bring the notes.\nWe’ll bring the story.'}
          getTail={({ width }) => ({ edge: 'bottom', basePosition: 0.42 * width, tipOffset: -18 })}
          style={styles.bubble}
        />
      )}
      <View style={styles.covers}>
        {SAMPLE_COVERS.map(({ themeId, scale, offset, angle, ...coverProps }) => (
          <LessonCover
            key={themeId}
            {...coverProps}
            theme={getTheme(themeId)}
            imageSource={getThemeArt(getTheme(themeId)).sample}
            width={scale * coverWidth}
            style={{
              position: offset === 0 ? 'relative' : 'absolute',
              transform: [{ translateX: offset * coverWidth }, { rotate: `${angle}deg` }],
            }}
          />
        ))}
      </View>
    </View>
  );
}

export function EmptyLibrary() {
  const { goToCreate } = useAppNavigation();
  return (
    <MessageBlock
      title="No lessons yet"
      titleVariant="title1"
      message="Upload your notes or ask a question, and get a comic that explains it step by step."
      illustration={<CoverIllustration />}
    >
      <Button label="Create a lesson" icon={Plus} onPress={goToCreate} />
    </MessageBlock>
  );
}

const styles = StyleSheet.create({
  illustration: { alignSelf: 'stretch', alignItems: 'center', gap: SPACING.xxl },
  illustrationWithBubble: { paddingBottom: SPACING.xxl },
  halftone: { position: 'absolute', left: 0, right: 0, bottom: -SPACING.lg },
  bubble: { maxWidth: '100%' },
  covers: { alignItems: 'center', justifyContent: 'center' },
});
