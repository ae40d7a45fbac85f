import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import { LessonTextForm } from '@/components/corrections/lesson-text-form';
import { type FormField, FormModal } from '@/components/ui/form-modal';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import type { CardText, Flashcard } from '@/data/lessons/deck-schemas';
import { MAX_TEXT_LENGTH } from '@/data/lessons/lesson-schemas';
import { useAppData } from '@/hooks/use-app-data';

import { DeleteCardDialog, useDeleteCard } from './delete-card-dialog';

const CARD_FIELDS = [
  { name: 'question', label: 'Question' },
  { name: 'answer', label: 'Answer' },
  { name: 'explanation', label: 'Explanation', isOptional: true },
  { name: 'hint', label: 'Hint', isOptional: true },
] as const;

function createFields(text?: CardText): FormField<keyof CardText>[] {
  return CARD_FIELDS.map((field) => ({
    ...field,
    initialValue: text?.[field.name] ?? '',
    maxCharacterCount: MAX_TEXT_LENGTH,
    multiline: true,
  }));
}

export function AddCardForm(props: { onSave: (text: CardText) => Promise<void>; onClose: () => void }) {
  return <FormModal {...props} title="Add card" fields={createFields()} />;
}

/** `card` must stay the same while the form is open, whatever happens to its deck. */
export function EditCardForm({ card, onClose }: { card: Flashcard; onClose: () => void }) {
  const { flashcards } = useAppData();
  const deleteCard = useDeleteCard();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  return (
    <LessonTextForm
      lessonId={card.lessonId}
      subject="the card"
      title="Edit card"
      fields={createFields(card)}
      renderAction={(modal) => (
        <>
          <ListGroup>
            <ListRow
              label="Delete card"
              icon={Trash2}
              isDestructive
              onPress={() => setIsConfirmingDeletion(true)}
            />
          </ListGroup>
          {isConfirmingDeletion && (
            <DeleteCardDialog
              onConfirm={() => modal.dismiss(() => deleteCard(card))}
              onClose={() => setIsConfirmingDeletion(false)}
            />
          )}
        </>
      )}
      onSave={(text) => flashcards.editCard(card, text)}
      onClose={onClose}
    />
  );
}
