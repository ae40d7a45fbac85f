import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { RADII, SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import type { LessonRecord } from '@/data/lessons/lesson-schemas';
import { useColors } from '@/hooks/use-colors';

/** A lesson's panels, questions and cards, without the counts that are zero. */
export function LessonCounts({ record }: { record: LessonRecord }) {
  const colors = useColors();
  const counts = [
    { noun: 'panel', count: record.panelCount },
    { noun: 'question', count: record.questionCount },
    { noun: 'card', count: record.deckSummary?.cardCount ?? 0 },
  ].filter(({ count }) => count > 0);

  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      {counts.map(({ noun, count }, index) => (
        <View
          key={noun}
          accessible
          style={[styles.cell, index > 0 && { borderLeftWidth: 1, borderColor: colors.border }]}
        >
          <Text variant="title2">{count}</Text>
          <Text variant="footnote" color="textSecondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {count === 1 ? noun : `${noun}s`}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingVertical: SPACING.md, borderRadius: RADII.card },
  cell: { flex: 1, alignItems: 'center' },
});
