import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { type MissingVoice, useMissingVoice } from '@/components/speech/use-missing-voice';
import { PressableScale } from '@/components/ui/pressable-scale';
import { Text } from '@/components/ui/text';
import { FIXED_COLORS } from '@/constants/colors';
import { DISABLED_OPACITY, RADII, SPACING } from '@/constants/layout';
import { SPRING_CONFIG } from '@/constants/motion';
import { SEGMENT_SHADOW } from '@/constants/shadows';
import type { Theme } from '@/constants/themes';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useColors } from '@/hooks/use-colors';
import { playHaptic } from '@/lib/haptics';

const TRACK_WIDTH = 50;
const TRACK_PADDING = 3;
const THUMB_SIZE = 24;
const THUMB_ON_OFFSET = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

function getDescription(missingVoice: MissingVoice | null): string {
  if (!missingVoice) return 'Reads each slide aloud';
  const { languageName } = missingVoice;
  return `Add a voice ${languageName ? `for ${languageName} ` : ''}in your phone’s settings`;
}

interface NarrationSwitchProps {
  languageTag: string;
  theme: Theme;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function NarrationSwitch({ languageTag, theme, value, onChange }: NarrationSwitchProps) {
  const colors = useColors();
  const missingVoice = useMissingVoice(languageTag);
  // If the voice is removed while narration is on, it can still be turned off.
  const isDisabled = missingVoice !== null && !value;
  const Icon = missingVoice ? VolumeOff : Volume2;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(value ? THUMB_ON_OFFSET : 0, SPRING_CONFIG) }],
  }));

  function toggleValue(): void {
    playHaptic('selection');
    onChange(!value);
  }

  return (
    <PressableScale
      role="switch"
      aria-checked={value}
      disabled={isDisabled}
      onPress={toggleValue}
      style={[styles.row, { backgroundColor: colors.surface }]}
    >
      <Icon size={20} color={colors.textPrimary} />
      <View style={styles.labels}>
        <Text variant="label" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          Narration
        </Text>
        <Text variant="footnote" color="textSecondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {getDescription(missingVoice)}
        </Text>
      </View>
      <View
        style={[
          styles.track,
          { backgroundColor: value ? theme.primaryColor : colors.track },
          isDisabled && styles.disabled,
        ]}
      >
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
    paddingStart: 18,
    paddingEnd: 14,
    borderRadius: 28,
  },
  labels: { flex: 1 },
  track: { width: TRACK_WIDTH, padding: TRACK_PADDING, borderRadius: RADII.round },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.round,
    backgroundColor: FIXED_COLORS.textOnColor,
    boxShadow: SEGMENT_SHADOW,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
