import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { PanelThumbnail } from '@/components/art/panel-thumbnail';
import { PressableScale } from '@/components/ui/pressable-scale';
import { Text } from '@/components/ui/text';
import { RADII, SPACING } from '@/constants/layout';
import { getThemeArt } from '@/constants/theme-art';
import { getTheme } from '@/constants/themes';
import { useColors, useThemeColors } from '@/hooks/use-colors';
import { usePageMetrics } from '@/hooks/use-page-metrics';
import { useSettings } from '@/hooks/use-settings';

export function DefaultThemeCard({ onPress }: { onPress: () => void }) {
  const theme = getTheme(useSettings().defaultThemeId);
  const colors = useColors();
  const { isLargeText } = usePageMetrics();
  const { themeSurface, themeText } = useThemeColors(theme);

  return (
    <PressableScale onPress={onPress} style={[styles.card, { backgroundColor: themeSurface }]}>
      {!isLargeText && (
        <PanelThumbnail
          theme={theme}
          imageSource={getThemeArt(theme).sample}
          size={76}
          style={styles.sample}
        />
      )}
      <View style={styles.labels}>
        <Text variant="overline" style={{ color: themeText }}>
          Default theme
        </Text>
        <Text variant="title2">{theme.name}</Text>
        <Text variant="footnote" color="textSecondary">
          {theme.styleBlurb}
        </Text>
      </View>
      <ChevronRight size={18} color={colors.textSecondary} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: SPACING.md,
    paddingEnd: SPACING.lg,
    borderRadius: RADII.card,
  },
  sample: { borderRadius: RADII.banner },
  labels: { flex: 1, gap: 2 },
});
