import { useValue } from '@legendapp/state/react';
import { useEffect } from 'react';

import type { DeckGeneration } from '@/data/flashcards/deck-generator';
import { useAppData } from '@/hooks/use-app-data';
import { playHaptic } from '@/lib/haptics';

/** Returns the lesson's running or failed generation, and plays the haptic of a failure. */
export function useDeckGeneration(lessonId: string): DeckGeneration | undefined {
  const { flashcards } = useAppData();
  const generation = useValue(() => flashcards.generations$.get()[lessonId]);
  const hasFailed = generation?.status === 'failed';

  useEffect(() => {
    if (hasFailed) playHaptic('error');
  }, [hasFailed]);

  return generation;
}
