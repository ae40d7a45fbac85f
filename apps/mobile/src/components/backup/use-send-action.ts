import { useValue } from '@legendapp/state/react';
import Send from 'lucide-react-native/icons/send';

import type { SheetAction } from '@/components/ui/action-sheet';
import { showErrorToast } from '@/components/ui/error-toast';
import { hideProgressToast, showToast } from '@/components/ui/toast';
import { useAppData } from '@/hooks/use-app-data';

/** Progress and errors appear in a toast, so the caller may unmount while the file is made. */
export function useSendAction(lessonId: string): SheetAction {
  const { exporter } = useAppData();
  const isSending = useValue(exporter.isSending$);

  function sendLesson(): void {
    showToast('Packing your lesson…', 'progress');
    exporter.sendLesson(lessonId).then(({ isDeckCorrupt }) => {
      if (isDeckCorrupt) showToast('Its cards are damaged, so they aren’t in that file', 'error');
      else hideProgressToast();
    }, showErrorToast);
  }

  return {
    label: 'Send lesson',
    description: 'Opens in Panelwise, with its cards',
    icon: Send,
    disabled: isSending,
    onPress: sendLesson,
  };
}
