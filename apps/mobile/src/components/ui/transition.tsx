import { useEffect } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring, withTiming } from 'react-native-reanimated';

import { SPRING_CONFIG, type DURATIONS_MS } from '@/constants/motion';
import { useMotion } from '@/hooks/use-motion';

interface TransitionProps extends ViewProps {
  /** While false, the children stay mounted but take no touches and are hidden from screen readers. */
  isVisible?: boolean;
  hiddenScale?: number;
  /** The downward offset while hidden. */
  hiddenOffset?: number;
  durationName?: keyof typeof DURATIONS_MS;
}

/** Fades and springs in on mount, then follows `isVisible`. With Reduce Motion it only fades. */
export function Transition({
  isVisible = true,
  hiddenScale = 1,
  hiddenOffset = 0,
  durationName,
  style,
  ...viewProps
}: TransitionProps) {
  const { isReduced, timingConfig } = useMotion(durationName);
  const opacity = useSharedValue(0);
  const displacement = useSharedValue(1);

  useEffect(() => {
    opacity.set(withTiming(isVisible ? 1 : 0, timingConfig));
    displacement.set(withSpring(isVisible ? 0 : 1, SPRING_CONFIG));
  }, [displacement, isVisible, opacity, timingConfig]);

  const animatedStyle = useAnimatedStyle(() => {
    const amount = isReduced ? 0 : displacement.get();
    return {
      opacity: opacity.get(),
      transform: [{ translateY: amount * hiddenOffset }, { scale: 1 + amount * (hiddenScale - 1) }],
    };
  });

  return (
    <Animated.View
      aria-hidden={!isVisible}
      {...viewProps}
      style={[style, !isVisible && styles.hidden, animatedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  hidden: { pointerEvents: 'none' },
});
