import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import Layers from 'lucide-react-native/icons/layers';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet, View } from 'react-native';

import { describeScore } from '@/components/library/score-description';
import { Text } from '@/components/ui/text';
import { Transition } from '@/components/ui/transition';
import { FIXED_COLORS } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';
import type { DailyPlan, DeckStep, ReadingStep } from '@/data/courses/daily-plan';
import { getRemainingWork, type RemainingWork } from '@/data/courses/remaining-work';
import { estimateStudyMinutes } from '@/data/flashcards/study-session';
import { useColors } from '@/hooks/use-colors';
import { useLessonRecord, useLessonTitle } from '@/hooks/use-lesson';
import { usePageMetrics } from '@/hooks/use-page-metrics';
import { formatCount, formatNumber } from '@/lib/format';
import { isolateText, preventLineBreaks } from '@/lib/text';

import type { ReadingMinutes } from './use-reading-minutes';

const ICON_SIZE = 20;

interface StepLineProps {
  icon: LucideIcon;
  label: string;
  detail?: string;
  isDone: boolean;
}

function StepLine({ icon: Icon, label, detail, isDone }: StepLineProps) {
  const colors = useColors();
  const { isLargeText } = usePageMetrics();
  const accessibleName = [isDone && 'Done', label, detail].filter(Boolean).join(', ');

  return (
    <View accessible role="group" aria-label={accessibleName} style={styles.line}>
      {isDone ? (
        <Transition hiddenScale={0.4} style={styles.check}>
          <Check size={13} strokeWidth={3} color={colors.outline} />
        </Transition>
      ) : (
        <Icon size={ICON_SIZE} color={colors.textPrimary} />
      )}
      <View style={[styles.text, !isLargeText && styles.inlineText]}>
        <Text variant="rowLabel" align="left" numberOfLines={isLargeText ? 4 : 2} style={styles.label}>
          {label}
        </Text>
        {detail !== undefined && (
          <Text variant="footnote" color="textSecondary">
            {preventLineBreaks(detail)}
          </Text>
        )}
      </View>
    </View>
  );
}

function ReadingLine({ lessonId, isDone, minuteCount }: ReadingStep & { minuteCount?: number }) {
  const record = useLessonRecord(lessonId);
  if (!record) return null;
  const duration = minuteCount === undefined ? undefined : `${minuteCount} min`;
  const detail = isDone ? describeScore(record)?.label : duration;
  return <StepLine icon={BookOpen} label={record.title} detail={detail} isDone={isDone} />;
}

function describeCards({ dueCardCount, newCardCount }: RemainingWork): string {
  if (dueCardCount === 0) return formatCount(newCardCount, 'new card');
  const dueText = `${formatCount(dueCardCount, 'card')} due`;
  return newCardCount === 0 ? dueText : `${dueText}, ${formatNumber(newCardCount)} new`;
}

function PracticeLine({ plan }: { plan: DailyPlan }) {
  const work = getRemainingWork(plan);
  if (work.cardCount > 0) {
    const detail = `${estimateStudyMinutes(work.cardCount)} min`;
    return <StepLine icon={Layers} label={describeCards(work)} detail={detail} isDone={false} />;
  }
  if (plan.reviewedCardCount === 0) return null;
  const detail = `${formatNumber(plan.knownCardCount)} known`;
  return (
    <StepLine icon={Layers} label={formatCount(plan.reviewedCardCount, 'card')} detail={detail} isDone />
  );
}

function DeckLine({ lessonId, remainingCount }: DeckStep) {
  const label = `Flashcards for ${isolateText(useLessonTitle(lessonId))}`;
  const isDone = remainingCount === 0;
  const detail = isDone ? undefined : `${estimateStudyMinutes(remainingCount)} min`;
  return <StepLine icon={Sparkles} label={label} detail={detail} isDone={isDone} />;
}

export function PlanSteps({ plan, readingMinutes }: { plan: DailyPlan; readingMinutes: ReadingMinutes }) {
  return (
    <View style={styles.steps}>
      {plan.readingSteps.map((step) => (
        <ReadingLine key={step.lessonId} {...step} minuteCount={readingMinutes?.[step.lessonId]} />
      ))}
      <PracticeLine plan={plan} />
      {plan.deckSteps.map((step) => (
        <DeckLine key={step.lessonId} {...step} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { gap: 2, marginTop: 6 },
  line: { minHeight: 28, flexDirection: 'row', alignItems: 'center', gap: 10 },
  check: {
    width: ICON_SIZE,
    height: ICON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: FIXED_COLORS.knownFill,
  },
  text: { flex: 1, paddingVertical: 3 },
  inlineText: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  label: { flexShrink: 1, fontWeight: '400' },
});
