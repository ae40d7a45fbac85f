import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { AvatarBubble } from '@/components/art/avatar-bubble';
import { SpeechBubble } from '@/components/art/speech-bubble';
import { SPACING } from '@/constants/layout';
import type { Theme } from '@/constants/themes';
import { useLessonDirection } from '@/hooks/use-lesson-direction';
import { usePageMetrics } from '@/hooks/use-page-metrics';
import { getBubbleMetrics } from '@/lib/comic/bubble-metrics';
import { START_SIDES } from '@/lib/text';
import { getRowDirectionStyle } from '@/lib/text-style';

/** The sheet's margins and padding. */
const SHEET_INSET = 2 * (SPACING.sm + SPACING.lg);
const FADE_INTERVAL_MS = 150;

/** The bubbles overlap and alternate sides. Large text needs the width, so it has no avatar. */
export function ExplanationBubbles({ theme, bubbles }: { theme: Theme; bubbles: string[] }) {
  const { pageWidth, fontScale, isLargeText } = usePageMetrics();
  const layoutWidth = isLargeText ? pageWidth : pageWidth - SHEET_INSET;
  const getMetrics = (text: string) => getBubbleMetrics(text, layoutWidth, fontScale);
  const direction = useLessonDirection();

  return (
    <View style={isLargeText && styles.wide}>
      {bubbles.map((text, index) => (
        <Animated.View
          key={index}
          entering={FadeIn.delay(index * FADE_INTERVAL_MS)}
          style={[
            getRowDirectionStyle(direction),
            index > 0 && styles.overlapping,
            index % 2 === 1 && styles.atEnd,
          ]}
        >
          {index === 0 && !isLargeText ? (
            <AvatarBubble
              theme={theme}
              characterRole="guide"
              side={START_SIDES[direction]}
              text={text}
              fixedMetrics={getMetrics(text)}
            />
          ) : (
            <SpeechBubble text={text} fixedMetrics={getMetrics(text)} style={styles.bubble} />
          )}
        </Animated.View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  wide: { marginHorizontal: -SPACING.xs },
  overlapping: { marginTop: -6 },
  atEnd: { justifyContent: 'flex-end' },
  bubble: { flexShrink: 1 },
});
