import { useState } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { CARD_COUNTS, type CardCount } from '@/data/lessons/deck-schemas';
import { formatCount } from '@/lib/format';

const COUNT_OPTIONS = CARD_COUNTS.map((value) => ({ value, label: formatCount(value, 'card') }));

interface RegenerateDialogProps {
  currentCount: number;
  onConfirm: (cardCount: CardCount) => void;
  onClose: () => void;
}

export function RegenerateDialog({ currentCount, onConfirm, onClose }: RegenerateDialogProps) {
  const [cardCount, setCardCount] = useState(
    CARD_COUNTS.find((count) => count >= currentCount) ?? CARD_COUNTS[0],
  );

  return (
    <ConfirmDialog
      title="Replace these flashcards?"
      message={`Your ${formatCount(currentCount, 'card')} will be swapped for a new set. Your edits, results and review dates will be lost.`}
      cancelLabel="Keep them"
      confirmLabel="Replace"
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
