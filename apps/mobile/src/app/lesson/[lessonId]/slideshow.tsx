import { useLocalSearchParams } from 'expo-router';

import { LessonBoundary } from '@/components/lesson/lesson-boundary';
import { Slideshow } from '@/components/slideshow/slideshow';
import { useLessonContent } from '@/hooks/use-lesson';

export default function SlideshowScreen() {
  const { lessonId } = useLocalSearchParams<{ lessonId: string }>();
  const content = useLessonContent(lessonId);

  return (
    <LessonBoundary lessonId={lessonId}>
      {content && <Slideshow key={lessonId} lessonId={lessonId} content={content} />}
    </LessonBoundary>
  );
}
