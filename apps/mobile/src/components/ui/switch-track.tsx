import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { DISABLED_OPACITY, RADII } from '@/constants/layout';
import { SPRING_CONFIG } from '@/constants/motion';
import { SEGMENT_SHADOW } from '@/constants/shadows';
import type { Theme } from '@/constants/themes';
import { useColors } from '@/hooks/use-colors';

const TRACK_WIDTH = 50;
const TRACK_PADDING = 3;
const THUMB_SIZE = 24;
const THUMB_ON_OFFSET = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

interface SwitchTrackProps {
  isOn: boolean;
  /** Without a theme the switch is neutral. */
  theme?: Theme;
  disabled?: boolean;
}

/** Draws a switch. The row around it is the control. */
export function SwitchTrack({ isOn, theme, disabled = false }: SwitchTrackProps) {
  const colors = useColors();
  const trackColor = isOn ? (theme?.primaryColor ?? colors.textPrimary) : colors.borderStrong;
  const thumbColor = isOn && !theme ? colors.textInverse : colors.textOnColor;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isOn ? THUMB_ON_OFFSET : 0, SPRING_CONFIG) }],
  }));

  return (
    <View style={[styles.track, { backgroundColor: trackColor }, disabled && styles.disabled]}>
      <Animated.View style={[styles.thumb, { backgroundColor: thumbColor }, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: TRACK_WIDTH, padding: TRACK_PADDING, borderRadius: RADII.round },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADII.round, boxShadow: SEGMENT_SHADOW },
  disabled: { opacity: DISABLED_OPACITY },
});
