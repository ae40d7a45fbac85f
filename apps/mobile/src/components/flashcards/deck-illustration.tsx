import { StyleSheet, View } from 'react-native';

import { Halftone } from '@/components/art/halftone';
import { PanelThumbnail } from '@/components/art/panel-thumbnail';
import { Text } from '@/components/ui/text';
import { RADII, SPACING } from '@/constants/layout';
import { getGlowShadow } from '@/constants/shadows';
import { getThemeArt } from '@/constants/theme-art';
import type { Theme } from '@/constants/themes';
import { useThemeColors } from '@/hooks/use-colors';
import { useLayoutSize } from '@/hooks/use-layout-size';

import { CARD_OUTLINE_WIDTH, cardStyles } from './card-styles';

const CANVAS_SIZE = { width: 350, height: 254 };
const MIN_HEIGHT = 110;
const FRONT_CARD_WIDTH = 182;

/** Three decorative cards, scaled down to the available space. */
export function DeckIllustration({ theme }: { theme: Theme }) {
  const { themeShadow } = useThemeColors(theme);
  const { size, onLayout } = useLayoutSize();
  const scale = size ? Math.min(size.width / CANVAS_SIZE.width, size.height / CANVAS_SIZE.height) : 0;
  const sideCardStyle = [cardStyles.frame, styles.sideCard];

  return (
    <View aria-hidden onLayout={onLayout} style={styles.area}>
      <View style={[styles.canvas, { transform: [{ scale }] }]}>
        <View style={[sideCardStyle, styles.leftCard, { backgroundColor: theme.tintColor }]}>
          <Halftone color={theme.primaryColor} direction="bottom" pitch={7} />
          <Text
            variant="exclamation"
            allowFontScaling={false}
            style={[styles.symbol, { color: theme.primaryColor }]}
          >
            ?
          </Text>
        </View>
        <View style={[sideCardStyle, styles.rightCard, { backgroundColor: theme.primaryColor }]}>
          <Halftone direction="bottom" pitch={7} />
          <Text variant="exclamation" color="textOnColor" allowFontScaling={false} style={styles.symbol}>
            !
          </Text>
        </View>
        <View style={[styles.glow, { boxShadow: getGlowShadow(themeShadow, FRONT_CARD_WIDTH) }]}>
          <View style={[cardStyles.frame, styles.frontCard]}>
            <View style={cardStyles.header}>
              <PanelThumbnail
                theme={theme}
                imageSource={getThemeArt(theme).sample}
                size={FRONT_CARD_WIDTH - 2 * CARD_OUTLINE_WIDTH}
              />
            </View>
            <View style={styles.caption}>
              <Text
                variant="title2"
                color="outline"
                align="center"
                allowFontScaling={false}
                style={styles.question}
              >
                What do you remember?
              </Text>
            </View>
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flexGrow: 1,
    minHeight: MIN_HEIGHT,
    maxHeight: CANVAS_SIZE.height,
    alignItems: 'center',
    justifyContent: 'center',
  },
  canvas: { ...CANVAS_SIZE, position: 'absolute', alignItems: 'center' },
  sideCard: { position: 'absolute', top: 30, width: 150, height: 214, overflow: 'hidden' },
  leftCard: { left: 16, transform: [{ rotate: '-11deg' }] },
  rightCard: { right: 16, alignItems: 'flex-end', transform: [{ rotate: '11deg' }] },
  symbol: { marginVertical: SPACING.sm, marginHorizontal: SPACING.lg, fontSize: 52, lineHeight: 64 },
  glow: { flex: 1, width: FRONT_CARD_WIDTH, borderRadius: RADII.card },
  frontCard: { flex: 1, overflow: 'hidden' },
  caption: { flex: 1, justifyContent: 'center', paddingHorizontal: SPACING.lg },
  question: { fontSize: 18, lineHeight: 20 },
});
