import { useValue } from '@legendapp/state/react';
import { useState } from 'react';

import { showErrorToast } from '@/components/ui/error-toast';
import {
  createShuffledPass,
  FULL_PASS,
  listPassEntries,
  recordResult,
  refreshCards,
} from '@/data/flashcards/study-session';
import type { CardResult, Flashcard, StudyPass } from '@/data/lessons/deck-schemas';
import { useAppData } from '@/hooks/use-app-data';

interface StudySessionOptions {
  /** For a session over one whole deck: it resumes `savedPass`, and saves its own pass in that deck. */
  deck?: { lessonId: string; savedPass: StudyPass | null };
  /** The count of cards that will be appended to `sourceCards`. */
  pendingCardCount?: number;
}

/** One pass through `sourceCards`, and the passes that follow it. An appended card joins the current pass. */
export function useStudySession(
  sourceCards: Flashcard[],
  { deck, pendingCardCount = 0 }: StudySessionOptions = {},
) {
  const { flashcards } = useAppData();
  const [resumedPass] = useState(deck?.savedPass);
  const [passes, setPasses] = useState(resumedPass ? [FULL_PASS, resumedPass] : [FULL_PASS]);
  const cards = useValue(() => refreshCards(sourceCards, flashcards.deckStates$.get()));
  // Deleting the only card of a pass returns to the pass before it.
  const passIndex = passes.findLastIndex((pass) => listPassEntries(pass, cards).length > 0);
  const currentPass = passes[passIndex] ?? FULL_PASS;
  const entries = listPassEntries(currentPass, cards);
  const cardIndex = entries.filter((entry) => entry.result !== null).length;

  function startPass(pass: StudyPass): void {
    setPasses([...passes, pass]);
    if (deck) flashcards.savePass(deck.lessonId, pass).catch(showErrorToast);
  }

  return {
    entries,
    passIndex,
    cardIndex,
    cardCount: entries.length + pendingCardCount,
    /** `undefined` once every entry has a result. */
    currentCard: entries.find((entry) => entry.result === null)?.card,
    /** True until the first result after resuming. */
    isResumed: currentPass === resumedPass,

    saveResult: (card: Flashcard, result: CardResult) =>
      flashcards.gradeCard(card, result, deck && recordResult(currentPass, card.id, result)),

    /** Advances to the next card. */
    setResult(cardId: string, result: CardResult): void {
      setPasses((currentPasses) =>
        currentPasses.map((pass, index) => (index === passIndex ? recordResult(pass, cardId, result) : pass)),
      );
    },

    startFullPass: () => startPass(FULL_PASS),
    startShuffledPass: (selectedCards: Flashcard[]) => startPass(createShuffledPass(selectedCards, cards)),
  };
}

export type StudySession = ReturnType<typeof useStudySession>;
