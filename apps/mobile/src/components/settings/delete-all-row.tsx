import { useValue } from '@legendapp/state/react';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ListRow } from '@/components/ui/list-row';
import { useAppData } from '@/hooks/use-app-data';
import { useSettings } from '@/hooks/use-settings';
import { formatByteSize, formatCount } from '@/lib/format';
import { preventLineBreaks } from '@/lib/text';

import type { StorageUsageState } from './use-storage-usage';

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

export function DeleteAllRow({ usage, isDeleting, onConfirm }: DeleteAllRowProps) {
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
