import { StyleSheet } from 'react-native';

import { FIXED_COLORS } from '@/constants/colors';
import { RADII } from '@/constants/layout';

export const CARD_MARGIN = 22;
export const CARD_OUTLINE_WIDTH = 3;

export const cardStyles = StyleSheet.create({
  frame: {
    borderWidth: CARD_OUTLINE_WIDTH,
    borderColor: FIXED_COLORS.outline,
    borderRadius: RADII.card,
    backgroundColor: FIXED_COLORS.bubbleFill,
  },
  header: { borderBottomWidth: CARD_OUTLINE_WIDTH, borderColor: FIXED_COLORS.outline },
});
