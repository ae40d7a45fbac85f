import type { ReactNode } from 'react';
import { StyleSheet, View, type TextProps, type ViewProps } from 'react-native';

import { Text } from '@/components/ui/text';
import { FIXED_COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { getHardShadow } from '@/constants/shadows';
import type { TextVariant } from '@/constants/typography';

interface CaptionBoxProps extends Omit<ViewProps, 'children'>, Pick<TextProps, 'allowFontScaling'> {
  text: ReactNode;
  variant?: TextVariant;
  align?: 'center';
  hasShadow?: boolean;
  textStyle?: TextProps['style'];
}

/** The narrator's yellow box. */
export function CaptionBox({
  text,
  variant = 'caption',
  align,
  hasShadow = false,
  allowFontScaling,
  textStyle,
  style,
  ...viewProps
}: CaptionBoxProps) {
  return (
    <View {...viewProps} style={[styles.box, hasShadow && styles.shadow, style]}>
      <Text
        variant={variant}
        color="outline"
        align={align}
        allowFontScaling={allowFontScaling}
        style={textStyle}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderWidth: 2,
    borderColor: FIXED_COLORS.outline,
    backgroundColor: FIXED_COLORS.captionFill,
  },
  shadow: { boxShadow: getHardShadow(4) },
});
