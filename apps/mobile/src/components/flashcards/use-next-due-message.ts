import { useValue } from '@legendapp/state/react';

import { findNextDueAt } from '@/data/flashcards/due-cards';
import { useAppData } from '@/hooks/use-app-data';
import { useCurrentTime } from '@/hooks/use-current-time';
import { formatTimeUntil } from '@/lib/format';

/** Says when the next cards are due. Returns `null` if no card will be due. */
export function useNextDueMessage(): string | null {
  const { courses, lessons } = useAppData();
  const now = useCurrentTime();
  const nextDueAt = useValue(() =>
    findNextDueAt(Object.values(lessons.records$.get()), courses.getExamDates(), now),
  );
  return nextDueAt && `Your next cards are due ${formatTimeUntil(nextDueAt, now)}.`;
}
