import { useLocalSearchParams } from 'expo-router';

import { AllCards } from '@/components/flashcards/all-cards';
import { LessonBoundary } from '@/components/lesson/lesson-boundary';

export default function AllCardsScreen() {
  const { lessonId } = useLocalSearchParams<{ lessonId: string }>();
  return (
    <LessonBoundary lessonId={lessonId}>
      <AllCards lessonId={lessonId} />
    </LessonBoundary>
  );
}
