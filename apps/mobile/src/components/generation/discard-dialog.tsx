import Trash2 from 'lucide-react-native/icons/trash-2';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { wouldOverwriteDraft } from '@/data/draft/draft';
import { hasContent, type LessonRecord } from '@/data/lessons/lesson-schemas';
import { useDraft } from '@/hooks/use-draft';

interface DiscardDialogProps {
  record: LessonRecord;
  onConfirm: () => void;
  onClose: () => void;
}

/** Names everything that Cancel loses. */
export function DiscardDialog({ record, ...dialogProps }: DiscardDialogProps) {
  const draft = useDraft();
  // The lesson can become `ready`, which deletes its source, while this dialog is open.
  const isSourceDeleted = record.sourceType === 'file' && record.sourceFileNames.length === 0;
  const sentences = [
    hasContent(record) && 'The story and any pictures drawn so far will be deleted.',
    isSourceDeleted ? 'You’ll need to choose your file again.' : 'Your request goes back to Create.',
    wouldOverwriteDraft(draft, record) && 'It will replace the one you’ve started in Create.',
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
