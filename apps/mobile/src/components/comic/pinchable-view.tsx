import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePinchGesture } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { ZoomTransform } from '@/lib/comic/zoom';

import { useZoom } from './use-zoom';

const MIN_COMMITTED_SCALE = 1.15;

interface PinchableViewProps extends PropsWithChildren {
  testID: string;
  /** Receives the transform at which a deliberate pinch ended. */
  onZoom: (transform: ZoomTransform) => void;
}

/** Scales `children` inside its own bounds during a pinch, then restores them. */
export function PinchableView({ testID, onZoom, children }: PinchableViewProps) {
  const { transform, contentStyle, scaleContent, resetZoom, onViewportLayout, onContentLayout } = useZoom();
  const pinchGesture = usePinchGesture({
    testID,
    onUpdate: (event) => {
      scaleContent(event.scaleChange, { x: event.focalX, y: event.focalY });
    },
    onDeactivate: () => {
      if (transform.get().scale >= MIN_COMMITTED_SCALE) scheduleOnRN(onZoom, { ...transform.get() });
      resetZoom();
    },
  });

  return (
    <GestureDetector gesture={pinchGesture}>
      <View testID={testID} collapsable={false} onLayout={onViewportLayout} style={styles.viewport}>
        <Animated.View onLayout={onContentLayout} style={contentStyle}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
});
