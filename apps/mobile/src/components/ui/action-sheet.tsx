import type { LucideIcon } from 'lucide-react-native';

import { useModal } from '@/hooks/use-modal';

import { ListGroup } from './list-group';
import { ListRow } from './list-row';
import { Sheet, type SheetProps } from './sheet';
import { Text } from './text';

export interface SheetAction {
  label: string;
  icon: LucideIcon;
  description?: string;
  value?: string;
  isDestructive?: boolean;
  disabled?: boolean;
  /** Called after `onClose`, once the sheet is dismissed, so it can open another modal or the share sheet. */
  onPress: () => void;
}

interface ActionSheetProps extends Pick<SheetProps, 'title' | 'header'> {
  message?: string;
  actions: SheetAction[];
  onClose: () => void;
}

export function ActionSheet({ message, actions, onClose, ...sheetProps }: ActionSheetProps) {
  const modal = useModal(onClose);
  const groups = [
    actions.filter((action) => !action.isDestructive),
    actions.filter((action) => action.isDestructive),
  ].filter((group) => group.length > 0);

  return (
    <Sheet {...sheetProps} modal={modal}>
      {message ? (
        <Text variant="callout" color="textSecondary" align="center">
          {message}
        </Text>
      ) : null}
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
