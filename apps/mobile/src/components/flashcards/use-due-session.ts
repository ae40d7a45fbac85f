import { useEffect, useState } from 'react';

import { countGroupCards, type LessonDueGroup } from '@/data/flashcards/due-cards';
import type { Flashcard } from '@/data/lessons/deck-schemas';
import { useAppData } from '@/hooks/use-app-data';

import { useStudySession } from './use-study-session';

/** The current card and the next. */
const PRELOADED_CARD_COUNT = 2;

/** A session over the cards of `groups`, which must not change. A deck is read only when its card is near. */
export function useDueSession(groups: LessonDueGroup[]) {
  const { flashcards } = useAppData();
  /** By group index; `null` for a failed read. */
  const [loadedGroups, setLoadedGroups] = useState<(Flashcard[] | null)[]>([]);
  const pendingGroups = groups.slice(loadedGroups.length);
  const session = useStudySession(
    loadedGroups.flatMap((cards) => cards ?? []),
    { pendingCardCount: countGroupCards(pendingGroups) },
  );
  const needsCards = session.entries.length - session.cardIndex < PRELOADED_CARD_COUNT;
  const nextGroup = needsCards ? pendingGroups[0] : undefined;

  useEffect(() => {
    if (!nextGroup) return;
    let isCancelled = false;
    void flashcards.loadGroupCards(nextGroup).then((cards) => {
      if (!isCancelled) setLoadedGroups((currentGroups) => [...currentGroups, cards]);
    });
    return () => {
      isCancelled = true;
    };
  }, [flashcards, nextGroup]);

  return { session, hasReadFailure: loadedGroups.includes(null) };
}
