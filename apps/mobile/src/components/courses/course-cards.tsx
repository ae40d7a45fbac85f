import { useValue } from '@legendapp/state/react';
import { type ViewProps } from 'react-native';

import { Avatar } from '@/components/art/avatar';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { showErrorToast } from '@/components/ui/error-toast';
import { ScrollingRow } from '@/components/ui/scrolling-row';
import { TintedCard } from '@/components/ui/tinted-card';
import { getTheme } from '@/constants/themes';
import type { Course } from '@/data/courses/course-schemas';
import type { DailyPlan } from '@/data/courses/daily-plan';
import { describeWork, getRemainingWork, hasSteps } from '@/data/courses/remaining-work';
import { useAppData } from '@/hooks/use-app-data';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCourseSummary, useDailyPlan, useSortedCourses } from '@/hooks/use-courses';
import { useCurrentTime } from '@/hooks/use-current-time';
import { usePageMetrics } from '@/hooks/use-page-metrics';
import { isPastDate } from '@/lib/calendar-date';
import { formatCount } from '@/lib/format';

import { appendExamDistance } from './exam-descriptions';

const MAX_CARD_WIDTH = 290;
/** Leaves the edge of the next card in view on a small phone. */
const MAX_CARD_WIDTH_RATIO = 0.82;

function describePlan(plan: DailyPlan): string {
  const work = getRemainingWork(plan);
  if (work.isEmpty) return hasSteps(plan) ? 'Done for today' : 'Nothing to study today';
  const counts = [
    work.lessonIds.length > 0 && formatCount(work.lessonIds.length, 'lesson'),
    work.cardCount > 0 && formatCount(work.cardCount, 'card'),
  ];
  return `Today: ${counts.filter(Boolean).join(', ') || describeWork(work)}`;
}

function CourseCard({ course, now, style }: Pick<ViewProps, 'style'> & { course: Course; now: Date }) {
  const { pushRoute } = useAppNavigation();
  const { isLargeText } = usePageMetrics();
  const { themeId, lessonIds } = useCourseSummary(course.id);
  const plan = useDailyPlan(course, now);
  const theme = getTheme(themeId);
  const isExamOver = isPastDate(course.examDate, now);
  const planDescription = lessonIds.length === 0 ? 'No lessons yet' : describePlan(plan);

  return (
    <TintedCard
      testID="course-card"
      theme={theme}
      overline={isExamOver ? 'Course' : appendExamDistance('Course', course.examDate, now)}
      title={course.name}
      description={isExamOver ? 'Exam over' : planDescription}
      leading={!isLargeText && <Avatar theme={theme} size={50} />}
      onPress={() => pushRoute(`/course/${course.id}`)}
      style={style}
    />
  );
}

/** Renders nothing without courses. */
export function CourseCards() {
  const { isCorrupt$, loadStatus$, loadCourses, deleteAllCourses } = useAppData().courses;
  const { pageWidth } = usePageMetrics();
  const now = useCurrentTime();
  const courses = useSortedCourses(now);
  const hasFailed = useValue(() => loadStatus$.get() === 'failed');
  const isCorrupt = useValue(isCorrupt$);
  const width = Math.min(MAX_CARD_WIDTH, MAX_CARD_WIDTH_RATIO * pageWidth);

  if (hasFailed) {
    return (
      <Banner tone="warning" title="We couldn’t load your courses">
        <Button label="Try again" size="small" onPress={() => void loadCourses()} />
      </Banner>
    );
  }
  if (isCorrupt) {
    return (
      <Banner
        tone="warning"
        title="Your courses are damaged"
        message="Your lessons aren’t affected. To replace the courses, restore a backup or make a new course."
      >
        <Button
          label="Delete courses"
          size="small"
          onPress={() => void deleteAllCourses().catch(showErrorToast)}
        />
      </Banner>
    );
  }
  if (courses.length <= 1) return courses[0] && <CourseCard course={courses[0]} now={now} />;

  return (
    <ScrollingRow>
      {courses.map((course) => (
        <CourseCard key={course.id} course={course} now={now} style={{ width, flexGrow: 1 }} />
      ))}
    </ScrollingRow>
  );
}
