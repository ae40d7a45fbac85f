import { useEffect } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { useColors } from '@/hooks/use-colors';

const PULSE_DURATION_MS = 750;

interface SkeletonProps {
  width: DimensionValue;
  height: number;
  borderRadius?: number;
}

export function Skeleton({ width, height, borderRadius = 6 }: SkeletonProps) {
  const colors = useColors();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      aria-hidden
      style={[{ width, height, borderRadius, backgroundColor: colors.track }, pulseStyle]}
    />
  );
}
