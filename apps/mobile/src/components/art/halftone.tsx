import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { FIXED_COLORS } from '@/constants/colors';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { createHalftonePath, type HalftoneDirection } from '@/lib/comic/halftone-path';
import type { Size } from '@/lib/geometry';

interface HalftoneProps {
  color?: string;
  direction?: HalftoneDirection;
  pitch?: number;
  opacity?: number;
  /** The parent's size, if known. It saves a measurement and a second render. */
  size?: Size;
}

/** Fills its parent with staggered dots. */
export function Halftone({ color, direction = 'right', pitch = 8, opacity = 0.22, size }: HalftoneProps) {
  const { size: measuredSize, onLayout } = useLayoutSize();
  const canvasSize = size ?? measuredSize;

  return (
    <View aria-hidden onLayout={size ? undefined : onLayout} style={styles.canvas}>
      {canvasSize && (
        <Svg width={canvasSize.width} height={canvasSize.height}>
          <Path
            d={createHalftonePath(canvasSize, direction, pitch)}
            fill={color ?? FIXED_COLORS.outline}
            fillOpacity={opacity}
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
