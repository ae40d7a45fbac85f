import { useValue } from '@legendapp/state/react';
import { useEffect } from 'react';

import { useAppData } from '@/hooks/use-app-data';

/** Starts loading every deck once the calling screen has rendered. */
export function useAllDecks() {
  const { flashcards } = useAppData();
  const loadStatus = useValue(flashcards.loadStatus$);

  useEffect(() => {
    void flashcards.loadAllDecks();
  }, [flashcards]);

  return { loadStatus, retryLoad: () => void flashcards.loadAllDecks() };
}
