import { StyleSheet, View } from 'react-native';

import { CaptionBox } from '@/components/art/caption-box';
import { SpeechBubble } from '@/components/art/speech-bubble';
import type { Theme } from '@/constants/themes';
import type { Panel } from '@/data/lessons/lesson-schemas';
import { usePageMetrics } from '@/hooks/use-page-metrics';
import {
  BUBBLE_SLOT_INSET,
  type BubbleLayout,
  getBubbleTail,
  getMinSlotWidth,
} from '@/lib/comic/bubble-layout';
import { FRAME_STROKE_WIDTH, getCaptionLayout, type PanelFrame } from '@/lib/comic/panel-frame';

// Lettering is hidden from screen readers, which read the panel's label instead.

export function PanelCaption({ panel, frame }: { panel: Panel; frame: PanelFrame }) {
  const { fontScale } = usePageMetrics();
  const { rotationDegrees, ...layout } = getCaptionLayout(panel.caption, frame, {
    hasBubbles: panel.bubbles.length > 0,
    fontScale,
  });

  return (
    <CaptionBox
      aria-hidden
      text={panel.caption}
      style={[
        styles.caption,
        layout,
        frame.isFullBleed ? { transform: [{ rotate: `${rotationDegrees}deg` }] } : styles.flushCaption,
      ]}
    />
  );
}

interface PanelBubblesProps {
  bubbles: BubbleLayout[];
  frame: PanelFrame;
  theme: Theme;
}

export function PanelBubbles({ bubbles, frame, theme }: PanelBubblesProps) {
  return bubbles.map((bubble, bubbleIndex) => (
    <View
      key={bubbleIndex}
      aria-hidden
      style={[
        styles.slot,
        {
          alignSelf: bubble.side === 'left' ? 'flex-start' : 'flex-end',
          minWidth: getMinSlotWidth(frame.pageWidth),
          marginTop: bubble.marginTop,
          marginBottom: bubble.marginBottom,
        },
      ]}
    >
      <SpeechBubble
        text={bubble.text}
        overline={bubble.speakerLabel ? { text: bubble.speakerLabel, color: theme.primaryColor } : undefined}
        getTail={({ width }) => getBubbleTail(bubble, width, frame)}
      />
    </View>
  ));
}

const styles = StyleSheet.create({
  caption: { alignSelf: 'flex-start', pointerEvents: 'none' },
  flushCaption: { borderTopWidth: FRAME_STROKE_WIDTH, borderLeftWidth: FRAME_STROKE_WIDTH },
  slot: { alignItems: 'center', marginHorizontal: BUBBLE_SLOT_INSET, pointerEvents: 'none' },
});
