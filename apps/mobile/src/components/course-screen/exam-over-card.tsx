import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { showErrorToast } from '@/components/ui/error-toast';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import type { Course } from '@/data/courses/course-schemas';
import { useAppData } from '@/hooks/use-app-data';
import type { CourseSummary } from '@/hooks/use-courses';
import { formatCount, formatNumber } from '@/lib/format';

function describeOutcome({ cardCount, knownCardCount, finishedCount, lessonIds }: CourseSummary) {
  if (knownCardCount === 0) {
    return {
      title: `You finished ${formatNumber(finishedCount)} of ${formatCount(lessonIds.length, 'lesson')}`,
      message: 'With the exam behind you, nothing from this course comes up for review.',
    };
  }
  return {
    title: `You know ${formatNumber(knownCardCount)} of ${formatCount(cardCount, 'card')}`,
    message: 'With the exam behind you, these cards no longer come up for review.',
  };
}

interface ExamOverCardProps {
  course: Course;
  summary: CourseSummary;
  onSetExamDate: () => void;
}

export function ExamOverCard({ course, summary, onSetExamDate }: ExamOverCardProps) {
  const { courses } = useAppData();
  const { title, message } = describeOutcome(summary);

  function removeExamDate(): void {
    courses.editCourse(course.id, { name: course.name, examDate: null }).catch(showErrorToast);
  }

  return (
    <View style={styles.card}>
      <Text variant="title2" role="heading">
        {title}
      </Text>
      <Text variant="callout" color="textSecondary" style={styles.message}>
        {message}
      </Text>
      <Button label="Set a new exam date" onPress={onSetExamDate} />
      <Button label="Keep studying without a date" variant="plain" size="medium" onPress={removeExamDate} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, marginBottom: -SPACING.sm },
  message: { marginTop: 2, marginBottom: 10 },
});
