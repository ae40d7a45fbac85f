import type { LucideIcon } from 'lucide-react-native';

import { useModal } from '@/hooks/use-modal';

import { ListGroup } from './list-group';
import { ListRow } from './list-row';
import { Sheet, type SheetProps } from './sheet';

export interface SheetAction {
  label: string;
  icon: LucideIcon;
  description?: string;
  isDestructive?: boolean;
  disabled?: boolean;
  /** Called after `onClose`, once the sheet is dismissed, so it can open another modal or the share sheet. */
  onPress: () => void;
}

interface ActionSheetProps extends Pick<SheetProps, 'title' | 'header'> {
  actions: SheetAction[];
  onClose: () => void;
}

export function ActionSheet({ actions, onClose, ...sheetProps }: ActionSheetProps) {
  const modal = useModal(onClose);
  const groups = [
    actions.filter((action) => !action.isDestructive),
    actions.filter((action) => action.isDestructive),
  ].filter((group) => group.length > 0);

  return (
    <Sheet {...sheetProps} modal={modal}>
      {groups.map((group, groupIndex) => (
        <ListGroup key={groupIndex}>
          {group.map((action) => (
            <ListRow key={action.label} {...action} onPress={() => modal.dismiss(action.onPress)} />
          ))}
        </ListGroup>
      ))}
    </Sheet>
  );
}
