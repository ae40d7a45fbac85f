import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Spinner } from '@/components/ui/progress-ring';
import { Text } from '@/components/ui/text';
import { Transition } from '@/components/ui/transition';
import { FIXED_COLORS } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import type { Panel } from '@/data/lessons/lesson-schemas';
import { useAppData } from '@/hooks/use-app-data';
import { useImageRetryCode } from '@/hooks/use-generation-progress';
import { useIsOnline } from '@/hooks/use-is-online';
import { applyAlpha } from '@/lib/theme-colors';

/** Shown over a panel's image until its replacement is saved. */
export function RedrawIndicator({ lessonId }: { lessonId: string }) {
  const onlineLabel = useImageRetryCode(lessonId) ? 'Trying again…' : 'Redrawing…';
  const isOnline = useIsOnline();
  const Icon = isOnline ? Spinner : WifiOff;

  return (
    <Transition style={styles.pill}>
      <Icon size={16} color={FIXED_COLORS.textOnColor} />
      <Text variant="chipLabel" color="textOnColor" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {isOnline ? onlineLabel : 'Waiting for a connection'}
      </Text>
    </Transition>
  );
}

export function CancelRedrawButton({ panel }: { panel: Panel }) {
  const { generator } = useAppData();
  return (
    <Button
      label="Cancel"
      aria-label={`Cancel redrawing panel ${panel.order + 1}`}
      variant="onColor"
      size="small"
      onPress={() => void generator.cancelRedraw(panel)}
      style={styles.cancelButton}
    />
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 7,
    paddingStart: 9,
    paddingEnd: SPACING.md,
    borderWidth: 1,
    borderColor: applyAlpha(FIXED_COLORS.textOnColor, 0.2),
    borderRadius: RADII.round,
    backgroundColor: FIXED_COLORS.outline,
  },
  cancelButton: {
    alignSelf: 'center',
    marginTop: SPACING.sm,
    borderWidth: 1,
    borderColor: FIXED_COLORS.outline,
  },
});
