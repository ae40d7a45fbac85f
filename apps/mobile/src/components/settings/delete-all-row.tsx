import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { showErrorToast } from '@/components/ui/error-toast';
import { ListRow } from '@/components/ui/list-row';
import { showToast } from '@/components/ui/toast';
import { useAppData } from '@/hooks/use-app-data';
import { formatByteSize, formatCount } from '@/lib/format';

import type { StorageUsageState } from './use-storage-usage';

function describeDeletion(usage: StorageUsageState): { title: string; message: string } {
  const subject =
    usage.lessonCount === 1 ? 'your only lesson' : `all ${formatCount(usage.lessonCount, 'lesson')}`;
  const freedSpace =
    usage.status === 'loaded' && usage.totalBytes > 0 ? `, freeing ${formatByteSize(usage.totalBytes)}` : '';
  return {
    title: `Delete ${subject}?`,
    message: `Every comic, picture and flashcard will be removed from this phone${freedSpace}. This can’t be undone.`,
  };
}

export function DeleteAllRow({ usage }: { usage: StorageUsageState }) {
  const { lessons } = useAppData();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);

  function deleteAllLessons(): void {
    setIsDeleting(true);
    showToast('Deleting lessons…', 'progress');
    void lessons
      .deleteAllLessons()
      .then(() => showToast('All lessons deleted'), showErrorToast)
      .finally(() => setIsDeleting(false));
  }

  return (
    <>
      <ListRow
        label="Delete all lessons"
        icon={Trash2}
        isDestructive
        disabled={usage.lessonCount === 0 || isDeleting}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <ConfirmDialog
          {...describeDeletion(usage)}
          icon={Trash2}
          confirmLabel="Delete all"
          onConfirm={deleteAllLessons}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
