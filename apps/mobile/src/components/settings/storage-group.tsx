import { useState } from 'react';

import { showErrorToast } from '@/components/ui/error-toast';
import { ListGroup } from '@/components/ui/list-group';
import { showToast } from '@/components/ui/toast';
import { useAppData } from '@/hooks/use-app-data';

import { DeleteAllRow } from './delete-all-row';
import { StorageUsageRow } from './storage-usage-row';
import { useStorageUsage } from './use-storage-usage';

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
