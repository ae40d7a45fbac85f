import { useLocalSearchParams } from 'expo-router';

import { CourseBoundary } from '@/components/course-screen/course-boundary';
import { CoursePractice } from '@/components/course-screen/course-practice';
import { useAppData } from '@/hooks/use-app-data';

/** The cards of today's plan, or with `scope=all` every card of the course. */
export default function PracticeScreen() {
  const { courses } = useAppData();
  const { scope } = useLocalSearchParams<{ scope?: 'all' }>();
  const loadCards = scope === 'all' ? courses.loadShuffledCards : courses.loadPlanCards;
  return (
    <CourseBoundary>{(course) => <CoursePractice course={course} loadCards={loadCards} />}</CourseBoundary>
  );
}
