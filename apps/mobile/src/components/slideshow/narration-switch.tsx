import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import { StyleSheet, View } from 'react-native';

import { type MissingVoice, useMissingVoice } from '@/components/speech/use-missing-voice';
import { PressableScale } from '@/components/ui/pressable-scale';
import { SwitchTrack } from '@/components/ui/switch-track';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import type { Theme } from '@/constants/themes';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useColors } from '@/hooks/use-colors';
import { playHaptic } from '@/lib/haptics';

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
      <SwitchTrack isOn={value} theme={theme} disabled={isDisabled} />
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
});
