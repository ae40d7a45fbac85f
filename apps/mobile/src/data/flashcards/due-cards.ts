import { type DeckStates, getCards } from './deck-repository';
import type { Flashcard, Schedule } from './flashcard-schemas';

type ScheduledCard = Flashcard & { schedule: Schedule };

function hasSchedule(card: Flashcard): card is ScheduledCard {
  return card.schedule !== null;
}

function listScheduledCards(deckStates: DeckStates): ScheduledCard[] {
  const cards: ScheduledCard[] = [];
  for (const deckState of Object.values(deckStates)) cards.push(...getCards(deckState).filter(hasSchedule));
  return cards;
}

// UTC ISO timestamps compare chronologically as strings, which avoids parsing one per card.
export function listDueCards(deckStates: DeckStates, now: Date): ScheduledCard[] {
  const timestamp = now.toISOString();
  return listScheduledCards(deckStates).filter((card) => card.schedule.dueAt <= timestamp);
}

/** Returns a copy of `cards` with the longest overdue first. */
export function sortByDueTime(cards: ScheduledCard[]): ScheduledCard[] {
  return cards
    .map((card) => ({ card, dueTime: Date.parse(card.schedule.dueAt) }))
    .sort((first, second) => first.dueTime - second.dueTime)
    .map(({ card }) => card);
}

/** Returns the earliest `dueAt`, which can be in the past, or `null` if no card has a schedule. */
export function findNextDueAt(deckStates: DeckStates): string | null {
  let nextDueAt: string | null = null;
  for (const { schedule } of listScheduledCards(deckStates)) {
    if (nextDueAt === null || schedule.dueAt < nextDueAt) nextDueAt = schedule.dueAt;
  }
  return nextDueAt;
}
