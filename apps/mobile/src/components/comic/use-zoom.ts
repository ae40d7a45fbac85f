import type { LayoutChangeEvent } from 'react-native';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { DURATIONS_MS } from '@/constants/motion';
import { clampTransform, IDENTITY_TRANSFORM, scaleTransform, type ZoomTransform } from '@/lib/comic/zoom';
import type { Point, Size } from '@/lib/geometry';

const EMPTY_SIZE: Size = { width: 0, height: 0 };
const TIMING_CONFIG = { duration: DURATIONS_MS.fade };

/** The transform of content that is centered in a viewport. The functions that change it are worklets. */
export function useZoom(initialTransform = IDENTITY_TRANSFORM) {
  const transform = useSharedValue(initialTransform);
  const viewportSize = useSharedValue(EMPTY_SIZE);
  const contentSize = useSharedValue(EMPTY_SIZE);

  const contentStyle = useAnimatedStyle(() => {
    // `initialTransform` can come from a viewport of another size.
    const { x, y, scale } = clampTransform(transform.get(), contentSize.get(), viewportSize.get());
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  function getScaledTransform(factor: number, focalPoint?: Point): ZoomTransform {
    'worklet';
    const viewport = viewportSize.get();
    const origin = focalPoint ?? { x: viewport.width / 2, y: viewport.height / 2 };
    return clampTransform(
      scaleTransform(transform.get(), factor, origin, viewport),
      contentSize.get(),
      viewport,
    );
  }

  function scaleContent(factor: number, focalPoint: Point): void {
    'worklet';
    transform.set(getScaledTransform(factor, focalPoint));
  }

  function animateScale(factor: number, focalPoint?: Point): void {
    'worklet';
    transform.set(withTiming(getScaledTransform(factor, focalPoint), TIMING_CONFIG));
  }

  function translateContent(changeX: number, changeY: number): void {
    'worklet';
    const { x, y, scale } = transform.get();
    const translated = { scale, x: x + changeX, y: y + changeY };
    transform.set(clampTransform(translated, contentSize.get(), viewportSize.get()));
  }

  function resetZoom(): void {
    'worklet';
    transform.set(withTiming(IDENTITY_TRANSFORM, TIMING_CONFIG));
  }

  return {
    transform,
    contentStyle,
    scaleContent,
    animateScale,
    translateContent,
    resetZoom,
    onViewportLayout: (event: LayoutChangeEvent) => viewportSize.set(event.nativeEvent.layout),
    onContentLayout: (event: LayoutChangeEvent) => contentSize.set(event.nativeEvent.layout),
  };
}
