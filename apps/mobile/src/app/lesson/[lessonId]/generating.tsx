import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { GenerationView } from '@/components/generation/generation-view';
import { SupportView } from '@/components/generation/support-view';
import { LessonBoundary } from '@/components/lesson/lesson-boundary';
import { showErrorToast } from '@/components/ui/error-toast';
import type { GenerationState } from '@/data/generation/generation-state';
import { useAppData } from '@/hooks/use-app-data';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useGenerationState } from '@/hooks/use-generation-progress';
import { useLessonLoadState } from '@/hooks/use-lesson';

export default function GeneratingScreen() {
  const { lessonId } = useLocalSearchParams<{ lessonId: string }>();
  const { draft } = useAppData();
  const { goToCreate } = useAppNavigation();
  const loadState = useLessonLoadState(lessonId);
  const currentState = useGenerationState(lessonId);
  // Displayed from Cancel until Create opens, in place of the stopped and then deleted lesson.
  const [discardedState, setDiscardedState] = useState<GenerationState | null>(null);
  const state = discardedState ?? currentState;

  async function discardLesson(): Promise<void> {
    setDiscardedState(state);
    try {
      await draft.discardLesson(lessonId);
      goToCreate();
    } catch (error) {
      setDiscardedState(null);
      showErrorToast(error);
    }
  }

  if (!state || loadState.status === 'failed') return <LessonBoundary lessonId={lessonId} />;
  if (state.phase === 'at_risk') return <SupportView />;
  return (
    <GenerationView
      state={state}
      isDiscarding={discardedState !== null}
      onDiscard={() => void discardLesson()}
    />
  );
}
