import Sparkle from 'lucide-react-native/icons/sparkle';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Divider } from '@/components/ui/divider';
import { PressableScale } from '@/components/ui/pressable-scale';
import { Text } from '@/components/ui/text';
import { PAGE_MARGIN, SPACING } from '@/constants/layout';
import { getDueTime } from '@/data/flashcards/due-cards';
import type { Flashcard, Schedule } from '@/data/lessons/deck-schemas';
import { getDueTimes } from '@/data/lessons/lesson-summary';
import { useCourse } from '@/hooks/use-courses';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useRecordField } from '@/hooks/use-lesson';
import { usePageMetrics } from '@/hooks/use-page-metrics';
import { formatTimeUntil } from '@/lib/format';

import { CARD_RESULTS } from './card-results';

function DueLabel({ lessonId, schedule }: { lessonId: string; schedule: Schedule }) {
  const now = useCurrentTime();
  const course = useCourse(useRecordField(lessonId, 'courseId'));
  const dueTime = getDueTime(getDueTimes(schedule), course?.examDate ?? null, now);
  if (dueTime === Infinity) return null;
  const dueAt = new Date(dueTime).toISOString();
  return <Text variant="footnote" color="textSecondary">{`Due ${formatTimeUntil(dueAt, now)}`}</Text>;
}

export function CardRow({ card, onPress }: { card: Flashcard; onPress: () => void }) {
  const { isLargeText } = usePageMetrics();
  const { label, icon } = card.lastResult ? CARD_RESULTS[card.lastResult] : { label: 'New', icon: Sparkle };

  return (
    <View style={styles.item}>
      <PressableScale
        testID="card-row"
        accessibilityHint="Edits this card"
        onPress={onPress}
        style={[styles.row, isLargeText && styles.stackedRow]}
      >
        <View style={[styles.text, !isLargeText && styles.flexibleText]}>
          <Text variant="label" numberOfLines={4}>
            {card.question}
          </Text>
          <Text variant="callout" color="textSecondary" numberOfLines={2}>
            {card.answer}
          </Text>
        </View>
        <View style={isLargeText ? styles.stackedStatus : styles.status}>
          <Chip label={label} icon={icon} tone={card.lastResult ?? undefined} />
          {card.schedule && <DueLabel lessonId={card.lessonId} schedule={card.schedule} />}
          {card.isCustom && (
            <Text variant="footnote" color="textSecondary">
              Your card
            </Text>
          )}
        </View>
      </PressableScale>
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: PAGE_MARGIN },
  row: { flexDirection: 'row', gap: SPACING.md, paddingVertical: 11 },
  stackedRow: { flexDirection: 'column', gap: SPACING.sm },
  text: { gap: 3 },
  flexibleText: { flex: 1 },
  status: { alignItems: 'flex-end', gap: SPACING.xs },
  stackedStatus: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
});
