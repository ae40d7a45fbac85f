import { useValue } from '@legendapp/state/react';
import { useState } from 'react';

import type { CardResult, Flashcard } from '@/data/flashcards/flashcard-schemas';
import { createEntries, recordResult, refreshEntries, shuffleCards } from '@/data/flashcards/study-session';
import { useAppData } from '@/hooks/use-app-data';

/** One pass through `initialCards`, and the shuffled passes that follow it. */
export function useStudySession(initialCards: Flashcard[]) {
  const { flashcards } = useAppData();
  const [passEntries, setPassEntries] = useState(() => createEntries(initialCards));
  const [passIndex, setPassIndex] = useState(0);
  const entries = useValue(() => refreshEntries(passEntries, flashcards.deckStates$.get()));
  const cardIndex = entries.filter((entry) => entry.result !== null).length;

  return {
    entries,
    passIndex,
    cardIndex,
    /** `undefined` once every card has a result. */
    currentCard: entries[cardIndex]?.card,

    setResult(cardId: string, result: CardResult): void {
      setPassEntries((currentEntries) => recordResult(currentEntries, cardId, result));
    },

    startShuffledPass(cards: Flashcard[]): void {
      setPassEntries(createEntries(shuffleCards(cards)));
      setPassIndex(passIndex + 1);
    },
  };
}

export type StudySession = ReturnType<typeof useStudySession>;
