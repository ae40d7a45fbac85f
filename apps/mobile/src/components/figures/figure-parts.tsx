import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { ComicText, type ComicTextProps } from '@/components/art/comic-text';
import { FIXED_COLORS } from '@/constants/colors';
import { FONT_FAMILIES } from '@/constants/typography';
import type { FigureOfKind } from '@/data/lessons/figure-schemas';
import { useLessonDirection } from '@/hooks/use-lesson-direction';
import { type FigureLayout, PART_STROKE_WIDTH, ROW_DIVIDER_COLOR } from '@/lib/figures/figure-layout';
import { START_SIDES } from '@/lib/text';

export interface FigureBodyProps<Kind> {
  figure: FigureOfKind<Kind>;
  layout: FigureLayout;
}

/** Aligns a formula or a date like the lesson's words. */
export function FigureText(textProps: ComicTextProps) {
  return <ComicText align={START_SIDES[useLessonDirection()]} {...textProps} />;
}

/** A label that is flush in the top corner of a figure's part, on the side where text starts. */
export function CornerTab({ backgroundColor, children }: PropsWithChildren<{ backgroundColor: string }>) {
  return <View style={[styles.tab, styles[useLessonDirection()], { backgroundColor }]}>{children}</View>;
}

export const figureStyles = StyleSheet.create({
  outlined: { borderWidth: PART_STROKE_WIDTH, borderColor: FIXED_COLORS.outline },
  partDivider: { borderTopWidth: PART_STROKE_WIDTH, borderColor: FIXED_COLORS.outline },
  rowDivider: { borderTopWidth: 1, borderColor: ROW_DIVIDER_COLOR },
  semiBold: { fontFamily: FONT_FAMILIES.comicSemiBold },
  flexible: { flex: 1, minWidth: 0 },
});

const styles = StyleSheet.create({
  tab: {
    maxWidth: '100%',
    paddingHorizontal: 11,
    paddingVertical: 4,
    borderBottomWidth: PART_STROKE_WIDTH,
    borderColor: FIXED_COLORS.outline,
  },
  ltr: { alignSelf: 'flex-start', borderRightWidth: PART_STROKE_WIDTH },
  rtl: { alignSelf: 'flex-end', borderLeftWidth: PART_STROKE_WIDTH },
});
