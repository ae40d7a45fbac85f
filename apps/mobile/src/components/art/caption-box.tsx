import type { ReactNode } from 'react';
import { StyleSheet, View, type TextProps, type ViewProps } from 'react-native';

import { FIXED_COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { getHardShadow } from '@/constants/shadows';
import type { TextVariant } from '@/constants/typography';
import { usePageMetrics } from '@/hooks/use-page-metrics';
import { FRAME_STROKE_WIDTH } from '@/lib/comic/panel-frame';

import { ComicText } from './comic-text';

/** The padding and the outline on both sides. */
const HORIZONTAL_INSET = 2 * (SPACING.md + FRAME_STROKE_WIDTH);

interface CaptionBoxProps extends Omit<ViewProps, 'children'>, Pick<TextProps, 'allowFontScaling'> {
  text: ReactNode;
  /** The width that the parent allows. Defaults to the page without its margins. */
  maxWidth?: number;
  variant?: TextVariant;
  align?: 'center';
  hasShadow?: boolean;
  textStyle?: TextProps['style'];
}

/** The narrator's yellow box. */
export function CaptionBox({
  text,
  maxWidth,
  variant = 'caption',
  align,
  hasShadow = false,
  allowFontScaling,
  textStyle,
  style,
  ...viewProps
}: CaptionBoxProps) {
  const { pageWidth } = usePageMetrics();

  return (
    <View {...viewProps} style={[styles.box, hasShadow && styles.shadow, style]}>
      <ComicText
        variant={variant}
        lineWidth={(maxWidth ?? pageWidth - 2 * SPACING.xl) - HORIZONTAL_INSET}
        align={align}
        allowFontScaling={allowFontScaling}
        style={textStyle}
      >
        {text}
      </ComicText>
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
