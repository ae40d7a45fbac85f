import { useLocalSearchParams } from 'expo-router';

import { LessonBoundary } from '@/components/lesson/lesson-boundary';
import { Slideshow } from '@/components/slideshow/slideshow';
import { useLessonContent } from '@/hooks/use-lesson';

export default function SlideshowScreen() {
  const { lessonId, panelIndex } = useLocalSearchParams<{ lessonId: string; panelIndex?: string }>();
  const content = useLessonContent(lessonId);

  return (
    <LessonBoundary lessonId={lessonId}>
      {content && (
        <Slideshow
          key={lessonId}
          lessonId={lessonId}
          content={content}
          initialPanelIndex={Number.parseInt(panelIndex ?? '', 10) || 0}
        />
      )}
    </LessonBoundary>
  );
}
