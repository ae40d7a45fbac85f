import { useLocalSearchParams } from 'expo-router';

import { AudioPlayer } from '@/components/audio/audio-player';
import { LessonBoundary } from '@/components/lesson/lesson-boundary';
import { useLessonContent } from '@/hooks/use-lesson';

export default function AudioScreen() {
  const { lessonId, sectionId } = useLocalSearchParams<{ lessonId: string; sectionId?: string }>();
  const content = useLessonContent(lessonId);

  return (
    <LessonBoundary lessonId={lessonId}>
      {content && (
        <AudioPlayer key={lessonId} lessonId={lessonId} content={content} initialSectionId={sectionId} />
      )}
    </LessonBoundary>
  );
}
