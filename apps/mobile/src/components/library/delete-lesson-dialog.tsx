import Trash2 from 'lucide-react-native/icons/trash-2';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { showErrorToast } from '@/components/ui/error-toast';
import { showToast } from '@/components/ui/toast';
import { useAppData } from '@/hooks/use-app-data';
import { useLessonRecord } from '@/hooks/use-lesson';
import { isolateText } from '@/lib/text';

import { RecordCover } from './record-cover';

const COVER_WIDTH = 80;

interface DeleteLessonDialogProps {
  /** Can be the ID of an unreadable lesson, which has no record. */
  lessonId: string;
  /** Called at confirmation, so that a screen can close before its lesson is gone. */
  onDelete?: () => void;
  onClose: () => void;
}

export function DeleteLessonDialog({ lessonId, onDelete, onClose }: DeleteLessonDialogProps) {
  const { lessons } = useAppData();
  const record = useLessonRecord(lessonId);
  const lessonName = record ? `“${isolateText(record.title)}”` : 'This lesson';

  function deleteLesson(): void {
    onDelete?.();
    lessons.deleteLesson(lessonId).then(() => showToast('Lesson deleted'), showErrorToast);
  }

  return (
    <ConfirmDialog
      title="Delete this lesson?"
      message={`${lessonName}, its pictures and its flashcards will be removed from this phone. This can’t be undone.`}
      illustration={record && <RecordCover record={record} width={COVER_WIDTH} />}
      icon={record ? undefined : Trash2}
      confirmLabel="Delete"
      onConfirm={deleteLesson}
      onClose={onClose}
    />
  );
}
