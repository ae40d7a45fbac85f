import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { CutoutPose } from '@/constants/theme-art';
import type { Theme } from '@/constants/themes';
import { useLessonDirection } from '@/hooks/use-lesson-direction';
import { usePageMetrics } from '@/hooks/use-page-metrics';
import {
  BUBBLE_AVATAR_OVERLAP,
  BUBBLE_AVATAR_SIZE,
  getCutoutBubbleMetrics,
  getCutoutSize,
} from '@/lib/comic/bubble-metrics';
import { getSideTail, SIDE_TAIL_LENGTH } from '@/lib/comic/bubble-tail';

import { AvatarBubble } from './avatar-bubble';
import { Cutout } from './cutout';
import { SpeechBubble } from './speech-bubble';

const CHARACTER_SIDES = {
  ltr: { guide: 'left', learner: 'right' },
  rtl: { guide: 'right', learner: 'left' },
} as const;

interface CutoutBubbleProps extends Pick<ViewProps, 'style'> {
  theme: Theme;
  pose: CutoutPose;
  text: string;
  /** Of the row. */
  width: number;
  /** Drawn behind the cutout. */
  backdrop?: ReactNode;
}

/** A cutout with a bubble that fills the rest of the row. Large text needs the width, so it gets an avatar. */
export function CutoutBubble({ theme, pose, text, width, backdrop, style }: CutoutBubbleProps) {
  const { pageWidth, isLargeText, fontScale } = usePageMetrics();
  const characterRole = pose === 'guideExplaining' ? 'guide' : 'learner';
  const side = CHARACTER_SIDES[useLessonDirection()][characterRole];

  if (isLargeText) {
    const metrics = getCutoutBubbleMetrics(width - BUBBLE_AVATAR_SIZE + BUBBLE_AVATAR_OVERLAP);
    return (
      <AvatarBubble
        fixedMetrics={{ ...metrics, paddingVertical: metrics.paddingVertical * fontScale }}
        theme={theme}
        characterRole={characterRole}
        side={side}
        text={text}
        style={style}
      />
    );
  }
  return (
    <View style={[styles.row, { flexDirection: side === 'left' ? 'row' : 'row-reverse' }, style]}>
      <Cutout theme={theme} pose={pose}>
        {backdrop}
      </Cutout>
      <SpeechBubble
        text={text}
        fixedMetrics={getCutoutBubbleMetrics(width - getCutoutSize(pageWidth).width - SIDE_TAIL_LENGTH)}
        getTail={(size) => getSideTail(side, size)}
        style={styles.bubble}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', gap: SIDE_TAIL_LENGTH },
  bubble: { flex: 1 },
});
