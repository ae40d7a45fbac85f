import { useModal } from '@/hooks/use-modal';

import { Button } from './button';
import { ButtonRow } from './button-row';
import { Dialog, type DialogProps } from './dialog';

interface ConfirmDialogProps extends Pick<
  DialogProps,
  'title' | 'message' | 'icon' | 'illustration' | 'children'
> {
  confirmLabel: string;
  confirmVariant?: 'destructive' | 'primary';
  cancelLabel?: string;
  /** Called after `onClose`, once the dialog is dismissed. */
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmDialog({
  confirmLabel,
  confirmVariant = 'destructive',
  cancelLabel = 'Cancel',
  onConfirm,
  onClose,
  ...dialogProps
}: ConfirmDialogProps) {
  const modal = useModal(onClose);
  return (
    <Dialog
      {...dialogProps}
      modal={modal}
      footer={
        <ButtonRow>
          <Button label={cancelLabel} variant="tonal" size="dialog" onPress={modal.dismiss} />
          <Button
            label={confirmLabel}
            variant={confirmVariant}
            size="dialog"
            onPress={() => modal.dismiss(onConfirm)}
          />
        </ButtonRow>
      }
    />
  );
}
