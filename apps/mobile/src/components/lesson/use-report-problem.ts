import { showErrorToast } from '@/components/ui/error-toast';
import { useAppData } from '@/hooks/use-app-data';

/** Returns a function that opens the mail app and quotes `excerpt`, or `null` without a support address. */
export function useReportProblem(lessonId: string): ((excerpt?: string) => void) | null {
  const { reportProblem } = useAppData().lessons;
  if (!reportProblem) return null;
  return (excerpt) => void reportProblem(lessonId, excerpt).catch(showErrorToast);
}
