import { useState } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { CARD_COUNTS, type CardCount, type Flashcard } from '@/data/lessons/deck-schemas';
import { formatCount } from '@/lib/format';

const COUNT_OPTIONS = CARD_COUNTS.map((value) => ({ value, label: formatCount(value, 'card') }));

function getDialogProps(generatedCount: number, customCount: number) {
  const customNote =
    customCount === 1
      ? 'The card you added stays, with its review date.'
      : `The ${formatCount(customCount, 'card')} you added stay, with their review dates.`;
  if (generatedCount === 0) {
    return {
      title: 'Generate flashcards?',
      message: customNote,
      confirmLabel: 'Generate',
      confirmVariant: 'primary',
    } as const;
  }
  const message =
    customCount === 0
      ? `Your ${formatCount(generatedCount, 'card')} will be swapped for a new set. Your edits, results and review dates will be lost.`
      : `A new set replaces ${formatCount(generatedCount, 'generated card')}, along with any edits, results and review dates. ${customNote}`;
  return { title: 'Replace these flashcards?', message, cancelLabel: 'Keep them', confirmLabel: 'Replace' };
}

interface RegenerateDialogProps {
  cards: Flashcard[];
  /** Defaults to the smallest count that covers the generated cards. */
  initialCount?: CardCount;
  onConfirm: (cardCount: CardCount) => void;
  onClose: () => void;
}

export function RegenerateDialog({ cards, initialCount, onConfirm, onClose }: RegenerateDialogProps) {
  const customCount = cards.filter((card) => card.isCustom).length;
  const generatedCount = cards.length - customCount;
  const [cardCount, setCardCount] = useState(
    initialCount ?? CARD_COUNTS.find((count) => count >= generatedCount) ?? CARD_COUNTS[0],
  );

  return (
    <ConfirmDialog
      {...getDialogProps(generatedCount, customCount)}
      onConfirm={() => onConfirm(cardCount)}
      onClose={onClose}
    >
      <SegmentedControl
        label="Number of new cards"
        options={COUNT_OPTIONS}
        value={cardCount}
        onChange={setCardCount}
      />
    </ConfirmDialog>
  );
}
