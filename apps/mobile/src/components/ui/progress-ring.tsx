import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Circle, Svg } from 'react-native-svg';

import { useColors } from '@/hooks/use-colors';
import { useMotion } from '@/hooks/use-motion';

const SPINNER_ARC_FRACTION = 0.3;
const SPINNER_PERIOD_MS = 1000;

interface RingProps {
  size?: number;
  strokeWidth?: number;
  color?: string;
}

/** Decorative: the text beside it states the progress. `progress` is from 0 to 1. */
export function ProgressRing({
  progress,
  size = 22,
  strokeWidth = 2.5,
  color,
}: RingProps & { progress: number }) {
  const colors = useColors();
  const center = size / 2;
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: center,
    cy: center,
    r: radius,
    fill: 'none',
    stroke: color ?? colors.textPrimary,
    strokeWidth,
  };

  return (
    <View aria-hidden style={{ width: size, height: size, transform: [{ rotate: '-90deg' }] }}>
      <Svg width={size} height={size}>
        <Circle {...circleProps} strokeOpacity={0.22} />
        {progress > 0 && (
          <Circle
            {...circleProps}
            strokeLinecap="round"
            strokeDasharray={[progress * circumference, circumference]}
          />
        )}
      </Svg>
    </View>
  );
}

export function Spinner(ringProps: RingProps) {
  const { isReduced } = useMotion();
  const phase = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() =>
    isReduced
      ? { opacity: 0.5 + Math.abs(phase.get() - 0.5) }
      : { transform: [{ rotate: `${phase.get() * 360}deg` }] },
  );

  useEffect(() => {
    const config = { duration: SPINNER_PERIOD_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never };
    phase.set(withRepeat(withTiming(1, config), -1, false, undefined, ReduceMotion.Never));
  }, [phase]);

  return (
    <Animated.View style={[{ alignSelf: 'center' }, animatedStyle]}>
      <ProgressRing {...ringProps} progress={SPINNER_ARC_FRACTION} />
    </Animated.View>
  );
}
