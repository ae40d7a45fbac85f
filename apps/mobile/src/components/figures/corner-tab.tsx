import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { FIXED_COLORS } from '@/constants/colors';
import { useLessonDirection } from '@/hooks/use-lesson-direction';
import { PART_STROKE_WIDTH } from '@/lib/figures/figure-layout';

/** A label that is flush in the top corner of a figure's part, on the side where text starts. */
export function CornerTab({ backgroundColor, children }: PropsWithChildren<{ backgroundColor: string }>) {
  return <View style={[styles.tab, styles[useLessonDirection()], { backgroundColor }]}>{children}</View>;
}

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
