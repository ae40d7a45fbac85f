import { useEffect } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { RADII } from '@/constants/layout';
import { SPRING_CONFIG } from '@/constants/motion';
import { useMotion } from '@/hooks/use-motion';

import { Transition } from './transition';

interface SelectionIndicatorProps<Value> {
  options: readonly { value: Value }[];
  value: Value;
  style: ViewStyle;
}

/** The capsule behind the selected option. Its parent is an unpadded row of equally wide options. */
export function SelectionIndicator<Value>({ options, value, style }: SelectionIndicatorProps<Value>) {
  const { isReduced } = useMotion();
  const selectedIndex = options.findIndex((option) => option.value === value);
  const widthPercent = 100 / options.length;
  const position = useSharedValue(selectedIndex);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${position.get() * 100}%` as const }],
  }));

  useEffect(() => {
    position.set(withSpring(selectedIndex, SPRING_CONFIG));
  }, [position, selectedIndex]);

  // With Reduce Motion the spring is skipped, and the capsule fades in at its new position.
  return (
    <Animated.View style={[styles.indicator, { width: `${widthPercent}%` }, positionStyle]}>
      {isReduced ? (
        <Transition key={selectedIndex} style={[styles.capsule, style]} />
      ) : (
        <View style={[styles.capsule, style]} />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  indicator: { position: 'absolute', top: 0, bottom: 0, left: 0 },
  capsule: { flex: 1, borderRadius: RADII.round },
});
