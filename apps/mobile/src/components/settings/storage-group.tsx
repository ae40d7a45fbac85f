import { useValue } from '@legendapp/state/react';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { showErrorToast } from '@/components/ui/error-toast';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { showToast } from '@/components/ui/toast';
import { useAppData } from '@/hooks/use-app-data';
import { useSettings } from '@/hooks/use-settings';
import { formatByteSize, formatCount } from '@/lib/format';
import { preventLineBreaks } from '@/lib/text';

import { StorageUsageRow } from './storage-usage-row';
import { type StorageUsageState, useStorageUsage } from './use-storage-usage';

function useDeletionText(usage: StorageUsageState): { title: string; message: string } {
  const { courses } = useAppData();
  const hasCourses = useValue(() => courses.getCourses().length > 0 || courses.isCorrupt$.get());
  const courseText = hasCourses ? 'your courses and ' : '';
  const reminderText = useSettings().isReminderEnabled ? ' Your daily reminder will be turned off.' : '';
  const subject =
    usage.lessonCount === 1 ? 'your only lesson' : `all ${formatCount(usage.lessonCount, 'lesson')}`;
  const freedSpace =
    usage.status === 'loaded' && usage.totalBytes > 0
      ? `, freeing ${preventLineBreaks(formatByteSize(usage.totalBytes))}`
      : '';
  return {
    title: `Delete ${subject}?`,
    message: `Every comic, picture and flashcard will be removed from this phone${freedSpace}. So will ${courseText}anything you’ve started in Create.${reminderText} This can’t be undone.`,
  };
}

interface DeleteAllRowProps {
  usage: StorageUsageState;
  isDeleting: boolean;
  onConfirm: () => void;
}

function DeleteAllRow({ usage, isDeleting, onConfirm }: DeleteAllRowProps) {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const deletionText = useDeletionText(usage);
  const { backup$ } = useAppData().exporter;
  // A running backup would lose the lessons that it has not written yet.
  const isBackingUp = useValue(() => backup$.get()?.status === 'running');

  return (
    <>
      <ListRow
        label="Delete all lessons"
        icon={Trash2}
        isDestructive
        disabled={usage.lessonCount === 0 || isDeleting || isBackingUp}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <ConfirmDialog
          {...deletionText}
          icon={Trash2}
          confirmLabel="Delete all"
          onConfirm={onConfirm}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

export function StorageGroup() {
  const { lessons } = useAppData();
  const [isDeleting, setIsDeleting] = useState(false);
  const usage = useStorageUsage({ isPaused: isDeleting });

  function deleteAllLessons(): void {
    setIsDeleting(true);
    showToast('Deleting lessons…', 'progress');
    void lessons
      .deleteAllLessons()
      .then(() => showToast('All lessons deleted'), showErrorToast)
      .finally(() => setIsDeleting(false));
  }

  return (
    <ListGroup title="On this phone">
      <StorageUsageRow usage={usage} />
      <DeleteAllRow usage={usage} isDeleting={isDeleting} onConfirm={deleteAllLessons} />
    </ListGroup>
  );
}
