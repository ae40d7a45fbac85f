import type { ReactNode } from 'react';
import { StyleSheet, type TextStyle, View, type ViewProps } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { Text } from '@/components/ui/text';
import { FIXED_COLORS } from '@/constants/colors';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { usePageMetrics } from '@/hooks/use-page-metrics';
import { type BubbleMetrics, getBubbleMetrics } from '@/lib/comic/bubble-metrics';
import { BUBBLE_STROKE_WIDTH, createBubblePath, getBubbleBounds } from '@/lib/comic/bubble-path';
import type { BubbleTail } from '@/lib/comic/bubble-tail';
import type { Size } from '@/lib/geometry';

import { ComicText } from './comic-text';

// A native Svg clips to its bounds, so the canvas extends past the bubble's box.
function BubbleShape({ size, metrics, tail }: { size: Size; metrics: BubbleMetrics; tail?: BubbleTail }) {
  const { x, y, width, height } = getBubbleBounds(size, tail);
  return (
    <View aria-hidden style={[styles.canvas, { left: x, top: y }]}>
      <Svg width={width} height={height} viewBox={`${x} ${y} ${width} ${height}`}>
        <Path
          d={createBubblePath(size, metrics, tail)}
          fill={FIXED_COLORS.bubbleFill}
          stroke={FIXED_COLORS.outline}
          strokeWidth={BUBBLE_STROKE_WIDTH}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

export interface SpeechBubbleProps extends Pick<ViewProps, 'style'> {
  text: string;
  /** `text` with styled spans. */
  children?: ReactNode;
  /** Receives the bubble's measured size. The tail takes no space in the layout. */
  getTail?: (size: Size) => BubbleTail | undefined;
  /** A line above the text, such as the speaker's name. */
  overline?: { text: string; style: TextStyle };
  /** Replaces the metrics that follow from the length of `text`. */
  fixedMetrics?: BubbleMetrics;
}

export function SpeechBubble({
  text,
  children = text,
  getTail,
  overline,
  fixedMetrics,
  style,
}: SpeechBubbleProps) {
  const { pageWidth, fontScale } = usePageMetrics();
  const { size, onLayout } = useLayoutSize();
  const metrics = fixedMetrics ?? getBubbleMetrics(text, pageWidth, fontScale);
  const { variant, maxTextWidth, paddingHorizontal, paddingVertical } = metrics;

  return (
    <View onLayout={onLayout} style={[{ maxWidth: maxTextWidth + 2 * paddingHorizontal }, style]}>
      {size && <BubbleShape size={size} metrics={metrics} tail={getTail?.(size)} />}
      <View style={{ paddingHorizontal, paddingVertical }}>
        {overline && (
          <Text variant="overline" align="center" style={overline.style}>
            {overline.text}
          </Text>
        )}
        <ComicText
          variant={variant}
          lineWidth={maxTextWidth}
          align="center"
          textBreakStrategy="balanced"
          lineBreakStrategyIOS="standard"
        >
          {children}
        </ComicText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', pointerEvents: 'none' },
});
