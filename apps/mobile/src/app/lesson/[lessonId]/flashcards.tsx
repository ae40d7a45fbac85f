import { useLocalSearchParams } from 'expo-router';

import { LessonFlashcards } from '@/components/flashcards/lesson-flashcards';
import { LessonBoundary } from '@/components/lesson/lesson-boundary';

export default function FlashcardsScreen() {
  const { lessonId } = useLocalSearchParams<{ lessonId: string }>();
  return (
    <LessonBoundary lessonId={lessonId}>
      <LessonFlashcards lessonId={lessonId} />
    </LessonBoundary>
  );
}
