import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { Text } from '@/components/ui/text';
import { FIXED_COLORS } from '@/constants/colors';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { usePageMetrics } from '@/hooks/use-page-metrics';
import { type BubbleMetrics, getBubbleMetrics } from '@/lib/comic/bubble-metrics';
import { BUBBLE_OVERFLOW, BUBBLE_STROKE_WIDTH, createBubblePath } from '@/lib/comic/bubble-path';
import type { BubbleTail } from '@/lib/comic/bubble-tail';
import type { Size } from '@/lib/geometry';

import { ComicText } from './comic-text';

// A native Svg clips to its bounds, so the canvas is larger than the bubble on every side.
function BubbleShape({ size, path }: { size: Size; path: string }) {
  const width = size.width + 2 * BUBBLE_OVERFLOW;
  const height = size.height + 2 * BUBBLE_OVERFLOW;
  return (
    <View aria-hidden style={styles.canvas}>
      <Svg
        width={width}
        height={height}
        viewBox={`${-BUBBLE_OVERFLOW} ${-BUBBLE_OVERFLOW} ${width} ${height}`}
      >
        <Path
          d={path}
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
  overline?: { text: string; color: string };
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
      {size && <BubbleShape size={size} path={createBubblePath(size, metrics, getTail?.(size))} />}
      <View style={{ paddingHorizontal, paddingVertical }}>
        {overline && (
          <Text variant="overline" align="center" style={[styles.overline, { color: overline.color }]}>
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
  canvas: { position: 'absolute', top: -BUBBLE_OVERFLOW, left: -BUBBLE_OVERFLOW, pointerEvents: 'none' },
  // A speaker can be "mRNA" or "Co".
  overline: { textTransform: 'none' },
});
