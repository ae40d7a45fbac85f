import BookOpen from 'lucide-react-native/icons/book-open';
import { StyleSheet, View } from 'react-native';

import { Halftone } from '@/components/art/halftone';
import { LessonCover } from '@/components/art/lesson-cover';
import { SpeechBubble } from '@/components/art/speech-bubble';
import { PressableScale } from '@/components/ui/pressable-scale';
import { Spinner } from '@/components/ui/progress-ring';
import { Text } from '@/components/ui/text';
import { FIXED_COLORS } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';
import { SAMPLES } from '@/constants/samples';
import { getTheme } from '@/constants/themes';
import { useThemeColors } from '@/hooks/use-colors';
import { usePageMetrics } from '@/hooks/use-page-metrics';
import { getBubbleMetrics } from '@/lib/comic/bubble-metrics';

import { type SampleButtonProps, useSampleButtons } from './use-sample-buttons';

const BUBBLE_TEXT = 'Want a quick look?\nTap a sample comic!';
// Fractions of the page's width.
const SIDE_COVER_RATIO = 110 / 390;
const CENTER_COVER_RATIO = 128 / 390;
const SIDE_COVER_DEGREES = 4;
const ICON_PROPS = { size: 16, color: FIXED_COLORS.outline };

interface SampleCoverProps extends SampleButtonProps {
  width: number;
  rotationDegrees: number;
}

function SampleCover({ sample, isOpening, label, onPress, width, rotationDegrees }: SampleCoverProps) {
  return (
    <PressableScale
      aria-busy={isOpening}
      onPress={onPress}
      style={[styles.button, rotationDegrees === 0 && styles.front]}
    >
      <LessonCover
        theme={getTheme(sample.themeId)}
        title={sample.title}
        issueLabel="Sample"
        imageSource={sample.coverSource}
        width={width}
        style={{ transform: [{ rotate: `${rotationDegrees}deg` }] }}
      />
      <View style={styles.capsule}>
        {isOpening ? <Spinner {...ICON_PROPS} /> : <BookOpen {...ICON_PROPS} />}
        <Text variant="label" color="outline" aria-label={label}>
          Read
        </Text>
      </View>
    </PressableScale>
  );
}

/** The empty Library's illustration, in which each cover opens its sample. */
export function SampleCovers() {
  const [leftSample, centerSample, rightSample] = SAMPLES;
  const { pageWidth, fontScale } = usePageMetrics();
  const { themeText } = useThemeColors(getTheme(centerSample.themeId));
  const getButtonProps = useSampleButtons();
  const sideWidth = Math.round(SIDE_COVER_RATIO * pageWidth);
  const centerWidth = Math.round(CENTER_COVER_RATIO * pageWidth);

  return (
    <View style={styles.illustration}>
      <View style={styles.halftone}>
        <Halftone direction="center" color={themeText} pitch={10} />
      </View>
      <SpeechBubble
        text={BUBBLE_TEXT}
        fixedMetrics={{ ...getBubbleMetrics(BUBBLE_TEXT, pageWidth, fontScale), maxTextWidth: pageWidth }}
        getTail={({ width }) => ({ edge: 'bottom', basePosition: 0.45 * width, tipOffset: -18 })}
      />
      <View style={styles.covers}>
        <SampleCover
          {...getButtonProps(leftSample)}
          width={sideWidth}
          rotationDegrees={-SIDE_COVER_DEGREES}
        />
        <SampleCover {...getButtonProps(centerSample)} width={centerWidth} rotationDegrees={0} />
        <SampleCover
          {...getButtonProps(rightSample)}
          width={sideWidth}
          rotationDegrees={SIDE_COVER_DEGREES}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { alignSelf: 'stretch', alignItems: 'center', gap: SPACING.xxl, paddingBottom: SPACING.lg },
  halftone: { position: 'absolute', top: 50, left: 0, right: 0, bottom: -SPACING.xl },
  covers: { flexDirection: 'row', alignItems: 'flex-end' },
  button: { alignItems: 'center' },
  front: { zIndex: 1 },
  capsule: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: -6,
    paddingHorizontal: SPACING.md,
    borderWidth: 2,
    borderRadius: RADII.round,
    borderColor: FIXED_COLORS.outline,
    backgroundColor: FIXED_COLORS.captionFill,
  },
});
