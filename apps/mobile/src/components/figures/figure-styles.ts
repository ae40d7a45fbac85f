import { StyleSheet } from 'react-native';

import { FIXED_COLORS } from '@/constants/colors';
import { FONT_FAMILIES } from '@/constants/typography';
import { PART_STROKE_WIDTH, ROW_DIVIDER_COLOR } from '@/lib/figures/figure-layout';

export const figureStyles = StyleSheet.create({
  outlined: { borderWidth: PART_STROKE_WIDTH, borderColor: FIXED_COLORS.outline },
  partDivider: { borderTopWidth: PART_STROKE_WIDTH, borderColor: FIXED_COLORS.outline },
  rowDivider: { borderTopWidth: 1, borderColor: ROW_DIVIDER_COLOR },
  semiBold: { fontFamily: FONT_FAMILIES.comicSemiBold },
  flexible: { flex: 1, minWidth: 0 },
});
