import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { LessonBoundary } from '@/components/lesson/lesson-boundary';
import { useReportActions } from '@/components/lesson/use-report-actions';
import { LessonActions } from '@/components/library/lesson-actions';
import { LessonViewer } from '@/components/viewer/lesson-viewer';
import { useAppNavigation } from '@/hooks/use-app-navigation';

export default function LessonScreen() {
  const { lessonId } = useLocalSearchParams<{ lessonId: string }>();
  const { goToLibrary } = useAppNavigation();
  const reportActions = useReportActions(lessonId);
  const [areActionsOpen, setAreActionsOpen] = useState(false);

  return (
    <>
      <LessonBoundary lessonId={lessonId}>
        <LessonViewer key={lessonId} lessonId={lessonId} onOpenActions={() => setAreActionsOpen(true)} />
      </LessonBoundary>
      {/* Outside the boundary, which unmounts its children when the lesson is deleted. */}
      {areActionsOpen && (
        <LessonActions
          lessonId={lessonId}
          extraActions={reportActions}
          onDelete={goToLibrary}
          onClose={() => setAreActionsOpen(false)}
        />
      )}
    </>
  );
}
