import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { PanelThumbnail } from '@/components/art/panel-thumbnail';
import { ThemeIcon } from '@/components/art/theme-icon';
import { PressableScale } from '@/components/ui/pressable-scale';
import { Text } from '@/components/ui/text';
import { Transition } from '@/components/ui/transition';
import { FIXED_COLORS } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';
import { getGlowShadow } from '@/constants/shadows';
import { getThemeArt } from '@/constants/theme-art';
import type { Theme } from '@/constants/themes';
import { useColors, useThemeColors } from '@/hooks/use-colors';

const RING_WIDTH = 3;
const RING_OFFSET = 6;
const BADGE_SIZE = 30;

interface ThemeCardProps extends Pick<ViewProps, 'onLayout'> {
  theme: Theme;
  width: number;
  isSelected: boolean;
  onPress: () => void;
}

export function ThemeCard({ theme, width, isSelected, onPress, onLayout }: ThemeCardProps) {
  const colors = useColors();
  const { themeColor, themeShadow } = useThemeColors(theme);

  return (
    <PressableScale
      role="radio"
      aria-checked={isSelected}
      aria-label={`${theme.name}. ${theme.styleBlurb}`}
      onPress={onPress}
      onLayout={onLayout}
      style={{ width }}
    >
      <View>
        <Transition
          isVisible={isSelected}
          hiddenScale={0.94}
          style={[
            styles.ring,
            {
              borderColor: colors.textPrimary,
              backgroundColor: colors.background,
              boxShadow: getGlowShadow(themeShadow, width),
            },
          ]}
        />
        <PanelThumbnail
          theme={theme}
          imageSource={getThemeArt(theme).sample}
          size={width}
          style={styles.sample}
        />
        <Transition
          isVisible={isSelected}
          hiddenScale={0.4}
          style={[styles.badge, { backgroundColor: themeColor }]}
        >
          <Check size={17} strokeWidth={3} color={colors.textOnColor} />
        </Transition>
      </View>
      <View style={styles.nameRow}>
        <ThemeIcon theme={theme} size={16} />
        <Text variant="headline" style={styles.name}>
          {theme.name}
        </Text>
      </View>
      <Text variant="footnote" color="textSecondary" style={styles.blurb}>
        {theme.styleBlurb}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    inset: -RING_OFFSET,
    borderWidth: RING_WIDTH,
    borderRadius: RADII.banner + RING_OFFSET,
  },
  sample: { borderRadius: RADII.banner },
  badge: {
    position: 'absolute',
    top: SPACING.sm,
    right: SPACING.sm,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: FIXED_COLORS.textOnColor,
    borderRadius: RADII.round,
  },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: SPACING.md },
  name: { flex: 1 },
  blurb: { fontWeight: '400' },
});
