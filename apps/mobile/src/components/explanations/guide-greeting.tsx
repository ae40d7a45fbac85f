import { StyleSheet, View } from 'react-native';

import { CutoutBubble } from '@/components/art/cutout-bubble';
import { Halftone } from '@/components/art/halftone';
import { RADII, SPACING } from '@/constants/layout';
import type { Theme } from '@/constants/themes';
import { useThemeColors } from '@/hooks/use-colors';
import { usePageMetrics } from '@/hooks/use-page-metrics';

/** The sheet's margins and padding, and the greeting's padding. */
const ROW_INSET = 2 * (SPACING.sm + SPACING.lg + SPACING.md);

export function GuideGreeting({ theme }: { theme: Theme }) {
  const { themeSurface, themeText } = useThemeColors(theme);
  const { pageWidth } = usePageMetrics();
  return (
    <View style={[styles.greeting, { backgroundColor: themeSurface }]}>
      <Halftone color={themeText} direction="bottomRight" pitch={7} opacity={0.2} />
      <CutoutBubble
        theme={theme}
        pose="guideExplaining"
        width={pageWidth - ROW_INSET}
        text="Stuck? I can put it another way. What would help?"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  greeting: {
    overflow: 'hidden',
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.card,
  },
});
