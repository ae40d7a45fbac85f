import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/constants/layout';
import type { AnswerResult } from '@/data/lessons/questions';
import { useColors } from '@/hooks/use-colors';

export const BADGE_SIZE = 28;

/** Decorative: the text beside it gives the result. */
export function ResultBadge({ result }: { result: AnswerResult }) {
  const colors = useColors();
  if (result === 'skipped') {
    return <View style={[styles.badge, styles.skipped, { borderColor: colors.borderStrong }]} />;
  }

  const Icon = result === 'correct' ? Check : X;
  const backgroundColor = result === 'correct' ? colors.knownFill : colors.againFill;
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor }]}>
      <Icon size={17} strokeWidth={3} color={colors.outline} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
  skipped: { borderWidth: 2, borderStyle: 'dashed' },
});
