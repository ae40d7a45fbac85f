import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { SpeechBubble } from '@/components/art/speech-bubble';
import { Text } from '@/components/ui/text';
import { FIXED_COLORS } from '@/constants/colors';
import { PAGE_MARGIN, SPACING } from '@/constants/layout';
import { getThemeArt } from '@/constants/theme-art';
import type { Theme } from '@/constants/themes';
import { useColors } from '@/hooks/use-colors';
import { usePageMetrics } from '@/hooks/use-page-metrics';
import type { BubbleTail } from '@/lib/comic/bubble-tail';
import type { Size } from '@/lib/geometry';

import { CARD_OUTLINE_WIDTH } from './card-styles';

const MIN_ART_HEIGHT = 150;
const BUBBLE_OVERHANG = 34;
const TAIL_POSITION_RATIO = 0.62;
// Keeps the faces of a cropped scene below the bubble.
const CONTENT_POSITION = { top: '20%', left: '50%' };

function getTail({ width }: Size): BubbleTail {
  return { edge: 'bottom', basePosition: TAIL_POSITION_RATIO * width, tipOffset: -SPACING.sm };
}

/** The theme's celebration scene. It is square, or cropped when the screen is too short. */
export function ScoreArt({ theme, text }: { theme: Theme; text: string }) {
  const { outerOutline } = useColors();
  const { pageWidth, isLargeText } = usePageMetrics();
  const frameStyle = { maxHeight: pageWidth - 2 * PAGE_MARGIN, boxShadow: `0px 0px 0px 2px ${outerOutline}` };

  // At large text the bubble would cover the scene.
  if (isLargeText) {
    return (
      <Text variant="display" align="center">
        {text}
      </Text>
    );
  }
  return (
    <View style={[styles.frame, frameStyle]}>
      <Image
        accessibilityLabel=""
        source={getThemeArt(theme).celebration}
        contentPosition={CONTENT_POSITION}
        style={styles.image}
      />
      <SpeechBubble text={text} getTail={getTail} style={styles.bubble} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: MIN_ART_HEIGHT,
    marginTop: BUBBLE_OVERHANG + SPACING.xl,
    marginBottom: SPACING.sm,
    backgroundColor: FIXED_COLORS.outline,
  },
  image: { position: 'absolute', inset: CARD_OUTLINE_WIDTH },
  bubble: { position: 'absolute', top: -BUBBLE_OVERHANG, left: 0 },
});
