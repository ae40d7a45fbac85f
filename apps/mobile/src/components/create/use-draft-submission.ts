import { useRouter } from 'expo-router';
import { useState } from 'react';

import type { Draft } from '@/data/draft/draft';
import { useAppData } from '@/hooks/use-app-data';
import { useDraft } from '@/hooks/use-draft';

/** Generate. `draft` keeps its submitted value, because the store is emptied before the screen closes. */
export function useDraftSubmission() {
  const router = useRouter();
  const { submitDraft } = useAppData().draft;
  const storedDraft = useDraft();
  const [submittedDraft, setSubmittedDraft] = useState<Draft | null>(null);
  const [error, setError] = useState<unknown>(null);

  async function generateLesson(themeId: string): Promise<void> {
    setSubmittedDraft(storedDraft);
    setError(null);
    try {
      const lessonId = await submitDraft(themeId);
      if (lessonId === null) return;
      // Back from Generating or the lesson then leads to the Library, which lists the new lesson.
      router.dismissTo('/');
      router.push(`/lesson/${lessonId}/generating`);
    } catch (submitError) {
      setSubmittedDraft(null);
      setError(submitError);
    }
  }

  return {
    draft: submittedDraft ?? storedDraft,
    isSubmitting: submittedDraft !== null,
    error,
    generateLesson,
  };
}
