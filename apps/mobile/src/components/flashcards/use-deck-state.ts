import { useValue } from '@legendapp/state/react';
import { useEffect } from 'react';

import type { DeckState } from '@/data/lessons/deck-schemas';
import { useAppData } from '@/hooks/use-app-data';

/** Loads the lesson's deck. Returns `undefined` until the read settles. */
export function useDeckState(lessonId: string): DeckState | undefined {
  const { flashcards } = useAppData();

  useEffect(() => {
    void flashcards.loadDeck(lessonId);
  }, [flashcards, lessonId]);

  return useValue(() => flashcards.deckStates$.get()[lessonId]);
}
