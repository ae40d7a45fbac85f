import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { FIXED_COLORS } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { applyAlpha } from '@/lib/theme-colors';

export const STATUS_PILL_HEIGHT = 32;
export const STATUS_PILL_ICON_PROPS = { size: 16, color: FIXED_COLORS.textOnColor };

/** A dark capsule that is legible over any art. `children` is its icon. */
export function StatusPill({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <View style={styles.pill}>
      {children}
      <Text
        variant="chipLabel"
        color="textOnColor"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: STATUS_PILL_HEIGHT,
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
  label: { fontVariant: ['tabular-nums'] },
});
