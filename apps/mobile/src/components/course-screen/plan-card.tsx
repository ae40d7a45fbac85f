import { useValue } from '@legendapp/state/react';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Divider } from '@/components/ui/divider';
import { Text } from '@/components/ui/text';
import { Transition } from '@/components/ui/transition';
import { SPACING } from '@/constants/layout';
import type { Course } from '@/data/courses/course-schemas';
import { computeDailyPlan, type DailyPlan } from '@/data/courses/daily-plan';
import { describeWork, getRemainingWork, hasSteps, type RemainingWork } from '@/data/courses/remaining-work';
import type { LessonRecord } from '@/data/lessons/lesson-schemas';
import { useAppData } from '@/hooks/use-app-data';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useRecordField } from '@/hooks/use-lesson';
import { countDaysUntil } from '@/lib/calendar-date';
import { formatCount, formatNumber } from '@/lib/format';
import { playHaptic } from '@/lib/haptics';
import { getStudyDayStart } from '@/lib/study-day';
import { sumValues } from '@/lib/sum';
import { NO_BREAK_SPACE } from '@/lib/text';

import { PlanSteps } from './plan-steps';
import { type ReadingMinutes, useReadingMinutes } from './use-reading-minutes';

function getOverline(work: RemainingWork, readingMinutes: ReadingMinutes): string {
  if (work.isEmpty || !readingMinutes) return 'Today';
  const minuteCount =
    sumValues(Object.values(readingMinutes), (minutes) => minutes) + work.practiceMinuteCount;
  return `Today · About ${formatNumber(minuteCount)} min`;
}

function getHeadline(plan: DailyPlan): string {
  // A count stays on one line with its noun.
  const text = describeWork(getRemainingWork(plan)).replace(/(\d) /g, `$1${NO_BREAK_SPACE}`);
  if (text !== '') return text.charAt(0).toUpperCase() + text.slice(1);
  return hasSteps(plan) ? 'You’re done for today!' : 'Nothing to study today';
}

function describeTomorrow(work: RemainingWork): string {
  const counts = [
    work.lessonIds.length > 0 && formatCount(work.lessonIds.length, 'lesson'),
    work.cardCount > 0 && `about ${formatCount(work.cardCount, 'card')}`,
  ];
  return `Tomorrow: ${counts.filter(Boolean).join(' and ') || describeWork(work) || 'a day off'}`;
}

function describeNextWork(course: Course, records: LessonRecord[], now: Date): string {
  if (records.some((record) => !record.isContentComplete))
    return 'A lesson joins your plan once it’s written.';
  if (course.examDate && countDaysUntil(course.examDate, getStudyDayStart(now)) <= 1)
    return 'Next up: your exam';
  return describeTomorrow(getRemainingWork(computeDailyPlan(course, records, getStudyDayStart(now, 1))));
}

function NextWorkNote({ course, now }: { course: Course; now: Date }) {
  const { courses } = useAppData();
  const text = useValue(() => describeNextWork(course, courses.listRecords(course.id), now));

  return (
    <Transition style={styles.note}>
      <Divider />
      <Text variant="footnote" color="textSecondary">
        {text}
      </Text>
    </Transition>
  );
}

/** Starts the first open step. */
function StartButton({ courseId, work }: { courseId: string; work: RemainingWork }) {
  const { pushRoute } = useAppNavigation();
  const [lessonId] = work.lessonIds;
  const [deckStep] = work.deckSteps;
  const lastReadAt = useRecordField(lessonId ?? '', 'lastReadAt');

  if (lessonId) {
    return (
      <Button
        label={lastReadAt ? 'Keep reading' : 'Start reading'}
        onPress={() => pushRoute(`/lesson/${lessonId}`)}
      />
    );
  }
  if (work.cardCount === 0 && deckStep) {
    return (
      <Button
        label={deckStep.hasCards ? 'Try your new cards' : 'Make flashcards'}
        onPress={() => pushRoute(`/lesson/${deckStep.lessonId}/flashcards?courseId=${courseId}`)}
      />
    );
  }
  return (
    <Button
      label={`Practice ${formatCount(work.cardCount, 'card')}`}
      onPress={() => pushRoute(`/course/${courseId}/practice`)}
    />
  );
}

/** The last step is completed on another screen, so the haptic waits for the learner's return. */
function useCompletionHaptic(isComplete: boolean): void {
  const wasComplete = useRef(isComplete);
  useFocusEffect(
    useCallback(() => {
      if (isComplete && !wasComplete.current) playHaptic('success');
      wasComplete.current = isComplete;
    }, [isComplete]),
  );
}

export function PlanCard({ course, plan, now }: { course: Course; plan: DailyPlan; now: Date }) {
  const work = getRemainingWork(plan);
  const readingMinutes = useReadingMinutes(work.lessonIds);
  useCompletionHaptic(work.isEmpty && hasSteps(plan));

  return (
    <View testID="plan-card" style={styles.card}>
      <View style={styles.text}>
        <Text variant="overline" color="textSecondary">
          {getOverline(work, readingMinutes)}
        </Text>
        <Text variant="title2" role="heading">
          {getHeadline(plan)}
        </Text>
        {hasSteps(plan) && <PlanSteps plan={plan} readingMinutes={readingMinutes} />}
      </View>
      {work.isEmpty ? (
        <NextWorkNote course={course} now={now} />
      ) : (
        <StartButton courseId={course.id} work={work} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  text: { gap: SPACING.xs },
  note: { gap: SPACING.md },
});
