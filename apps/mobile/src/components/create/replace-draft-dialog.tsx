import { ConfirmDialog } from '@/components/ui/confirm-dialog';

/** Asks before another request overwrites what the learner entered in Create. */
export function ReplaceDraftDialog(props: { onConfirm: () => void; onClose: () => void }) {
  return (
    <ConfirmDialog
      title="Replace what’s in Create?"
      message="You’ve started another request there. This one will take its place."
      cancelLabel="Keep it"
      confirmLabel="Replace"
      {...props}
    />
  );
}
