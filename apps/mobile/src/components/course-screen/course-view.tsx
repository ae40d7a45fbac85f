import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { TopBar } from '@/components/ui/top-bar';
import { PAGE_MARGIN, RADII, SPACING } from '@/constants/layout';
import { getTheme } from '@/constants/themes';
import type { Course } from '@/data/courses/course-schemas';
import { getRemainingWork, hasSteps } from '@/data/courses/remaining-work';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useColors } from '@/hooks/use-colors';
import { useCourseSummary, useDailyPlan } from '@/hooks/use-courses';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { isPastDate } from '@/lib/calendar-date';
import { formatCount, formatWeekdayDate } from '@/lib/format';

import { CourseHeader, getCountdownLettering, getProgressLettering } from './course-header';
import { CourseLessons } from './course-lessons';
import { CourseModal, type CourseModalName } from './course-modal';
import { EmptyCourse } from './empty-course';
import { ExamOverCard } from './exam-over-card';
import { PlanCard } from './plan-card';

export function CourseView({ course }: { course: Course }) {
  const { goBack, pushRoute } = useAppNavigation();
  const { surface } = useColors();
  const isNarrow = useIsNarrow();
  const now = useCurrentTime();
  const summary = useCourseSummary(course.id);
  const plan = useDailyPlan(course, now);
  const [modalName, setModalName] = useState<CourseModalName | null>(null);

  const { examDate } = course;
  const { lessonIds, cardCount } = summary;
  const theme = getTheme(summary.themeId);
  const isExamOver = isPastDate(examDate, now);
  const isDayComplete = hasSteps(plan) && getRemainingWork(plan).isEmpty;
  const progress = getProgressLettering(summary.finishedCount, lessonIds.length);
  const addLessons = () => setModalName('addLessons');
  const setExamDate = () => setModalName('newExamDate');

  const header = (
    <View style={styles.section}>
      <CourseHeader
        {...(examDate ? getCountdownLettering(examDate, now) : progress)}
        theme={theme}
        pose={isExamOver || isDayComplete ? 'learnerCheering' : 'guideExplaining'}
        examLabel={examDate && `Exam: ${formatWeekdayDate(examDate, now, 'short')}`}
        onAddExamDate={setExamDate}
      />
    </View>
  );

  return (
    <Screen testID="course-screen" theme={theme} gradientHeight={250}>
      <TopBar
        onBack={goBack}
        title={course.name}
        titleVariant="title2"
        subtitle={examDate && lessonIds.length > 0 ? `${progress.headline} ${progress.subline}` : undefined}
        trailing={<IconButton icon={Ellipsis} label="Course options" onPress={() => setModalName('menu')} />}
      />
      {lessonIds.length === 0 ? (
        <EmptyCourse course={course} theme={theme} header={header} onAddLessons={addLessons} />
      ) : (
        <CourseLessons lessonIds={lessonIds} onAddLessons={addLessons}>
          {header}
          <View style={styles.section}>
            <View style={[styles.card, { backgroundColor: surface }]}>
              {isExamOver ? (
                <ExamOverCard course={course} summary={summary} onSetExamDate={setExamDate} />
              ) : (
                <PlanCard course={course} plan={plan} now={now} />
              )}
            </View>
            {cardCount > 0 && (
              <Button
                label="Practice everything"
                suffix={isNarrow ? undefined : formatCount(cardCount, 'card')}
                icon={Shuffle}
                variant="tonal"
                onPress={() => pushRoute(`/course/${course.id}/practice?scope=all`)}
              />
            )}
          </View>
        </CourseLessons>
      )}
      {modalName && <CourseModal name={modalName} course={course} now={now} onChange={setModalName} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, paddingTop: SPACING.sm, paddingHorizontal: PAGE_MARGIN },
  card: { marginTop: SPACING.sm, padding: SPACING.lg, borderRadius: RADII.card },
});
