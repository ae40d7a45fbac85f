import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/layout';

export const CAPSULE_BAR_HEIGHT = 62;

const MIN_BAR_OFFSET = 26;
// The iOS inset includes free space above the home indicator; Android's ends at the navigation bar.
const SYSTEM_BAR_CLEARANCE = Platform.OS === 'android' ? SPACING.md : 0;

/** Returns distances from the bottom edge of the window. */
export function useBottomInsets() {
  const safeInset = useSafeAreaInsets().bottom + SYSTEM_BAR_CLEARANCE;
  const barOffset = Math.max(MIN_BAR_OFFSET, safeInset - SPACING.sm);
  return {
    /** The bottom padding of content on a screen without a capsule bar. */
    pageInset: Math.max(SPACING.lg, safeInset),
    /** The position of a capsule bar's bottom edge. */
    barOffset,
    /** The bottom padding of content that must clear a capsule bar. */
    barInset: barOffset + CAPSULE_BAR_HEIGHT + SPACING.xl,
  };
}
