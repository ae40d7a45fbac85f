import { useEffect } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { RADII, SPACING } from '@/constants/layout';
import { DURATIONS_MS } from '@/constants/motion';
import { useColors } from '@/hooks/use-colors';

const MAX_WIDE_GAP_SEGMENT_COUNT = 16;
const MAX_SEPARATED_SEGMENT_COUNT = 40;

export interface ProgressSegment {
  /** From 0 to 1. */
  progress: number;
  color: string;
  /** The segment's share of the bar. Defaults to 1. */
  weight?: number;
  /** Fills at a constant speed from `startProgress` to `progress`, as a timer. */
  timing?: { startProgress: number; durationMs: number };
}

interface BarProps extends Pick<ViewProps, 'style'> {
  /** The accessible name. */
  label: string;
  trackColor?: string;
}

function Segment({
  progress,
  color,
  weight = 1,
  timing,
  trackColor,
}: ProgressSegment & { trackColor: string }) {
  const { startProgress = progress, durationMs } = timing ?? {};
  const displayedProgress = useSharedValue(startProgress);
  // A transform animates without a layout pass on each frame.
  const fillStyle = useAnimatedStyle(() => ({
    // Pixel rounding would leave an edge of the fill in an empty track.
    opacity: displayedProgress.get() > 0 ? 1 : 0,
    transform: [{ translateX: `${(displayedProgress.get() - 1) * 100}%` as const }],
  }));

  useEffect(() => {
    displayedProgress.set(
      durationMs === undefined
        ? withTiming(progress, { duration: DURATIONS_MS.fade })
        : withSequence(
            withTiming(startProgress, { duration: 0 }),
            withTiming(progress, { duration: durationMs, easing: Easing.linear }),
          ),
    );
  }, [displayedProgress, durationMs, progress, startProgress]);

  return (
    <View style={[styles.track, { flex: weight, backgroundColor: trackColor }]}>
      <Animated.View style={[styles.fill, { backgroundColor: color }, fillStyle]} />
    </View>
  );
}

function getSegmentGap(segmentCount: number): number {
  if (segmentCount > MAX_SEPARATED_SEGMENT_COUNT) return 0;
  return segmentCount > MAX_WIDE_GAP_SEGMENT_COUNT ? 2 : SPACING.xs;
}

export function SegmentedProgressBar({
  segments,
  label,
  trackColor,
  style,
}: BarProps & { segments: ProgressSegment[] }) {
  const colors = useColors();
  const totalWeight = segments.reduce((sum, { weight = 1 }) => sum + weight, 0);
  const meanProgress = segments.reduce(
    (sum, { progress, weight = 1 }) => sum + (progress * weight) / totalWeight,
    0,
  );

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(meanProgress * 100)}
      style={[styles.bar, { gap: getSegmentGap(segments.length) }, style]}
    >
      {segments.map((segment, segmentIndex) => (
        <Segment key={segmentIndex} {...segment} trackColor={trackColor ?? colors.track} />
      ))}
    </View>
  );
}

export function ProgressBar({ progress, color, ...barProps }: BarProps & ProgressSegment) {
  return <SegmentedProgressBar {...barProps} segments={[{ progress, color }]} />;
}

const styles = StyleSheet.create({
  bar: { height: 4, flexDirection: 'row' },
  track: { borderRadius: RADII.round, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADII.round },
});
