import { useValue } from '@legendapp/state/react';
import { useState } from 'react';

import { createEntries, recordResult, refreshEntries, shuffleCards } from '@/data/flashcards/study-session';
import type { CardResult, Flashcard } from '@/data/lessons/deck-schemas';
import { useAppData } from '@/hooks/use-app-data';

/** One pass through `initialCards`, and the shuffled passes that follow it. */
export function useStudySession(initialCards: Flashcard[]) {
  const { flashcards } = useAppData();
  const [passes, setPasses] = useState(() => [createEntries(initialCards)]);
  const refreshedPasses = useValue(() =>
    passes.map((pass) => refreshEntries(pass, flashcards.deckStates$.get())),
  );
  // Deleting the only card of a pass returns to the pass before it.
  const passIndex = refreshedPasses.findLastIndex((pass) => pass.length > 0);
  const entries = refreshedPasses[passIndex] ?? [];
  const cardIndex = entries.filter((entry) => entry.result !== null).length;

  return {
    entries,
    passIndex,
    cardIndex,
    /** `undefined` once every card has a result. */
    currentCard: entries[cardIndex]?.card,

    setResult(cardId: string, result: CardResult): void {
      setPasses((currentPasses) =>
        currentPasses.map((pass, index) => (index === passIndex ? recordResult(pass, cardId, result) : pass)),
      );
    },

    startShuffledPass(cards: Flashcard[]): void {
      setPasses([...passes, createEntries(shuffleCards(cards))]);
    },
  };
}

export type StudySession = ReturnType<typeof useStudySession>;
