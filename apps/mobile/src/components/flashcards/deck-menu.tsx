import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { showErrorToast } from '@/components/ui/error-toast';
import { FormModal } from '@/components/ui/form-modal';
import { IconButton } from '@/components/ui/icon-button';
import { showToast } from '@/components/ui/toast';
import type { Flashcard } from '@/data/lessons/deck-schemas';
import { MAX_TEXT_LENGTH } from '@/data/lessons/lesson-schemas';
import { useAppData } from '@/hooks/use-app-data';

const CARD_FIELDS = [
  { name: 'question', label: 'Question' },
  { name: 'answer', label: 'Answer' },
  { name: 'explanation', label: 'Explanation' },
  { name: 'hint', label: 'Hint' },
] as const;

interface DeckMenuProps {
  /** The card that is showing, if any. */
  card: Flashcard | undefined;
  deckActions: SheetAction[];
}

/** The top bar's menu button, with its sheet and the dialogs that edit and delete a card. */
export function DeckMenu({ card, deckActions }: DeckMenuProps) {
  const { flashcards } = useAppData();
  const [openModal, setOpenModal] = useState<'sheet' | 'edit' | 'delete' | null>(null);
  const closeModal = () => setOpenModal(null);

  const cardActions: SheetAction[] = [
    { label: 'Edit this card', icon: Pencil, onPress: () => setOpenModal('edit') },
    { label: 'Delete this card', icon: Trash2, isDestructive: true, onPress: () => setOpenModal('delete') },
  ];
  const actions = card ? [...cardActions, ...deckActions] : deckActions;
  if (actions.length === 0) return null;

  return (
    <>
      <IconButton icon={Ellipsis} label="Flashcard options" onPress={() => setOpenModal('sheet')} />
      {openModal === 'sheet' && <ActionSheet title="Flashcards" actions={actions} onClose={closeModal} />}
      {openModal === 'edit' && card && (
        <FormModal
          title="Edit card"
          fields={CARD_FIELDS.map((field) => ({
            ...field,
            initialValue: card[field.name],
            maxCharacterCount: MAX_TEXT_LENGTH,
            multiline: true,
          }))}
          onSave={(text) => flashcards.editCard(card, text)}
          onClose={closeModal}
        />
      )}
      {openModal === 'delete' && card && (
        <ConfirmDialog
          icon={Trash2}
          title="Delete this card?"
          message="It won’t come up for review again. This can’t be undone."
          confirmLabel="Delete"
          onConfirm={() =>
            void flashcards.deleteCard(card).then(() => showToast('Card deleted', 'success'), showErrorToast)
          }
          onClose={closeModal}
        />
      )}
    </>
  );
}
