import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Line, Polygon, Svg } from 'react-native-svg';

import { FIXED_COLORS } from '@/constants/colors';
import { useColors } from '@/hooks/use-colors';
import { FRAME_OUTER_STROKE_WIDTH, FRAME_STROKE_WIDTH, type PanelFrame } from '@/lib/comic/panel-frame';

const EDGE_PADDING = FRAME_STROKE_WIDTH + FRAME_OUTER_STROKE_WIDTH;

/** Covers the corner outside a slanted edge with the page's color, and strokes the edge. */
function SlantedEdge({ frame: { width, slant }, style }: { frame: PanelFrame; style: ViewStyle }) {
  const colors = useColors();
  const getLineProps = (offset: number) => ({
    x1: 0,
    y1: EDGE_PADDING + offset + slant,
    x2: width,
    y2: EDGE_PADDING + offset,
  });

  return (
    <View style={style}>
      <Svg width={width} height={slant + 2 * EDGE_PADDING}>
        <Polygon
          points={`0,0 ${width},0 ${width},${EDGE_PADDING} 0,${EDGE_PADDING + slant}`}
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
  const bleedStyles = [frame.left === 0 && styles.leftBleed, frame.right === 0 && styles.rightBleed];

  return (
    <View aria-hidden style={[styles.box, { top: frame.top, left: frame.left, width: frame.width }]}>
      <View style={[styles.clip, { backgroundColor }]}>{children}</View>
      {frame.slant > 0 ? (
        <>
          <SlantedEdge frame={frame} style={styles.topEdge} />
          <SlantedEdge frame={frame} style={styles.bottomEdge} />
        </>
      ) : (
        <View style={[styles.outerOutline, { borderColor: outerOutline }, bleedStyles]}>
          <View style={[styles.outline, bleedStyles]} />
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
    top: -FRAME_OUTER_STROKE_WIDTH,
    right: -FRAME_OUTER_STROKE_WIDTH,
    bottom: -FRAME_OUTER_STROKE_WIDTH,
    left: -FRAME_OUTER_STROKE_WIDTH,
    borderWidth: FRAME_OUTER_STROKE_WIDTH,
  },
  outline: { flex: 1, borderWidth: FRAME_STROKE_WIDTH, borderColor: FIXED_COLORS.outline },
  leftBleed: { left: 0, borderLeftWidth: 0 },
  rightBleed: { right: 0, borderRightWidth: 0 },
  topEdge: { position: 'absolute', top: -EDGE_PADDING },
  bottomEdge: { position: 'absolute', bottom: -EDGE_PADDING, transform: [{ rotate: '180deg' }] },
});
