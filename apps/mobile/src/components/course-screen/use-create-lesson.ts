import { useAppData } from '@/hooks/use-app-data';
import { useAppNavigation } from '@/hooks/use-app-navigation';

/** Returns a function that opens Create for a lesson that joins the course. It keeps the rest of the draft. */
export function useCreateLesson(courseId: string): () => void {
  const { draft } = useAppData();
  const { goToCreate } = useAppNavigation();
  return () => {
    draft.updateDraft({ courseId });
    goToCreate();
  };
}
