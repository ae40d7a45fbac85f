import Trash2 from 'lucide-react-native/icons/trash-2';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { hasDraftInput } from '@/data/draft/draft';
import { hasContent, type LessonRecord } from '@/data/lessons/lesson-schemas';
import { useDraft } from '@/hooks/use-draft';

interface DiscardDialogProps {
  record: LessonRecord;
  onConfirm: () => void;
  onClose: () => void;
}

/** Names everything that cancelling a first run loses. */
export function DiscardDialog({ record, ...dialogProps }: DiscardDialogProps) {
  const draft = useDraft();
  const sentences = [
    hasContent(record) && 'The story and any pictures drawn so far will be deleted.',
    hasContent(record) && record.sourceType === 'file' && 'You’ll need to choose your file again.',
    hasDraftInput(draft) && 'This request will replace the one you’ve started in Create.',
  ];

  return (
    <ConfirmDialog
      {...dialogProps}
      icon={Trash2}
      title="Discard this lesson?"
      message={sentences.filter(Boolean).join(' ')}
      cancelLabel="Keep going"
      confirmLabel="Discard"
    />
  );
}
