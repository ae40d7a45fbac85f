import Trash2 from 'lucide-react-native/icons/trash-2';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { showErrorToast } from '@/components/ui/error-toast';
import { showToast } from '@/components/ui/toast';
import type { Flashcard } from '@/data/lessons/deck-schemas';
import { useAppData } from '@/hooks/use-app-data';

/** Returns a function that deletes a card and reports the outcome in a toast. */
export function useDeleteCard(): (card: Flashcard) => void {
  const { flashcards } = useAppData();
  return (card) =>
    void flashcards.deleteCard(card).then(() => showToast('Card deleted', 'success'), showErrorToast);
}

export function DeleteCardDialog(props: { onConfirm: () => void; onClose: () => void }) {
  return (
    <ConfirmDialog
      {...props}
      icon={Trash2}
      title="Delete this card?"
      message="It won’t come up for review again. This can’t be undone."
      confirmLabel="Delete"
    />
  );
}
