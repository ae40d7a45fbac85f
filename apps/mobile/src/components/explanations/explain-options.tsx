import { StyleSheet, View } from 'react-native';

import { PressableScale } from '@/components/ui/pressable-scale';
import { Text } from '@/components/ui/text';
import { RADII, SPACING } from '@/constants/layout';
import type { Theme } from '@/constants/themes';
import type { ExplanationMode } from '@/data/lessons/explanation-schemas';
import { useColors, useThemeColors } from '@/hooks/use-colors';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { usePageMetrics } from '@/hooks/use-page-metrics';

import { EXPLANATION_MODES } from './explanation-modes';

const OPTION_MODES = ['simpler', 'example', 'step_by_step'] as const;

interface ExplainOptionsProps {
  theme: Theme;
  isModeEnabled: (mode: ExplanationMode) => boolean;
  onSelect: (mode: ExplanationMode) => void;
}

export function ExplainOptions({ theme, isModeEnabled, onSelect }: ExplainOptionsProps) {
  const colors = useColors();
  const { themeText } = useThemeColors(theme);
  const { isLargeText } = usePageMetrics();
  const labelVariant = useIsNarrow() && !isLargeText ? 'chipLabel' : 'label';

  return (
    <View style={[styles.options, !isLargeText && styles.row]}>
      {OPTION_MODES.map((mode) => {
        const { icon: Icon, label } = EXPLANATION_MODES[mode];
        const isEnabled = isModeEnabled(mode);
        return (
          <PressableScale
            key={mode}
            disabled={!isEnabled}
            onPress={() => onSelect(mode)}
            style={[
              styles.option,
              isLargeText ? styles.stackedOption : styles.rowOption,
              { backgroundColor: colors.surface },
            ]}
          >
            <Icon size={22} color={isEnabled ? themeText : colors.borderStrong} />
            <Text variant={labelVariant} color={isEnabled ? 'textPrimary' : 'borderStrong'} align="center">
              {label}
            </Text>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  option: { minHeight: 64, alignItems: 'center', paddingVertical: SPACING.sm, borderRadius: RADII.card },
  rowOption: { flex: 1, justifyContent: 'center', gap: 2 },
  stackedOption: { flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
