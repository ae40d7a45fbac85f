import { Pressable, type PressableProps, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useMotion } from '@/hooks/use-motion';
import { playHaptic } from '@/lib/haptics';

const PRESSED_SCALE_DELTA = 0.03;
const PRESSED_OPACITY_DELTA = 0.2;

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface PressableScaleProps
  extends
    Omit<PressableProps, 'children' | 'style' | 'onPress' | 'onLongPress' | 'onPressIn' | 'onPressOut'>,
    Pick<ViewProps, 'children' | 'style'> {
  onPress: () => void;
  onLongPress?: () => void;
  onPressOut?: () => void;
}

export function PressableScale({
  style,
  onPress,
  onLongPress,
  onPressOut,
  ...pressableProps
}: PressableScaleProps) {
  const { isReduced, timingConfig } = useMotion('press');
  const pressProgress = useSharedValue(0);
  const pressedStyle = useAnimatedStyle(() => ({
    opacity: 1 - PRESSED_OPACITY_DELTA * pressProgress.get(),
    transform: [{ scale: isReduced ? 1 : 1 - PRESSED_SCALE_DELTA * pressProgress.get() }],
  }));

  function handleLongPress(): void {
    playHaptic('medium');
    onLongPress?.();
  }

  function handlePressOut(): void {
    pressProgress.set(withTiming(0, timingConfig));
    onPressOut?.();
  }

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPress={() => onPress()}
      onLongPress={onLongPress && handleLongPress}
      onPressIn={() => pressProgress.set(withTiming(1, timingConfig))}
      onPressOut={handlePressOut}
      style={[style, pressedStyle]}
    />
  );
}
