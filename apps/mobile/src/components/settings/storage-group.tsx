import { ListGroup } from '@/components/ui/list-group';

import { DeleteAllRow } from './delete-all-row';
import { StorageUsageRow } from './storage-usage-row';
import { useStorageUsage } from './use-storage-usage';

export function StorageGroup() {
  const usage = useStorageUsage();
  return (
    <ListGroup title="On this phone">
      <StorageUsageRow usage={usage} />
      <DeleteAllRow usage={usage} />
    </ListGroup>
  );
}
