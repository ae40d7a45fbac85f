import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { FIXED_COLORS } from '@/constants/colors';
import { getHardShadow } from '@/constants/shadows';
import type { Theme } from '@/constants/themes';
import { FONT_FAMILIES, MAX_BAR_FONT_SCALE } from '@/constants/typography';

interface NumberBoxProps {
  value: number;
  /** Fills the box with the theme's color instead of `fill`. */
  theme?: Theme;
  fill?: string;
  size?: number;
}

/** A section's or step's number in a tilted, outlined square. */
export function NumberBox({ value, theme, fill = FIXED_COLORS.bubbleFill, size = 34 }: NumberBoxProps) {
  const backgroundColor = theme?.primaryColor ?? fill;
  return (
    <View style={[styles.box, { minWidth: size, minHeight: size, backgroundColor }]}>
      <Text
        variant="title2"
        color={theme ? 'textOnColor' : 'outline'}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={{ fontFamily: FONT_FAMILIES.headingExtraBold, fontSize: 0.56 * size, lineHeight: 0.7 * size }}
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: FIXED_COLORS.outline,
    boxShadow: getHardShadow(2),
    transform: [{ rotate: '-3deg' }],
  },
});
