import { StyleSheet } from 'react-native';

import { FIXED_COLORS } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';

export const CARD_MARGIN = 22;
export const CARD_OUTLINE_WIDTH = 3;
/** From the page's edge to the text of a card. */
export const CARD_TEXT_INSET = CARD_MARGIN + CARD_OUTLINE_WIDTH + SPACING.xl;

export const cardStyles = StyleSheet.create({
  frame: {
    borderWidth: CARD_OUTLINE_WIDTH,
    borderColor: FIXED_COLORS.outline,
    borderRadius: RADII.card,
    backgroundColor: FIXED_COLORS.bubbleFill,
  },
  header: { borderBottomWidth: CARD_OUTLINE_WIDTH, borderColor: FIXED_COLORS.outline },
});
