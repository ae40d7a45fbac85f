import { StyleSheet, View } from 'react-native';

import { CutoutBubble } from '@/components/art/cutout-bubble';
import { Halftone } from '@/components/art/halftone';
import { RADII, SPACING } from '@/constants/layout';
import type { Theme } from '@/constants/themes';
import { useThemeColors } from '@/hooks/use-colors';

export function GuideGreeting({ theme }: { theme: Theme }) {
  const { themeSurface, themeText } = useThemeColors(theme);
  return (
    <View style={[styles.greeting, { backgroundColor: themeSurface }]}>
      <Halftone color={themeText} direction="bottomRight" pitch={7} opacity={0.2} />
      <CutoutBubble
        theme={theme}
        pose="guideExplaining"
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
