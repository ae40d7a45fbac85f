import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet';
import { IconButton } from '@/components/ui/icon-button';
import type { Flashcard } from '@/data/lessons/deck-schemas';

import { DeleteCardDialog, useDeleteCard } from './delete-card-dialog';

interface DeckMenuProps {
  /** The card that is showing, if any. */
  card: Flashcard | undefined;
  leadingActions: SheetAction[];
  deckActions: SheetAction[];
  onEditCard: (card: Flashcard) => void;
}

/** The top bar's menu button and its sheet. */
export function DeckMenu({ card, leadingActions, deckActions, onEditCard }: DeckMenuProps) {
  const deleteCard = useDeleteCard();
  const [isOpen, setIsOpen] = useState(false);
  // `card` can change while the dialog is open.
  const [cardToDelete, setCardToDelete] = useState<Flashcard | null>(null);

  const cardActions: SheetAction[] = card
    ? [
        { label: 'Edit this card', icon: Pencil, onPress: () => onEditCard(card) },
        {
          label: 'Delete this card',
          icon: Trash2,
          isDestructive: true,
          onPress: () => setCardToDelete(card),
        },
      ]
    : [];
  const actions = [...leadingActions, ...cardActions, ...deckActions];
  if (actions.length === 0) return null;

  return (
    <>
      <IconButton icon={Ellipsis} label="Flashcard options" onPress={() => setIsOpen(true)} />
      {isOpen && <ActionSheet title="Flashcards" actions={actions} onClose={() => setIsOpen(false)} />}
      {cardToDelete && (
        <DeleteCardDialog onConfirm={() => deleteCard(cardToDelete)} onClose={() => setCardToDelete(null)} />
      )}
    </>
  );
}
