import { useEffect } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { RADII } from '@/constants/layout';
import { SPRING_CONFIG } from '@/constants/motion';

interface SelectionIndicatorProps<Value> {
  options: readonly { value: Value }[];
  value: Value;
  style: ViewStyle;
}

/** The capsule behind the selected option. Its parent is an unpadded row of equally wide options. */
export function SelectionIndicator<Value>({ options, value, style }: SelectionIndicatorProps<Value>) {
  const selectedIndex = options.findIndex((option) => option.value === value);
  const widthPercent = 100 / options.length;
  const position = useSharedValue(selectedIndex);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${position.get() * 100}%` as const }],
  }));

  useEffect(() => {
    position.set(withSpring(selectedIndex, SPRING_CONFIG));
  }, [position, selectedIndex]);

  return <Animated.View style={[styles.indicator, { width: `${widthPercent}%` }, style, positionStyle]} />;
}

const styles = StyleSheet.create({
  indicator: { position: 'absolute', top: 0, bottom: 0, left: 0, borderRadius: RADII.round },
});
