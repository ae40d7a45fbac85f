import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { getGlowShadow } from '@/constants/shadows';
import type { Theme } from '@/constants/themes';
import { useThemeColors } from '@/hooks/use-colors';
import { usePageMetrics } from '@/hooks/use-page-metrics';

import { CARD_MARGIN, cardStyles } from './card-styles';

const CARD_HEIGHT_PER_PAGE_WIDTH = 560 / 390;
const GLOW_WIDTH = 170;

/** Sizes the current card, and draws two cards behind it. */
export function CardStack({ theme, children }: PropsWithChildren<{ theme: Theme }>) {
  const { themeShadow } = useThemeColors(theme);
  const { pageWidth } = usePageMetrics();
  const boxShadow = getGlowShadow(themeShadow, GLOW_WIDTH);

  return (
    <View style={styles.area}>
      <View style={[styles.stack, { maxHeight: CARD_HEIGHT_PER_PAGE_WIDTH * pageWidth }]}>
        <View
          style={[cardStyles.frame, styles.bottomCard, { backgroundColor: theme.primaryColor, boxShadow }]}
        />
        <View style={[cardStyles.frame, styles.middleCard, { backgroundColor: theme.tintColor }]} />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: CARD_MARGIN,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xxl,
  },
  stack: { flex: 1 },
  bottomCard: { position: 'absolute', inset: 0, transform: [{ rotate: '2.6deg' }] },
  middleCard: { position: 'absolute', inset: 0, transform: [{ rotate: '-2deg' }] },
});
