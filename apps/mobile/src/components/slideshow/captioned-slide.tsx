import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CaptionBox } from '@/components/art/caption-box';
import { FIXED_COLORS } from '@/constants/colors';
import { PAGE_COLUMN_STYLE, SPACING } from '@/constants/layout';
import type { Theme } from '@/constants/themes';
import type { TextVariant } from '@/constants/typography';
import { useColors } from '@/hooks/use-colors';
import { FRAME_OUTER_STROKE_WIDTH, FRAME_STROKE_WIDTH } from '@/lib/comic/panel-frame';
import { applyAlpha } from '@/lib/theme-colors';

import { SlideScrollView } from './slide-scroll-view';

export const CAPTION_OVERLAP = 28;
export const HEADER_FADE_HEIGHT = 48;
const MIN_ART_HEIGHT = 160;

interface CaptionedSlideProps extends PropsWithChildren {
  theme: Theme;
  art: ReactNode;
  caption: string;
  captionVariant: TextVariant;
  isCurrent: boolean;
}

/** `art` fills the height that the caption and `children` leave. */
export function CaptionedSlide({
  theme,
  art,
  caption,
  captionVariant,
  isCurrent,
  children,
}: CaptionedSlideProps) {
  const { outerOutline } = useColors();
  const { primaryColor } = theme;

  return (
    <SlideScrollView isCurrent={isCurrent}>
      <View style={[styles.art, { backgroundColor: primaryColor }]}>
        {art}
        <LinearGradient colors={[primaryColor, applyAlpha(primaryColor, 0)]} style={styles.headerFade} />
      </View>
      <View style={[styles.outline, { borderBottomColor: outerOutline }]} />
      <View style={PAGE_COLUMN_STYLE}>
        <CaptionBox text={caption} variant={captionVariant} align="center" hasShadow style={styles.caption} />
        {children}
      </View>
    </SlideScrollView>
  );
}

const styles = StyleSheet.create({
  art: { flexGrow: 1, minHeight: MIN_ART_HEIGHT },
  headerFade: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: HEADER_FADE_HEIGHT,
    pointerEvents: 'none',
  },
  outline: {
    borderTopWidth: FRAME_STROKE_WIDTH,
    borderTopColor: FIXED_COLORS.outline,
    borderBottomWidth: FRAME_OUTER_STROKE_WIDTH,
  },
  caption: {
    marginTop: -CAPTION_OVERLAP,
    marginBottom: SPACING.lg,
    marginHorizontal: SPACING.xl,
    paddingVertical: 14,
    paddingHorizontal: SPACING.md,
    transform: [{ rotate: '-1.5deg' }],
  },
});
