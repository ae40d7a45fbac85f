import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';

import { showErrorToast } from '@/components/ui/error-toast';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import type { Course } from '@/data/courses/course-schemas';
import type { LessonRecord } from '@/data/lessons/lesson-schemas';
import { useAppData } from '@/hooks/use-app-data';
import { useColors } from '@/hooks/use-colors';
import { useCourse, useSortedCourses } from '@/hooks/use-courses';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useModal } from '@/hooks/use-modal';
import { formatCount } from '@/lib/format';
import { isolateText } from '@/lib/text';

import { appendExamDistance } from './exam-descriptions';

const TITLE = 'Move to course';
const HEADER_TEXT_PROPS = {
  align: 'center',
  numberOfLines: 2,
  maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
} as const;

/** Returns a function that moves the lesson into `course`, or out of its course, and shows the outcome. */
export function useMoveLesson(lessonId: string): (course: Course | undefined) => void {
  const { courses } = useAppData();
  return (course) => {
    const message = course ? `Moved to ${isolateText(course.name)}` : 'Removed from its course';
    courses.moveLessons([lessonId], course?.id ?? null).then(() => showToast(message), showErrorToast);
  };
}

interface MoveToCourseSheetProps {
  record: LessonRecord;
  /** Called after `onClose`. */
  onNewCourse: () => void;
  onClose: () => void;
}

export function MoveToCourseSheet({ record, onNewCourse, onClose }: MoveToCourseSheetProps) {
  const { listRecords } = useAppData().courses;
  const { textPrimary } = useColors();
  const modal = useModal(onClose);
  const now = useCurrentTime();
  const courses = useSortedCourses(now);
  const currentCourse = useCourse(record.courseId);
  const moveLesson = useMoveLesson(record.id);

  function renderOption(course: Course | undefined) {
    const isCurrent = course?.id === currentCourse?.id;
    return (
      <ListRow
        key={course?.id}
        role="radio"
        aria-checked={isCurrent}
        label={course?.name ?? 'No course'}
        description={
          course &&
          appendExamDistance(formatCount(listRecords(course.id).length, 'lesson'), course.examDate, now)
        }
        trailing={isCurrent && <Check size={20} color={textPrimary} />}
        onPress={() => modal.dismiss(isCurrent ? undefined : () => moveLesson(course))}
      />
    );
  }

  const header = (
    <View style={styles.header}>
      <Text {...HEADER_TEXT_PROPS} variant="title2" role="heading">
        {TITLE}
      </Text>
      <Text {...HEADER_TEXT_PROPS} variant="callout" color="textSecondary">
        {record.title}
      </Text>
    </View>
  );

  return (
    <Sheet modal={modal} title={TITLE} header={header}>
      <ListGroup dividerInset={SPACING.lg}>
        {courses.map(renderOption)}
        {renderOption(undefined)}
      </ListGroup>
      <ListGroup>
        <ListRow label="New course" icon={Plus} onPress={() => modal.dismiss(onNewCourse)} />
      </ListGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs },
});
