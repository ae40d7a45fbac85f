import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Line, Polygon, Svg } from 'react-native-svg';

import { FIXED_COLORS } from '@/constants/colors';
import { useColors } from '@/hooks/use-colors';
import { FRAME_OUTER_STROKE_WIDTH, FRAME_STROKE_WIDTH, type PanelFrame } from '@/lib/comic/panel-frame';

const EDGE_PADDING = FRAME_STROKE_WIDTH + FRAME_OUTER_STROKE_WIDTH;

/** Covers the corner outside a slanted edge with the page's color, and strokes the edge. */
function SlantedEdge({ frame: { imageSize, slant }, style }: { frame: PanelFrame; style: ViewStyle }) {
  const colors = useColors();
  const getLineProps = (offset: number) => ({
    x1: 0,
    y1: EDGE_PADDING + offset + slant,
    x2: imageSize,
    y2: EDGE_PADDING + offset,
  });

  return (
    <View style={style}>
      <Svg width={imageSize} height={slant + 2 * EDGE_PADDING}>
        <Polygon
          points={`0,0 ${imageSize},0 ${imageSize},${EDGE_PADDING} 0,${EDGE_PADDING + slant}`}
          fill={colors.background}
        />
        <Line
          {...getLineProps(-EDGE_PADDING / 2)}
          stroke={colors.outerOutline}
          strokeWidth={FRAME_OUTER_STROKE_WIDTH}
        />
        <Line {...getLineProps(0)} stroke={colors.outline} strokeWidth={FRAME_STROKE_WIDTH} />
      </Svg>
    </View>
  );
}

interface FrameBoxProps extends PropsWithChildren {
  frame: PanelFrame;
  backgroundColor: string;
}

/** A panel's outlined background, as tall as its parent. It clips `children`. */
export function FrameBox({ frame, backgroundColor, children }: FrameBoxProps) {
  const { outerOutline } = useColors();

  return (
    <View aria-hidden style={[styles.box, { top: frame.top, left: frame.left, width: frame.imageSize }]}>
      <View style={[styles.clip, { backgroundColor }]}>{children}</View>
      {frame.isFullBleed ? (
        <>
          <SlantedEdge frame={frame} style={styles.topEdge} />
          <SlantedEdge frame={frame} style={styles.bottomEdge} />
        </>
      ) : (
        <View style={[styles.outerOutline, { borderColor: outerOutline }]}>
          <View style={styles.outline} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { position: 'absolute', bottom: 0, pointerEvents: 'none' },
  clip: { position: 'absolute', inset: 0, justifyContent: 'flex-end', overflow: 'hidden' },
  outerOutline: {
    position: 'absolute',
    inset: -FRAME_OUTER_STROKE_WIDTH,
    borderWidth: FRAME_OUTER_STROKE_WIDTH,
  },
  outline: { flex: 1, borderWidth: FRAME_STROKE_WIDTH, borderColor: FIXED_COLORS.outline },
  topEdge: { position: 'absolute', top: -EDGE_PADDING },
  bottomEdge: { position: 'absolute', bottom: -EDGE_PADDING, transform: [{ rotate: '180deg' }] },
});
