import { type DeckStates, type Flashcard, getCards, type Schedule } from '@/data/lessons/deck-schemas';
import type { LessonRecord } from '@/data/lessons/lesson-schemas';

type ScheduledCard = Flashcard & { schedule: Schedule };

function hasSchedule(card: Flashcard): card is ScheduledCard {
  return card.schedule !== null;
}

// UTC ISO timestamps compare chronologically as strings, which avoids parsing one per card.
export function countDueCards({ deckSummary }: LessonRecord, timestamp: string): number {
  return Object.entries(deckSummary?.dueCounts ?? {}).reduce(
    (total, [dueAt, cardCount]) => (dueAt <= timestamp ? total + cardCount : total),
    0,
  );
}

/** Counts from the records, so that it needs no deck. */
export function summarizeDueCards(records: LessonRecord[], now: Date) {
  const timestamp = now.toISOString();
  const dueRecords = records.filter((record) => countDueCards(record, timestamp) > 0);
  return {
    lessonIds: dueRecords.map((record) => record.id),
    cardCount: dueRecords.reduce((total, record) => total + countDueCards(record, timestamp), 0),
  };
}

/** Returns the due cards of the loaded decks, with the longest overdue first. */
export function listDueCards(deckStates: DeckStates, now: Date): ScheduledCard[] {
  const timestamp = now.toISOString();
  return Object.values(deckStates)
    .flatMap(getCards)
    .filter(hasSchedule)
    .filter((card) => card.schedule.dueAt <= timestamp)
    .map((card) => ({ card, dueTime: Date.parse(card.schedule.dueAt) }))
    .sort((first, second) => first.dueTime - second.dueTime)
    .map(({ card }) => card);
}

/** Returns the earliest `dueAt`, which can be in the past, or `null` if no card has a schedule. */
export function findNextDueAt(records: LessonRecord[]): string | null {
  return records.flatMap((record) => Object.keys(record.deckSummary?.dueCounts ?? {})).sort()[0] ?? null;
}
