import Flag from 'lucide-react-native/icons/flag';

import type { SheetAction } from '@/components/ui/action-sheet';
import { showErrorToast } from '@/components/ui/error-toast';
import { useAppData } from '@/hooks/use-app-data';

/** Returns the "Report a problem" row of an action sheet, or no row without a support address. */
export function useReportActions(lessonId: string, excerpt?: string): SheetAction[] {
  const { reportProblem } = useAppData().lessons;
  if (!reportProblem) return [];
  return [
    {
      label: 'Report a problem',
      icon: Flag,
      onPress: () => void reportProblem(lessonId, excerpt).catch(showErrorToast),
    },
  ];
}
