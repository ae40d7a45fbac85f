import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';

import { FIXED_COLORS } from '@/constants/colors';

/** `direction` is the sign of the horizontal offset at which a card leaves. */
export const CARD_RESULTS = {
  again: { label: 'Again', icon: RotateCcw, color: FIXED_COLORS.againFill, direction: -1 },
  known: { label: 'Known', icon: Check, color: FIXED_COLORS.knownFill, direction: 1 },
} as const;
